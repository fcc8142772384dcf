import type { LeagueFormat } from '@rafters/contracts/linking';
import { clamp } from 'es-toolkit';

// By round, on the scale of player values. docs/numbers/market-value.md gives the source.
const ROOKIE_PICK_VALUES = [2450, 1320, 920, 710];
const REDRAFT_PICK_VALUES = [
  8460, 6100, 4360, 3390, 2580, 1920, 1410, 990, 780, 530, 410, 290, 210, 140, 90, 50,
];
/** Each round after a table's last is worth this fraction of the round before it. */
const EXTRA_ROUND_FACTOR = 0.6;
/** By `yearsAhead`. */
const FUTURE_DRAFT_FACTORS = [1, 0.76, 0.66];

export interface PickDescription {
  format: LeagueFormat;
  round: number;
  /** 0 for the next draft, 1 for the draft after it, and so on. */
  yearsAhead: number;
}

function getNearestEntry(table: number[], index: number): number {
  return table[clamp(index, 0, table.length - 1)] ?? 0;
}

/** Returns the table value of an unused draft pick. */
export function getPickValue({ format, round, yearsAhead }: PickDescription): number {
  const table = format === 'dynasty' ? ROOKIE_PICK_VALUES : REDRAFT_PICK_VALUES;
  const extraRoundCount = Math.max(0, round - table.length);
  const nextDraftValue = getNearestEntry(table, round - 1) * EXTRA_ROUND_FACTOR ** extraRoundCount;
  return Math.round(nextDraftValue * getNearestEntry(FUTURE_DRAFT_FACTORS, yearsAhead));
}
