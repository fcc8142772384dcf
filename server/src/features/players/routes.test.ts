import { randomUUID } from 'node:crypto';
import { compact, mean, range, round } from 'es-toolkit';
import { expect, test } from 'vitest';
import { scoreStatLine } from '../../../../test/fakes/generator/nflWorld';
import { linkLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitForValuation } from '../../../../test/support/jobs';

const server = await setUpTestServer();
const { world } = server.platforms;
const { leaguePath, source, member } = await server.createLeague({ seasonCount: 3 });
await waitForValuation(server.context.pool);
const newestSeason = source.seasons.at(-1);
const table = await getTable(2026);

async function getTable(year) {
  return (await member.get(`${leaguePath}/players?year=${year}`).expect(200)).body;
}

function findRow(externalId) {
  const { firstName, lastName, nflTeam } = world.players.find(player => player.id === externalId);
  return table.players.find(row => row.name === `${firstName} ${lastName}` && row.nflTeam === nflTeam);
}

async function getCareer(externalId, path = leaguePath) {
  return (await member.get(`${path}/players/${findRow(externalId).playerId}`).expect(200)).body;
}

function listExpectedPoints(player) {
  const statLines = compact(range(1, 11).map(week => world.getStatLine(player, 2026, week)));
  return statLines.map(statLine => scoreStatLine(statLine, newestSeason.scoring));
}

test('takes the replacement quarterback from rostered and unrostered players', () => {
  const averages = world
    .listActivePlayers(2026)
    .filter(player => player.position === 'QB')
    .map(player => mean(listExpectedPoints(player)));

  expect(table.replacements[0]).toMatchObject({
    position: 'QB',
    pointsPerGame: round(averages.toSorted((first, second) => second - first)[4], 2),
  });
});

test("lists each player with his team's index", () => {
  const [team] = newestSeason.teams;

  const teamNames = team.playerIds.map(id => table.teams[findRow(id).teamIndexes[0]].name);

  expect(new Set(teamNames)).toEqual(new Set([team.name]));
});

test('offers only the positions that the lineup starts', () => {
  expect(table.positions).toEqual(['QB', 'RB', 'WR', 'TE', 'K', 'DEF']);
});

test('uses NFL stats for the two newest seasons only', async () => {
  const tables = await Promise.all([2024, 2025, 2026].map(getTable));

  expect(tables.map(({ hasNflStats }) => hasNflStats)).toEqual([false, true, true]);
});

test('serves the table to a client without gzip', async () => {
  const response = await member.get(`${leaguePath}/players`).set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.body).toEqual(table);
});

test('refuses a year that the league does not have', async () => {
  expect((await member.get(`${leaguePath}/players?year=2001`)).status).toBe(404);
});

test("lists a player's games without byes, injuries and the week in progress", async () => {
  const player = world.players.find(({ id }) => id === newestSeason.teams[0].playerIds[0]);

  const { games } = await getCareer(player.id);

  expect(games.filter(game => game.year === 2026).map(game => game.points)).toEqual(
    listExpectedPoints(player),
  );
});

test("keeps a player's points when other rosters list him with 0 in the same week", async () => {
  const { source: otherSource, externalLeagueId } = server.addSleeperLeague({ lastFinalWeek: 1 });
  const teamWeeks = otherSource.seasons[0].teamWeeks.filter(teamWeek => teamWeek.week === 1);
  const quarterbacks = teamWeeks.map(({ lineup }) => lineup.find(entry => entry.slotIndex === 0));
  for (const { lineup } of teamWeeks) {
    const otherEntries = quarterbacks.filter(entry => !lineup.includes(entry));
    lineup.push(...otherEntries.map(({ playerId }) => ({ playerId, points: 0 })));
  }
  const { id } = await linkLeague(member, { externalLeagueId });

  const careers = await Promise.all(quarterbacks.map(entry => getCareer(entry.playerId, `/leagues/${id}`)));

  expect(careers.map(career => career.games[0]?.points)).toEqual(quarterbacks.map(entry => entry.points));
});

test('names the pick that started a stint', async () => {
  const { stints } = await getCareer(newestSeason.draftPicks[1].playerId);

  expect(stints[0].acquisition).toEqual({ type: 'draft', round: 1, pickInRound: 2 });
});

test('lists the trade that started a stint', async () => {
  const trade = newestSeason.transactions.findLast(transaction => transaction.type === 'trade');

  const { stints, trades } = await getCareer(trade.assets[0].playerId);

  expect(stints.at(-1)).toMatchObject({ startWeek: trade.week, acquisition: { type: 'trade' } });
  expect(trades[0].executedAt).toBe(trade.executedAt.toISOString());
});

test.each(['not-an-id', randomUUID()])('refuses an unknown player id (%#)', async playerId => {
  expect((await member.get(`${leaguePath}/players/${playerId}`)).status).toBe(404);
});
