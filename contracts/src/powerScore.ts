import { orderBy, round } from 'es-toolkit';
import { WEIGHT_TOTAL, type PowerMetrics } from './rankings';

/** Scores are rounded so that floating-point error cannot break a tie. */
const SCORE_PRECISION = 9;

function calculatePowerScore(zScores: PowerMetrics, weights: PowerMetrics): number {
  const weightedSum =
    zScores.pointsFor * weights.pointsFor + zScores.allPlay * weights.allPlay + zScores.form * weights.form;
  return round(weightedSum / WEIGHT_TOTAL, SCORE_PRECISION);
}

/** Orders `teams` by power score, then by points for. The server's rankings and the phone's preview both use it. */
export function rankByPowerScore<Team extends { teamId: string; zScores: PowerMetrics }>(
  teams: Team[],
  weights: PowerMetrics,
): (Team & { score: number; rank: number })[] {
  const scoredTeams = teams.map(team => ({ ...team, score: calculatePowerScore(team.zScores, weights) }));
  const orderedTeams = orderBy(
    scoredTeams,
    [team => team.score, team => team.zScores.pointsFor, team => team.teamId],
    ['desc', 'desc', 'asc'],
  );
  return orderedTeams.map((team, index) => ({ ...team, rank: index + 1 }));
}
