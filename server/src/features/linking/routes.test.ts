import { expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { getSleeperLeagueId } from '../../../../test/fakes/sleeper/leagueResponses';
import { linkLeague } from '../../../../test/support/leagueActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer({ requestPolicy: { timeoutMs: 5000, retryCount: 0 } });
const { source, externalLeagueId } = server.addSleeperLeague({ seasonCount: 3 });
const username = source.seasons[0].teams[0].owner.name;

async function searchLeagues(query) {
  const user = await server.createUser();
  return (await user.post('/league-searches', { platform: 'sleeper', query })).body;
}

test.each([
  username,
  ` @${username.toUpperCase()} `,
  externalLeagueId,
  `https://sleeper.com/leagues/${externalLeagueId}/matchup?week=3`,
  getSleeperLeagueId(source, 2024),
])('finds the newest season by %j', async query => {
  expect((await searchLeagues(query)).items).toMatchObject([{ externalLeagueId, year: 2026, teamCount: 4 }]);
});

test.each([
  ['nobody', 'Sleeper has no user with that username.'],
  ['123456789', 'Sleeper has no league with that ID.'],
  ['https://sleeper.com/i/AbCd', 'That link has no league ID in it. Enter your Sleeper username instead.'],
])('explains why %j finds nothing', async (query, expectedMessage) => {
  expect((await searchLeagues(query)).error.message).toBe(expectedMessage);
});

test.each([
  ['rateLimited', 'Sleeper is limiting our requests. Try again in a few minutes.'],
  ['noResponse', 'Sleeper took too long to answer. Try again in a moment.'],
  ['serverError', "We couldn't reach Sleeper. Try again in a moment."],
  ['truncatedJson', "Sleeper sent an answer that we couldn't read. Try again later."],
  ['html', "Sleeper sent an answer that we couldn't read. Try again later."],
])('explains the platform fault %s', async (faultName, expectedMessage) => {
  server.platforms.sleeper.overrideResponses(/league/, FAULTS[faultName]);

  expect((await searchLeagues(externalLeagueId)).error.message).toBe(expectedMessage);
});

test('imports what is available when more seasons are requested', async () => {
  const league = await linkLeague(await server.createUser(), { externalLeagueId, seasonCount: 20 });

  expect(league.seasons.map(season => season.year)).toEqual([2026, 2025, 2024]);
});

test('imports only the requested number of seasons', async () => {
  const league = await linkLeague(await server.createUser(), { externalLeagueId, seasonCount: 2 });

  expect(league.seasons.map(season => season.year)).toEqual([2026, 2025]);
});

test.each([0, 21, 1.5])('refuses a seasonCount of %d', async seasonCount => {
  const user = await server.createUser();

  const response = await user.post('/leagues', { platform: 'sleeper', externalLeagueId, seasonCount });

  expect(response.body.error.message).toBe('Choose between 1 and 20 seasons.');
});

test('opens the existing league when the same user links twice at once', async () => {
  const user = await server.createUser();

  const [first, second] = await Promise.all(
    [1, 2].map(() => linkLeague(user, { externalLeagueId, seasonCount: 1 })),
  );

  expect(second.id).toBe(first.id);
});

test('gives another user a separate league', async () => {
  const existing = await server.createLeague();

  const league = await linkLeague(await server.createUser(), { externalLeagueId: existing.externalLeagueId });

  expect(league.id).not.toBe(existing.league.id);
});

test("says that a league is on Rafters without revealing another user's league", async () => {
  const existing = await server.createLeague();

  expect((await searchLeagues(existing.externalLeagueId)).items).toMatchObject([
    { isOnRafters: true, joinedLeagueId: null },
  ]);
});
