import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { listAllItems } from '../../../../test/support/pagination';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitForValuation } from '../../../../test/support/jobs';
import { getCurrentValues } from '../values/queries';
import { PAGE_SIZE } from './routes';

const server = await setUpTestServer();
const { pool } = server.context;
const dynasty = await server.createLeague({ seasonCount: 3 });
const redraft = await server.createLeague({ seasonCount: 2, format: 'redraft' });
await waitForValuation(pool);
const { member, leaguePath } = dynasty;

const listItems = (testLeague, path) => listAllItems(testLeague.member, `${testLeague.leaguePath}/${path}`);
const listAssets = trade => trade.sides.flatMap(side => side.assets);

function findExternalId(player) {
  return server.platforms.world.players.find(
    ({ firstName, lastName }) => `${firstName} ${lastName}` === player.name,
  ).id;
}

function sumStarterPoints(season, player, firstWeek) {
  const entries = season.teamWeeks
    .filter(({ week }) => week >= firstWeek && week <= season.lastFinalWeek)
    .flatMap(teamWeek => teamWeek.lineup);
  const playerId = findExternalId(player);
  return sumBy(entries, entry => (entry.isStarter && entry.playerId === playerId ? entry.points : 0));
}

describe.each([
  { path: 'trades', isListed: ({ type }) => type === 'trade' },
  { path: 'moves', isListed: ({ type }) => type !== 'trade' },
])('GET /$path', ({ path, isListed }) => {
  const transactions = dynasty.source.seasons.flatMap(season => season.transactions).filter(isListed);

  test('returns one page at a time', async () => {
    expect((await member.get(`${leaguePath}/${path}`)).body.items).toHaveLength(PAGE_SIZE);
  });

  test('pages through every item, newest first', async () => {
    const items = await listItems(dynasty, path);

    expect(items.map(item => item.executedAt)).toEqual(
      transactions
        .map(({ executedAt }) => executedAt.toISOString())
        .sort()
        .reverse(),
    );
  });

  test('filters by year', async () => {
    expect(await listItems(dynasty, `${path}?year=2025`)).toHaveLength(
      dynasty.source.seasons[1].transactions.filter(isListed).length,
    );
  });

  test('filters by manager', async () => {
    const expectedTransactions = transactions.filter(({ assets }) =>
      assets.some(asset => asset.toTeamId === '2'),
    );

    expect(await listItems(dynasty, `${path}?managerId=${dynasty.memberTeam.managerId}`)).toHaveLength(
      expectedTransactions.length,
    );
  });

  test("is empty after another league's cursor", async () => {
    const [{ id }] = await listItems(redraft, path);

    expect((await member.get(`${leaguePath}/${path}?cursor=${id}`)).body.items).toEqual([]);
  });

  test.each(['year=soon', 'cursor=1', 'managerId=me'])('refuses %s', async query => {
    expect((await member.get(`${leaguePath}/${path}?${query}`)).status).toBe(400);
  });
});

test("does not return another league's trade", async () => {
  const [{ id }] = await listItems(redraft, 'trades');

  expect((await member.get(`${leaguePath}/trades/${id}`)).status).toBe(404);
});

test('lists the added player of a waiver claim before the dropped one', async () => {
  const { managerId } = dynasty.memberTeam;
  const moves = await listItems(dynasty, `moves?managerId=${managerId}`);

  expect(moves.find(move => move.type === 'waiver').players).toMatchObject([
    { fromManagerId: null, toManagerId: managerId },
    { fromManagerId: managerId, toManagerId: null },
  ]);
});

describe('a used pick', async () => {
  const trades = await listItems(dynasty, 'trades?year=2025');
  const pick = trades.flatMap(listAssets).find(asset => asset.kind === 'pick');

  test('names the player that it became', () => {
    const { teams, draftPicks } = dynasty.source.seasons[2];
    const teamId = teams.find(team => team.name === pick.originalTeamName).id;

    expect(findExternalId(pick.player)).toBe(
      draftPicks.find(({ round, originalTeamId }) => round === pick.round && originalTeamId === teamId)
        .playerId,
    );
  });

  test("takes that player's value now", async () => {
    expect(pick.valueNow).toBe((await getCurrentValues(pool, dynasty.league.id)).get(pick.player.playerId));
  });
});

test('counts starter points into later seasons in dynasty', async () => {
  const [, tradeSeason, nextSeason] = dynasty.source.seasons;
  const trade = (await listItems(dynasty, 'trades?year=2025'))[0];
  const { player, pointsSince } = listAssets(trade).find(
    asset => asset.kind === 'player' && sumStarterPoints(nextSeason, asset.player, 1) > 0,
  );

  expect(pointsSince).toBeCloseTo(
    sumStarterPoints(tradeSeason, player, trade.week) + sumStarterPoints(nextSeason, player, 1),
  );
});

test('counts starter points only to the end of the season in redraft', async () => {
  const [tradeSeason, nextSeason] = redraft.source.seasons;
  const trade = (await listItems(redraft, 'trades?year=2025'))[0];
  const { player, pointsSince } = listAssets(trade).find(
    asset => asset.kind === 'player' && sumStarterPoints(nextSeason, asset.player, 1) > 0,
  );

  expect(pointsSince).toBeCloseTo(sumStarterPoints(tradeSeason, player, trade.week));
});

test.each([
  ['a finished redraft season', true, redraft, 2025],
  ['a running redraft season', false, redraft, 2026],
  ['a finished dynasty season', false, dynasty, 2025],
])('for %s, haveRostersReset is %s', async (_description, expected, testLeague, year) => {
  const [trade] = await listItems(testLeague, `trades?year=${year}`);

  expect(trade.haveRostersReset).toBe(expected);
});

test("lists each team's current players", async () => {
  const { items } = (await member.get(`${leaguePath}/rosters`)).body;
  const [team] = dynasty.source.seasons[2].teams;
  const players = items.find(roster => roster.name === team.name).assets.flatMap(asset => asset.player ?? []);

  expect(players.map(findExternalId).sort()).toEqual(team.playerIds.toSorted());
});

test('grades a trade that a later sync finds', async () => {
  const testLeague = await server.createLeague();
  testLeague.source.seasons[0].transactions.push({
    id: '1',
    type: 'trade',
    week: 11,
    executedAt: server.clock.getNow(),
    waiverBid: null,
    assets: [{ kind: 'pick', year: 2028, round: 1, originalTeamId: '1', fromTeamId: '1', toTeamId: '2' }],
  });

  await testLeague.syncLeague();

  const [trade] = await listItems(testLeague, 'trades');
  expect(trade).toMatchObject({ week: 11, sides: [{ grade: 'A+' }, { grade: 'F' }] });
});

test("counts each listed trade's comments", async () => {
  const [{ id }] = await listItems(dynasty, 'trades');

  await member.post(`${leaguePath}/threads/${id}/comments`, { clientId: 'first', body: 'A fleecing.' });

  const trades = await listItems(dynasty, 'trades');
  expect(trades.slice(0, 2).map(trade => trade.commentCount)).toEqual([1, 0]);
});
