import type { MatchupResult } from '@rafters/contracts/matchups';

/** The result by points, for a final matchup that has no official result. */
export function getResultByPoints(homePoints: number, awayPoints: number): MatchupResult {
  if (homePoints === awayPoints) return 'tie';
  return homePoints > awayPoints ? 'home' : 'away';
}
