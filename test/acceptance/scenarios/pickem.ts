import type { ContestInput } from '@rafters/contracts/contests';
import { NFL_TEAMS } from '@rafters/contracts/football';
import { subDays } from 'date-fns';
import { finishGames, HOME_WIN, listWeekGames, refreshGames, resetGames } from '../../support/nflGames';
import { startContest } from '../../support/pickemActions';
import { TEST_START_TIME } from '../../support/testClock';
import type { TestLeague, TestServer } from '../../support/testServer';

export * from './common';

let league: TestLeague;

/** Returns the sessions of a league without contests, on the day before week 11. The tests share the league. */
export async function resetLeague(server: TestServer) {
  server.clock.setTime(TEST_START_TIME);
  league ??= await server.createLeague();
  await server.context.pool.query('DELETE FROM contests');
  await resetGames(server);
  return { commissioner: league.commissioner.session, member: league.member.session };
}

/** Moves the clock and the NFL season back to the day before `week`. */
async function rewindSeason(server: TestServer, week: number) {
  for (const game of server.platforms.scoreboard.listGames())
    if (game.week >= week) game.status = 'scheduled';
  server.clock.setTime(subDays(listWeekGames(server, week)[0].kickoffAt, 1));
  await server.context.pool.query('DELETE FROM nfl_games');
  await refreshGames(server.context);
}

/** The commissioner has picked the home team of the week's first game, whose name is returned. */
export async function startWeeklyContest(server: TestServer) {
  const sessions = await resetLeague(server);
  const contest = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const [game] = listWeekGames(server, 11);
  await contest.submitPick(league.commissioner, { gameId: game.id, choice: game.homeTeam }).expect(204);
  return { ...sessions, homeTeamName: NFL_TEAMS[game.homeTeam].nickname };
}

export function kickOffFirstGame(server: TestServer) {
  server.clock.setTime(listWeekGames(server, 11)[0].kickoffAt);
}

export function skipToOffseason(server: TestServer) {
  server.clock.setTime('2027-03-01');
}

export function finishFirstGame(server: TestServer) {
  return finishGames(server, listWeekGames(server, 11).slice(0, 1), HOME_WIN);
}

/** Both members have survived weeks 2 to 4, starting with the returned team, which also plays in week 5. */
export async function reachSurvivorWeekFive(server: TestServer) {
  const sessions = await resetLeague(server);
  await rewindSeason(server, 2);
  const contest = await startContest(league, { type: 'survivor' });
  const usedTeams = [];
  for (const week of [2, 3, 4]) {
    const games = listWeekGames(server, week);
    const choice = games
      .map(game => game.homeTeam)
      .find(team => !usedTeams.includes(team) && server.platforms.world.getByeWeek(2026, team) !== 5);
    usedTeams.push(choice);
    for (const user of [league.member, league.commissioner])
      await contest.submitPick(user, { week, choice }).expect(204);
    await finishGames(server, games, HOME_WIN);
  }
  server.clock.advanceTime({ days: 1 });
  return {
    ...sessions,
    contestPath: contest.path,
    team: usedTeams[0],
    teamName: NFL_TEAMS[usedTeams[0]].nickname,
  };
}

export async function submitMemberPick(_server: TestServer, contestPath: string, pick: object) {
  return (await league.member.put(`${contestPath}/picks`, pick)).body;
}

export async function startPreseasonPredictions(server: TestServer, request: Omit<ContestInput, 'type'>) {
  const sessions = await resetLeague(server);
  await rewindSeason(server, 1);
  await startContest(league, { type: 'season', ...request });
  return sessions;
}
