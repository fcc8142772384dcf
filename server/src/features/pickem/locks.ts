import type { Contest } from '@rafters/contracts/contests';
import type { GameResult, Lock } from '@rafters/contracts/picks';
import type { NflWeek } from '../schedule/queries';

const SEPTEMBER_INDEX = 8;

/** A time that equals `now` has passed. */
export function hasPassed(time: string | null, now: Date): boolean {
  return time !== null && Date.parse(time) <= now.getTime();
}

export function isGameLocked(
  game: { locksAt: string | null; result: GameResult | null },
  now: Date,
): boolean {
  return game.result !== null || hasPassed(game.locksAt, now);
}

/** Returns the lock at the Week 1 kickoff. Without a schedule it closes on September 1, which is before any opener. */
export function getSeasonLock(year: number, weeks: NflWeek[], now: Date): Lock {
  const locksAt = weeks.find(({ week }) => week === 1)?.firstKickoffAt ?? null;
  const isLocked = locksAt ? hasPassed(locksAt, now) : now.getTime() >= Date.UTC(year, SEPTEMBER_INDEX, 1);
  return { locksAt, isLocked };
}

/** Returns the week in which `contest` would start if it were created `now`, or null if it is too late. */
export function findFirstWeek(
  contest: Pick<Contest, 'year' | 'type' | 'matchupSource'>,
  weeks: NflWeek[],
  now: Date,
): number | null {
  if (!getSeasonLock(contest.year, weeks, now).isLocked) return 1;
  if (contest.type === 'season') return null;
  // NFL games lock one by one, so a contest on them can join a week that is under way.
  const lockName = contest.matchupSource === 'nfl' ? 'lastKickoffAt' : 'firstKickoffAt';
  return weeks.find(week => !hasPassed(week[lockName], now))?.week ?? null;
}
