import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, member } = await server.createLeague();
const scoreboard = (await member.get(`${leaguePath}/matchups`)).body;

test('opens on the latest week with points', () => {
  expect(scoreboard.week).toBe(10);
});

test('gives a future matchup no result', async () => {
  const { body } = await member.get(`${leaguePath}/matchups?week=12`);

  expect(body.matchups.map(matchup => matchup.result)).toEqual([null, null]);
});

test("lists starters that add up to the team's points", async () => {
  const { body } = await member.get(`${leaguePath}/matchups/${scoreboard.matchups[0].id}`);

  const homeStarters = body.lineupEntries.filter(
    entry => entry.isStarter && entry.teamId === body.homeTeam.teamId,
  );
  expect(sumBy(homeStarters, entry => entry.points)).toBeCloseTo(body.homePoints);
});

test("hides another league's matchup", async () => {
  const other = await server.createLeague();

  expect((await other.member.get(`${other.leaguePath}/matchups/${scoreboard.matchups[0].id}`)).status).toBe(
    404,
  );
});
