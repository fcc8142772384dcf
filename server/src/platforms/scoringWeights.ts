import { round } from 'es-toolkit';

const WEIGHT_PRECISION = 6;

/** The points for one unit of a stat, by the stat name of the `NflDataSource`. */
export type ScoringWeight = [statName: string, points: number];

/** Adds up the weights of each stat, and omits the stats that score nothing. */
export function sumScoringWeights(weights: ScoringWeight[]): Record<string, number> {
  const totals = new Map<string, number>();
  for (const [statName, points] of weights)
    totals.set(statName, round((totals.get(statName) ?? 0) + points, WEIGHT_PRECISION));
  return Object.fromEntries([...totals].filter(([, points]) => points !== 0));
}
