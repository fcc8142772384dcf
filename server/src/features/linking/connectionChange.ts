import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { enqueueSync } from '../sync/syncJobs';
import { markSyncing } from '../sync/syncStateQueries';

/** Commits `applyChange` together with the start of a sync. A sync that is already running would miss it, so that is a 409. */
export async function changeConnections(
  context: Context,
  leagueId: string,
  applyChange: (transaction: PoolClient) => Promise<void>,
): Promise<void> {
  const { pool, clock, realtime } = context;
  const syncTarget = await runInTransaction(pool, async transaction => {
    await applyChange(transaction);
    const target = await markSyncing(transaction, leagueId, clock.getNow());
    if (!target)
      throw new ApiError(409, 'league_syncing', 'The league is syncing. Try again when it has finished.');
    return target;
  });
  realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  await enqueueSync(context, syncTarget);
}
