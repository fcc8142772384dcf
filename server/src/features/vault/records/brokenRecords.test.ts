import { expect, test } from 'vitest';
import { listBrokenRecords } from './brokenRecords';

function createRecord(recordKey, value, managerIds, year = 2026) {
  return { recordKey, entries: managerIds.map(managerId => ({ value, year, holder: { managerId } })) };
}

function isBroken(previousRecord, record) {
  return listBrokenRecords([previousRecord], [record], 2026).length > 0;
}

test('a holder can break their own weekly record', () => {
  expect(isBroken(createRecord('highestWeek', 180, ['A']), createRecord('highestWeek', 181, ['A']))).toBe(
    true,
  );
});

test('a lower value breaks a low', () => {
  expect(isBroken(createRecord('lowestWeek', 50, ['A']), createRecord('lowestWeek', 49, ['B']))).toBe(true);
});

test('a tie does not break a record', () => {
  expect(
    isBroken(createRecord('highestWeek', 180, ['A']), createRecord('highestWeek', 180, ['A', 'B'])),
  ).toBe(false);
});

test('a mark from an added old season does not break a record', () => {
  expect(
    isBroken(createRecord('highestWeek', 180, ['A']), createRecord('highestWeek', 200, ['B'], 2012)),
  ).toBe(false);
});

test("the only holder's growing total does not break a record", () => {
  expect(isBroken(createRecord('mostCareerWins', 50, ['A']), createRecord('mostCareerWins', 51, ['A']))).toBe(
    false,
  );
});

test('passing a shared total breaks the record', () => {
  expect(
    isBroken(createRecord('longestWinStreak', 8, ['A', 'B']), createRecord('longestWinStreak', 9, ['B'])),
  ).toBe(true);
});
