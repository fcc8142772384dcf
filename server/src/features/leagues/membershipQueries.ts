import type { ClaimableTeam, LeagueMember } from '@rafters/contracts/leagues';
import { executeStatement, queryColumn, queryRows, type Database } from '../../database/query';

export async function findLeagueIdByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<string | null> {
  const [leagueId] = await queryColumn<string>(database, 'SELECT id FROM leagues WHERE invite_code = $1', [
    inviteCode,
  ]);
  return leagueId ?? null;
}

export async function insertMembership(
  database: Database,
  leagueId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO memberships (league_id, user_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [leagueId, userId, now],
  );
}

/** Returns false if the user is already bound to another manager. */
export async function bindManager(
  database: Database,
  leagueId: string,
  userId: string,
  managerId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE memberships SET manager_id = $3
     WHERE league_id = $1 AND user_id = $2 AND (manager_id IS NULL OR manager_id = $3)`,
    [leagueId, userId, managerId],
  );
  return rowCount > 0;
}

/** Returns the teams of the newest season. */
export function listClaimableTeams(database: Database, leagueId: string): Promise<ClaimableTeam[]> {
  return queryRows(
    database,
    `SELECT teams.id, teams.id AS team_id, teams.manager_id, teams.name, teams.owner_name, teams.avatar_url,
       teams.wins, teams.losses, teams.ties, managers.color_index, managers.first_year,
       EXISTS (SELECT FROM memberships WHERE manager_id = teams.manager_id) AS is_claimed
     FROM teams JOIN managers ON managers.id = teams.manager_id
     WHERE teams.season_id = (SELECT id FROM seasons WHERE league_id = $1 ORDER BY year DESC LIMIT 1)
     ORDER BY lower(teams.name), teams.id`,
    [leagueId],
  );
}

/** Returns the members and the commissioner, earliest first. Guests are excluded. */
export function listMembers(database: Database, leagueId: string): Promise<LeagueMember[]> {
  return queryRows(
    database,
    `SELECT league_roles.user_id, league_roles.manager_id, users.display_name, users.avatar_url,
       league_roles.role = 'commissioner' AS is_commissioner
     FROM league_roles JOIN users ON users.id = league_roles.user_id
     WHERE league_roles.league_id = $1 AND league_roles.role <> 'guest'
     ORDER BY league_roles.joined_at, league_roles.user_id`,
    [leagueId],
  );
}

export function listSupporterUserIds(database: Database, leagueId: string, now: Date): Promise<string[]> {
  return queryColumn(
    database,
    'SELECT user_id FROM memberships JOIN supporters USING (user_id) WHERE league_id = $1 AND expires_at > $2',
    [leagueId, now],
  );
}
