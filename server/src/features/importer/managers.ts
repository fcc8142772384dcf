import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { insertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { executeStatement, queryRows, type Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import type { TeamData } from '../../platforms/seasonData';
import type { ImportTarget } from './importSeason';

/** A manager is an owner's account. A team without an owner, or an owner's second team, is identified by its team id. */
function getManagerKey(target: ImportTarget, team: TeamData, teams: TeamData[]): string {
  const { owner } = team;
  const isOwnersFirstTeam = owner !== null && teams.find(other => other.owner?.id === owner.id) === team;
  return isOwnersFirstTeam
    ? `${target.platform}:owner:${owner.id}`
    : `${target.connectionId}:team:${team.id}`;
}

/** Returns the manager id for each external team id, creating managers that are new to the league. */
export function resolveManagers(
  pool: Pool,
  target: ImportTarget,
  teams: TeamData[],
): Promise<Map<string, string>> {
  const { leagueId } = target;
  return runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `managers:${leagueId}`);
    const storedManagers = await queryRows<{ id: string; externalKey: string }>(
      transaction,
      'SELECT id, external_key FROM managers WHERE league_id = $1',
      [leagueId],
    );

    const managerIds = new Map<string, string>();
    const newManagers: object[] = [];
    for (const team of teams) {
      const externalKey = getManagerKey(target, team, teams);
      const storedId = storedManagers.find(manager => manager.externalKey === externalKey)?.id;
      const id = storedId ?? randomUUID();
      const colorIndex = storedManagers.length + newManagers.length;
      if (!storedId) newManagers.push({ id, leagueId, externalKey, colorIndex, teamName: team.name });
      managerIds.set(team.id, id);
    }
    await insertRows(transaction, 'managers', newManagers);
    return managerIds;
  });
}

/** Sets `teams.manager_id` according to the commissioner's merges and assignments. */
export async function applyManagerEdits(database: Database, seasonIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `UPDATE teams SET manager_id = resolve_manager_id(coalesce(assigned_manager_id, platform_manager_id))
     WHERE season_id = ANY($1)`,
    [seasonIds],
  );
}

/** Copies each manager's years, and the name and picture of their newest team, to the `managers` table. */
export async function refreshManagers(database: Database, leagueId: string): Promise<void> {
  await executeStatement(
    database,
    `WITH newest_teams AS (
       SELECT DISTINCT ON (manager_id) manager_id, name, owner_name, avatar_url, year AS last_year,
         min(year) OVER (PARTITION BY manager_id) AS first_year
       FROM teams JOIN seasons ON seasons.id = teams.season_id
       WHERE seasons.league_id = $1
       ORDER BY manager_id, year DESC, teams.id
     )
     UPDATE managers
     SET team_name = coalesce(newest_teams.name, managers.team_name), owner_name = newest_teams.owner_name,
       avatar_url = newest_teams.avatar_url, first_year = newest_teams.first_year, last_year = newest_teams.last_year
     FROM managers AS league_managers LEFT JOIN newest_teams ON newest_teams.manager_id = league_managers.id
     WHERE league_managers.league_id = $1 AND managers.id = league_managers.id`,
    [leagueId],
  );
}
