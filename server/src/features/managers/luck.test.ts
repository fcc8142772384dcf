import { expect, test } from 'vitest';
import { calculateLuck } from './luck';

/** Team 0 has the first of `weekPoints`, and one result for each of `winShares`. */
function calculateWeekLuck(weekPoints, ...winShares) {
  return calculateLuck(
    winShares.map(winShare => ({ teamId: '0', week: 1, winShare })),
    weekPoints.map((points, index) => ({ teamId: String(index), week: 1, points })),
  );
}

test('is 0 for a win with the highest score', () => {
  expect(calculateWeekLuck([130, 120, 110, 100, 90], 1)).toBe(0);
});

test('is positive for a win with the second-lowest score', () => {
  expect(calculateWeekLuck([100, 130, 120, 110, 90], 1)).toBe(0.75);
});

test('is negative for a loss with the second-highest score', () => {
  expect(calculateWeekLuck([120, 130, 110, 100, 90], 0)).toBe(-0.75);
});

test('counts an equal score as half an expected win', () => {
  expect(calculateWeekLuck([100, 100], 0.5)).toBe(0);
});

test('expects a result for each game of a doubleheader', () => {
  expect(calculateWeekLuck([110, 130, 120, 100, 90], 1, 1)).toBe(1);
});

test('ignores a result whose week has no scores', () => {
  expect(calculateWeekLuck([], 1)).toBe(0);
});
