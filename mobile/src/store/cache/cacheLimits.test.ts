import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { MAX_ENTRY_COUNT, MAX_ENTRY_LENGTH, MAX_TOTAL_LENGTH, selectEntriesToKeep } from './cacheLimits';

test('the kept entries never exceed the total length', () => {
  const entry = fc.record({ fulfilledTimeStamp: fc.nat(), length: fc.nat(MAX_ENTRY_LENGTH) });
  fc.assert(
    fc.property(fc.array(entry, { size: 'medium' }), entries => {
      expect(sumBy(selectEntriesToKeep(entries), ({ length }) => length)).toBeLessThanOrEqual(
        MAX_TOTAL_LENGTH,
      );
    }),
  );
});

test('evicts the oldest entry above the entry count', () => {
  const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => ({
    fulfilledTimeStamp: index,
    length: 1,
  }));

  expect(selectEntriesToKeep(entries)).toEqual(entries.slice(1).reverse());
});

test('does not keep an entry that Android could not read back', () => {
  expect(selectEntriesToKeep([{ fulfilledTimeStamp: 0, length: MAX_ENTRY_LENGTH + 1 }])).toEqual([]);
});
