import { round, sumBy } from 'es-toolkit';
import type { TeamScore } from '../rankings/powerRankings';

export interface TeamResult {
  teamId: string;
  week: number;
  /** 1 for a win, 0.5 for a tie, 0 for a loss. */
  winShare: number;
}

/** Returns the share of the other teams that `teamId` outscored in `week`, with ties as half; null without scores. */
function calculateAllPlayRate(scores: TeamScore[], { teamId, week }: TeamResult): number | null {
  const weekScores = scores.filter(score => score.week === week);
  const ownScore = weekScores.find(score => score.teamId === teamId);
  const otherScores = weekScores.filter(score => score !== ownScore);
  if (!ownScore || otherScores.length === 0) return null;
  const winCount = otherScores.filter(({ points }) => points < ownScore.points).length;
  const tieCount = otherScores.filter(({ points }) => points === ownScore.points).length;
  return (winCount + tieCount / 2) / otherScores.length;
}

/** Returns the wins in one team's `results` minus the wins expected against a random opponent in each of those games. */
export function calculateLuck(results: TeamResult[], scores: TeamScore[]): number {
  const luck = sumBy(results, result => {
    const allPlayRate = calculateAllPlayRate(scores, result);
    return allPlayRate === null ? 0 : result.winShare - allPlayRate;
  });
  return round(luck, 4);
}
