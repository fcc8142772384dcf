import { expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { waitForSync } from '../../../../test/support/leagueActions';
import { takeLeagueSnapshot } from '../../../../test/support/leagueSnapshot';
import { addFakeLeague, linkFakeLeague } from '../../../../test/support/platformLeagues';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = await setUpTestServer();
const { mfl } = server.platforms;
const { externalLeagueId } = addFakeLeague(server, 'mfl', { seasonCount: 3, lastFinalWeek: 1 });

const listRequests = pattern => mfl.requestUrls.filter(url => pattern.test(url));
const createJsonHandler = body => (_request, response) => void response.json(body);

async function searchLeagues(query) {
  return (await (await server.createUser()).post('/league-searches', { platform: 'mfl', query })).body;
}

/** Starts an import of three seasons that stalls in the oldest. */
async function startStalledImport() {
  const user = await server.createUser();
  mfl.overrideResponses(/2024.*weeklyResults/, FAULTS.noResponse);
  const { id } = (await user.post('/leagues', { platform: 'mfl', externalLeagueId, seasonCount: 20 })).body;
  await waitUntil('two seasons are imported', async () => {
    const { seasons } = (await user.get(`/leagues/${id}/imports`)).body;
    return seasons.filter(season => season.state === 'imported').length === 2;
  });
  return { user, leagueId: id };
}

test.each([
  externalLeagueId,
  `https://www49.myfantasyleague.com/2025/home/${externalLeagueId}#0`,
  `www49.myfantasyleague.com/2024/options?O=07&L=9${externalLeagueId}`,
])('finds the newest season by %j', async query => {
  expect((await searchLeagues(query)).items).toMatchObject([
    { externalLeagueId: `2026/${externalLeagueId}` },
  ]);
});

test('does not take an unrelated league with the same id for a renewal', async () => {
  const finishedId = addFakeLeague(server, 'mfl', { lastYear: 2025 }).externalLeagueId;
  addFakeLeague(server, 'mfl', { name: 'Strangers', lastFinalWeek: 1 }).externalLeagueId = finishedId;

  expect((await searchLeagues(`2025/${finishedId}`)).items).toMatchObject([
    { name: 'Sunday Syndicate', year: 2025 },
  ]);
});

test.each([
  ['an error object', createJsonHandler({ error: { $t: 'Invalid league ID 1' } }), 'platform_not_found'],
  ['an error string', createJsonHandler({ error: 'API requires logged in user' }), 'platform_unauthorized'],
  ['a maintenance page', FAULTS.html, 'platform_malformed_response'],
])('recognises %s with status 200', async (_description, handler, expectedCode) => {
  mfl.overrideResponses(/export/, handler);

  expect((await searchLeagues(externalLeagueId)).error.code).toBe(expectedCode);
});

test('does not retry a failed request', async () => {
  mfl.overrideResponses(/export/, FAULTS.rateLimited);

  await searchLeagues(externalLeagueId);

  expect(mfl.requestUrls).toHaveLength(1);
});

test('follows no redirect to another origin', async () => {
  mfl.overrideResponses(/export/, (_request, response) => response.redirect(server.platforms.espn.url));

  expect((await searchLeagues(externalLeagueId)).error.code).toBe('platform_unavailable');
  expect(server.platforms.espn.requestUrls).toEqual([]);
});

test('is redirected once in the sync of a season', async () => {
  const { syncLeague } = await linkFakeLeague(server, 'mfl', { lastFinalWeek: 1 });
  mfl.resetBehavior();

  await syncLeague();

  expect(listRequests(/^\/2026\/export/)).toHaveLength(1);
});

test('keeps the stored scoring when the request for the rules fails', async () => {
  const { league, syncLeague } = await linkFakeLeague(server, 'mfl', { lastFinalWeek: 1 });
  const snapshot = await takeLeagueSnapshot(server.context.pool, league.id);
  mfl.overrideResponses(/TYPE=rules/, FAULTS.html);

  await syncLeague();

  expect(await takeLeagueSnapshot(server.context.pool, league.id)).toEqual(snapshot);
});

test.each([
  ['a guest', false, { syncState: 'idle', seasons: [{ coverage: 'partial' }] }],
  ['a member', true, { syncErrorCode: 'credentials_expired' }],
])('handles one export that is refused to %s', async (_description, isPrivate, expectedLeague) => {
  mfl.overrideResponses(/TYPE=transactions/, createJsonHandler({ error: 'API requires logged in user' }));

  const { league } = await linkFakeLeague(server, 'mfl', { isPrivate, lastFinalWeek: 1 });

  expect(league).toMatchObject(expectedLeague);
});

test('resumes after a restart without downloading a finished season again', async () => {
  const { user, leagueId } = await startStalledImport();

  await server.restartInstance(() => mfl.resetBehavior());

  expect((await waitForSync(user, leagueId)).seasons).toHaveLength(3);
  expect(listRequests(/\/2025\//)).toEqual([]);
});

test('reports the time that the remaining season needs', async () => {
  const { user, leagueId } = await startStalledImport();

  expect((await user.get(`/leagues/${leagueId}/imports`)).body.secondsLeft).toBe(34);
});
