import type { League } from '@rafters/contracts/leagues';
import { memoize } from 'es-toolkit';
import { startSync } from '../../server/src/features/sync/syncJobs';
import { generateLeague, type LeagueOptions } from '../fakes/generator/generateLeague';
import type { ApiClient } from './apiClient';
import { linkLeague, waitForSync } from './leagueActions';
import type { TestServer } from './testServer';

type SignInPlatform = 'espn' | 'mfl';
type FakeLeagueOptions = Partial<LeagueOptions> & { isPrivate?: boolean };

/** Each server's seeds start above those of `addSleeperLeague`. */
const getSeedCounter = memoize((_platforms: TestServer['platforms']) => ({ lastSeed: 1000 }));

/** Generates a league, by default of four teams and one season in progress, and serves it from the platform's fake. */
export function addFakeLeague<Name extends SignInPlatform>(
  { platforms }: Pick<TestServer, 'platforms'>,
  platform: Name,
  { isPrivate, ...leagueOptions }: FakeLeagueOptions = {},
) {
  const seed = (getSeedCounter(platforms).lastSeed += 1);
  const source = generateLeague(platforms.world, { seed, teamCount: 4, ...leagueOptions });
  return platforms[platform].addLeague(source, { isPrivate }) as ReturnType<
    TestServer['platforms'][Name]['addLeague']
  >;
}

/** Returns the `signInId`. */
export async function signInToPlatform(
  client: ApiClient,
  platform: SignInPlatform,
  fields: object,
): Promise<string> {
  return (await client.post('/platform-sign-ins', { platform, fields }).expect(201)).body.id;
}

/** Imports a generated league as a new user, who signs in if the league is private. */
export async function linkFakeLeague<Name extends SignInPlatform>(
  server: TestServer,
  platform: Name,
  options?: FakeLeagueOptions,
) {
  const fake = addFakeLeague(server, platform, options);
  const commissioner = await server.createUser();
  const signInId = fake.isPrivate
    ? await signInToPlatform(commissioner, platform, fake.signInFields)
    : undefined;
  const league = await linkLeague(commissioner, {
    platform,
    signInId,
    externalLeagueId: fake.externalLeagueId,
  });
  return {
    fake,
    league,
    commissioner,
    leaguePath: `/leagues/${league.id}`,
    /** Syncs now, ignoring the cooldown. */
    async syncLeague(): Promise<League> {
      await startSync(server.context, league.id);
      return waitForSync(commissioner, league.id);
    },
  };
}
