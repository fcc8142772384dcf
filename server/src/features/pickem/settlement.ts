import type { Contest } from '@rafters/contracts/contests';
import { LEADERBOARD_UPDATE, type LeaderboardUpdate, type WeekScore } from '@rafters/contracts/leaderboard';
import { chunk, groupBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { acquireTransactionLock } from '../../database/locks';
import { runInTransaction } from '../../database/transaction';
import type { LeagueChange } from '../../feature';
import type { Job } from '../../jobs/jobQueue';
import { deleteWeekChanges, listWeekChanges } from '../schedule/queries';
import { listContestLeagues, lockSyncedContests, type LeagueContests } from './contestQueries';
import { updateAutomaticAnswers } from './predictionQueries';
import { recountNflWeeks, recountPredictions, recountWeeklyContest } from './scoreQueries';

// Settlement recounts totals from the picks and never adds to them. It can therefore run again after a crash or a
// corrected result.

/** One batch's events are delivered while the next batch is recounted. */
const LEAGUE_BATCH_SIZE = 100;

export function emitScores({ realtime }: Context, { leagueId, year, scores }: LeaderboardUpdate): void {
  realtime.emitToLeague(leagueId, LEADERBOARD_UPDATE, {
    leagueId,
    year,
    scores: scores.map(({ userId, week, points }) => ({ userId, week, points })),
  });
}

async function settleLeagues(
  context: Context,
  leagues: LeagueContests[],
  year: number,
  weeks: number[],
): Promise<void> {
  const changedScores = await runInTransaction(context.pool, async transaction => {
    // Without the lock, a recount of older results could overwrite a simultaneous one of newer results.
    await acquireTransactionLock(transaction, 'nfl-settlement');
    const contestIds = leagues.flatMap(league => league.contestIds);
    return recountNflWeeks(transaction, contestIds, weeks);
  });

  const scoresByContestId = groupBy(changedScores, score => score.contestId);
  for (const { leagueId, contestIds } of leagues)
    emitScores(context, { leagueId, year, scores: contestIds.flatMap(id => scoresByContestId[id] ?? []) });
}

/** Settles the NFL weeks in `nfl_week_changes` for all leagues. */
export async function settleChangedWeeks(context: Context): Promise<void> {
  const { pool } = context;
  for (const { year, weeks, changeIds } of await listWeekChanges(pool)) {
    for (const leagues of chunk(await listContestLeagues(pool, year), LEAGUE_BATCH_SIZE))
      await settleLeagues(context, leagues, year, weeks);
    await deleteWeekChanges(pool, changeIds);
  }
}

export const resumeSettlementJob: Job = {
  name: 'resume-settlement',
  runsAtStartup: true,
  run: settleChangedWeeks,
};

async function recountSyncedContest(transaction: PoolClient, contest: Contest): Promise<WeekScore[]> {
  if (contest.type === 'weekly') return recountWeeklyContest(transaction, contest.id);
  await updateAutomaticAnswers(transaction, contest);
  return recountPredictions(transaction, contest.id);
}

/** Settles the picks on the league's own matchups, and its automatic predictions. */
export async function settleChangedSeasons(
  context: Context,
  { leagueId, changedSeasonIds }: LeagueChange,
): Promise<void> {
  if (changedSeasonIds.length === 0) return;
  const updates: LeaderboardUpdate[] = [];
  await runInTransaction(context.pool, async transaction => {
    for (const contest of await lockSyncedContests(transaction, leagueId, changedSeasonIds))
      updates.push({
        leagueId,
        year: contest.year,
        scores: await recountSyncedContest(transaction, contest),
      });
  });
  for (const update of updates) emitScores(context, update);
}
