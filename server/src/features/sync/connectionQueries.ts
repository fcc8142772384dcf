import type { Platform } from '@rafters/contracts/linking';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { SeasonData } from '../../platforms/seasonData';
import type { ImportTarget } from '../importer/importSeason';

export interface Connection {
  id: string;
  leagueId: string;
  platform: Platform;
  externalLeagueId: string;
  isPrimary: boolean;
  firstYear: number;
  lastYear: number | null;
  isComplete: boolean;
  encryptedCredentials: string | null;
}

export function listConnections(database: Database, leagueId: string): Promise<Connection[]> {
  return queryRows(
    database,
    `SELECT id, league_id, platform, external_league_id, is_primary, first_year, last_year, is_complete,
       (SELECT encrypted_credentials FROM platform_credentials WHERE connection_id = platform_connections.id)
     FROM platform_connections WHERE league_id = $1`,
    [leagueId],
  );
}

/** Stops syncing the connection, and erases the credentials that it no longer needs. */
export async function markConnectionComplete(database: Database, connectionId: string): Promise<void> {
  await executeStatement(
    database,
    `WITH erased_credentials AS (DELETE FROM platform_credentials WHERE connection_id = $1)
     UPDATE platform_connections SET is_complete = true WHERE id = $1`,
    [connectionId],
  );
}

/** Follows a renewal, a new name and a new picture. */
export async function updateCurrentSeasonDetails(
  database: Database,
  target: ImportTarget,
  season: SeasonData,
): Promise<void> {
  await executeStatement(database, 'UPDATE platform_connections SET external_league_id = $2 WHERE id = $1', [
    target.connectionId,
    target.externalSeasonId,
  ]);
  await executeStatement(database, 'UPDATE leagues SET name = $2, avatar_url = $3 WHERE id = $1', [
    target.leagueId,
    season.leagueName,
    season.leagueAvatarUrl,
  ]);
}
