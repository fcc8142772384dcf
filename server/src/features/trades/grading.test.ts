import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createTradeLeague } from '../../../../test/support/tradeLeague';

const server = await setUpTestServer();
const user = await server.createUser();
const { league, leaguePath, getTrade } = await createTradeLeague(server, user);

async function getSide(tradeName, teamName) {
  return (await getTrade(tradeName)).sides.find(side => side.name === teamName);
}

test("stores each side's values and grade", async () => {
  expect((await getTrade('oneForOne')).sides).toMatchObject([
    { name: 'Fourth & Long', valueAtTrade: 3550, valueNow: 4000, grade: 'A' },
    { name: 'Waiver Wolves', valueAtTrade: 3480, valueNow: 3000, grade: 'F' },
  ]);
});

test('values a retired player at 0 now', async () => {
  expect(await getSide('retiredPlayer', 'Fourth & Long')).toMatchObject({
    valueAtTrade: 2600,
    valueNow: 0,
    grade: 'F',
  });
});

test('keeps the grade at the time once every player has retired', async () => {
  expect(await getSide('bothRetired', 'Bench Mob')).toMatchObject({ grade: 'A+', isGradedAtTrade: true });
});

test('grades each of three teams against what that team gave', async () => {
  const { sides } = await getTrade('threeTeams');

  expect(sides.map(side => [side.name, side.results.valueNow])).toEqual([
    ['Red Zone Royals', { received: 7250, given: 5400, net: 1850, grade: 'A' }],
    ['Bench Mob', { received: 5400, given: 5550, net: -150, grade: 'C' }],
    ['Waiver Wolves', { received: 5550, given: 7250, net: -1700, grade: 'F' }],
  ]);
});

test('values an unused pick from the table', async () => {
  expect((await getSide('picksOnly', 'Bench Mob')).assets).toMatchObject([
    { kind: 'pick', year: 2027, round: 1, player: null, valueAtTrade: 2450, valueNow: 2450 },
  ]);
});

test('lists waiver budget with a value of 0', async () => {
  expect((await getSide('unknownPlayer', 'Waiver Wolves')).assets).toMatchObject([
    { kind: 'budget', amount: 20, valueAtTrade: 0, valueNow: 0 },
  ]);
});

test('has no value at the trade for a player without evidence', async () => {
  expect((await getSide('unknownPlayer', 'Bench Mob')).valueAtTrade).toBeNull();
});

test('does not count a player who was dropped to make room', async () => {
  expect((await getSide('unknownPlayer', 'Bench Mob')).results.valueNow.given).toBe(0);
});

test('ranks the managers by net value', async () => {
  const { traderTotals } = (await user.get(`${leaguePath}/trades`)).body;
  const getName = managerId => league.managers.find(manager => manager.managerId === managerId).name;

  expect(traderTotals.map(total => [getName(total.managerId), total.netValue])).toEqual([
    ['Red Zone Royals', 3650],
    ['Bench Mob', 410],
    ['Fourth & Long', -1010],
    ['Waiver Wolves', -3050],
  ]);
});

test("moves traded picks to their owner's roster", async () => {
  const { items } = (await user.get(`${leaguePath}/rosters`)).body;
  const { assets } = items.find(roster => roster.name === 'Fourth & Long');

  expect(
    assets.filter(asset => asset.year === 2027).map(pick => `${pick.round} ${pick.originalTeamName}`),
  ).toEqual(['2 Fourth & Long', '2 Bench Mob', '3 Fourth & Long', '3 Bench Mob', '4 Fourth & Long']);
});
