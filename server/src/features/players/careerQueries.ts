import type { PlayerFigures } from '@rafters/contracts/players';
import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import type { StoredSeasonPoints, StoredStint } from './career';

export function findPlayerFigures(
  database: Database,
  leagueId: string,
  playerId: string,
): Promise<PlayerFigures | null> {
  return queryOptionalRow(
    database,
    `SELECT players.id AS player_id, name, position, nfl_team, jersey_number, injury_status, form, por,
       coalesce((SELECT value FROM player_values WHERE league_id = $1 AND player_id = $2), 0) AS value
     FROM players
     LEFT JOIN player_seasons ON player_id = $2
       AND season_id = (SELECT id FROM seasons WHERE league_id = $1 ORDER BY year DESC LIMIT 1)
     WHERE players.id = $2`,
    [leagueId, playerId],
  );
}

export function listPlayerStints(
  database: Database,
  leagueId: string,
  playerId: string,
): Promise<StoredStint[]> {
  return queryRows(
    database,
    `SELECT start_year, start_week, end_year, end_week, week_count, acquisition,
       (SELECT summary FROM team_summaries WHERE team_id = last_team_id) AS team
     FROM roster_stints WHERE league_id = $1 AND player_id = $2
     ORDER BY start_year, start_week, end_year, end_week`,
    [leagueId, playerId],
  );
}

export function listPlayerSeasons(
  database: Database,
  leagueId: string,
  playerId: string,
): Promise<StoredSeasonPoints[]> {
  return queryRows(
    database,
    `SELECT year, to_json(weekly_points) AS weekly_points
     FROM seasons JOIN player_seasons ON season_id = seasons.id
     WHERE league_id = $1 AND player_id = $2 ORDER BY year`,
    [leagueId, playerId],
  );
}
