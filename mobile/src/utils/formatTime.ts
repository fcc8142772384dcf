import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** Returns "Nov 16", with the year if it is not that of `now`, in the phone's time zone. */
export function formatDate(time: string, now: Date): string {
  return format(time, new Date(time).getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "just now", "12 min ago", "2 h ago", "yesterday" or a date. */
export function formatTimeAgo(time: string, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return differenceInCalendarDays(now, time) === 1 ? 'yesterday' : formatDate(time, now);
}
