import { LEAGUE_FORMATS } from '@rafters/contracts/linking';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getPickValue } from './pickValues';

test.each(LEAGUE_FORMATS)('values each later %s round less, also beyond the table', format => {
  const values = range(1, 18).map(round => getPickValue({ format, round, yearsAhead: 0 }));

  expect(values).toEqual([...new Set(values)].toSorted((first, second) => second - first));
});

test('discounts picks in later drafts', () => {
  const values = [0, 1, 2, 3].map(yearsAhead => getPickValue({ format: 'dynasty', round: 1, yearsAhead }));

  expect(values).toEqual([2450, 1862, 1617, 1617]);
});
