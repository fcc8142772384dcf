import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { FAULTS } from '../fakes/fakeHttpServer';
import { linkLeague, waitForSync } from '../support/leagueActions';
import { takeLeagueSnapshot } from '../support/leagueSnapshot';
import { waitUntil } from '../support/waitUntil';
import { startFaultEnvironment } from './faultEnvironment';

/** Imports a league once without faults, for the row counts that a second import must reach. */
async function prepareImport(seasonCount: number) {
  const environment = await startFaultEnvironment();
  const { server, pool } = environment;
  const { externalLeagueId } = server.addSleeperLeague({ seasonCount });
  const countRows = async leagueId =>
    mapValues(await takeLeagueSnapshot(pool, leagueId), table => table.row_count);
  const expectedRowCounts = await countRows(
    (await linkLeague(await server.createUser(), { externalLeagueId })).id,
  );
  const user = await server.createUser();

  /** Resolves while the import has stored some seasons and not others. */
  async function startSlowImport() {
    server.platforms.sleeper.setLatency(300);
    const { body } = await user
      .post('/leagues', { platform: 'sleeper', externalLeagueId, seasonCount })
      .expect(201);
    const storedCount = await waitUntil(
      'a season is stored',
      async () => (await pool.query('SELECT FROM seasons WHERE league_id = $1', [body.id])).rowCount,
    );
    expect(storedCount).toBeLessThan(seasonCount);
    return body.id;
  }

  async function retryIfFailed(leagueId) {
    if ((await waitForSync(user, leagueId)).syncState === 'error')
      await user.post(`/leagues/${leagueId}/syncs`).expect(202);
  }

  async function expectCompleteImport(leagueId) {
    expect(await waitForSync(user, leagueId)).toMatchObject({ syncState: 'idle' });
    expect(await countRows(leagueId)).toEqual(expectedRowCounts);
  }

  return { ...environment, user, externalLeagueId, startSlowImport, retryIfFailed, expectCompleteImport };
}

test.each(['SIGKILL', 'SIGTERM'] as const)(
  'an import that %s interrupts finishes after a restart',
  async signal => {
    const { startProcess, startSlowImport, expectCompleteImport } = await prepareImport(5);
    const serverProcess = await startProcess();
    const leagueId = await startSlowImport();

    await serverProcess.stop(signal);
    await startProcess();

    await expectCompleteImport(leagueId);
  },
);

test('an import that loses its database connections leaves `syncing`, and completes', async () => {
  const {
    user,
    startProcess,
    startSlowImport,
    dropDatabaseConnections,
    retryIfFailed,
    expectCompleteImport,
  } = await prepareImport(5);
  await startProcess();
  const leagueId = await startSlowImport();

  await dropDatabaseConnections();
  await waitUntil('the server answers again', async () => (await user.get(`/leagues/${leagueId}`)).ok);
  await retryIfFailed(leagueId);

  await expectCompleteImport(leagueId);
});

test.each([
  ['rateLimited', 'platform_rate_limited'],
  ['serverError', 'platform_unavailable'],
  ['html', 'platform_malformed_response'],
  ['truncatedJson', 'platform_malformed_response'],
  ['noResponse', 'platform_timeout'],
])('the platform fault %s ends in %s, and a retry completes the import', async (faultName, syncErrorCode) => {
  const { server, user, externalLeagueId, startProcess, retryIfFailed, expectCompleteImport } =
    await prepareImport(2);
  await startProcess();
  server.platforms.sleeper.overrideResponses(/matchups\/3$/, FAULTS[faultName]);

  const league = await linkLeague(user, { externalLeagueId });
  server.platforms.resetBehavior();
  await retryIfFailed(league.id);

  expect(league).toMatchObject({ syncState: 'error', syncErrorCode });
  await expectCompleteImport(league.id);
});
