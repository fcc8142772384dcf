import type { WinLossRecord } from '@rafters/contracts/leagues';

export const NO_VALUE = '—';
const MINUS_SIGN = '−';

/** Formats with thousands separators. `toLocaleString` is too slow on Hermes for table rows. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) return NO_VALUE;
  const digits = Math.abs(value).toFixed(decimalCount);
  const groupedDigits = digits.replace(/^\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + groupedDigits : groupedDigits;
}

/** Like `formatNumber`, with a plus sign for values that round to more than 0. */
export function formatSignedNumber(value: number | null, decimalCount = 0): string {
  const isPositive = value !== null && Number(value.toFixed(decimalCount)) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, decimalCount);
}

export function formatRecord({ wins, losses, ties }: WinLossRecord): string {
  return (ties > 0 ? [wins, losses, ties] : [wins, losses]).join('–');
}

export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return value + ((!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th');
}

/** Returns "1 season" or "5 seasons". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
