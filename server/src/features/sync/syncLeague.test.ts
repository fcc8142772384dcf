import { expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { generateLeague } from '../../../../test/fakes/generator/generateLeague';
import { getSleeperLeagueId } from '../../../../test/fakes/sleeper/leagueResponses';
import { linkLeague, waitForSync } from '../../../../test/support/leagueActions';
import { takeLeagueSnapshot } from '../../../../test/support/leagueSnapshot';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitForValuation } from '../../../../test/support/jobs';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = await setUpTestServer();
const { sleeper, world } = server.platforms;

async function linkWithFailingSeason() {
  const { source, externalLeagueId } = server.addSleeperLeague({ seasonCount: 3 });
  sleeper.overrideResponses(new RegExp(`${getSleeperLeagueId(source, 2025)}/rosters`), FAULTS.serverError);
  const user = await server.createUser();
  return { user, league: await linkLeague(user, { externalLeagueId }) };
}

test.each([
  ['rateLimited', /league/],
  ['truncatedJson', /matchups/],
  ['notFound', /league/],
  ['emptyList', /rosters/],
  ['emptyList', /users/],
  ['emptyList', /matchups|transactions/],
])('keeps stored data after the fault %s on %s', async (faultName, urlPattern) => {
  const { league, syncLeague } = await server.createLeague();
  const snapshot = await takeLeagueSnapshot(server.context.pool, league.id);
  sleeper.overrideResponses(urlPattern, FAULTS[faultName]);

  await syncLeague();

  expect(await takeLeagueSnapshot(server.context.pool, league.id)).toEqual(snapshot);
});

test('reports why a sync failed', async () => {
  const { syncLeague } = await server.createLeague();
  sleeper.overrideResponses(/rosters/, FAULTS.rateLimited);

  expect(await syncLeague()).toMatchObject({
    syncState: 'error',
    syncError: 'Sleeper is limiting our requests. Try again in a few minutes.',
  });
});

test('retries a request that fails once', async () => {
  const { syncLeague } = await server.createLeague();
  sleeper.overrideResponses(/rosters/, FAULTS.rateLimited, 1);

  expect((await syncLeague()).syncState).toBe('idle');
});

test('keeps the other seasons when one fails', async () => {
  const { league } = await linkWithFailingSeason();

  expect(league).toMatchObject({
    seasons: [{ year: 2026 }, { year: 2024 }],
    syncError: "The 2025 season couldn't be imported. We couldn't reach Sleeper. Try again in a moment.",
  });
});

test('lets the commissioner retry a failed season at once', async () => {
  const { user, league } = await linkWithFailingSeason();
  sleeper.resetBehavior();

  await user.post(`/leagues/${league.id}/syncs`).expect(202);

  expect((await waitForSync(user, league.id)).seasons).toHaveLength(3);
});

test('imports a season whose bracket request fails as partial', async () => {
  sleeper.overrideResponses(/bracket/, FAULTS.serverError);

  const { league } = await server.createLeague({ lastYear: 2025 });

  expect(league.seasons).toMatchObject([{ coverage: 'partial', championTeamId: null }]);
});

test('completes a partial season in the next sync', async () => {
  sleeper.overrideResponses(/bracket/, FAULTS.serverError);
  const { syncLeague } = await server.createLeague({ lastYear: 2025 });
  sleeper.resetBehavior();

  expect((await syncLeague()).seasons).toMatchObject([
    { coverage: 'full', championTeamId: expect.any(String) },
  ]);
});

test('imports a newly finalised week', async () => {
  const { source, syncLeague } = await server.createLeague({ lastFinalWeek: 9 });
  source.seasons = generateLeague(world, { seed: source.seed, teamCount: 4, lastFinalWeek: 10 }).seasons;

  const { ownTeam } = await syncLeague();

  expect(ownTeam.wins + ownTeam.losses + ownTeam.ties).toBe(10);
});

test('carries a claim into a renewed season', async () => {
  const { source, commissionerTeam, syncLeague } = await server.createLeague({ lastYear: 2025 });
  source.seasons = generateLeague(world, { seed: source.seed, teamCount: 4, seasonCount: 2 }).seasons;

  expect(await syncLeague()).toMatchObject({
    year: 2026,
    managerId: commissionerTeam.managerId,
    ownTeam: { wins: source.seasons[1].teams[0].record.wins },
  });
});

test('keeps earlier seasons with the previous owner of a team', async () => {
  const { source, externalLeagueId } = server.addSleeperLeague({ seasonCount: 2 });
  source.seasons[0].teams[0].owner = { id: '77', name: 'founder' };

  const { managers } = await linkLeague(await server.createUser(), { externalLeagueId });

  expect(managers.filter(manager => manager.name === 'Fourth & Long')).toMatchObject([
    { firstYear: 2026, lastYear: 2026 },
    { ownerName: 'founder', firstYear: 2025, lastYear: 2025 },
  ]);
});

test('makes at most 15 requests when nothing is new', async () => {
  const { syncLeague } = await server.createLeague({ seasonCount: 5 });
  await waitForValuation(server.context.pool);
  sleeper.resetBehavior();

  await syncLeague();

  expect(sleeper.requestUrls.length).toBeLessThanOrEqual(15);
});

test('resumes an import after a restart', async () => {
  const { externalLeagueId } = server.addSleeperLeague({ seasonCount: 2 });
  const user = await server.createUser();
  sleeper.overrideResponses(/rosters/, FAULTS.noResponse);
  const { body } = await user.post('/leagues', { platform: 'sleeper', externalLeagueId, seasonCount: 2 });
  await waitUntil('the import has started', () => sleeper.requestUrls.some(url => url.endsWith('rosters')));

  await server.restartInstance(sleeper.resetBehavior);

  expect(await waitForSync(user, body.id)).toMatchObject({
    syncState: 'idle',
    seasons: [{ year: 2026 }, { year: 2025 }],
  });
});
