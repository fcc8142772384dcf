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
}

export function listConnections(database: Database, leagueId: string): Promise<Connection[]> {
  return queryRows(
    database,
    `SELECT id, league_id, platform, external_league_id, is_primary, first_year, last_year
     FROM platform_connections WHERE league_id = $1`,
    [leagueId],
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
