import type { TeamSummary } from '@rafters/contracts/leagues';
import type { Matchup, MatchupKind } from '@rafters/contracts/matchups';
import { joinDetails } from '../../utils/formatText';

const KIND_NAMES: Record<MatchupKind, string | null> = {
  regular: null,
  playoff: 'Playoffs',
  consolation: 'Consolation',
};

export interface MatchupSide {
  team: TeamSummary;
  /** Null before the matchup has started. */
  points: number | null;
  isWinner: boolean;
}

function hasStarted({ result, homePoints, awayPoints }: Matchup): boolean {
  return result !== null || homePoints !== 0 || awayPoints !== 0;
}

export function listMatchupSides(matchup: Matchup): MatchupSide[] {
  const isStarted = hasStarted(matchup);
  return [
    {
      team: matchup.homeTeam,
      points: isStarted ? matchup.homePoints : null,
      isWinner: matchup.result === 'home',
    },
    {
      team: matchup.awayTeam,
      points: isStarted ? matchup.awayPoints : null,
      isWinner: matchup.result === 'away',
    },
  ];
}

function describeProgress(matchup: Matchup): string {
  if (matchup.result) return matchup.result === 'tie' ? 'Tied' : 'Final';
  return hasStarted(matchup) ? 'In progress' : 'Upcoming';
}

export function describeMatchupStatus(matchup: Matchup): string {
  return joinDetails(
    KIND_NAMES[matchup.kind],
    matchup.weekCount > 1 && `${matchup.weekCount} weeks`,
    describeProgress(matchup),
  );
}
