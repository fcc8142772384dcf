import { describe, expect, test } from 'vitest';
import { claimTeam, joinLeague, waitForSync } from '../../../../test/support/leagueActions';
import { addFakeLeague, linkFakeLeague, signInToPlatform } from '../../../../test/support/platformLeagues';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteExpiredSignInsJob } from './credentials';

const PRIVATE_LEAGUE = { isPrivate: true, lastFinalWeek: 1 };

const server = await setUpTestServer();

async function queryRows(sql, values = []) {
  return (await server.context.pool.query(sql, values)).rows;
}

async function listTablesContaining(texts) {
  const tables = await queryRows(
    "SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables",
  );
  const patterns = texts.map(text => `%${text}%`);
  return queryRows(
    tables
      .map(({ name }) => `SELECT '${name}' FROM ${name} AS entry WHERE entry::text ILIKE ANY($1)`)
      .join(' UNION '),
    [patterns],
  );
}

async function addMember(league) {
  const member = await server.createUser();
  await joinLeague(member, league);
  await claimTeam(member, league.id);
  return member;
}

async function reconnectLeague(user, league, signInFields) {
  const signInId = await signInToPlatform(user, league.platform, signInFields);
  return user.put(`/leagues/${league.id}/credentials`, { signInId });
}

async function createExpiredLeague(platform) {
  const linked = await linkFakeLeague(server, platform, PRIVATE_LEAGUE);
  linked.fake.expireCredentials();
  return { ...linked, league: await linked.syncLeague() };
}

describe.each(['espn', 'mfl'] as const)('%s', platform => {
  test("lists the account's football leagues after a sign-in", async () => {
    const user = await server.createUser();
    const { signInFields } = addFakeLeague(server, platform, PRIVATE_LEAGUE);
    const signInId = await signInToPlatform(user, platform, signInFields);

    const { body } = await user.post('/league-searches', { platform, signInId });

    expect(body.items).toMatchObject([{ name: 'Sunday Syndicate', year: 2026 }]);
  });

  test('asks for a sign-in to find a private league', async () => {
    const user = await server.createUser();
    const query = addFakeLeague(server, platform, PRIVATE_LEAGUE).externalLeagueId;

    const { body } = await user.post('/league-searches', { platform, query }).expect(422);

    expect(body.error.message).toMatch(/only to league members. Sign in/);
  });

  test('stores no cookie, password or contact detail in plain text', async () => {
    const { fake } = await linkFakeLeague(server, platform, PRIVATE_LEAGUE);
    const { espnS2, swid, password } = fake.signInFields;
    const secrets =
      platform === 'espn'
        ? [espnS2, swid.slice(1, -1)]
        : [password, 'fake%cookie', 'owners.test', '555-0100'];

    expect(await listTablesContaining(secrets)).toEqual([]);
  });

  test('reports expired credentials as a sync error', async () => {
    const { league } = await createExpiredLeague(platform);

    expect(league).toMatchObject({ syncState: 'error', syncErrorCode: 'credentials_expired' });
  });

  test('resumes the sync when a member reconnects', async () => {
    const { league, fake } = await createExpiredLeague(platform);
    const member = await addMember(league);

    await reconnectLeague(member, league, fake.signInFields);

    expect((await waitForSync(member, league.id)).syncState).toBe('idle');
  });

  test('refuses to reconnect with an account outside the league', async () => {
    const { league, commissioner } = await createExpiredLeague(platform);

    const response = await reconnectLeague(
      commissioner,
      league,
      addFakeLeague(server, platform).signInFields,
    );

    expect(response.body.error.code).toBe('platform_unauthorized');
  });
});

test('refuses a wrong MyFantasyLeague password', async () => {
  const user = await server.createUser();
  const fields = { ...addFakeLeague(server, 'mfl').signInFields, password: 'wrong' };

  const { body } = await user.post('/platform-sign-ins', { platform: 'mfl', fields }).expect(422);

  expect(body.error.message).toBe("MyFantasyLeague didn't accept that username and password.");
});

test('lets only the commissioner replace credentials that still work', async () => {
  const { league, fake } = await linkFakeLeague(server, 'espn', PRIVATE_LEAGUE);

  expect((await reconnectLeague(await addMember(league), league, fake.signInFields)).status).toBe(403);
});

test('erases credentials when their owner leaves the league', async () => {
  const { league, fake, syncLeague } = await createExpiredLeague('espn');
  const member = await addMember(league);
  await reconnectLeague(member, league, fake.signInFields);
  await waitForSync(member, league.id);

  await queryRows('DELETE FROM memberships WHERE user_id = $1', [member.id]);

  expect((await syncLeague()).syncError).toBe('ESPN sign-in needed');
});

test('asks to reconnect when stored credentials cannot be decrypted', async () => {
  const { league, syncLeague } = await linkFakeLeague(server, 'espn', PRIVATE_LEAGUE);

  await queryRows(
    'UPDATE platform_credentials SET encrypted_credentials = reverse(encrypted_credentials) WHERE league_id = $1',
    [league.id],
  );

  expect((await syncLeague()).syncErrorCode).toBe('credentials_expired');
});

describe('a sign-in that is not attached to a league', () => {
  async function createSignIn() {
    const user = await server.createUser();
    return {
      user,
      signInId: await signInToPlatform(user, 'espn', addFakeLeague(server, 'espn').signInFields),
    };
  }

  test('is useless to another user', async () => {
    const { signInId } = await createSignIn();

    await (await server.createUser()).post('/league-searches', { platform: 'espn', signInId }).expect(410);
  });

  test('is never sent to another platform', async () => {
    const { user, signInId } = await createSignIn();

    await user.post('/league-searches', { platform: 'mfl', signInId }).expect(410);

    expect(server.platforms.mfl.requestUrls).toEqual([]);
  });

  test('is erased after 30 minutes', async () => {
    const { signInId } = await createSignIn();
    server.clock.advanceTime({ minutes: 30 });

    await deleteExpiredSignInsJob.run(server.context, {});

    expect(await queryRows('SELECT FROM platform_sign_ins WHERE id = $1', [signInId])).toEqual([]);
  });
});
