import { expect, test } from 'vitest';
import { calculateStints } from './stints';

/** Each roster is `[managerId, year, week, playerId]`. Returns the week counts of player "p". */
function countStintWeeks(rosters) {
  const stints = calculateStints(
    rosters.map(([managerId, year, week, playerId]) => ({ managerId, year, week, playerIds: [playerId] })),
  );
  return stints.filter(stint => stint.playerId === 'p').map(stint => stint.weekCount);
}

test('continues a stint into the next season', () => {
  expect(
    countStintWeeks([
      ['a', 2025, 17, 'p'],
      ['a', 2026, 1, 'p'],
    ]),
  ).toEqual([2]);
});

test('starts a new stint when a player returns to a manager', () => {
  expect(
    countStintWeeks([
      ['a', 2026, 1, 'p'],
      ['a', 2026, 2, 'other'],
      ['a', 2026, 3, 'p'],
    ]),
  ).toEqual([1, 1]);
});

test('starts a new stint after a season that the manager missed', () => {
  expect(
    countStintWeeks([
      ['a', 2024, 17, 'p'],
      ['a', 2026, 1, 'p'],
    ]),
  ).toEqual([1, 1]);
});
