import { orderBy } from 'es-toolkit';

export const MAX_ENTRY_COUNT = 200;
export const MAX_TOTAL_LENGTH = 3_000_000;
/** Android cannot read a stored value above 2 MB. */
export const MAX_ENTRY_LENGTH = 600_000;

/** Returns the most recently fetched `entries` that fit the limits. `length` is that of an entry's JSON. */
export function selectEntriesToKeep<Entry extends { fulfilledTimeStamp: number; length: number }>(
  entries: Entry[],
): Entry[] {
  const newestFirst = orderBy(
    entries.filter(entry => entry.length <= MAX_ENTRY_LENGTH),
    ['fulfilledTimeStamp'],
    ['desc'],
  );
  const keptEntries: Entry[] = [];
  let totalLength = 0;
  for (const entry of newestFirst.slice(0, MAX_ENTRY_COUNT)) {
    totalLength += entry.length;
    if (totalLength > MAX_TOTAL_LENGTH) break;
    keptEntries.push(entry);
  }
  return keptEntries;
}
