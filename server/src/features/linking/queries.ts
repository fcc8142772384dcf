import type { LeagueRole } from '@rafters/contracts/leagues';
import type { Platform, PlatformLeague } from '@rafters/contracts/linking';
import { executeStatement, queryColumn, queryRow, queryRows, type Database } from '../../database/query';
import type { Connection } from '../sync/connectionQueries';

interface LinkedLeague {
  id: string;
  /** The user's role; null if they are outside the league. */
  role: LeagueRole | null;
}

/** Returns the Rafters leagues that are connected to the platform league, or that hold it as an earlier season. */
export function listLinkedLeagues(
  database: Database,
  userId: string,
  platform: Platform,
  { externalLeagueId, year }: PlatformLeague,
): Promise<LinkedLeague[]> {
  return queryRows(
    database,
    `WITH linked_leagues AS (
       SELECT league_id FROM platform_connections WHERE platform = $2 AND external_league_id = $3
       UNION
       SELECT season_imports.league_id
       FROM season_imports JOIN platform_connections ON platform_connections.id = season_imports.connection_id
       WHERE platform = $2 AND external_season_id = $3 AND year = $4
     )
     SELECT linked_leagues.league_id AS id, league_roles.role
     FROM linked_leagues
     LEFT JOIN league_roles ON league_roles.league_id = linked_leagues.league_id AND league_roles.user_id = $1`,
    [userId, platform, externalLeagueId, year],
  );
}

export async function insertLeague(
  database: Database,
  { name, avatarUrl }: PlatformLeague,
  commissionerUserId: string,
  inviteCode: string,
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO leagues (name, avatar_url, commissioner_user_id, invite_code, sync_state, sync_started_at, created_at)
     VALUES ($1, $2, $3, $4, 'syncing', $5, $5)
     RETURNING id`,
    [name, avatarUrl, commissionerUserId, inviteCode, now],
  );
  return id;
}

/** Returns the connection's id. */
export async function insertConnection(
  database: Database,
  connection: Omit<Connection, 'id' | 'isComplete' | 'encryptedCredentials'>,
): Promise<string> {
  const { leagueId, platform, externalLeagueId, isPrimary, firstYear, lastYear } = connection;
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO platform_connections (league_id, platform, external_league_id, is_primary, first_year, last_year)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id`,
    [leagueId, platform, externalLeagueId, isPrimary, firstYear, lastYear],
  );
  return id;
}

/** Oldest first. */
export function listSeasonYears(database: Database, leagueId: string): Promise<number[]> {
  return queryColumn(database, 'SELECT year FROM seasons WHERE league_id = $1 ORDER BY year', [leagueId]);
}

/** Takes the years before `oldestYear` from the league's connections, which found no season in them. */
export async function releaseEarlierYears(
  database: Database,
  leagueId: string,
  oldestYear: number,
): Promise<void> {
  const statements = [
    'DELETE FROM season_imports WHERE league_id = $1 AND year < $2',
    'DELETE FROM platform_connections WHERE league_id = $1 AND last_year < $2',
    'UPDATE platform_connections SET first_year = $2 WHERE league_id = $1 AND first_year < $2',
  ];
  for (const statement of statements) await executeStatement(database, statement, [leagueId, oldestYear]);
}

/** Also deletes their seasons. */
export async function deleteEarlierConnections(database: Database, leagueId: string): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM platform_connections WHERE league_id = $1 AND NOT is_primary',
    [leagueId],
  );
}
