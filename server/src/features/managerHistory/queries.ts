import type { ManagerMerge, StoredMerge, TeamSeason } from '@rafters/contracts/managerHistory';
import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import { requireFound } from '../../http/apiError';

export function listTeamSeasons(database: Database, leagueId: string): Promise<TeamSeason[]> {
  return queryRows(
    database,
    `SELECT teams.id AS team_id, teams.manager_id, teams.name, teams.owner_name,
       (SELECT year FROM seasons WHERE id = teams.season_id), teams.assigned_manager_id IS NOT NULL AS is_reassigned
     FROM teams
     WHERE season_id = ANY(ARRAY(SELECT id FROM seasons WHERE league_id = $1))
     ORDER BY year DESC, teams.standing_rank`,
    [leagueId],
  );
}

export function listMerges(database: Database, leagueId: string): Promise<StoredMerge[]> {
  return queryRows(
    database,
    `SELECT source.id AS source_manager_id, source.team_name AS source_name,
       target.id AS target_manager_id, coalesce(target.owner_name, target.team_name) AS target_name
     FROM managers AS source JOIN managers AS target ON target.id = source.merged_into_id
     WHERE source.league_id = $1
     ORDER BY source.color_index`,
    [leagueId],
  );
}

/** Both managers must be unmerged, which rules out cycles. */
export async function mergeManager(
  database: Database,
  leagueId: string,
  { sourceManagerId, targetManagerId }: ManagerMerge,
): Promise<void> {
  const row = await queryOptionalRow(
    database,
    `UPDATE managers AS source SET merged_into_id = target.id
     FROM managers AS target
     WHERE source.league_id = $1 AND source.id = $2 AND source.merged_into_id IS NULL
       AND target.league_id = $1 AND target.id = $3 AND target.merged_into_id IS NULL AND source.id <> target.id
     RETURNING source.id`,
    [leagueId, sourceManagerId, targetManagerId],
  );
  requireFound(row, 'manager');
}

export async function undoMerge(
  database: Database,
  leagueId: string,
  sourceManagerId: string,
): Promise<void> {
  const row = await queryOptionalRow(
    database,
    'UPDATE managers SET merged_into_id = NULL WHERE league_id = $1 AND id = $2 RETURNING id',
    [leagueId, sourceManagerId],
  );
  requireFound(row, 'manager');
}

export async function assignTeam(
  database: Database,
  leagueId: string,
  teamId: string,
  managerId: string | null,
): Promise<void> {
  const row = await queryOptionalRow(
    database,
    `UPDATE teams SET assigned_manager_id = nullif($3, platform_manager_id)
     WHERE id = $2 AND season_id IN (SELECT id FROM seasons WHERE league_id = $1)
       AND ($3::uuid IS NULL OR $3 IN (SELECT id FROM managers WHERE league_id = $1))
     RETURNING id`,
    [leagueId, teamId, managerId],
  );
  requireFound(row, 'team or manager');
}

/** Returns a manager who has two teams in one season. */
export function findDoubledManager(
  database: Database,
  leagueId: string,
): Promise<{ name: string; year: number } | null> {
  return queryOptionalRow(
    database,
    `SELECT managers.team_name AS name, seasons.year
     FROM seasons
     JOIN teams ON teams.season_id = seasons.id
     JOIN managers ON managers.id = teams.manager_id
     WHERE seasons.league_id = $1
     GROUP BY managers.id, seasons.year HAVING count(*) > 1
     LIMIT 1`,
    [leagueId],
  );
}

/** Returns a claimed manager who has no team in any season. */
export function findClaimWithoutTeams(
  database: Database,
  leagueId: string,
): Promise<{ name: string } | null> {
  return queryOptionalRow(
    database,
    `SELECT managers.team_name AS name
     FROM memberships JOIN managers ON managers.id = memberships.manager_id
     WHERE memberships.league_id = $1 AND NOT EXISTS (SELECT FROM teams WHERE manager_id = managers.id)
     LIMIT 1`,
    [leagueId],
  );
}
