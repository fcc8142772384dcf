import type { WinLossRecord } from '@rafters/contracts/leagues';
import { RECORD_DEFINITIONS, type RecordEntry, type RecordKey } from '@rafters/contracts/records';
import { round } from 'es-toolkit';

const TOP_ENTRY_COUNT = 10;
/** Values are rounded so that floating-point error cannot break a tie. */
const VALUE_PRECISION = 6;

export type Candidate = Omit<RecordEntry, 'rank'>;
export type CandidatesByRecord = Partial<Record<RecordKey, Candidate[]>>;

/** Returns the ten best `candidates`, or every holder if more than ten share the record. Equal values keep their order. */
export function rankCandidates(recordKey: RecordKey, candidates: Candidate[]): RecordEntry[] {
  const { extreme, unit } = RECORD_DEFINITIONS[recordKey];
  const direction = extreme === 'max' ? -1 : 1;
  const orderedCandidates = candidates
    .filter(({ value }) => unit !== 'count' || value > 0)
    .map(candidate => ({ candidate, value: round(candidate.value, VALUE_PRECISION) }))
    .sort((first, second) => direction * (first.value - second.value));
  const values = orderedCandidates.map(({ value }) => value);

  return orderedCandidates
    .filter(({ value }, index) => index < TOP_ENTRY_COUNT || value === values[0])
    .map(({ candidate, value }) => ({ ...candidate, value, rank: values.indexOf(value) + 1 }));
}

export function describeWeek({ year, week }: { year: number; week: number }): string {
  return `${year} Week ${week}`;
}

/** Returns "2021" or "2019–2023". */
export function describeYears(items: { year: number }[]): string {
  const years = items.map(({ year }) => year);
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
}

export function describeWinsAndLosses({ wins, losses, ties }: WinLossRecord): string {
  return (ties > 0 ? [wins, losses, ties] : [wins, losses]).join('–');
}
