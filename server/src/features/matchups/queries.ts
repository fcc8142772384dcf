import type { LineupEntry, Matchup } from '@rafters/contracts/matchups';
import { prepareStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';

const SELECT_MATCHUPS = `
  SELECT matchups.id, seasons.year, week, week_count, kind, home_points, away_points, result,
    (SELECT summary FROM team_summaries WHERE team_id = home_team_id) AS home_team,
    (SELECT summary FROM team_summaries WHERE team_id = away_team_id) AS away_team
  FROM matchups JOIN seasons ON seasons.id = matchups.season_id`;

export function listMatchupWeeks(
  database: Database,
  seasonId: string,
): Promise<{ week: number; hasPoints: boolean }[]> {
  return queryRows(
    database,
    `SELECT week, bool_or(home_points <> 0 OR away_points <> 0) AS has_points
     FROM matchups WHERE season_id = $1 GROUP BY week ORDER BY week`,
    [seasonId],
  );
}

/** Returns the matchups that are played in `week`, playoff games first. */
export function listWeekMatchups(database: Database, seasonId: string, week: number): Promise<Matchup[]> {
  return queryRows(
    database,
    prepareStatement(`${SELECT_MATCHUPS}
     WHERE season_id = $1 AND week <= $2 AND $2 < week + week_count
     ORDER BY kind = 'playoff' DESC, matchups.id`),
    [seasonId, week],
  );
}

export function findMatchup(
  database: Database,
  leagueId: string,
  matchupId: string,
): Promise<Matchup | null> {
  return queryOptionalRow(
    database,
    prepareStatement(`${SELECT_MATCHUPS} WHERE seasons.league_id = $1 AND matchups.id = $2`),
    [leagueId, matchupId],
  );
}

export function listLineupEntries(
  database: Database,
  seasonId: string,
  matchup: Matchup,
): Promise<LineupEntry[]> {
  return queryRows(
    database,
    `SELECT team_id, week, points, is_starter, slot_index, player_summaries.summary AS player
     FROM weekly_scores JOIN player_summaries USING (player_id)
     WHERE season_id = $1 AND team_id IN ($2, $3) AND week >= $4 AND week < $5
     ORDER BY week, slot_index, points DESC, player_id`,
    [
      seasonId,
      matchup.homeTeam.teamId,
      matchup.awayTeam.teamId,
      matchup.week,
      matchup.week + matchup.weekCount,
    ],
  );
}
