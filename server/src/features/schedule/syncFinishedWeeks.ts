import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Job } from '../../jobs/jobQueue';
import { startSync } from '../sync/syncJobs';
import { listLeagueIdsAwaitingResults } from './queries';

const SYNC_INTERVAL_MINUTES = 30;
/** An abandoned league never finalises its week. The regular sync continues after this. */
const MAX_WAIT_DAYS = 3;

/** After a week's last NFL game, syncs each league until its platform has made that week's matchups final. */
export const syncFinishedWeeksJob: Job = {
  name: 'sync-finished-weeks',
  cron: '*/5 * * * *',
  async run(context) {
    const now = context.clock.getNow();
    const leagueIds = await listLeagueIdsAwaitingResults(
      context.pool,
      subDays(now, MAX_WAIT_DAYS),
      subMinutes(now, SYNC_INTERVAL_MINUTES),
    );
    for (const leagueId of leagueIds) await startSync(context, leagueId);
  },
};
