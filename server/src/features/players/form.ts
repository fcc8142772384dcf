import { FORM_WEEK_COUNT } from '@rafters/contracts/players';
import { mean } from 'es-toolkit';

/** Returns the mean of the last `FORM_WEEK_COUNT` games divided by the season mean, or null if it is undefined. */
export function calculateForm(playedPoints: number[]): number | null {
  if (playedPoints.length < FORM_WEEK_COUNT) return null;
  const seasonMean = mean(playedPoints);
  return seasonMean > 0 ? mean(playedPoints.slice(-FORM_WEEK_COUNT)) / seasonMean : null;
}
