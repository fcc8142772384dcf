import { sumWeights, WEIGHT_TOTAL, type PowerMetrics } from '@rafters/contracts/rankings';

export const WEIGHT_STEP = 5;

/** Scales `weights` to multiples of `WEIGHT_STEP` that add up to `WEIGHT_TOTAL`, keeping their proportions. */
export function balanceWeights(weights: PowerMetrics): PowerMetrics {
  const total = sumWeights(weights);
  if (total === 0) return balanceWeights({ pointsFor: 1, allPlay: 1, form: 1 });

  // Rounding the running totals keeps the sum exact.
  const scaleToStep = (value: number): number =>
    Math.round((value * WEIGHT_TOTAL) / total / WEIGHT_STEP) * WEIGHT_STEP;
  const pointsFor = scaleToStep(weights.pointsFor);
  const allPlay = scaleToStep(weights.pointsFor + weights.allPlay) - pointsFor;
  return { pointsFor, allPlay, form: WEIGHT_TOTAL - pointsFor - allPlay };
}
