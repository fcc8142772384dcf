import { expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { waitForSync } from '../../../../test/support/leagueActions';
import { addFakeLeague, signInToPlatform } from '../../../../test/support/platformLeagues';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitForValuation } from '../../../../test/support/jobs';

const server = await setUpTestServer();

const listYears = league => league.seasons.map(season => season.year);

/** Creates a Sleeper league of 2026, and its earlier league on `platform`. */
async function createMovedLeague(platform, options) {
  const current = await server.createLeague({ lastFinalWeek: 1 });
  const { commissioner, leaguePath, league } = current;
  const fake = addFakeLeague(server, platform, { lastYear: 2025, ...options });

  async function requestEarlierSeasons(seasonCount = 20) {
    const signInId = await signInToPlatform(commissioner, platform, fake.signInFields);
    return commissioner.post(`${leaguePath}/earlier-seasons`, {
      platform,
      signInId,
      seasonCount,
      externalLeagueId: fake.externalLeagueId,
    });
  }

  async function addEarlierSeasons(seasonCount?) {
    expect((await requestEarlierSeasons(seasonCount)).status).toBe(202);
    return waitForSync(commissioner, league.id);
  }
  return { ...current, fake, requestEarlierSeasons, addEarlierSeasons };
}

test.each(['espn', 'mfl'])('adds only the %s seasons before the oldest stored one', async platform => {
  const { addEarlierSeasons, commissioner, leaguePath } = await createMovedLeague(platform, {
    lastYear: 2026,
    seasonCount: 2,
  });

  await addEarlierSeasons();

  expect((await commissioner.get(`${leaguePath}/imports`)).body.seasons).toMatchObject([
    { year: 2026, platform: 'sleeper', state: 'imported' },
    { year: 2025, platform, state: 'imported' },
  ]);
});

test("keeps the league's name and platform", async () => {
  const { addEarlierSeasons } = await createMovedLeague('espn', { name: 'Old Name' });

  expect(await addEarlierSeasons()).toMatchObject({ name: 'Sunday Syndicate', platform: 'sleeper' });
});

test('posts nothing about the earlier seasons', async () => {
  const { addEarlierSeasons, league } = await createMovedLeague('espn', {});
  const listPosts = async () =>
    (await server.context.pool.query('SELECT id FROM posts WHERE league_id = $1', [league.id])).rows;
  const expectedPosts = await listPosts();

  await addEarlierSeasons();

  expect(await listPosts()).toEqual(expectedPosts);
});

test('extends the history in several steps', async () => {
  const { addEarlierSeasons } = await createMovedLeague('mfl', { seasonCount: 3 });

  await addEarlierSeasons(1);

  expect(listYears(await addEarlierSeasons(1))).toEqual([2026, 2025, 2024]);
});

test('limits the history to 20 seasons in total', async () => {
  const { addEarlierSeasons, requestEarlierSeasons } = await createMovedLeague('mfl', { seasonCount: 21 });

  expect((await addEarlierSeasons(20)).seasons).toHaveLength(20);
  expect((await requestEarlierSeasons(1)).body.error.code).toBe('season_limit');
});

test('refuses a league without earlier seasons', async () => {
  const { requestEarlierSeasons } = await createMovedLeague('espn', { lastYear: 2026 });

  expect((await requestEarlierSeasons()).body.error.message).toBe('That league has no seasons before 2026.');
});

test('never contacts the earlier platform again once its seasons are final', async () => {
  const { addEarlierSeasons, syncLeague } = await createMovedLeague('mfl', { isPrivate: true });
  await addEarlierSeasons();
  server.platforms.resetBehavior();

  await syncLeague();

  expect(server.platforms.mfl.requestUrls).toEqual([]);
});

test("erases the earlier platform's credentials once its seasons are final", async () => {
  const { addEarlierSeasons, league } = await createMovedLeague('mfl', { isPrivate: true });

  await addEarlierSeasons();

  const { rows } = await server.context.pool.query('SELECT FROM platform_credentials WHERE league_id = $1', [
    league.id,
  ]);
  expect(rows).toEqual([]);
});

test('retries an earlier season that failed', async () => {
  const { addEarlierSeasons, syncLeague } = await createMovedLeague('mfl', { isPrivate: true });
  server.platforms.mfl.overrideResponses(/weeklyResults/, FAULTS.serverError, 1);
  expect((await addEarlierSeasons()).syncErrorCode).toBe('season_failed');

  expect(listYears(await syncLeague())).toEqual([2026, 2025]);
});

test('removes the earlier seasons and their managers', async () => {
  const { addEarlierSeasons, commissioner, leaguePath, league } = await createMovedLeague('espn', {});
  await addEarlierSeasons();
  await waitForValuation(server.context.pool);

  await commissioner.delete(`${leaguePath}/earlier-seasons`).expect(204);

  expect((await commissioner.get(leaguePath)).body).toMatchObject({
    seasons: league.seasons,
    managers: league.managers,
  });
});

test.each(['post', 'delete'])('refuses a %s by a member', async method => {
  const { member, leaguePath } = await server.createLeague({ lastFinalWeek: 1 });

  await member[method](`${leaguePath}/earlier-seasons`).expect(403);
});
