import type { Pool } from 'pg';

// A second calculation of the Vault, in SQL over the imported tables. It shares no code with the server's.

const COMMON_TABLES = `
  WITH league_teams AS (
    SELECT teams.*, year, teams.id = champion_team_id AS is_champion,
      status = 'complete' OR last_final_week >= last_regular_week AS is_over,
      EXISTS (SELECT FROM playoff_games WHERE season_id = seasons.id AND teams.id IN (home_team_id, away_team_id))
        OR EXISTS (
          SELECT FROM matchups WHERE season_id = seasons.id AND kind = 'playoff' AND teams.id IN (home_team_id, away_team_id)
        ) AS is_in_bracket
    FROM teams JOIN seasons ON seasons.id = season_id WHERE league_id = $1
  ), games AS MATERIALIZED (
    SELECT matchups.id AS matchup_id, season_id, year, week, week_count, kind, sides.*,
      (SELECT manager_id FROM teams WHERE id = team_id), result = side AS is_win, result NOT IN (side, 'tie') AS is_loss
    FROM matchups JOIN seasons ON seasons.id = season_id,
      LATERAL (VALUES ('home', home_team_id, home_points, away_points), ('away', away_team_id, away_points, home_points))
        AS sides (side, team_id, points, against)
    WHERE league_id = $1 AND kind IN ('regular', 'playoff') AND result IS NOT NULL
      AND (result, home_points, away_points) <> ('tie', 0, 0)
  ), week_games AS (
    SELECT * FROM games WHERE week_count = 1 AND points <> 0 AND NOT (is_win AND points < against)
  ), regular_scores AS (
    SELECT DISTINCT manager_id, team_id, year, week, week_count, points FROM games WHERE kind = 'regular' AND points <> 0
  ), finished_teams AS (
    SELECT * FROM league_teams WHERE is_over AND wins + losses + ties > 0
  ), lineups AS (
    SELECT DISTINCT manager_id, team_id, week_count, lineup.*
    FROM games, LATERAL (
      SELECT week, player_id, points, is_starter FROM weekly_scores
      WHERE season_id = games.season_id AND team_id = games.team_id AND week BETWEEN games.week AND games.week + week_count - 1
      OFFSET 0) AS lineup
    WHERE games.points <> 0 AND lineup.points <> 0
  ), careers AS (
    SELECT manager_id, sum(wins) AS wins, sum(losses) AS losses, sum(ties) AS ties, bool_or(is_over) AS has_full_season,
      sum(wins + ties / 2.0) / nullif(sum(wins + losses + ties), 0) AS win_rate,
      count(*) FILTER (WHERE is_champion) AS title_count, count(*) FILTER (WHERE is_over AND is_in_bracket) AS playoff_count,
      (SELECT sum(points) FROM regular_scores WHERE manager_id = league_teams.manager_id) AS points,
      (SELECT sum(week_count) FROM regular_scores WHERE manager_id = league_teams.manager_id) AS week_count
    FROM league_teams GROUP BY manager_id
  )`;

const selectScores = (condition = 'true') =>
  `SELECT DISTINCT ON (team_id, week) manager_id, points FROM week_games WHERE ${condition}`;
const selectMargins = 'SELECT manager_id, points - against FROM week_games WHERE is_win AND against <> 0';
const selectWinRates = 'SELECT manager_id, (wins + ties / 2.0) / (wins + losses + ties) FROM finished_teams';
const selectSeasonTotals = (value: string, source = 'regular_scores') =>
  `SELECT manager_id, ${value} FROM ${source} WHERE team_id IN (SELECT id FROM finished_teams) GROUP BY manager_id, team_id`;
const selectCareers = (column: string) => `SELECT manager_id, nullif(${column}, 0) FROM careers`;
const selectPlayerWeeks = (condition: string) =>
  `SELECT manager_id, points FROM lineups WHERE week_count = 1 AND ${condition}`;
const selectStarts = (position: string) =>
  selectPlayerWeeks(`is_starter AND (SELECT position FROM players WHERE id = player_id) = '${position}'`);

/** A run is the rows between two rows that fail `condition`. */
const selectRuns = (source: string, order: string, condition: string) => `
  SELECT manager_id, count(*) FROM (
    SELECT manager_id, ${condition} AS is_match,
      count(*) FILTER (WHERE NOT (${condition})) OVER (PARTITION BY manager_id ORDER BY ${order}) AS run_number
    FROM ${source}) AS numbered
  WHERE is_match GROUP BY manager_id, run_number HAVING count(*) > 1`;

/** Each query returns a manager and a value for every mark. */
const RECORD_QUERIES = {
  highestWeek: selectScores(),
  biggestBlowout: selectMargins,
  closestWin: `${selectMargins} AND points > against`,
  mostPointsInLoss: selectScores('is_loss'),
  fewestPointsInWin: selectScores('is_win AND against <> 0'),
  lowestWeek: selectScores(),
  highestCombinedScore: `SELECT DISTINCT ON (matchup_id) manager_id, points + against FROM week_games WHERE NOT is_loss AND against <> 0`,
  highestPlayoffWeek: selectScores("kind = 'playoff'"),
  bestSeasonRecord: selectWinRates,
  worstSeasonRecord: selectWinRates,
  mostSeasonPoints: selectSeasonTotals('sum(points)'),
  highestSeasonAverage: selectSeasonTotals('sum(points) / sum(week_count)'),
  lowestSeasonAverage: selectSeasonTotals('sum(points) / sum(week_count)'),
  highestOpponentAverage: selectSeasonTotals(
    'sum(against) / sum(week_count)',
    "(SELECT * FROM games WHERE kind = 'regular' AND against <> 0) AS faced",
  ),
  mostSeasonTrades: `
    SELECT manager_id, count(DISTINCT transaction_id)
    FROM league_teams JOIN transactions USING (season_id) JOIN transaction_assets ON transaction_id = transactions.id
    WHERE type = 'trade' AND league_teams.id IN (from_team_id, to_team_id) GROUP BY manager_id, league_teams.id`,
  mostTitles: selectCareers('title_count'),
  mostCareerWins: selectCareers('wins'),
  bestCareerWinRate: 'SELECT manager_id, win_rate FROM careers WHERE has_full_season',
  mostCareerPoints: selectCareers('points'),
  mostPlayoffAppearances: selectCareers('playoff_count'),
  mostPlayoffWins:
    "SELECT manager_id, count(*) FROM games WHERE kind = 'playoff' AND is_win GROUP BY manager_id",
  mostWeeklyHighs: `
    SELECT manager_id, count(*) FROM (
      SELECT manager_id, rank() OVER (PARTITION BY year, week ORDER BY points DESC) FROM regular_scores WHERE week_count = 1
    ) AS ranked WHERE rank = 1 GROUP BY manager_id`,
  longestWinStreak: selectRuns('games', 'year, week, against', 'is_win'),
  longestLosingStreak: selectRuns('games', 'year, week, against', 'is_loss'),
  longestPlayoffStreak: selectRuns('league_teams', 'year', 'is_over AND is_in_bracket'),
  longestMissedPlayoffStreak: selectRuns(
    'league_teams',
    'year',
    'is_over AND NOT is_in_bracket AND year IN (SELECT year FROM league_teams WHERE is_in_bracket)',
  ),
  bestPlayerWeek: selectPlayerWeeks('is_starter'),
  bestPlayerSeason:
    'SELECT manager_id, sum(points) FROM lineups WHERE is_starter GROUP BY manager_id, team_id, player_id',
  mostPlayerPointsForManager:
    'SELECT manager_id, sum(points) FROM lineups WHERE is_starter GROUP BY manager_id, player_id',
  bestQuarterbackWeek: selectStarts('QB'),
  bestRunningBackWeek: selectStarts('RB'),
  bestReceiverWeek: selectStarts('WR'),
  bestTightEndWeek: selectStarts('TE'),
  bestBenchWeek: selectPlayerWeeks('NOT is_starter'),
};

export async function calculateExpectedRanking(pool: Pool, leagueId: string, recordKey: string) {
  const direction = /^(closest|fewest|lowest|worst)/.test(recordKey) ? 'ASC' : 'DESC';
  const { rows } = await pool.query(
    `${COMMON_TABLES}
     SELECT manager_id AS "managerId", round(value, 6) AS value, rank() OVER (ORDER BY round(value, 6) ${direction})
     FROM (${RECORD_QUERIES[recordKey]}) AS marks (manager_id, value) WHERE value IS NOT NULL ORDER BY rank`,
    [leagueId],
  );
  return rows;
}

export async function calculateExpectedAllTimeTable(pool: Pool, leagueId: string) {
  const { rows } = await pool.query(
    `${COMMON_TABLES}
     SELECT json_build_object('managerId', manager_id) AS manager, wins, losses, ties, title_count AS "titleCount",
       playoff_count AS "playoffCount", coalesce(points, 0) AS "pointsFor", points / week_count AS "pointsPerGame"
     FROM careers ORDER BY wins DESC, coalesce(win_rate, 0) DESC, "pointsFor" DESC, manager_id`,
    [leagueId],
  );
  return rows;
}
