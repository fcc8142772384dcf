import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { generateLeague } from '../../../../test/fakes/generator/generateLeague';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, member, memberTeam } = await server.createLeague({ teamCount: 10 });

test('stores odds that add up to the playoff spots', async () => {
  const { teams } = (await member.get(`${leaguePath}/rankings`)).body;

  expect(sumBy(teams, team => team.playoffOutlook.odds)).toBeCloseTo(6);
});

test("shows the viewer's odds on the league card", async () => {
  const { teams } = (await member.get(`${leaguePath}/rankings`)).body;

  const { ownTeam } = (await member.get(leaguePath)).body;

  expect(ownTeam.playoffOdds).toBe(teams.find(team => team.teamId === memberTeam.id).playoffOutlook.odds);
});

test('clears the odds when the regular season ends', async () => {
  const ending = await server.createLeague();
  const options = { seed: ending.source.seed, teamCount: 4, lastFinalWeek: 15 };
  Object.assign(ending.source.seasons[0], generateLeague(server.platforms.world, options).seasons[0]);

  expect((await ending.syncLeague()).ownTeam.playoffOdds).toBeNull();
});
