import type { MatchupKind } from '@rafters/contracts/matchups';
import { orderBy, round, sumBy } from 'es-toolkit';
import type { MatchupData, TeamData } from '../../../server/src/platforms/seasonData';
import { pairRoundRobin } from './nflCalendar';
import type { NflPlayer } from './nflPlayers';
import { scoreStatLine } from './nflWorld';
import type { Simulation } from './simulation';

/** Sets each team's lineup by projection, and scores it if `week` is final. */
export function simulateLineups({ world, year, season, rosters }: Simulation, week: number) {
  const getPoints = (player: NflPlayer) =>
    week > season.lastFinalWeek
      ? 0
      : scoreStatLine(world.getStatLine(player, year, week) ?? {}, season.scoring);
  const getProjectedPoints = (player: NflPlayer) =>
    world.getStatLine(player, year, week)
      ? scoreStatLine(world.getProjection(player, year), season.scoring)
      : 0;

  for (const [teamId, roster] of Object.entries(rosters)) {
    const bestFirst = orderBy(roster, [getProjectedPoints], ['desc']);
    const starters: (NflPlayer | undefined)[] = [];
    for (const slot of season.rosterSlots) {
      starters.push(
        bestFirst.find(player => slot.positions.includes(player.position) && !starters.includes(player)),
      );
    }
    const lineup = roster.map(player => ({
      playerId: player.id,
      points: getPoints(player),
      isStarter: starters.includes(player),
      slotIndex: starters.includes(player) ? starters.indexOf(player) : null,
    }));
    season.teamWeeks.push({
      teamId,
      week,
      lineup,
      points: round(
        sumBy(lineup, entry => (entry.isStarter ? entry.points : 0)),
        2,
      ),
    });
  }
}

function playMatchup(
  { season }: Simulation,
  week: number,
  kind: MatchupKind,
  homeTeamId: string,
  awayTeamId: string,
): MatchupData {
  const getPoints = (teamId: string) =>
    season.teamWeeks.find(teamWeek => teamWeek.teamId === teamId && teamWeek.week === week)?.points ?? 0;
  const [homePoints, awayPoints] = [getPoints(homeTeamId), getPoints(awayTeamId)];
  const result =
    week > season.lastFinalWeek
      ? null
      : (['away', 'tie', 'home'] as const)[Math.sign(homePoints - awayPoints) + 1];
  const matchup = { week, weekCount: 1, kind, homeTeamId, awayTeamId, homePoints, awayPoints, result };
  season.matchups.push(matchup);
  return matchup;
}

function addToRecord({ record }: TeamData, points: number, opponentPoints: number) {
  record![(['losses', 'ties', 'wins'] as const)[Math.sign(points - opponentPoints) + 1]] += 1;
  record!.pointsFor = round(record!.pointsFor + points, 2);
  record!.pointsAgainst = round(record!.pointsAgainst + opponentPoints, 2);
}

export function simulateRegularWeek(simulation: Simulation, week: number) {
  for (const pair of pairRoundRobin(simulation.season.teams, week + simulation.year)) {
    const [home, away] = orderBy(pair, [team => Number(team.id)], ['asc']);
    const { homePoints, awayPoints, result } = playMatchup(simulation, week, 'regular', home.id, away.id);
    if (result === null) continue;
    addToRecord(home, homePoints, awayPoints);
    addToRecord(away, awayPoints, homePoints);
  }
}

export function listTeamIdsByStanding(teams: TeamData[]): string[] {
  return orderBy(
    teams,
    [({ record }) => record!.wins + record!.ties / 2, ({ record }) => record!.pointsFor],
    ['desc', 'desc'],
  ).map(team => team.id);
}

/** Plays a bracket of four or six teams, with a third-place game. Every playoff week must be final. */
export function simulatePlayoffs(simulation: Simulation) {
  const { season } = simulation;

  function playGame(week: number, homeTeamId: string, awayTeamId: string, winnerRank: number | null = null) {
    const { result } = playMatchup(
      simulation,
      week,
      winnerRank === 3 ? 'consolation' : 'playoff',
      homeTeamId,
      awayTeamId,
    );
    const [winnerTeamId, loserTeamId] =
      result === 'away' ? [awayTeamId, homeTeamId] : [homeTeamId, awayTeamId];
    const gameNumber = season.playoffGames.length + 1;
    season.playoffGames.push({
      gameNumber,
      round: week - season.lastRegularWeek,
      week,
      winnerRank,
      homeTeamId,
      awayTeamId,
      winnerTeamId,
    });
    for (const team of winnerRank ? season.teams : []) {
      if (team.id === winnerTeamId) team.finalRank = winnerRank;
      if (team.id === loserTeamId) team.finalRank = winnerRank! + 1;
    }
    return { winnerTeamId, loserTeamId };
  }

  const seeds = listTeamIdsByStanding(season.teams);
  const finalWeek = season.weeksTotal;
  if (season.playoffTeamCount === 6) {
    seeds[3] = playGame(finalWeek - 2, seeds[3], seeds[4]).winnerTeamId;
    seeds[2] = playGame(finalWeek - 2, seeds[2], seeds[5]).winnerTeamId;
  }
  const semifinals = [
    playGame(finalWeek - 1, seeds[0], seeds[3]),
    playGame(finalWeek - 1, seeds[1], seeds[2]),
  ];
  const finalGame = playGame(finalWeek, semifinals[0].winnerTeamId, semifinals[1].winnerTeamId, 1);
  playGame(finalWeek, semifinals[0].loserTeamId, semifinals[1].loserTeamId, 3);
  season.championTeamId = finalGame.winnerTeamId;
  season.runnerUpTeamId = finalGame.loserTeamId;
}
