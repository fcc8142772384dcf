import type { PlayerSummary, Position } from '@rafters/contracts/football';
import type { TeamSummary } from '@rafters/contracts/leagues';
import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import type { RosteredPoints } from './weeklyPoints';

export interface PlayerDetails extends PlayerSummary {
  eligiblePositions: Position[];
  birthDate: string | null;
  injuryStatus: string | null;
  isActive: boolean;
}

export interface Roster {
  team: TeamSummary;
  playerIds: string[];
}

export function listEligiblePlayers(database: Database, positions: Position[]): Promise<PlayerDetails[]> {
  return queryRows(
    database,
    `SELECT id AS player_id, name, position, nfl_team, jersey_number, eligible_positions, birth_date, injury_status,
       is_active
     FROM players WHERE eligible_positions && $1`,
    [positions],
  );
}

/** A player who is traded mid-week can be on two rosters, with 0 points on one. The other entry is kept. */
export async function getRosteredPoints(
  database: Database,
  leagueId: string,
  year: number,
): Promise<RosteredPoints> {
  const rows = await queryRows<{ playerId: string; pointsByWeek: Record<number, number> }>(
    database,
    `SELECT player_id, json_object_agg(week, points ORDER BY abs(points)) AS points_by_week FROM weekly_scores
     WHERE season_id = (SELECT id FROM seasons WHERE league_id = $1 AND year = $2)
     GROUP BY player_id ORDER BY player_id`,
    [leagueId, year],
  );
  return new Map(rows.map(row => [row.playerId, row.pointsByWeek]));
}

export function listRosters(database: Database, seasonId: string): Promise<Roster[]> {
  return queryRows(
    database,
    `SELECT summary AS team, to_json(ARRAY(
       SELECT player_id FROM roster_players WHERE season_id = $1 AND team_id = team_summaries.team_id)) AS player_ids
     FROM team_summaries WHERE season_id = $1 ORDER BY team_id`,
    [seasonId],
  );
}

/** Looks up the season of `year`, or the newest one. `gzippedJson` is null until the season's table is calculated. */
export function findStoredTable(
  database: Database,
  leagueId: string,
  year?: number,
): Promise<{ gzippedJson: Buffer | null } | null> {
  return queryOptionalRow(
    database,
    `SELECT (SELECT gzipped_json FROM player_tables WHERE season_id = seasons.id)
     FROM seasons WHERE league_id = $1 AND year = coalesce($2, year) ORDER BY year DESC LIMIT 1`,
    [leagueId, year],
  );
}
