import {
  PREDICTION_POINTS,
  PREDICTIONS_WEEK,
  WEEKLY_PICK_POINTS,
  type MemberPoints,
  type WeekScore,
} from '@rafters/contracts/leaderboard';
import { queryRows, type Database } from '../../database/query';

export interface ContestScore extends WeekScore {
  contestId: string;
}

/** Selects each member's weekly points among the `weekly_games` that match `condition`. */
function selectWeeklyPoints(condition: string): string {
  return `SELECT contest_id, user_id, week, ${WEEKLY_PICK_POINTS} * count(*) FILTER (
            WHERE choice = CASE result WHEN 'home' THEN home_choice WHEN 'away' THEN away_choice END) AS points
          FROM weekly_games JOIN weekly_picks USING (contest_id, game_id)
          WHERE ${condition}
          GROUP BY contest_id, user_id, week`;
}

/** Stores the totals that `selectPoints` counts from the picks, and returns those that changed. */
function storeScores(database: Database, selectPoints: string, values: unknown[]): Promise<ContestScore[]> {
  return queryRows(
    database,
    `INSERT INTO pick_scores (contest_id, user_id, week, points)
     SELECT * FROM (${selectPoints}) AS counted
     WHERE points <> coalesce(
       (SELECT points FROM pick_scores
        WHERE (contest_id, user_id, week) = (counted.contest_id, counted.user_id, counted.week)), 0)
     ON CONFLICT (contest_id, user_id, week) DO UPDATE SET points = excluded.points
     RETURNING contest_id, user_id, week, points`,
    values,
  );
}

/** Recounts `weeks` in those of `contestIds` that are on NFL games. */
export function recountNflWeeks(
  database: Database,
  contestIds: string[],
  weeks: number[],
): Promise<ContestScore[]> {
  const selectPoints = selectWeeklyPoints(
    "matchup_source = 'nfl' AND contest_id = ANY($1) AND week = ANY($2)",
  );
  return storeScores(database, selectPoints, [contestIds, weeks]);
}

export function recountWeeklyContest(database: Database, contestId: string): Promise<ContestScore[]> {
  return storeScores(database, selectWeeklyPoints('contest_id = $1'), [contestId]);
}

export function recountPredictions(database: Database, contestId: string): Promise<ContestScore[]> {
  return storeScores(
    database,
    `SELECT contest_id, user_id, ${PREDICTIONS_WEEK} AS week, ${PREDICTION_POINTS} * count(*) FILTER (
       WHERE resolve_choice(choice, options) IN (SELECT resolve_choice(unnest(answers), options))) AS points
     FROM prediction_questions JOIN prediction_picks ON question_id = id
     WHERE contest_id = $1
     GROUP BY contest_id, user_id`,
    [contestId],
  );
}

export function listMemberPoints(
  database: Database,
  leagueId: string,
  year: number,
): Promise<MemberPoints[]> {
  return queryRows(
    database,
    `SELECT user_id,
       (SELECT coalesce(json_object_agg(week, points), '{}')
        FROM contests JOIN pick_scores ON contest_id = contests.id
        WHERE league_id = $1 AND year = $2 AND user_id = league_roles.user_id) AS points_by_week
     FROM league_roles WHERE league_id = $1 AND role <> 'guest' ORDER BY joined_at, user_id`,
    [leagueId, year],
  );
}
