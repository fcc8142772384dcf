import { rankSeason } from '@rafters/contracts/leaderboard';
import { addHours, max } from 'date-fns';
import { groupBy, keyBy, maxBy, range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { pollGames } from '../../server/src/features/schedule/pollGames';
import { createRandom } from '../fakes/generator/random';
import { claimTeam, joinLeague } from '../support/leagueActions';
import { startContest } from '../support/pickemActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { readReferenceGames } from './nflReference';

const YEAR = 2025;
const MEMBER_COUNT = 12;

const server = await setUpTestServer();
const referenceGames = readReferenceGames(YEAR);
const weeks = Object.values(groupBy(referenceGames, game => game.week));

/** `margin` is the chosen team's margin in the reference, which the tallies below use in place of the scores. */
function listSides(game) {
  return [
    { week: game.week, gameId: game.id, choice: game.homeTeam, margin: game.homeMargin },
    { week: game.week, gameId: game.id, choice: game.awayTeam, margin: -game.homeMargin },
  ];
}

/** A member skips a tenth of the games, and in survivor takes the best of three unused teams, so runs last a while. */
function generatePicks(memberIndex) {
  const random = createRandom('replay', memberIndex);
  const weeklyPicks = referenceGames
    .filter(() => random.drawBoolean(0.9))
    .map(game => random.drawItem(listSides(game)));
  const survivorPicks = [];
  for (const games of weeks) {
    const unusedSides = games
      .flatMap(listSides)
      .filter(side => survivorPicks.every(pick => pick.choice !== side.choice));
    survivorPicks.push(maxBy(random.shuffleItems(unusedSides).slice(0, 3), side => side.margin));
  }
  return { weeklyPicks, survivorPicks };
}

async function createMembers(league) {
  const users = [league.commissioner, league.member];
  while (users.length < MEMBER_COUNT) {
    const user = await server.createUser();
    await joinLeague(user, league.league);
    await claimTeam(user, league.league.id);
    users.push(user);
  }
  return range(MEMBER_COUNT).map(index => ({ user: users[index], ...generatePicks(index) }));
}

let members, leaderboard, survivorBoard;

beforeAll(async () => {
  const league = await server.createLeague({ teamCount: MEMBER_COUNT });
  members = await createMembers(league);
  const fakeGames = referenceGames.map(game => ({
    ...game,
    status: 'scheduled',
    homeScore: 0,
    awayScore: 0,
  }));
  const fakeGamesById = keyBy(fakeGames, game => game.id);
  server.platforms.scoreboard.replaceGames(YEAR, fakeGames);
  server.clock.setTime(`${YEAR}-09-02`);
  await pollGames(server.context);
  const weekly = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const survivor = await startContest(league, { type: 'survivor' });

  for (const games of weeks) {
    const [{ week }] = games;
    // The write limit follows real time, in which the whole season takes seconds.
    await server.context.pool.query('DELETE FROM rate_limits');
    await Promise.all(
      members.map(async ({ user, weeklyPicks, survivorPicks }) => {
        for (const { gameId, choice } of weeklyPicks.filter(pick => pick.week === week))
          await weekly.submitPick(user, { gameId, choice }).expect(204);
        await survivor.submitPick(user, { week, choice: survivorPicks[week - 1].choice });
      }),
    );
    for (const game of games) Object.assign(fakeGamesById[game.id], game, { status: 'final' });
    server.clock.setTime(addHours(max(games.map(game => game.kickoffAt)), 4));
    await pollGames(server.context);
  }
  leaderboard = await weekly.getLeaderboard(league.member);
  survivorBoard = await survivor.getBoard(league.member);
});

test('the 2025 season ends with the points and ranks of an independent tally', () => {
  const totals = members.map(member => member.weeklyPicks.filter(pick => pick.margin > 0).length);
  const expectedRows = totals.map(points => ({
    points,
    rank: totals.filter(other => other > points).length + 1,
  }));

  const rowsByUserId = keyBy(rankSeason(leaderboard.members), row => row.userId);

  expect(referenceGames).toHaveLength(272);
  expect(members.map(({ user }) => rowsByUserId[user.id])).toMatchObject(expectedRows);
});

test('the 2025 survivor contest ends as an independent tally does', () => {
  const lossWeeks = members.map(
    member => member.survivorPicks.find(pick => pick.margin < 0)?.week ?? weeks.length + 1,
  );
  const [latestLossWeek, secondLatestLossWeek] = lossWeeks.toSorted((first, second) => second - first);
  const expectedEntries = lossWeeks.map(week =>
    week === latestLossWeek
      ? { status: 'winner', lastWeek: Math.min(secondLatestLossWeek, weeks.length) }
      : { status: 'eliminated', lastWeek: week },
  );

  const entriesByUserId = keyBy(survivorBoard.entries, entry => entry.userId);

  expect(members.map(({ user }) => entriesByUserId[user.id])).toMatchObject(expectedEntries);
});
