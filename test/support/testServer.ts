import { pino } from 'pino';
import { parseConfiguration } from '../../server/src/configuration';
import type { ServerDependencies } from '../../server/src/context';
import { createServer, type RunningServer } from '../../server/src/createServer';
import { migrateDatabase } from '../../server/src/database/migrations';
import { createDependencies } from '../../server/src/dependencies';
import { startSync } from '../../server/src/features/sync/syncJobs';
import { createJobQueue } from '../../server/src/jobs/jobQueue';
import { createPlatforms } from '../../server/src/platforms';
import type { RequestPolicy } from '../../server/src/platforms/platformClient';
import { FAKE_REQUEST_POLICY, startFakePlatforms } from '../fakes/fakePlatforms';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer';
import { generateLeague, type LeagueOptions } from '../fakes/generator/generateLeague';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase } from './databases';
import { claimTeam, createSignedInUser, joinLeague, linkLeague, waitForSync } from './leagueActions';
import { createTestClock } from './testClock';

export const MIGRATIONS_DIRECTORY = 'server/migrations';

export interface TestServerOptions {
  /** The default is `TEST_START_TIME`. */
  startTime?: Date;
  environment?: Record<string, string>;
  requestPolicy?: Partial<RequestPolicy>;
  dependencies?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestLeague = Awaited<ReturnType<TestServer['createLeague']>>;

/** Starts the real server on a temporary database, with the fake platforms, a loopback SMTP server and a manual clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const clock = createTestClock(options.startTime);
  const database = await createTemporaryDatabase();
  const [platforms, smtp] = await Promise.all([startFakePlatforms(clock.getNow()), startFakeSmtpServer()]);
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Rafters <hello@rafters.test>',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'ab'.repeat(32),
    PORT: '0',
    ...platforms.environment,
    ...options.environment,
  };
  const runningInstances = new Set<RunningServer>();

  /** Starts another server instance on the same database. Port 0 is any free port. */
  async function startInstance(port = 0): Promise<RunningServer> {
    const configuration = parseConfiguration({ ...environment, PORT: String(port) });
    const dependencies = await createDependencies(
      configuration,
      pino({ level: process.env.LOG_LEVEL ?? 'error' }),
    );
    await migrateDatabase(dependencies.pool, MIGRATIONS_DIRECTORY);
    const server = await createServer({
      ...dependencies,
      ...createPlatforms(configuration, dependencies.pool, {
        ...FAKE_REQUEST_POLICY,
        ...options.requestPolicy,
      }),
      clock,
      // Cron follows the system clock, so tests run scheduled jobs themselves: `job.run(server.context, {})`.
      jobs: createJobQueue(dependencies.pool, dependencies.logger, { schedule: false }),
      ...options.dependencies,
    });
    const newInstance = {
      ...server,
      async stop() {
        if (!runningInstances.delete(newInstance)) return;
        await server.stop();
        await dependencies.pool.end();
      },
    };
    runningInstances.add(newInstance);
    return newInstance;
  }

  let instance = await startInstance(Number(environment.PORT));
  let userCount = 0;
  let leagueCount = 0;

  function createUser(displayName?: string) {
    userCount += 1;
    return createSignedInUser(instance, `user${userCount}@rafters.test`, displayName ?? `User ${userCount}`);
  }

  /** Generates a league, by default of four teams and one season in progress, and serves it from the fake Sleeper. */
  function addSleeperLeague(leagueOptions: Partial<LeagueOptions> = {}) {
    leagueCount += 1;
    const source = generateLeague(platforms.world, { seed: leagueCount, teamCount: 4, ...leagueOptions });
    return { source, externalLeagueId: platforms.sleeper.addLeague(source) };
  }

  /** Imports a generated league with a commissioner ("Fourth & Long"), a member ("Waiver Wolves") and a guest. */
  async function createLeague(leagueOptions: Partial<LeagueOptions> = {}) {
    const { source, externalLeagueId } = addSleeperLeague(leagueOptions);
    const [commissioner, member, guest] = await Promise.all([createUser(), createUser(), createUser()]);
    const league = await linkLeague(commissioner, { externalLeagueId });
    if (league.syncError) throw new Error(`Importing league ${externalLeagueId} failed: ${league.syncError}`);
    await Promise.all([joinLeague(member, league), joinLeague(guest, league)]);
    const [firstTeam, secondTeam] = source.seasons.at(-1)!.teams;

    return {
      league,
      source,
      externalLeagueId,
      commissioner,
      member,
      guest,
      leaguePath: `/leagues/${league.id}`,
      commissionerTeam: await claimTeam(commissioner, league.id, firstTeam.name),
      memberTeam: await claimTeam(member, league.id, secondTeam.name),
      /** Syncs now, ignoring the cooldown, and returns the league. */
      async syncLeague() {
        await startSync(instance.context, league.id);
        return waitForSync(commissioner, league.id);
      },
    };
  }

  return {
    url: instance.url,
    anonymous: createApiClient(instance.url),
    get context() {
      return instance.context;
    },
    get routers() {
      return instance.routers;
    },
    clock,
    platforms,
    smtp,
    environment,
    createUser,
    addSleeperLeague,
    createLeague,
    startInstance,
    stopInstance: () => instance.stop(),
    /** Stops the first instance, awaits `whileStopped`, and starts it again on the same port. */
    async restartInstance(whileStopped?: () => unknown) {
      await instance.stop();
      await whileStopped?.();
      instance = await startInstance(Number(new URL(instance.url).port));
    },
    async stop() {
      await Promise.all([...runningInstances].map(runningInstance => runningInstance.stop()));
      await Promise.all([platforms.stop(), smtp.stop(), database.drop()]);
    },
  };
}
