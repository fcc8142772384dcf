import { expect, test } from 'vitest';
import { needsFetch } from './refetchPolicy';

const createImport = (year, completedAt, importedAt) => ({
  year,
  completedAt,
  importedAt,
  state: 'imported',
  needsRefetch: false,
});

test('fetches a finished season during its 7 days of stat corrections', () => {
  expect(needsFetch(createImport(2026, '2027-01-05T00:00Z', '2027-01-11T00:00Z'))).toBe(true);
});

test('stops fetching a season that was imported 7 days after it finished', () => {
  expect(needsFetch(createImport(2026, '2027-01-05T00:00Z', '2027-01-12T00:00Z'))).toBe(false);
});

test('fetches an old season only once', () => {
  expect(needsFetch(createImport(2020, '2027-01-05T00:00Z', '2027-01-05T00:00Z'))).toBe(false);
});
