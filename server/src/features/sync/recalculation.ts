import type { Context } from '../../context';
import { executeStatement, queryOptionalRow } from '../../database/query';
import type { LeagueChange } from '../../feature';
import { refreshManagers } from '../importer/managers';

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
  for (const runStep of context.recalculationSteps) await runStep(context, change);
  await executeStatement(pool, 'UPDATE seasons SET needs_recalculation = false WHERE id = ANY($1)', [
    change.changedSeasonIds,
  ]);
}
