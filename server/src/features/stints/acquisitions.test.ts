import { expect, test } from 'vitest';
import { attachAcquisitions } from './acquisitions';

/** Each addition is `[managerId, year, week, type]`. The stint is manager "a"'s, from week 5 of 2026. */
function findAcquisitionType(...additions) {
  const [stint] = attachAcquisitions(
    [{ playerId: 'p', managerId: 'a', startYear: 2026, startWeek: 5 }],
    additions.map(([managerId, year, week, type]) => ({
      playerId: 'p',
      managerId,
      year,
      week,
      acquisition: { type },
    })),
  );
  return stint.acquisition?.type;
}

test('takes the last addition up to the first week of the stint', () => {
  expect(
    findAcquisitionType(['a', 2026, 0, 'draft'], ['a', 2026, 5, 'waiver'], ['a', 2026, 9, 'trade']),
  ).toBe('waiver');
});

test("ignores another manager's addition", () => {
  expect(findAcquisitionType(['b', 2026, 4, 'trade'])).toBeUndefined();
});

test('ignores an addition from before the previous season', () => {
  expect(findAcquisitionType(['a', 2024, 0, 'draft'])).toBeUndefined();
});
