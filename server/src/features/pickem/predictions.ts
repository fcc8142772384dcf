import type { Contest } from '@rafters/contracts/contests';
import type { Lock, PredictionPickRequest, PredictionsBoard } from '@rafters/contracts/picks';
import { uniq } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { upsertRows } from '../../database/bulkWrite';
import type { Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/apiError';
import { listNflWeeks } from '../schedule/queries';
import { summarizePicks, type ContestScope } from './boards';
import { getContest } from './contestQueries';
import { getSeasonLock } from './locks';
import {
  listPredictions,
  listSeasonManagerIds,
  updateAnswers,
  type StoredPrediction,
} from './predictionQueries';
import { createPickLockedError, requireChoice } from './refusals';
import { recountPredictions } from './scoreQueries';
import { emitScores } from './settlement';

export async function loadSeasonLock(database: Database, { year }: Contest, now: Date): Promise<Lock> {
  return getSeasonLock(year, await listNflWeeks(database, year), now);
}

async function getPrediction(
  database: Database,
  contest: Contest,
  questionId: string,
): Promise<StoredPrediction & { choices: string[] }> {
  const predictions = await listPredictions(database, contest.id);
  const prediction = requireFound(
    predictions.find(candidate => candidate.questionId === questionId),
    'question',
  );
  const choices =
    prediction.options.length > 0 ? prediction.options : await listSeasonManagerIds(database, contest);
  return { ...prediction, choices };
}

export async function loadPredictionsBoard(
  database: Database,
  { contest, userId, now }: ContestScope,
): Promise<PredictionsBoard> {
  const [lock, managerIds, storedPredictions] = await Promise.all([
    loadSeasonLock(database, contest, now),
    listSeasonManagerIds(database, contest),
    listPredictions(database, contest.id),
  ]);
  const predictions = storedPredictions.map(({ picks, ...prediction }) => ({
    ...prediction,
    ...summarizePicks({ picks, isLocked: lock.isLocked, correctChoices: prediction.answers }, userId),
  }));
  return { ...contest, ...lock, managerIds, predictions };
}

export async function savePredictionPick(
  transaction: PoolClient,
  { contest, userId, now }: ContestScope,
  request: PredictionPickRequest,
): Promise<void> {
  const { questionId, choices, picks } = await getPrediction(transaction, contest, request.questionId);
  const choice = requireChoice(choices, request.choice);
  if (picks.some(pick => pick.userId === userId && pick.choice === choice)) return;
  if ((await loadSeasonLock(transaction, contest, now)).isLocked) throw createPickLockedError();

  const pick = { questionId, userId, choice, pickedAt: now };
  await upsertRows(transaction, 'prediction_picks', ['question_id', 'user_id'], [pick]);
}

/** Stores the commissioner's `answers` to a custom question, and recounts the contest. */
export async function settleQuestion(
  context: Context,
  { leagueId, contestId, questionId }: { leagueId: string; contestId: string; questionId: string },
  answers: string[] | null,
): Promise<void> {
  const update = await runInTransaction(context.pool, async transaction => {
    const contest = await getContest(transaction, leagueId, contestId, 'FOR UPDATE');
    const { kind, choices } = await getPrediction(transaction, contest, questionId);
    if (kind !== 'custom') throw new ApiError(409, 'automatic_question', 'That question settles itself.');
    if (!(await loadSeasonLock(transaction, contest, context.clock.getNow())).isLocked)
      throw new ApiError(409, 'predictions_open', 'You can settle a question once predictions have locked.');

    await updateAnswers(
      transaction,
      questionId,
      answers && uniq(answers.map(answer => requireChoice(choices, answer))),
    );
    return { leagueId, year: contest.year, scores: await recountPredictions(transaction, contestId) };
  });
  emitScores(context, update);
}
