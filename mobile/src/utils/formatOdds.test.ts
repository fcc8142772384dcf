import { formatOdds } from './formatOdds';

test.each([
  [0, '0%'],
  [0.00005, '<1%'],
  [0.624, '62%'],
  [0.99995, '>99%'],
  [1, '100%'],
])('formats the odds %d as %s', (odds, expected) => {
  expect(formatOdds(odds)).toBe(expected);
});
