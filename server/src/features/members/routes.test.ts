import { expect, test } from 'vitest';
import { collectEvents } from '../../../../test/support/apiClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

async function listLeagues(user) {
  return (await user.get('/leagues')).body.items;
}

test("a member's unlink removes only their membership", async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();

  await member.delete(`${leaguePath}/membership`);

  expect(await listLeagues(member)).toEqual([]);
  expect((await commissioner.get(leaguePath)).body.seasons).toHaveLength(1);
});

test('the commissioner cannot leave without handing over', async () => {
  const { leaguePath, commissioner } = await server.createLeague();

  const { body } = await commissioner.delete(`${leaguePath}/membership`);

  expect(body.error.code).toBe('commissioner_cannot_leave');
});

test("the commissioner's unlink deletes the league for everyone", async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();

  await commissioner.delete(leaguePath, { leagueName: ' sunday syndicate' });

  expect(await listLeagues(member)).toEqual([]);
});

test("the commissioner's unlink needs the league's name", async () => {
  const { leaguePath, commissioner } = await server.createLeague();

  const { body } = await commissioner.delete(leaguePath, { leagueName: 'Sunday' });

  expect(body.error.code).toBe('league_name_mismatch');
});

test('a removed member cannot return with the old invite code', async () => {
  const { league, leaguePath, commissioner, member } = await server.createLeague();
  await commissioner.delete(`${leaguePath}/members/${member.id}`);

  const { body } = await member.post('/memberships', { inviteCode: league.inviteCode });

  expect(body.error.code).toBe('invite_code_not_found');
});

test("a removed member's socket receives no more league events", async () => {
  const { league, leaguePath, commissioner, member } = await server.createLeague();
  const payloads = collectEvents(await member.connectSocket(), 'probe');

  await commissioner.delete(`${leaguePath}/members/${member.id}`);
  server.context.realtime.emitToLeague(league.id, { name: 'probe' }, 'to the league');
  server.context.realtime.emitToUser(member.id, { name: 'probe' }, 'to the user');

  await expect.poll(() => payloads).toEqual(['to the user']);
});

test('replacing the invite code removes guests', async () => {
  const { leaguePath, commissioner, guest } = await server.createLeague();

  await commissioner.post(`${leaguePath}/invite-code`);

  expect(await listLeagues(guest)).toEqual([]);
});

test('releasing a claim makes the member a guest', async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();

  await commissioner.delete(`${leaguePath}/members/${member.id}/claim`);

  expect(await listLeagues(member)).toMatchObject([{ role: 'guest', managerId: null }]);
});

test('handing over swaps the roles', async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();

  await commissioner.put(`${leaguePath}/commissioner`, { userId: member.id });

  expect(await listLeagues(member)).toMatchObject([{ role: 'commissioner' }]);
  expect(await listLeagues(commissioner)).toMatchObject([{ role: 'member' }]);
});

test('a guest cannot become commissioner', async () => {
  const { leaguePath, commissioner, guest } = await server.createLeague();

  const response = await commissioner.put(`${leaguePath}/commissioner`, { userId: guest.id });

  expect(response.status).toBe(404);
});
