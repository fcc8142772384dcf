import type { ManagerProfile } from '@rafters/contracts/managers';
import { prepareStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';
import type { LineupCandidate } from './bestLineup';
import type { TeamResult } from './luck';

export interface WeeklyLineup {
  teamId: string;
  starterPoints: number;
  /** Starters and bench. */
  candidates: LineupCandidate[];
}

/** Returns both teams' results of each finalised regular-season matchup. */
export function listRegularSeasonResults(database: Database, seasonId: string): Promise<TeamResult[]> {
  return queryRows(
    database,
    `SELECT team_id, week, CASE result WHEN side THEN 1 WHEN 'tie' THEN 0.5 ELSE 0 END AS win_share
     FROM matchups, LATERAL (VALUES ('home', home_team_id), ('away', away_team_id)) AS sides (side, team_id)
     WHERE season_id = $1 AND kind = 'regular' AND result IS NOT NULL`,
    [seasonId],
  );
}

/** Returns the lineups up to `lastWeek` that have both starters and a bench on record. */
export function listWeeklyLineups(
  database: Database,
  seasonId: string,
  lastWeek: number,
): Promise<WeeklyLineup[]> {
  return queryRows(
    database,
    `SELECT team_id, sum(points) FILTER (WHERE is_starter) AS starter_points,
       json_agg(json_build_object('points', points, 'positions', eligible_positions)) AS candidates
     FROM weekly_scores JOIN players ON players.id = weekly_scores.player_id
     WHERE season_id = $1 AND week <= $2
     GROUP BY week, team_id
     HAVING bool_or(is_starter) AND NOT bool_and(is_starter)`,
    [seasonId, lastWeek],
  );
}

/** Follows a merge of `managerId`. Titles and finishes are the Vault's, so they include the commissioner's edits. */
export function findManagerProfile(
  database: Database,
  leagueId: string,
  managerId: string,
): Promise<Omit<ManagerProfile, 'ledger'> | null> {
  return queryOptionalRow(
    database,
    prepareStatement(`SELECT id AS manager_id, team_name AS name, avatar_url, color_index, owner_name,
       ARRAY(SELECT year FROM league_titles WHERE league_id = $1 AND champion_manager_id = managers.id ORDER BY year) AS title_years,
       (SELECT roster_json::json -> 'assets' FROM valued_rosters JOIN teams ON teams.id = team_id
        WHERE league_id = $1 AND manager_id = managers.id LIMIT 1) AS roster,
       (SELECT coalesce(json_agg(json_build_object(
          'year', year, 'status', status, 'teamName', name, 'wins', wins, 'losses', losses, 'ties', ties,
          'teamCount', (SELECT count(*) FROM teams WHERE season_id = seasons.id),
          'rank', coalesce(array_position(team_ids_by_finish, teams.id), standing_rank),
          'finalResult', CASE teams.id WHEN champion_team_id THEN 'champion' WHEN runner_up_team_id THEN 'runner_up' END,
          'luck', luck, 'lineupPoints', coalesce(lineup_points, 0), 'bestLineupPoints', coalesce(best_lineup_points, 0)
        ) ORDER BY year DESC), '[]')
        FROM teams
        JOIN seasons ON seasons.id = teams.season_id
        LEFT JOIN team_performances ON team_performances.team_id = teams.id
        LEFT JOIN season_recaps ON season_recaps.season_id = seasons.id AND status = 'complete'
        WHERE manager_id = managers.id) AS seasons
     FROM managers WHERE league_id = $1 AND id = (SELECT resolve_manager_id($2))`),
    [leagueId, managerId],
  );
}
