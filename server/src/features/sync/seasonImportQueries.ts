import type { ApiErrorDetail } from '@rafters/contracts/http';
import type { SeasonImport, SeasonImportState } from '@rafters/contracts/sync';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { SeasonFetchOptions, SeasonReference } from '../../platforms/platformAdapter';
import type { SeasonData } from '../../platforms/seasonData';
import type { ImportTarget } from '../importer/importSeason';
import type { ImportBacklog } from './timeLeft';

export interface StoredImport extends SeasonReference {
  state: SeasonImportState;
  importedAt: string | null;
  completedAt: string | null;
  needsRefetch: boolean;
  contentHash: string | null;
  seasonState: SeasonFetchOptions['storedState'];
}

export function listStoredImports(database: Database, connectionId: string): Promise<StoredImport[]> {
  return queryRows(
    database,
    `SELECT year, external_season_id, state, imported_at, completed_at, needs_refetch, content_hash,
       (SELECT json_build_object('status', status, 'lastFinalWeek', last_final_week)
        FROM seasons WHERE league_id = season_imports.league_id AND year = season_imports.year) AS season_state
     FROM season_imports WHERE connection_id = $1`,
    [connectionId],
  );
}

export function listSeasonImports(database: Database, leagueId: string): Promise<SeasonImport[]> {
  return queryRows(
    database,
    `SELECT year, state, progress, error, seasons.status, seasons.coverage, season_imports.connection_id,
       error_code IS NOT DISTINCT FROM 'platform_unauthorized' AS needs_sign_in,
       (SELECT platform FROM platform_connections WHERE id = season_imports.connection_id),
       (SELECT name FROM teams WHERE id = seasons.champion_team_id) AS champion_name,
       (SELECT count(*) FROM transactions WHERE league_id = $1 AND season_id = seasons.id AND type = 'trade') AS trade_count
     FROM season_imports LEFT JOIN seasons USING (league_id, year)
     WHERE league_id = $1
     ORDER BY year DESC`,
    [leagueId],
  );
}

/** Returns the unfinished imports of all leagues, by connection. */
export function listImportBacklogs(database: Database): Promise<ImportBacklog[]> {
  return queryRows(
    database,
    `SELECT platform_connections.league_id, platform, sum(1 - progress) AS season_count
     FROM season_imports JOIN platform_connections ON platform_connections.id = connection_id
     WHERE state IN ('waiting', 'importing')
     GROUP BY platform_connections.id`,
  );
}

/** Makes the next sync download the connection's partial seasons again. */
export async function markPartialSeasonsForRefetch(database: Database, connectionId: string): Promise<void> {
  await executeStatement(
    database,
    `UPDATE season_imports SET needs_refetch = true
     WHERE connection_id = $1 AND year IN (SELECT year FROM seasons WHERE connection_id = $1 AND coverage = 'partial')`,
    [connectionId],
  );
}

export async function markImportWaiting(database: Database, target: ImportTarget): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO season_imports (league_id, year, connection_id, external_season_id, state)
     VALUES ($1, $2, $3, $4, 'waiting')
     ON CONFLICT (league_id, year)
     DO UPDATE SET connection_id = $3, external_season_id = $4, state = 'waiting', progress = 0,
       error = NULL, error_code = NULL`,
    [target.leagueId, target.year, target.connectionId, target.externalSeasonId],
  );
}

export async function updateImportProgress(
  database: Database,
  target: ImportTarget,
  progress: number,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE season_imports SET state = 'importing', progress = $3
     WHERE league_id = $1 AND year = $2 AND state IN ('waiting', 'importing')`,
    [target.leagueId, target.year, progress],
  );
}

export async function markImported(
  database: Database,
  target: ImportTarget,
  season: SeasonData,
  contentHash: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE season_imports
     SET state = 'imported', progress = 1, content_hash = $3, needs_refetch = $4, imported_at = $5,
       completed_at = CASE WHEN $6 THEN coalesce(completed_at, $5) END
     WHERE league_id = $1 AND year = $2`,
    [target.leagueId, target.year, contentHash, season.needsRefetch, now, season.status === 'complete'],
  );
}

export async function markImportFailed(
  database: Database,
  target: ImportTarget,
  failure: ApiErrorDetail,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE season_imports SET state = 'failed', error = $3, error_code = $4 WHERE league_id = $1 AND year = $2",
    [target.leagueId, target.year, failure.message, failure.code],
  );
}
