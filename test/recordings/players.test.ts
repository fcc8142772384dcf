import { afterAll, describe, expect, test } from 'vitest';
import { queryRows } from '../../server/src/database/query';
import { getSeason } from '../../server/src/features/leagues/seasonQueries';
import { getSeasonStatLines } from '../../server/src/features/players/nflQueries';
import { scoreStatLine } from '../../server/src/features/players/weeklyPoints';
import { waitForValuation } from '../support/jobs';
import { linkLeague } from '../support/leagueActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { listValuesAtTrades, revalueWithoutLaterData } from '../support/valuation';
import { rankPreseasonPlayers } from './preseasonValues';
import { getRecordedLeagueId, SLEEPER_SET_NAMES, startSleeperReplay } from './sleeperReplay';

const replay = await startSleeperReplay();
const server = await setUpTestServer({ environment: { SLEEPER_BASE_URL: replay.url } });
const { pool, nflData } = server.context;
const user = await server.createUser();
afterAll(() => replay.stop());

const leagues = [];
for (const name of SLEEPER_SET_NAMES)
  leagues.push({
    name,
    id: (await linkLeague(user, { externalLeagueId: getRecordedLeagueId(name), seasonCount: 3 })).id,
  });
await waitForValuation(pool);

describe.each(leagues)('$name', ({ id }) => {
  test("league scoring reproduces Sleeper's 2025 player points within 0.01", async () => {
    const season = await getSeason(pool, id, 2025);
    const statLines = await getSeasonStatLines(pool, 2025);
    const scores = await queryRows(
      pool,
      'SELECT week, player_id, points FROM weekly_scores WHERE season_id = $1',
      [season.id],
    );

    const mismatches = scores.filter(({ week, playerId, points }) => {
      const calculatedPoints = scoreStatLine(statLines.get(week)[playerId] ?? {}, season.scoring);
      return Math.round(Math.abs(calculatedPoints - points) * 100) > 1;
    });

    expect(scores.length).toBeGreaterThan(2000);
    expect(mismatches).toEqual([]);
  });

  test('has a 2025 replacement player and free agents at every position', async () => {
    const { body } = await user.get(`/leagues/${id}/players?year=2025`).expect(200);
    const freeAgents = body.players.filter(player => player.teamIndexes.length === 0 && player.por !== null);

    expect(body.replacements.map(replacement => replacement.position)).toEqual(body.positions);
    expect(new Set(freeAgents.map(player => player.position))).toEqual(new Set(body.positions));
  });
});

test.each(await rankPreseasonPlayers(nflData))(
  'the preseason top 25 of $market are all drafted in the first four rounds',
  ({ market, players }) => {
    const topPlayers = players.slice(0, 25);
    console.log(`${market}: ${topPlayers.map(({ name, value }) => `${name} ${value}`).join(', ')}`);

    expect(Math.max(...topPlayers.map(player => player.draftPosition))).toBeLessThanOrEqual(48);
  },
);

// These come last, because they delete NFL data that all leagues share.
test.each(leagues)('$name has the same values at its trades once later weeks are removed', async ({ id }) => {
  const lastWeek = { year: 2025, week: 9 };
  const expectedValues = await listValuesAtTrades(pool, id, lastWeek);

  await revalueWithoutLaterData(server.context, id, lastWeek);

  expect(expectedValues.length).toBeGreaterThan(0);
  expect(await listValuesAtTrades(pool, id, lastWeek)).toEqual(expectedValues);
});
