import { once } from 'node:events';
import { expect, test } from 'vitest';
import { listTablesContaining } from '../../../../test/support/databaseContents';
import { createBlankImage } from '../../../../test/support/imageActions';
import { linkFakeLeague } from '../../../../test/support/platformLeagues';
import { createPopulatedLeague, MEMBER_TEXT } from '../../../../test/support/populatedLeague';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { claimTeam, joinLeague } from '../../../../test/support/leagueActions';

const server = await setUpTestServer();
const { pool } = server.context;

async function uploadAvatar(user) {
  const { body } = await user
    .put('/me/avatar')
    .attach('image', await createBlankImage().png().toBuffer(), 'avatar')
    .expect(200);
  return body.avatarUrl;
}

test('league mates can load a profile picture', async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();
  await uploadAvatar(member);

  const { members } = (await commissioner.get(leaguePath)).body;

  const response = await server.anonymous.get(members.find(({ userId }) => userId === member.id).avatarUrl);
  expect(response.type).toBe('image/jpeg');
});

test('a new profile picture erases the previous one', async () => {
  const user = await server.createUser();
  const previousUrl = await uploadAvatar(user);

  await uploadAvatar(user);

  expect((await server.anonymous.get(previousUrl)).status).toBe(404);
});

test("after deletion no table holds the user's id, e-mail, name or text", async () => {
  const { member } = await createPopulatedLeague(server);
  await member.patch('/me', { displayName: 'Departing Member' });
  await uploadAvatar(member);
  await server.anonymous.post('/auth/code', { email: member.email });
  const listHoldingTables = async () =>
    (
      await Promise.all(
        [member.id, member.email, 'Departing Member', MEMBER_TEXT].map(text =>
          listTablesContaining(pool, text),
        ),
      )
    ).flat();
  expect(await listHoldingTables()).toEqual(
    expect.arrayContaining(['posts', 'comments', 'weekly_picks', 'messages', 'images', 'notifications']),
  );

  await member.delete('/me');

  expect(await listHoldingTables()).toEqual([]);
});

test('every column that names a user has a foreign key', async () => {
  const { rows } = await pool.query(`
    SELECT relname, attname
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND attname ~ '(user|author|sender|reporter)_ids?$'
      AND NOT EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND contype = 'f' AND attnum = ANY (conkey))`);

  expect(rows).toEqual([]);
});

test("a deleted user's token stops working", async () => {
  const user = await server.createUser();

  await user.delete('/me');

  expect((await user.get('/me')).status).toBe(401);
});

test("a deleted user's socket is closed", async () => {
  const user = await server.createUser();
  const disconnection = once(await user.connectSocket(), 'disconnect');

  await user.delete('/me');

  expect((await disconnection)[0]).toBe('io server disconnect');
});

test("a deleted commissioner's role passes to the earliest member", async () => {
  const { leaguePath, commissioner, member } = await server.createLeague();

  await commissioner.delete('/me');

  expect((await member.get(leaguePath)).body.role).toBe('commissioner');
});

test("a deleted commissioner's platform credentials are erased from the league that stays", async () => {
  const { league, commissioner } = await linkFakeLeague(server, 'espn', { isPrivate: true });
  const member = await server.createUser();
  await joinLeague(member, league);
  await claimTeam(member, league.id);
  expect(await listTablesContaining(pool, league.id)).toContain('platform_credentials');

  await commissioner.delete('/me');

  expect(await listTablesContaining(pool, league.id)).not.toContain('platform_credentials');
});

test('a league without another member is deleted with its commissioner', async () => {
  const { league, commissioner } = await linkFakeLeague(server, 'espn');

  await commissioner.delete('/me');

  expect(await listTablesContaining(pool, league.id)).toEqual([]);
});
