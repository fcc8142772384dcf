import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { beforeEach, expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { collectEvents } from '../../../../test/support/apiClient';
import { waitForValuation } from '../../../../test/support/jobs';
import { linkLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { listValuesAtTrades, revalueWithoutLaterData } from '../../../../test/support/valuation';
import { weeklyValuesJob } from './jobs';
import { getCurrentValues, listTradedPlayerValues } from './queries';
import { getTradePremiums } from './tradePremiums';

const NFL_DATA_PATTERN = /\/(stats|projections|state)\//;

const server = await setUpTestServer();
const { pool } = server.context;
const { sleeper } = server.platforms;

beforeEach(async () => {
  await waitForValuation(pool);
  await pool.query(`DELETE FROM leagues; DELETE FROM nfl_downloads WHERE name <> 'players';
                    DELETE FROM nfl_state; DELETE FROM nfl_weekly_lines; DELETE FROM nfl_season_projections`);
});

async function createValuedLeague(options) {
  const testLeague = await server.createLeague(options);
  await waitForValuation(pool);
  return testLeague;
}

async function getTable({ member, leaguePath }) {
  return (await member.get(`${leaguePath}/players`).expect(200)).body;
}

async function syncAfter({ syncLeague }, duration) {
  server.clock.advanceTime(duration);
  await syncLeague();
  await waitForValuation(pool);
}

async function runWeeklyJob() {
  await weeklyValuesJob.run(server.context, {});
  await waitForValuation(pool);
}

test("finishes an import with values from the league's own scores while NFL data is pending", async () => {
  const pendingRequests = [];
  sleeper.overrideResponses(/\/(stats|projections)\//, (_request, _response, next) =>
    pendingRequests.push(next),
  );

  const table = await getTable(await server.createLeague());
  sleeper.resetBehavior();
  pendingRequests.forEach(resumeRequest => resumeRequest());

  expect(table.hasNflStats).toBe(false);
  expect(table.players[0].value).toBeGreaterThan(5000);
});

test.each(['serverError', 'html', 'notFound'])(
  'estimates the values at trades after the fault %s on NFL data',
  async fault => {
    sleeper.overrideResponses(/\/(stats|projections)\//, FAULTS[fault]);

    const { league } = await createValuedLeague();

    const values = await listTradedPlayerValues(pool, league.id);
    expect(new Set(values.map(value => value.isEstimate))).toEqual(new Set([true]));
  },
);

test('adds NFL stats when a later sync can download them', async () => {
  sleeper.overrideResponses(/\/stats\//, FAULTS.serverError);
  const testLeague = await createValuedLeague();
  sleeper.resetBehavior();

  await syncAfter(testLeague, { hours: 6 });

  expect((await getTable(testLeague)).hasNflStats).toBe(true);
});

test("downloads only the NFL week and the previous week's stats again after a day", async () => {
  const testLeague = await createValuedLeague();
  sleeper.resetBehavior();

  await syncAfter(testLeague, { days: 1 });

  expect(new Set(sleeper.requestUrls.filter(url => NFL_DATA_PATTERN.test(url)))).toEqual(
    new Set(['/v1/state/nfl', '/v1/stats/nfl/regular/2026/10']),
  );
});

test('keeps stored stats when a refetch is empty', async () => {
  const testLeague = await createValuedLeague();
  const { replacements } = await getTable(testLeague);
  sleeper.overrideResponses(/\/stats\//, (_request, response) => response.json({}));
  server.clock.advanceTime({ days: 1 });

  await runWeeklyJob();

  expect((await getTable(testLeague)).replacements).toEqual(replacements);
});

test('has the same values at trades once later weeks and seasons are removed', async () => {
  const { league } = await createValuedLeague({ seasonCount: 3 });
  const lastWeek = { year: 2025, week: 6 };
  const expectedValues = await listValuesAtTrades(pool, league.id, lastWeek);

  await revalueWithoutLaterData(server.context, league.id, lastWeek);

  expect(expectedValues.length).toBeGreaterThan(20);
  expect(await listValuesAtTrades(pool, league.id, lastWeek)).toEqual(expectedValues);
});

test('does not value an offseason trade with projections from after it', async () => {
  const { source, externalLeagueId } = server.addSleeperLeague();
  const [season] = source.seasons;
  const trade = season.transactions.find(transaction => transaction.type === 'trade');
  season.transactions = [{ ...trade, week: 1, executedAt: new Date('2026-05-01') }];

  const league = await linkLeague(await server.createUser(), { externalLeagueId });
  await waitForValuation(pool);

  expect(await listTradedPlayerValues(pool, league.id)).toMatchObject([
    { isEstimate: true },
    { isEstimate: true },
  ]);
});

test('gives a new trade the values that were shown when it was made', async () => {
  const testLeague = await createValuedLeague();
  const shownValues = await getCurrentValues(pool, testLeague.league.id);
  const { transactions } = testLeague.source.seasons[0];
  const trade = transactions.findLast(transaction => transaction.type === 'trade');
  transactions.push({ ...trade, id: '1', week: 11, executedAt: new Date('2026-11-18T18:00:00Z') });

  await syncAfter(testLeague, { hours: 6 });

  const values = await listValuesAtTrades(pool, testLeague.league.id, { year: 2026, week: 11 });
  const { playerId, value } = values.find(({ week }) => week === 11);
  expect(value).toBe(shownValues.get(playerId));
});

test("values this year's rookies in a league that has not renewed", async () => {
  const { league } = await createValuedLeague({ lastYear: 2025 });
  const { rows: rookies } = await pool.query('SELECT id FROM players WHERE rookie_year = 2026');

  expect((await getCurrentValues(pool, league.id)).get(rookies[0].id)).toBeGreaterThan(0);
});

test('counts the trades of a league that is linked twice once', async () => {
  const { externalLeagueId } = await createValuedLeague();
  const premiums = await getTradePremiums(pool, 'dynasty');
  await linkLeague(await server.createUser(), { externalLeagueId });
  await waitForValuation(pool);

  await runWeeklyJob();

  expect(premiums.size).toBeGreaterThan(0);
  expect(await getTradePremiums(pool, 'dynasty')).toEqual(
    new Map([...premiums].map(([playerId, premium]) => [playerId, expect.closeTo(premium, 4)])),
  );
});

test("applies other leagues' trades to a league's values in the weekly job", async () => {
  const { league } = await createValuedLeague();
  const valuesBefore = await getCurrentValues(pool, league.id);
  await createValuedLeague();

  await runWeeklyJob();

  expect(await getCurrentValues(pool, league.id)).not.toEqual(valuesBefore);
});

test('tells the members when the weekly job has updated their league', async () => {
  const { league, member } = await createValuedLeague();
  const events = collectEvents(await member.connectSocket(), LEAGUE_UPDATE.name);

  await runWeeklyJob();

  await expect.poll(() => events).toContainEqual({ leagueId: league.id });
});
