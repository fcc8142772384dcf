import type { BrokenRecord, WeekResults } from '@rafters/contracts/autoPosts';
import { executeStatement, queryColumn, queryRows, type Database } from '../../database/query';
import type { TeamWeek, WeekGames } from './weekAwards';

export interface AutoPost {
  kind: 'welcome' | 'trade' | 'week' | 'record';
  /** Identifies the announced event among the league's auto-posts of this `kind`. */
  eventKey: string;
  tradeId?: string;
  details?: WeekResults | BrokenRecord;
}

export interface FinalWeek extends Pick<WeekGames, 'week' | 'rosterSlots' | 'isBestBall'> {
  seasonId: string;
  year: number;
}

/** Returns the new post's id, or undefined if the event already has a post. */
export async function insertAutoPost(
  database: Database,
  leagueId: string,
  { kind, eventKey, tradeId, details }: AutoPost,
  now: Date,
): Promise<string | undefined> {
  const [postId] = await queryColumn<string>(
    database,
    `INSERT INTO posts (league_id, kind, event_key, trade_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [leagueId, kind, eventKey, tradeId, details, now],
  );
  return postId;
}

/** Replaces the `details` of the event's post, unless the post was removed. */
export async function updateAutoPost(
  database: Database,
  leagueId: string,
  { kind, eventKey, details }: AutoPost,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE posts SET details = $4
     WHERE league_id = $1 AND kind = $2 AND event_key = $3 AND deleted_at IS NULL AND details <> $4`,
    [leagueId, kind, eventKey, details],
  );
}

/** Marks everything imported so far as the past. If transactions may be missing, all trades until `now` are past. */
export async function upsertBaseline(database: Database, leagueId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO feed_baselines (league_id, year, last_final_week, last_trade_at)
     SELECT league_id, year, last_final_week,
       CASE WHEN coverage <> 'full' THEN $2 ELSE (
         SELECT coalesce(max(executed_at), '-infinity') FROM transactions WHERE league_id = $1 AND type = 'trade'
       ) END
     FROM seasons WHERE league_id = $1 ORDER BY year DESC LIMIT 1
     ON CONFLICT (league_id) DO UPDATE
     SET year = excluded.year, last_final_week = excluded.last_final_week, last_trade_at = excluded.last_trade_at`,
    [leagueId, now],
  );
}

/** Returns the graded trades after the baseline that have no post, oldest first. */
export function listUnpostedTrades(
  database: Database,
  leagueId: string,
): Promise<{ id: string; year: number; week: number }[]> {
  return queryRows(
    database,
    `SELECT trades.id, trades.year, transactions.week
     FROM feed_baselines AS baseline
     JOIN trades USING (league_id)
     JOIN transactions USING (id)
     WHERE baseline.league_id = $1 AND trades.year >= baseline.year AND trades.executed_at > baseline.last_trade_at
       AND NOT EXISTS (SELECT FROM posts WHERE trade_id = trades.id)
     ORDER BY trades.executed_at, trades.id`,
    [leagueId],
  );
}

/** Returns the final weeks of `seasonIds` that are after the baseline. */
export function listNewFinalWeeks(
  database: Database,
  leagueId: string,
  seasonIds: string[],
): Promise<FinalWeek[]> {
  return queryRows(
    database,
    `SELECT seasons.id AS season_id, seasons.year, week, roster_slots, is_best_ball
     FROM feed_baselines AS baseline
     JOIN seasons USING (league_id)
     CROSS JOIN generate_series(1, seasons.last_final_week) AS week
     WHERE league_id = $1 AND seasons.id = ANY($2)
       AND (seasons.year, week) > (baseline.year, baseline.last_final_week)`,
    [leagueId, seasonIds],
  );
}

export function listTeamWeeks(database: Database, { seasonId, week }: FinalWeek): Promise<TeamWeek[]> {
  return queryRows(
    database,
    `SELECT team_summaries.summary AS team, team_weeks.points,
       (SELECT coalesce(json_agg(json_build_object(
          'points', points, 'isStarter', is_starter, 'positions', eligible_positions)), '[]')
        FROM weekly_scores JOIN players ON players.id = player_id
        WHERE season_id = $1 AND week = $2 AND team_id = team_weeks.team_id) AS lineup
     FROM team_weeks JOIN team_summaries USING (team_id, season_id)
     WHERE season_id = $1 AND week = $2 ORDER BY team_id`,
    [seasonId, week],
  );
}
