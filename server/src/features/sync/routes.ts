import { SYNC_COOLDOWN_MINUTES, type ImportProgress } from '@rafters/contracts/sync';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { createRetryLaterError } from '../../http/apiError';
import type { RateLimit } from '../../http/rateLimiter';
import type { LeagueAccess } from '../leagues/access';
import { getLeagueCard, getMemberOnlyFields } from '../leagues/leagueQueries';
import { listImportBacklogs, listSeasonImports } from './seasonImportQueries';
import { startSync } from './syncJobs';
import { hasSyncFailure } from './syncStateQueries';
import { estimateSecondsLeft } from './timeLeft';

const RETRY_LIMIT: RateLimit = {
  name: 'sync-retry',
  maxCount: 5,
  windowSeconds: SYNC_COOLDOWN_MINUTES * 60,
  reason: 'The sync keeps failing.',
};

/** Throws a 429 during the cooldown. The commissioner may retry a failed sync without waiting for it. */
async function assertSyncAllowed(
  { pool, clock, rateLimiter }: Context,
  { leagueId, role }: LeagueAccess,
): Promise<void> {
  const { syncAvailableAt } = await getMemberOnlyFields(pool, leagueId);
  const remainingMs = Date.parse(syncAvailableAt) - clock.getNow().getTime();
  if (remainingMs <= 0) return;
  if (role === 'commissioner' && (await hasSyncFailure(pool, leagueId)))
    return rateLimiter.countAttempt(RETRY_LIMIT, leagueId);
  throw createRetryLaterError(
    'sync_cooldown',
    `A league can sync once every ${SYNC_COOLDOWN_MINUTES} minutes.`,
    remainingMs,
  );
}

export function registerRoutes(routers: Routers, context: Context): void {
  const { pool } = context;

  routers.member.get('/imports', async (_request, response) => {
    const { access } = response.locals;
    // The card is read first, so that a finished sync is never paired with unfinished seasons.
    const league = await getLeagueCard(pool, access);
    const backlogs = league.syncState === 'syncing' ? await listImportBacklogs(pool) : [];
    response.json({
      league,
      seasons: await listSeasonImports(pool, access.leagueId),
      secondsLeft: estimateSecondsLeft(backlogs, league.id, context.adapters),
    } satisfies ImportProgress);
  });

  routers.member.post('/syncs', async (_request, response) => {
    const { access } = response.locals;
    await assertSyncAllowed(context, access);
    await startSync(context, access.leagueId);
    response.status(202).json(await getLeagueCard(pool, access));
  });
}
