import type { Contest, Question } from '@rafters/contracts/contests';
import type { Prediction } from '@rafters/contracts/picks';
import { executeStatement, queryColumn, queryExists, queryRows, type Database } from '../../database/query';

export type StoredPrediction = Omit<Prediction, 'ownChoice' | 'ownResult'>;

export function listQuestions(database: Database, contestId: string): Promise<Question[]> {
  return queryRows(
    database,
    `SELECT id AS question_id, kind, prompt, options
     FROM prediction_questions WHERE contest_id = $1 ORDER BY question_index`,
    [contestId],
  );
}

/** Returns the questions with every member's picks, hidden or not. */
export function listPredictions(database: Database, contestId: string): Promise<StoredPrediction[]> {
  return queryRows(
    database,
    `SELECT id AS question_id, kind, prompt, options,
       CASE WHEN answers IS NOT NULL THEN ARRAY(SELECT resolve_choice(unnest(answers), options)) END AS answers,
       (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'choice', resolve_choice(choice, options))), '[]')
        FROM prediction_picks WHERE question_id = questions.id) AS picks
     FROM prediction_questions AS questions WHERE contest_id = $1 ORDER BY question_index`,
    [contestId],
  );
}

/** Returns the managers of the contest's season or, until the league renews, of the latest season before it. */
export function listSeasonManagerIds(database: Database, { leagueId, year }: Contest): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT DISTINCT manager_id FROM teams
     WHERE season_id = (SELECT id FROM seasons WHERE league_id = $1 AND year <= $2 ORDER BY year DESC LIMIT 1)`,
    [leagueId, year],
  );
}

export function hasPredictionPicks(database: Database, contestId: string): Promise<boolean> {
  return queryExists(
    database,
    'SELECT FROM prediction_picks JOIN prediction_questions ON id = question_id WHERE contest_id = $1 LIMIT 1',
    [contestId],
  );
}

export async function deleteOtherQuestions(
  database: Database,
  contestId: string,
  keptIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM prediction_questions WHERE contest_id = $1 AND id <> ALL($2)',
    [contestId, keptIds],
  );
}

export async function updateAnswers(
  database: Database,
  questionId: string,
  answers: string[] | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE prediction_questions SET answers = $2 WHERE id = $1', [
    questionId,
    answers,
  ]);
}

/** Answers the automatic questions from the synced season. Points and last place are those of the regular season. */
export async function updateAutomaticAnswers(database: Database, contest: Contest): Promise<void> {
  await executeStatement(
    database,
    `WITH outcomes AS (
       SELECT manager_id::text, teams.id = champion_team_id AS is_champion,
         points_for = max(points_for) OVER () AS has_most_points,
         standing_rank = max(standing_rank) OVER () AS is_last
       FROM seasons JOIN teams ON season_id = seasons.id
       WHERE league_id = $2 AND year = $3 AND (status = 'complete' OR last_final_week >= last_regular_week)
     )
     UPDATE prediction_questions SET answers = (
       SELECT array_agg(DISTINCT manager_id) FROM outcomes
       WHERE CASE kind WHEN 'champion' THEN is_champion WHEN 'most_points' THEN has_most_points ELSE is_last END)
     WHERE contest_id = $1 AND kind <> 'custom'`,
    [contest.id, contest.leagueId, contest.year],
  );
}
