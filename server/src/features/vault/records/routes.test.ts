import { RECORD_KEYS } from '@rafters/contracts/records';
import { expect, test } from 'vitest';
import { generateLeague } from '../../../../../test/fakes/generator/generateLeague';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, source, member } = await server.createLeague({ teamCount: 12, seasonCount: 3 });

async function listRecordPosts(leagueId) {
  const { rows } = await server.context.pool.query(
    "SELECT details FROM posts WHERE league_id = $1 AND kind = 'record'",
    [leagueId],
  );
  return rows.map(row => row.details);
}

/** Imports a league after week 5, then finalises week 6 with `points` for its first team. */
async function finalizeWeekWithScore(points) {
  const testLeague = await server.createLeague({ lastFinalWeek: 5 });
  const { seed } = testLeague.source;
  const [season] = generateLeague(server.platforms.world, { seed, teamCount: 4, lastFinalWeek: 6 }).seasons;
  season.teamWeeks.find(({ teamId, week }) => teamId === '1' && week === 6).points = points;
  Object.assign(testLeague.source.seasons[0], season);
  await testLeague.syncLeague();
  return testLeague;
}

test('has a banner for each season, with the finalists of the finished ones', async () => {
  const getName = (season, teamId) => season.teams.find(team => team.id === teamId)?.name;

  const { banners } = (await member.get(`${leaguePath}/vault`)).body;

  expect(banners.map(({ year, champion, runnerUp }) => [year, champion?.name, runnerUp?.name])).toEqual(
    source.seasons
      .toReversed()
      .map(season => [
        season.year,
        getName(season, season.championTeamId),
        getName(season, season.runnerUpTeamId),
      ]),
  );
});

test('has a holder for every record after three seasons', async () => {
  const { records } = (await member.get(`${leaguePath}/vault`)).body;

  expect(records.map(record => record.recordKey)).toEqual(RECORD_KEYS);
});

test("returns a record's top ten", async () => {
  const expectedScores = source.seasons
    .flatMap(season => season.matchups.filter(({ kind, result }) => result && kind !== 'consolation'))
    .flatMap(matchup => [matchup.homePoints, matchup.awayPoints])
    .sort((first, second) => second - first)
    .slice(0, 10);

  const { entries } = (await member.get(`${leaguePath}/vault/records/highestWeek`)).body;

  expect(entries.map(entry => entry.value)).toEqual(expectedScores);
});

test('refuses an unknown record', async () => {
  expect((await member.get(`${leaguePath}/vault/records/constructor`)).status).toBe(404);
});

test('has no records before the first week is final', async () => {
  const unplayed = await server.createLeague({ lastFinalWeek: 0 });

  expect((await unplayed.member.get(`${unplayed.leaguePath}/vault`)).body.records).toEqual([]);
});

test('posts no record on the first import', async () => {
  expect(await listRecordPosts((await member.get(leaguePath)).body.id)).toEqual([]);
});

test('posts a broken record to the feed once', async () => {
  const { league, syncLeague } = await finalizeWeekWithScore(250.5);
  await syncLeague();

  const posts = await listRecordPosts(league.id);

  expect(posts.filter(post => post.title === 'Highest week')).toMatchObject([
    { valueText: '250.50', detail: '2026 Week 6', holders: [{ name: 'Fourth & Long' }] },
  ]);
});
