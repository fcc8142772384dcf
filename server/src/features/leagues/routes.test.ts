import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { collectEvents } from '../../../../test/support/apiClient';
import { claimTeam, joinLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { league, leaguePath, source, commissioner, commissionerTeam, member, memberTeam, guest } =
  await server.createLeague({ teamCount: 12 });

async function createGuest() {
  const user = await server.createUser();
  await joinLeague(user, league);
  return user;
}

async function findUnclaimedTeam() {
  return (await guest.get(`${leaguePath}/teams`)).body.items.find(team => !team.isClaimed);
}

test("shows the member's record on the league card", async () => {
  const { wins, losses } = source.seasons[0].teams[1].record;

  const { body } = await member.get('/leagues');

  expect(body.items).toMatchObject([
    { name: 'Sunday Syndicate', year: 2026, role: 'member', ownTeam: { wins, losses } },
  ]);
});

test.each([
  ['in lower case with a hyphen', code => ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()],
  ['inside a pasted invitation', code => `Join us on Rafters!\nrafters://join/${code}\n`],
])('accepts an invite code %s', async (_description, formatCode) => {
  const user = await server.createUser();

  const { body } = await user.post('/memberships', { inviteCode: formatCode(league.inviteCode) });

  expect(body).toMatchObject({ id: league.id, role: 'guest' });
});

test("keeps a member's team when they join again", async () => {
  const { body } = await member.post('/memberships', { inviteCode: league.inviteCode });

  expect(body.managerId).toBe(memberTeam.managerId);
});

test('refuses even a valid code after ten wrong ones', async () => {
  const user = await server.createUser();
  await Promise.all(range(10).map(() => user.post('/memberships', { inviteCode: '00000000' }).expect(404)));

  expect((await user.post('/memberships', { inviteCode: league.inviteCode })).status).toBe(429);
});

test('hides the league from a guest', async () => {
  expect((await guest.get(leaguePath)).body.error.code).toBe('team_not_claimed');
});

test('answers a stranger as if the league did not exist', async () => {
  const stranger = await server.createUser();

  expect((await stranger.get(`${leaguePath}/teams`)).status).toBe(404);
});

test('makes a guest a member with a claim', async () => {
  const user = await createGuest();

  await claimTeam(user, league.id);

  expect((await user.get(leaguePath)).body.role).toBe('member');
});

test('refuses a team that is already claimed', async () => {
  const response = await guest.post(`${leaguePath}/claims`, { teamId: commissionerTeam.id }).expect(409);

  expect(response.body.error).toEqual({ code: 'team_already_claimed', message: 'Team already claimed' });
});

test('grants exactly one of two simultaneous claims', async () => {
  const users = [await createGuest(), await createGuest()];
  const team = await findUnclaimedTeam();

  const responses = await Promise.all(
    users.map(user => user.post(`${leaguePath}/claims`, { teamId: team.id })),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('accepts a repeated claim of the same team', async () => {
  expect((await commissioner.post(`${leaguePath}/claims`, { teamId: commissionerTeam.id })).status).toBe(201);
});

test('refuses a second team for one user', async () => {
  const team = await findUnclaimedTeam();

  expect((await member.post(`${leaguePath}/claims`, { teamId: team.id })).body.error.code).toBe(
    'other_team_claimed',
  );
});

test("refuses another league's team", async () => {
  const otherLeague = await server.createLeague();

  expect((await guest.post(`${leaguePath}/claims`, { teamId: otherLeague.memberTeam.id })).status).toBe(404);
});

test("adds a connected guest to the league's room with their claim", async () => {
  const user = await createGuest();
  const updates = collectEvents(await user.connectSocket(), 'league:update');

  await claimTeam(user, league.id);
  await claimTeam(await createGuest(), league.id);

  await expect.poll(() => updates, { timeout: 10_000 }).toContainEqual({ leagueId: league.id });
});
