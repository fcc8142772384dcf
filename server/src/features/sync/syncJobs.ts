import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { Platform } from '@rafters/contracts/linking';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import type { Job } from '../../jobs/jobQueue';
import { syncLeague } from './syncLeague';
import { listDueLeagueIds, listSyncingLeagues, markSyncing, type SyncTarget } from './syncStateQueries';

const IN_SEASON_INTERVAL_HOURS = 6;
const OFFSEASON_INTERVAL_HOURS = 24;
/** Each running sync holds a database connection for its lock. */
const WORKERS_PER_PLATFORM = 2;

function createSyncJob(platform: Platform): Job<{ leagueId: string }> {
  return {
    name: `sync-${platform}-league`,
    workerCount: WORKERS_PER_PLATFORM,
    run: (context, { leagueId }) => syncLeague(context, leagueId),
  };
}

/** One queue for each platform, so that a slow platform does not hold up the others. */
export const SYNC_JOBS: Record<Platform, Job<{ leagueId: string }>> = {
  sleeper: createSyncJob('sleeper'),
  espn: createSyncJob('espn'),
  mfl: createSyncJob('mfl'),
};

/** Queues the job for a league whose `sync_state` is already `syncing`. */
export function enqueueSync({ jobs }: Context, { leagueId, platform }: SyncTarget): Promise<void> {
  return jobs.sendJob(SYNC_JOBS[platform], { leagueId });
}

/** Starts a sync unless one is running. It does not apply the cooldown of manual syncs. */
export async function startSync(context: Context, leagueId: string): Promise<void> {
  const target = await markSyncing(context.pool, leagueId, context.clock.getNow());
  if (!target) return;
  context.realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  await enqueueSync(context, target);
}

export const scheduleSyncsJob: Job = {
  name: 'schedule-syncs',
  cron: '*/5 * * * *',
  async run(context) {
    const now = context.clock.getNow();
    const leagueIds = await listDueLeagueIds(
      context.pool,
      subHours(now, IN_SEASON_INTERVAL_HOURS),
      subHours(now, OFFSEASON_INTERVAL_HOURS),
    );
    for (const leagueId of leagueIds) await startSync(context, leagueId);
  },
};

/** Requeues every unfinished sync. The job of a sync that is still running finds it locked and ends at once. */
export const resumeSyncsJob: Job = {
  name: 'resume-syncs',
  cron: '* * * * *',
  runsAtStartup: true,
  async run(context) {
    for (const target of await listSyncingLeagues(context.pool)) await enqueueSync(context, target);
  },
};
