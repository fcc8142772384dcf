import type { Lock } from '@rafters/contracts/picks';
import { format } from 'date-fns/format';
import { minBy } from 'es-toolkit';

const UNDECIDED_TIME = 'Time TBD';

/** Returns "Thu 8:15 PM" in the phone's time zone. */
export function formatKickoff(time: string | null): string {
  return time ? format(time, 'EEE h:mm a') : UNDECIDED_TIME;
}

/** Like `formatKickoff`, with the date: "Thu, Nov 19 · 8:15 PM". */
export function formatKickoffDate(time: string | null): string {
  return time ? format(time, 'EEE, MMM d · h:mm a') : UNDECIDED_TIME;
}

/** Returns the two largest units: "3d 4h", "2h 14m" or "4m 09s". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  if (hours >= 1) return `${hours}h ${minutes % 60}m`;
  return `${minutes}m ${String(seconds % 60).padStart(2, '0')}s`;
}

/** Returns the earliest known time at which one of the open `locks` closes. */
export function findNextLockTime(locks: Lock[]): string | null {
  const times = locks.flatMap(({ isLocked, locksAt }) => (isLocked || !locksAt ? [] : locksAt));
  return minBy(times, Date.parse) ?? null;
}
