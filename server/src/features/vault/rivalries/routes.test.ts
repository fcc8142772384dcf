import { pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, source, member, memberTeam, commissionerTeam } = await server.createLeague({
  seasonCount: 2,
});
const rivalriesPath = `${leaguePath}/vault/rivalries`;

function getRivalry(team, opponentTeam) {
  return member.get(`${rivalriesPath}/${team.managerId}/${opponentTeam.managerId}`);
}

test('lists every counted meeting, newest first', async () => {
  const expectedWeeks = source.seasons.flatMap(({ year, matchups }) =>
    matchups
      .filter(({ kind, result }) => result && kind !== 'consolation')
      .filter(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId].sort().join() === '1,2')
      .map(({ week }) => ({ year, week })),
  );

  expect((await getRivalry(memberTeam, commissionerTeam)).body.meetings).toMatchObject(
    expectedWeeks.toReversed(),
  );
});

test('mirrors the record when the managers swap', async () => {
  const { wins, losses } = (await getRivalry(memberTeam, commissionerTeam)).body;

  expect((await getRivalry(commissionerTeam, memberTeam)).body).toMatchObject({ wins: losses, losses: wins });
});

test("lists the viewer's opponents with the records of their rivalries", async () => {
  const rivalry = (await getRivalry(memberTeam, commissionerTeam)).body;

  const { opponents } = (await member.get(rivalriesPath)).body;

  expect(opponents).toContainEqual(pick(rivalry, ['opponent', 'wins', 'losses', 'ties']));
});

test('refuses one manager on both sides', async () => {
  expect((await getRivalry(memberTeam, memberTeam)).status).toBe(400);
});

test("does not find another league's manager", async () => {
  const other = await server.createLeague();

  expect((await getRivalry(memberTeam, other.memberTeam)).status).toBe(404);
});
