import { expect, test } from 'vitest';
import { summarizeMeetings } from './headToHead';

const WIN = { outcome: 'win', weekCount: 1, points: 100, opponentPoints: 90 };
const LOSS = { ...WIN, outcome: 'loss' };

test('counts the streak from the newest meeting', () => {
  expect(summarizeMeetings([LOSS, LOSS, WIN, LOSS]).streak).toEqual({ outcome: 'loss', length: 2 });
});

test('averages a two-week game over both weeks', () => {
  expect(summarizeMeetings([WIN, { ...WIN, weekCount: 2, points: 260 }]).pointsPerGame).toBe(120);
});

test('has no streak or average without a meeting', () => {
  expect(summarizeMeetings([])).toMatchObject({ streak: null, pointsPerGame: null });
});
