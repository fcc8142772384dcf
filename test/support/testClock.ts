import { add, type Duration } from 'date-fns';

/** The Wednesday before week 11 of the 2026 season. */
export const TEST_START_TIME = new Date('2026-11-18T17:00:00Z');

/** A clock that moves only when told to. */
export function createTestClock(startTime = TEST_START_TIME) {
  let now = startTime;
  return {
    getNow: () => now,
    setTime(time: Date | string) {
      now = new Date(time);
    },
    advanceTime(duration: Duration) {
      now = add(now, duration);
    },
  };
}
