import type { Position } from '@rafters/contracts/football';
import type { LeagueFormat } from '@rafters/contracts/linking';
import { windowed } from 'es-toolkit';

// docs/numbers/market-value.md gives the source of these tables.

/** Outputs by input. */
type Curve = Record<number, number>;

const REDRAFT_VALUES_BY_RANK: Curve = {
  1: 10_000,
  5: 8500,
  12: 7300,
  24: 5100,
  50: 3000,
  100: 800,
  150: 210,
};
const DYNASTY_VALUES_BY_RANK: Curve = {
  1: 10_000,
  5: 7000,
  12: 5200,
  24: 3900,
  50: 2700,
  100: 1700,
  200: 800,
};

const FACTORS_BY_AGE: Partial<Record<Position, Curve>> = {
  QB: { 23: 1.09, 25: 1, 27: 0.87, 29: 0.82, 33: 0.73 },
  RB: { 23: 1.37, 25: 1, 27: 0.9, 29: 0.85, 31: 0.66 },
  WR: { 23: 1.46, 25: 1, 27: 0.88, 29: 0.8, 31: 0.76 },
  TE: { 23: 1.34, 25: 1, 27: 0.89, 29: 0.75, 31: 0.72 },
};

/** Returns a function that is constant before the curve's first point, geometric between points, and continues the last segment. */
function createInterpolator(curve: Curve): (input: number) => number {
  const points = Object.entries(curve).map(([input, output]) => ({ input: Number(input), output }));
  const segments = windowed(points, 2).flatMap(([start, end]) => (start && end ? { start, end } : []));
  return input => {
    const segment = segments.findLast(({ start }) => start.input <= input);
    if (!segment) return points[0]?.output ?? 0;
    const { start, end } = segment;
    return start.output * (end.output / start.output) ** ((input - start.input) / (end.input - start.input));
  };
}

const getRedraftValue = createInterpolator(REDRAFT_VALUES_BY_RANK);
const getDynastyValue = createInterpolator(DYNASTY_VALUES_BY_RANK);
const AGE_INTERPOLATORS = new Map(
  Object.entries(FACTORS_BY_AGE).map(([position, curve]) => [position, createInterpolator(curve)]),
);

/** Returns the value of the player taken at `draftPosition` in a draft of all players. */
export function getDraftPositionValue(format: LeagueFormat, draftPosition: number): number {
  return format === 'dynasty' ? getDynastyValue(draftPosition) : getRedraftValue(draftPosition);
}

/** Returns what dynasty managers pay for the same points at `age`, relative to age 25. */
export function getAgeFactor(position: Position, age: number | null): number {
  return age === null ? 1 : (AGE_INTERPOLATORS.get(position)?.(age) ?? 1);
}
