import { memoize } from 'es-toolkit';
import type { Context } from '../../context';
import { executeStatement, queryOptionalRow } from '../../database/query';
import type { Feature, LeagueChange } from '../../feature';
import { refreshManagers } from '../importer/managers';

async function runSteps(context: Context, change: LeagueChange): Promise<void> {
  const runStepOnce = memoize(async ({ recalculatesAfter = [], ...feature }: Feature): Promise<void> => {
    await Promise.all(recalculatesAfter.map(runStepOnce));
    await feature.recalculateLeague?.(context, change);
  });
  const steps = context.features.map(runStepOnce);
  // A failure is thrown only when no step is running, because the caller then releases the lock.
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** Runs every feature's `recalculateLeague`, if the league has a season. The caller holds the league's sync lock. */
export async function recalculateLeague(context: Context, leagueId: string): Promise<void> {
  const { pool } = context;
  const change = await queryOptionalRow<LeagueChange>(
    pool,
    `SELECT id AS league_id, last_synced_at IS NULL AS is_first_import,
       ARRAY(SELECT id FROM seasons WHERE league_id = $1 AND needs_recalculation ORDER BY year) AS changed_season_ids
     FROM leagues WHERE id = $1 AND EXISTS (SELECT FROM seasons WHERE league_id = $1)`,
    [leagueId],
  );
  if (!change) return;

  await refreshManagers(pool, leagueId);
  await runSteps(context, change);
  await executeStatement(pool, 'UPDATE seasons SET needs_recalculation = false WHERE id = ANY($1)', [
    change.changedSeasonIds,
  ]);
}
