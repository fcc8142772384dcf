import { findNextLockTime, formatCountdown } from './lockTime';

test.each([
  [1, '0m 01s'],
  [3_599_000, '59m 59s'],
  [8_040_000, '2h 14m'],
  [86_400_000, '1d 0h'],
])('formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('the next lock skips locked games and undecided kickoffs', () => {
  const locks = [
    { isLocked: true, locksAt: '2026-11-20T01:15:00Z' },
    { isLocked: false, locksAt: null },
    { isLocked: false, locksAt: '2026-11-24T01:15:00Z' },
    { isLocked: false, locksAt: '2026-11-22T18:00:00Z' },
  ];

  expect(findNextLockTime(locks)).toBe('2026-11-22T18:00:00Z');
});
