import type { Pool } from 'pg';
import type { Context } from '../../server/src/context';
import { queryRows } from '../../server/src/database/query';
import { recalculateValues } from '../../server/src/features/values/recalculation';
import type { NflWeek } from '../../server/src/platforms/nflDataSource';

/** Returns the players' values at each of the league's trades up to and including a week. */
export function listValuesAtTrades(pool: Pool, leagueId: string, { year, week }: NflWeek) {
  return queryRows(
    pool,
    `SELECT year, week, player_id, value, is_estimate
     FROM traded_player_values
     JOIN transactions ON transactions.id = transaction_id
     JOIN seasons ON seasons.id = season_id
     WHERE seasons.league_id = $1 AND (year, week) <= ($2, $3)
     ORDER BY transaction_id, player_id`,
    [leagueId, year, week],
  );
}

/** Deletes the league's values and everything that was not known before a week's games, and values the league again. */
export async function revalueWithoutLaterData(context: Context, leagueId: string, { year, week }: NflWeek) {
  await context.pool.query('DELETE FROM seasons WHERE league_id = $1 AND year > $2', [leagueId, year]);
  await context.pool.query(
    `WITH season AS (UPDATE seasons SET last_final_week = $3 - 1 WHERE league_id = $1 AND year = $2 RETURNING id),
       scores AS (DELETE FROM weekly_scores WHERE season_id = (TABLE season) AND week >= $3),
       stats AS (DELETE FROM nfl_weekly_lines WHERE kind = 'stats' AND (year, week) >= ($2, $3)),
       projections AS (DELETE FROM nfl_weekly_lines WHERE kind = 'projections' AND (year, week) > ($2, $3)),
       season_projections AS (DELETE FROM nfl_season_projections WHERE year > $2),
       premiums AS (DELETE FROM trade_premiums),
       state AS (UPDATE nfl_state SET year = $2, week = $3)
     DELETE FROM traded_player_values WHERE transaction_id IN (SELECT id FROM transactions WHERE league_id = $1)`,
    [leagueId, year, week],
  );
  await recalculateValues(context, leagueId, { usesNflData: true, includesFit: false });
}
