import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listFuturePicks } from './futurePicks';

function listPicks(season, lastDraft, tradedPicks = []) {
  return listFuturePicks(
    { year: 2026, status: 'in_season', format: 'dynasty', ...season },
    lastDraft,
    ['a'],
    tradedPicks,
  );
}

const listYears = picks => uniq(picks.map(pick => pick.year));
const listRounds = picks => uniq(picks.map(pick => pick.round));

test.each([
  ['dynasty', [2027, 2028, 2029]],
  ['keeper', [2027]],
  ['redraft', []],
])('offers the %s drafts of %j', (format, expectedYears) => {
  expect(listYears(listPicks({ format }, { year: 2026, roundCount: 3 }))).toEqual(expectedYears);
});

test("includes this year's draft until it has been held", () => {
  expect(listYears(listPicks({ status: 'preseason' }, { year: 2025, roundCount: 3 }))).toEqual([
    2026, 2027, 2028,
  ]);
});

test('has as many rounds as the last rookie draft', () => {
  expect(listRounds(listPicks({}, { year: 2026, roundCount: 2 }))).toEqual([1, 2]);
});

test('assumes four rounds after a startup draft', () => {
  expect(listRounds(listPicks({}, { year: 2026, roundCount: 25 }))).toEqual([1, 2, 3, 4]);
});

test('gives a pick that was traded twice to its last receiver', () => {
  const pick = { year: 2027, round: 1, originalFranchiseKey: 'a' };
  const tradedPicks = ['b', 'c'].map(ownerFranchiseKey => ({ ...pick, ownerFranchiseKey }));

  expect(listPicks({}, null, tradedPicks)[0]).toEqual({ ...pick, ownerFranchiseKey: 'c' });
});
