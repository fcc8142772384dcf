import type { SurvivorEntry } from '@rafters/contracts/picks';
import type { StatusText } from './pickStatus';

export function describeEntry({ status, lastWeek, picks }: SurvivorEntry): StatusText {
  if (status === 'winner') return { text: 'Winner', color: 'highlightText' };
  if (status === 'alive') return { text: 'Alive', color: 'positive' };
  if (status === 'not_entered') return { text: "Didn't enter", color: 'foregroundSecondary' };
  const hasMissedWeek = !picks.some(pick => pick.week === lastWeek);
  return { text: `${hasMissedWeek ? 'Missed' : 'Out in'} Week ${lastWeek}`, color: 'negative' };
}

/** Returns "3 of 12". */
export function formatRemainingCount(entries: SurvivorEntry[]): string {
  const entrants = entries.filter(entry => entry.status !== 'not_entered');
  return `${entrants.filter(entry => entry.status !== 'eliminated').length} of ${entrants.length}`;
}
