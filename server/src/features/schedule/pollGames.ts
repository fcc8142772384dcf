import { subHours } from 'date-fns/subHours';
import { uniq } from 'es-toolkit';
import type { Context } from '../../context';
import type { Job } from '../../jobs/jobQueue';
import { PlatformError } from '../../platforms/platformError';
import { settleChangedWeeks } from '../pickem/settlement';
import { refreshSchedule, refreshScoreboard } from './downloads';
import { getSeasonYear } from './nflSeason';
import { listActiveWeeks } from './queries';

const REFRESH_INTERVAL_HOURS = 1;
/** Cron alone can leave more than a minute between two runs. */
const LIVE_POLL_INTERVAL_SECONDS = 30;

/** Downloads what is due, settles the picks that it affects, and returns whether a game is live. */
export async function pollGames(context: Context): Promise<boolean> {
  const now = context.clock.getNow();
  const staleBefore = subHours(now, REFRESH_INTERVAL_HOURS);
  const years = uniq([getSeasonYear(now), now.getUTCFullYear()]);

  // The next poll repeats a failed download, and the other downloads do not depend on it.
  function logPlatformError(error: unknown): void {
    if (!(error instanceof PlatformError)) throw error;
    context.logger.warn({ code: error.code, detail: error.detail }, 'Downloading NFL games failed');
  }

  for (const year of years) await refreshSchedule(context, year, staleBefore).catch(logPlatformError);
  const weeks = await listActiveWeeks(context.pool, years, now);
  for (const week of weeks)
    await refreshScoreboard(context, week, week.isLive ? now : staleBefore).catch(logPlatformError);
  await settleChangedWeeks(context);
  return weeks.some(week => week.isLive);
}

export const pollGamesJob: Job = {
  name: 'poll-nfl-games',
  cron: '* * * * *',
  async run(context) {
    const isLive = await pollGames(context);
    if (isLive) await context.jobs.sendJob(pollGamesJob, {}, LIVE_POLL_INTERVAL_SECONDS);
  },
};
