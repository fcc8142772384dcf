import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import type { Context } from '../../context';
import { runIfUnlocked } from '../../database/locks';
import { refreshCatalogue } from '../catalogue/catalogue';
import { listConnections } from './connectionQueries';
import { recalculateLeague } from './recalculation';
import { syncConnection } from './syncConnection';
import { describeFailure, summarizeSync, type SyncOutcome } from './syncOutcome';
import { finishSync, isSyncing } from './syncStateQueries';

/** The advisory lock that everything that rewrites a league's history holds. */
export function getSyncLockName(leagueId: string): string {
  return `sync:${leagueId}`;
}

async function importAndRecalculate(context: Context, leagueId: string): Promise<SyncOutcome> {
  try {
    await refreshCatalogue(context);
    const connections = await listConnections(context.pool, leagueId);
    const results = await Promise.all(connections.map(connection => syncConnection(context, connection)));
    context.shutdownSignal.throwIfAborted();
    await recalculateLeague(context, leagueId);
    return summarizeSync(results);
  } catch (error) {
    return { failure: describeFailure(context, error), isUpToDate: false };
  }
}

/** Runs the sync of a league in the state `syncing`. An interrupted sync keeps that state, and `resumeSyncsJob` requeues it. */
export async function syncLeague(context: Context, leagueId: string): Promise<void> {
  const { pool, clock, realtime, shutdownSignal } = context;
  const wasUnlocked = await runIfUnlocked(pool, getSyncLockName(leagueId), async () => {
    if (!(await isSyncing(pool, leagueId))) return;
    const outcome = await importAndRecalculate(context, leagueId);
    if (shutdownSignal.aborted) return;
    await finishSync(pool, leagueId, outcome, clock.getNow());
    realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  });

  // A sync that started just before the lock was released has lost its job to the lock.
  if (wasUnlocked && !shutdownSignal.aborted && (await isSyncing(pool, leagueId)))
    await syncLeague(context, leagueId);
}
