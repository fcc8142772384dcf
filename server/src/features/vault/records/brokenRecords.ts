import {
  RECORD_DEFINITIONS,
  type LeagueRecord,
  type RecordEntry,
  type RecordKey,
} from '@rafters/contracts/records';

/** A young league breaks many records each week, which would fill its feed. */
const MAX_ANNOUNCEMENT_COUNT = 3;

/** Besides careers and streaks, these values grow from week to week. */
const RUNNING_TOTAL_KEYS: RecordKey[] = [
  'mostSeasonTrades',
  'bestPlayerSeason',
  'mostPlayerPointsForManager',
];

export interface BrokenRecord {
  recordKey: RecordKey;
  entries: [RecordEntry, ...RecordEntry[]];
  previousEntries: [RecordEntry, ...RecordEntry[]];
}

/** Whether the only holder of a running total has merely added to it. */
function isExtension({ recordKey, entries: [entry], previousEntries }: BrokenRecord): boolean {
  const { category } = RECORD_DEFINITIONS[recordKey];
  const isRunningTotal =
    category === 'Career' || category === 'Streak' || RUNNING_TOTAL_KEYS.includes(recordKey);
  const [{ holder, player }] = previousEntries;
  const hasSameHolder =
    holder.managerId === entry.holder.managerId && player?.playerId === entry.player?.playerId;
  return isRunningTotal && hasSameHolder && previousEntries.length === 1;
}

/** Compares two lists of record holders, and returns the records that were beaten, not just tied, in `currentYear`. */
export function listBrokenRecords(
  previousRecords: LeagueRecord[],
  records: LeagueRecord[],
  currentYear: number,
): BrokenRecord[] {
  const beatenRecords = records.flatMap(
    ({ recordKey, entries: [entry, ...otherEntries] }): BrokenRecord[] => {
      const [previous, ...otherPrevious] =
        previousRecords.find(record => record.recordKey === recordKey)?.entries ?? [];
      if (!entry || !previous || (entry.year ?? currentYear) !== currentYear) return [];
      const isBetter =
        RECORD_DEFINITIONS[recordKey].extreme === 'max'
          ? entry.value > previous.value
          : entry.value < previous.value;
      if (!isBetter) return [];
      return [
        { recordKey, entries: [entry, ...otherEntries], previousEntries: [previous, ...otherPrevious] },
      ];
    },
  );
  return beatenRecords.filter(record => !isExtension(record)).slice(0, MAX_ANNOUNCEMENT_COUNT);
}
