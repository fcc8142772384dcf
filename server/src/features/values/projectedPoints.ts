import { sum } from 'es-toolkit';
import { getLastPlayedWeek, listPlayedPoints, type WeeklyPoints } from '../players/weeklyPoints';

// Weights are in games of the current season.
const WEEK_PROJECTION_WEIGHT = 8;
const SEASON_PROJECTION_WEIGHT = 6;
const PREVIOUS_SEASON_GAME_WEIGHT = 0.3;
/** Less evidence than this is padded with games of 0 points, so that one big game does not make a star. */
const MIN_TOTAL_WEIGHT = 3;
const BYE_WEEK_COUNT = 1;

export interface PointsEvidence {
  weeklyPoints: WeeklyPoints;
  previousWeeklyPoints: WeeklyPoints;
  /** Points in the coming week. */
  weekProjection: number | null;
  /** Points per game. */
  seasonProjection: number | null;
}

/** Returns the expected points per game, as the weighted mean of the evidence, or null without any. */
export function calculateProjectedPoints(evidence: PointsEvidence): number | null {
  const { weekProjection, seasonProjection } = evidence;
  const samples = [
    { weight: 1, points: evidence.weeklyPoints },
    { weight: WEEK_PROJECTION_WEIGHT, points: [weekProjection] },
    // A season projection already accounts for the previous season.
    seasonProjection === null
      ? { weight: PREVIOUS_SEASON_GAME_WEIGHT, points: evidence.previousWeeklyPoints }
      : { weight: SEASON_PROJECTION_WEIGHT, points: [seasonProjection] },
  ];

  let totalPoints = 0;
  let totalWeight = 0;
  for (const { weight, points } of samples) {
    const knownPoints = listPlayedPoints(points);
    totalPoints += weight * sum(knownPoints);
    totalWeight += weight * knownPoints.length;
  }
  return totalWeight === 0 ? null : totalPoints / Math.max(totalWeight, MIN_TOTAL_WEIGHT);
}

/** Counts the weeks since the player's last game, less one for a bye. A projection for the coming week ends the absence. */
export function countAbsentWeeks(
  { weeklyPoints, weekProjection }: PointsEvidence,
  lastScoredWeek: number,
): number {
  if (weekProjection !== null) return 0;
  return Math.max(0, lastScoredWeek - getLastPlayedWeek(weeklyPoints) - BYE_WEEK_COUNT);
}
