import type { Platform } from '@rafters/contracts/linking';
import {
  executeStatement,
  queryColumn,
  queryOptionalRow,
  queryRows,
  queryExists,
  type Database,
} from '../../database/query';
import type { SyncOutcome } from './syncOutcome';

export interface SyncTarget {
  leagueId: string;
  /** Selects the queue. */
  platform: Platform;
}

/** An unfinished import of earlier seasons takes most of a sync's time, so its platform comes before the primary one. */
const SYNC_TARGET_COLUMNS = `id AS league_id,
  (SELECT platform FROM platform_connections WHERE league_id = leagues.id AND NOT is_complete ORDER BY is_primary LIMIT 1)`;

/** Returns null if the league is already syncing. */
export function markSyncing(database: Database, leagueId: string, now: Date): Promise<SyncTarget | null> {
  return queryOptionalRow(
    database,
    `UPDATE leagues SET sync_state = 'syncing', sync_started_at = $2, sync_error = NULL, sync_error_code = NULL
     WHERE id = $1 AND sync_state <> 'syncing'
     RETURNING ${SYNC_TARGET_COLUMNS}`,
    [leagueId, now],
  );
}

export async function finishSync(
  database: Database,
  leagueId: string,
  { failure, isUpToDate }: SyncOutcome,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE leagues SET sync_state = $2, sync_error_code = $3, sync_error = $4, last_synced_at = coalesce($5, last_synced_at)
     WHERE id = $1`,
    [leagueId, failure ? 'error' : 'idle', failure?.code, failure?.message, isUpToDate ? now : null],
  );
}

export function isSyncing(database: Database, leagueId: string): Promise<boolean> {
  return queryExists(database, "SELECT FROM leagues WHERE id = $1 AND sync_state = 'syncing'", [leagueId]);
}

export function hasSyncFailure(database: Database, leagueId: string): Promise<boolean> {
  return queryExists(
    database,
    `SELECT FROM leagues WHERE id = $1 AND sync_state = 'error'
     UNION ALL
     SELECT FROM season_imports WHERE league_id = $1 AND state = 'failed'`,
    [leagueId],
  );
}

export function listSyncingLeagues(database: Database): Promise<SyncTarget[]> {
  return queryRows(database, `SELECT ${SYNC_TARGET_COLUMNS} FROM leagues WHERE sync_state = 'syncing'`);
}

/** Returns the leagues whose last sync started by `inSeasonCutoff` during a season, or by `offseasonCutoff` otherwise. */
export function listDueLeagueIds(
  database: Database,
  inSeasonCutoff: Date,
  offseasonCutoff: Date,
): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT id FROM leagues
     WHERE sync_state IN ('idle', 'error') AND sync_started_at <= $1
       AND (sync_started_at <= $2 OR EXISTS (SELECT FROM seasons WHERE league_id = leagues.id AND status = 'in_season'))
     ORDER BY sync_started_at`,
    [inSeasonCutoff, offseasonCutoff],
  );
}
