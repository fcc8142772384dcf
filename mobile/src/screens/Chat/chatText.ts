import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDate } from '../../utils/formatTime';

const DAYS_PER_WEEK = 7;

/** Returns "Today", "Yesterday", a weekday of the last week, or a date. */
export function describeDay(time: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount < DAYS_PER_WEEK ? format(time, 'EEEE') : formatDate(time, now);
}

export function describeTypists(names: string[]): string {
  if (names.length === 1) return `${names[0]} is typing`;
  return names.length === 2 ? `${names.join(' and ')} are typing` : `${names.length} managers are typing`;
}
