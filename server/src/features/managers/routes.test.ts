import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createLeagueWithNewAccount } from '../../../../test/support/leagueWithNewAccount';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createTradeLeague } from '../../../../test/support/tradeLeague';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = await setUpTestServer();
const { league, leaguePath, source, member } = await server.createLeague({ seasonCount: 2 });
const [finishedSeason, currentSeason] = source.seasons;

async function getProfile(externalTeamId) {
  const { name } = currentSeason.teams.find(team => team.id === externalTeamId);
  const { managerId } = league.managers.find(manager => manager.name === name);
  return (await member.get(`${leaguePath}/managers/${managerId}`).expect(200)).body;
}

await waitUntil('the performance job has run', async () => (await getProfile('1')).seasons[0].luck !== null);

test("lists a champion's title", async () => {
  expect((await getProfile(finishedSeason.championTeamId)).titleYears).toEqual([2025]);
});

test('gives the runner-up the second finish, whatever the standings', async () => {
  const { seasons } = await getProfile(finishedSeason.runnerUpTeamId);

  expect(seasons[1]).toMatchObject({ year: 2025, rank: 2, finalResult: 'runner_up', teamCount: 4 });
});

test('has the current roster', async () => {
  const { roster } = await getProfile('1');

  expect(roster.filter(asset => asset.kind === 'player')).toHaveLength(
    currentSeason.teams[0].playerIds.length,
  );
});

test('measures luck against the all-play record in the rankings', async () => {
  const { teams } = (await member.get(`${leaguePath}/rankings`)).body;
  const { wins, power } = teams.find(team => team.externalTeamId === '1');

  expect((await getProfile('1')).seasons[0].luck).toBeCloseTo(wins - power.allPlayRecord.wins / 3);
});

test('measures lineup efficiency on the points of the regular season', async () => {
  expect((await getProfile('1')).seasons[1].lineupPoints).toBeCloseTo(
    finishedSeason.teams[0].record.pointsFor,
  );
});

test('finds points that were left on the bench', async () => {
  const { seasons } = await getProfile('1');

  expect(sumBy(seasons, season => season.bestLineupPoints - season.lineupPoints)).toBeGreaterThan(0);
});

test('has neither luck nor lineup points before the first result', async () => {
  const unplayed = await server.createLeague({ lastFinalWeek: 0 });

  const { body } = await unplayed.member.get(
    `${unplayed.leaguePath}/managers/${unplayed.memberTeam.managerId}`,
  );

  expect(body.seasons).toMatchObject([{ luck: null, lineupPoints: 0, bestLineupPoints: 0 }]);
});

test('sorts the ledger by net value', async () => {
  const tradeLeague = await createTradeLeague(server, member);

  const { body } = await member.get(`${tradeLeague.leaguePath}/managers/${tradeLeague.ownTeam.managerId}`);

  expect(body.ledger.map(entry => [entry.partnerNames, entry.results.valueNow.net])).toEqual([
    [['Waiver Wolves'], 1000],
    [['Bench Mob'], -210],
    [['Red Zone Royals'], -1800],
  ]);
});

test("does not return another league's manager", async () => {
  const { memberTeam } = await server.createLeague({ lastFinalWeek: 0 });

  expect((await member.get(`${leaguePath}/managers/${memberTeam.managerId}`)).status).toBe(404);
});

test("opens the combined ledger from a merged manager's id", async () => {
  const { commissioner, league } = await createLeagueWithNewAccount(server);
  const [sourceManagerId, targetManagerId] = [2025, 2026].map(
    year => league.managers.find(({ name, lastYear }) => name === 'Bench Mob' && lastYear === year).managerId,
  );
  const listTradeIds = async managerId =>
    (await commissioner.get(`/leagues/${league.id}/managers/${managerId}`)).body.ledger.map(
      entry => entry.tradeId,
    );
  const expectedIds = [...(await listTradeIds(sourceManagerId)), ...(await listTradeIds(targetManagerId))];

  await commissioner.post(`/leagues/${league.id}/manager-merges`, {
    merges: [{ sourceManagerId, targetManagerId }],
  });

  expect((await listTradeIds(sourceManagerId)).sort()).toEqual(expectedIds.sort());
});
