import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { runIfUnlocked } from '../../database/locks';
import { executeStatement } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { recalculateLeague } from './recalculation';
import { resumeSyncsJob } from './syncJobs';
import { getSyncLockName } from './syncLeague';
import { isSyncing } from './syncStateQueries';

/** Commits a commissioner's edit, recalculates every season, and emits `LEAGUE_UPDATE`. Throws a 409 during a sync. */
export async function editLeagueHistory(
  context: Context,
  leagueId: string,
  applyEdit: (transaction: PoolClient) => Promise<unknown>,
): Promise<void> {
  const { pool, jobs, realtime } = context;
  const wasUnlocked = await runIfUnlocked(pool, getSyncLockName(leagueId), async () => {
    await runInTransaction(pool, async transaction => {
      await applyEdit(transaction);
      await executeStatement(
        transaction,
        'UPDATE seasons SET needs_recalculation = true WHERE league_id = $1',
        [leagueId],
      );
    });
    await recalculateLeague(context, leagueId);
  });
  if (!wasUnlocked)
    throw new ApiError(409, 'league_syncing', 'The league is syncing. Try again in a moment.');

  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  // A sync that started during the edit has lost its job to the lock.
  if (await isSyncing(pool, leagueId)) await jobs.sendJob(resumeSyncsJob, {});
}
