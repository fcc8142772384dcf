import { orderBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, source, commissioner, member } = await server.createLeague({
  teamCount: 12,
  seasonCount: 2,
});
const POINTS_ONLY = { pointsFor: 100, allPlay: 0, form: 0 };

test("returns an earlier season's official standings", async () => {
  const { body } = await member.get(`${leaguePath}/standings?year=2025`);

  expect(body.items.find(team => team.externalTeamId === '1')).toMatchObject(
    source.seasons[0].teams[0].record,
  );
});

test('refuses a year that the league does not have', async () => {
  expect((await member.get(`${leaguePath}/rankings?year=2001`)).status).toBe(404);
});

test.each([2025, 2026])('ranks %d by the saved weights', async year => {
  await commissioner.put(`${leaguePath}/ranking-weights`, POINTS_ONLY).expect(204);

  const { teams } = (await member.get(`${leaguePath}/rankings?year=${year}`)).body;

  expect(orderBy(teams, [team => team.power.rank], ['asc'])).toEqual(orderBy(teams, ['pointsFor'], ['desc']));
});

test('refuses weights that do not add up to 100', async () => {
  const response = await commissioner.put(`${leaguePath}/ranking-weights`, {
    pointsFor: 50,
    allPlay: 30,
    form: 30,
  });

  expect(response.body.error.message).toBe('The three weights must add up to 100.');
});

test("refuses a member's weights", async () => {
  expect((await member.put(`${leaguePath}/ranking-weights`, POINTS_ONLY)).status).toBe(403);
});

test('has no power ranking before the first week is final', async () => {
  const unplayed = await server.createLeague({ lastFinalWeek: 0 });

  const { teams } = (await unplayed.member.get(`${unplayed.leaguePath}/rankings`)).body;

  expect(teams.map(team => team.power)).toEqual([null, null, null, null]);
});
