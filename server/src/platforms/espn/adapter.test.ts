import { expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { waitForSync } from '../../../../test/support/leagueActions';
import { addFakeLeague, linkFakeLeague, signInToPlatform } from '../../../../test/support/platformLeagues';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer({ requestPolicy: { retryCount: 0 } });
const { espn } = server.platforms;
const { externalLeagueId } = addFakeLeague(server, 'espn', { lastFinalWeek: 1 });

async function searchLeagues(query) {
  return (await (await server.createUser()).post('/league-searches', { platform: 'espn', query })).body;
}

const listRequestedWeeks = view =>
  espn.requestUrls
    .filter(url => url.includes(view))
    .map(url => Number(/scoringPeriodId=(\d+)/.exec(url)[1]))
    .sort();

test.each([
  ` ${externalLeagueId} `,
  `https://fantasy.espn.com/football/team?seasonId=2024&leagueId=${externalLeagueId}&teamId=3`,
])('finds a public league by %j without cookies', async query => {
  expect((await searchLeagues(query)).items).toMatchObject([{ externalLeagueId, year: 2026, teamCount: 4 }]);
});

test.each([
  ['123', 'ESPN has no league with that ID.'],
  ['my league', 'An ESPN league ID is the number after "leagueId="'],
])('explains why %j finds nothing', async (query, expectedMessage) => {
  expect((await searchLeagues(query)).error.message).toContain(expectedMessage);
});

test('follows no redirect', async () => {
  espn.overrideResponses(/leagues/, (_request, response) => response.redirect(server.platforms.mfl.url));

  expect((await searchLeagues(externalLeagueId)).error.code).toBe('platform_unavailable');
  expect(server.platforms.mfl.requestUrls).toEqual([]);
});

test('requests transactions for each week from week 0', async () => {
  await linkFakeLeague(server, 'espn', { lastFinalWeek: 2 });

  expect(listRequestedWeeks('mTransactions2')).toEqual([0, 1, 2, 3]);
});

test('requests only the latest box scores until another week is final', async () => {
  const { syncLeague } = await linkFakeLeague(server, 'espn', { lastFinalWeek: 4 });
  espn.resetBehavior();

  await syncLeague();

  expect(listRequestedWeeks('mBoxscore')).toEqual([4, 5]);
});

test('finds every trade on the player cards when the weekly lists are empty', async () => {
  espn.overrideResponses(/mTransactions2/, (_request, response) => void response.json({}));

  const { fake, commissioner, leaguePath } = await linkFakeLeague(server, 'espn');

  const expectedTrades = fake.source.seasons[0].transactions.filter(({ type }) => type === 'trade');
  expect((await commissioner.get(`${leaguePath}/imports`)).body.seasons[0].tradeCount).toBe(
    expectedTrades.length,
  );
});

test('shows a season with a failed box score as partial until the next sync', async () => {
  espn.overrideResponses(/mBoxscore/, FAULTS.serverError, 1);

  const { league, syncLeague } = await linkFakeLeague(server, 'espn', { lastFinalWeek: 4 });

  expect([league, await syncLeague()].map(({ seasons }) => seasons[0].coverage)).toEqual(['partial', 'full']);
});

test('does not take an unreadable old season for an expiry', async () => {
  espn.overrideResponses(/seasons\/2025\/segments/, (_request, response) => void response.sendStatus(401));

  const { league } = await linkFakeLeague(server, 'espn', {
    isPrivate: true,
    seasonCount: 2,
    lastFinalWeek: 1,
  });

  expect(league).toMatchObject({ syncState: 'idle', seasons: [{ year: 2026 }] });
});

test("imports a public league's seasons before 2018 after a sign-in, as scores only", async () => {
  const { fake, commissioner, league, leaguePath } = await linkFakeLeague(server, 'espn', {
    lastYear: 2018,
    seasonCount: 2,
  });
  const { seasons } = (await commissioner.get(`${leaguePath}/imports`)).body;
  const { connectionId } = seasons.find(season => season.needsSignIn);

  const signInId = await signInToPlatform(commissioner, 'espn', fake.signInFields);
  await commissioner.put(`${leaguePath}/credentials`, { signInId, connectionId }).expect(202);

  expect((await waitForSync(commissioner, league.id)).seasons).toMatchObject([
    { year: 2018, coverage: 'full' },
    { year: 2017, coverage: 'scores_only' },
  ]);
});
