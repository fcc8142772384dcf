import type { MatchupAward, TeamAward, WeekAwards } from '@rafters/contracts/autoPosts';
import type { RosterSlot } from '@rafters/contracts/football';
import type { TeamSummary } from '@rafters/contracts/leagues';
import type { Matchup } from '@rafters/contracts/matchups';
import { maxBy, minBy, round, sumBy } from 'es-toolkit';
import { findBestLineup, type LineupCandidate } from '../managers/bestLineup';

export interface TeamWeek {
  team: TeamSummary;
  points: number;
  /** Empty where the platform keeps no lineups. */
  lineup: (LineupCandidate & { isStarter: boolean })[];
}

export interface WeekGames {
  week: number;
  teamWeeks: TeamWeek[];
  /** The matchups that are played in `week`. */
  matchups: Matchup[];
  rosterSlots: RosterSlot[];
  isBestBall: boolean;
}

function toMatchupAward({ id, homeTeam, awayTeam, homePoints, awayPoints }: Matchup): MatchupAward {
  const leadingTeam = homePoints >= awayPoints ? homeTeam : awayTeam;
  return { matchupId: id, leadingTeam, margin: round(Math.abs(homePoints - awayPoints), 2) };
}

function toBenchAward({ team, lineup }: TeamWeek, rosterSlots: RosterSlot[]): TeamAward {
  const starterPoints = sumBy(lineup, player => (player.isStarter ? player.points : 0));
  return { team, points: round(findBestLineup(rosterSlots, lineup).points - starterPoints, 2) };
}

/** Teams without an opponent, as after elimination, earn no award. A league without any matchups counts every team. */
function listCompetingTeams({ teamWeeks, matchups }: WeekGames): TeamWeek[] {
  const teamIds = matchups.flatMap(({ homeTeam, awayTeam }) => [homeTeam.teamId, awayTeam.teamId]);
  return teamWeeks.filter(
    ({ team, points }) => points !== 0 && (matchups.length === 0 || teamIds.includes(team.teamId)),
  );
}

/** A score of exactly 0 is taken for missing data. Returns null for a week without any other score. */
export function calculateWeekAwards(games: WeekGames): WeekAwards | null {
  const { week, matchups, rosterSlots, isBestBall } = games;
  const teamWeeks = listCompetingTeams(games);
  const topTeamWeek = maxBy(teamWeeks, teamWeek => teamWeek.points);
  if (!topTeamWeek) return null;

  const margins = matchups
    .filter(matchup => matchup.week + matchup.weekCount - 1 === week)
    .filter(matchup => matchup.homePoints !== 0 && matchup.awayPoints !== 0)
    .map(toMatchupAward);
  const closestGame = minBy(margins, award => award.margin) ?? null;
  const widerMargins = margins.filter(award => award.margin !== closestGame?.margin);
  const benchAwards = isBestBall ? [] : teamWeeks.map(teamWeek => toBenchAward(teamWeek, rosterSlots));

  return {
    topScore: { team: topTeamWeek.team, points: topTeamWeek.points },
    closestGame,
    blowout: maxBy(widerMargins, award => award.margin) ?? null,
    benchPoints:
      maxBy(
        benchAwards.filter(award => award.points > 0),
        award => award.points,
      ) ?? null,
  };
}
