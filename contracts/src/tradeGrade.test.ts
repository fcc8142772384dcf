import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateTradeResult, TRADE_GRADES } from './tradeGrade';

const getGrade = (received, given) => calculateTradeResult(received, given).grade;

test('grades 4,000 received for 3,000 given as A', () => {
  expect(calculateTradeResult(4000, 3000)).toEqual({ received: 4000, given: 3000, net: 1000, grade: 'A' });
});

test.each([
  [1000, 0, 'A+'],
  [1000, 700, 'A+'],
  [1000, 701, 'A'],
  [1000, 800, 'A'],
  [1000, 801, 'B'],
  [1000, 900, 'B'],
  [1000, 901, 'C'],
  [1000, 1000, 'C'],
  [901, 1000, 'C'],
  [900, 1000, 'D'],
  [801, 1000, 'D'],
  [800, 1000, 'F'],
  [0, 1000, 'F'],
])('grades %d received for %d given as %s', (received, given, expectedGrade) => {
  expect(getGrade(received, given)).toBe(expectedGrade);
});

test('grades 0 against 0 as C', () => {
  expect(getGrade(0, 0)).toBe('C');
});

test('grades 0 points against negative points as a win', () => {
  expect(getGrade(0, -2)).toBe('A+');
});

test('keeps every boundary exact at any scale, also for fractional points', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), hundredths => {
      const unit = hundredths / 100;
      const grades = [
        [10, 7],
        [10, 8],
        [10, 9],
        [9, 10],
        [8, 10],
      ].map(([received, given]) => getGrade(received * unit, given * unit));

      expect(grades).toEqual(['A+', 'A', 'B', 'D', 'F']);
    }),
  );
});

test('never lowers a grade for receiving more', () => {
  fc.assert(
    fc.property(fc.nat(30_000), fc.nat(30_000), fc.nat(3000), (received, given, extra) => {
      expect(TRADE_GRADES.indexOf(getGrade(received + extra, given))).toBeLessThanOrEqual(
        TRADE_GRADES.indexOf(getGrade(received, given)),
      );
    }),
  );
});
