import { randomUUID } from 'node:crypto';
import {
  CONTEST_UPDATE,
  type Contest,
  type ContestDetail,
  type ContestList,
  type ContestRequest,
  type ContestType,
} from '@rafters/contracts/contests';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { upsertRows } from '../../database/bulkWrite';
import { isConstraintViolation, type Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { getSeasonYear } from '../schedule/nflSeason';
import { listNflWeeks, type NflWeek } from '../schedule/queries';
import { deleteContestRow, getContest } from './contestQueries';
import { findFirstWeek, getSeasonLock } from './locks';
import { hasPredictionPicks, listQuestions } from './predictionQueries';
import { loadSeasonLock } from './predictions';
import { storeQuestions } from './questions';
import { hasLockedSurvivorPicks } from './survivorQueries';
import { deleteWeeklyPicks, hasLockedWeeklyPicks } from './weeklyQueries';

function createSeasonClosedError(): ApiError {
  return new ApiError(409, 'season_closed', "That contest can't start in that season. Choose another one.");
}

/** The next season opens once the current one has kicked off. */
export async function getOpenYears(database: Database, now: Date): Promise<ContestList['openYears']> {
  const seasons: { year: number; weeks: NflWeek[] }[] = [];
  for (let year = getSeasonYear(now); ; year += 1) {
    const weeks = await listNflWeeks(database, year);
    seasons.push({ year, weeks });
    if (!getSeasonLock(year, weeks, now).isLocked) break;
  }

  const listYears = (type: ContestType): number[] =>
    seasons
      .filter(
        season => findFirstWeek({ year: season.year, type, matchupSource: null }, season.weeks, now) !== null,
      )
      .map(season => season.year);
  return { weekly: listYears('weekly'), survivor: listYears('survivor'), season: listYears('season') };
}

async function isContestLocked(database: Database, contest: Contest, now: Date): Promise<boolean> {
  if (contest.type === 'weekly') return hasLockedWeeklyPicks(database, contest.id, now);
  if (contest.type === 'survivor') return hasLockedSurvivorPicks(database, contest.id, now);
  const { isLocked } = await loadSeasonLock(database, contest, now);
  return isLocked && hasPredictionPicks(database, contest.id);
}

export async function getContestDetail(
  { pool, clock }: Context,
  leagueId: string,
  contestId: string,
): Promise<ContestDetail> {
  const contest = await getContest(pool, leagueId, contestId);
  const [questions, hasLockedPicks] = await Promise.all([
    listQuestions(pool, contestId),
    isContestLocked(pool, contest, clock.getNow()),
  ]);
  return { ...contest, questions, hasLockedPicks };
}

/** Writes a contest that has no locked picks. It starts in the first week that is still open. */
async function storeContest(
  transaction: PoolClient,
  { id, leagueId, year }: Pick<Contest, 'id' | 'leagueId' | 'year'>,
  request: ContestRequest,
  now: Date,
): Promise<Contest> {
  const settings = {
    year,
    type: request.type,
    matchupSource: request.type === 'weekly' ? request.matchupSource : null,
  };
  const firstWeek = findFirstWeek(settings, await listNflWeeks(transaction, year), now);
  if (firstWeek === null) throw createSeasonClosedError();

  const contest = { id, leagueId, ...settings, firstWeek };
  await upsertRows(transaction, 'contests', ['id'], [contest]);
  if (request.type === 'season') await storeQuestions(transaction, id, request);
  return contest;
}

export async function createContest(
  { pool, clock, realtime }: Context,
  leagueId: string,
  request: ContestRequest,
): Promise<Contest> {
  const now = clock.getNow();
  const openYears = (await getOpenYears(pool, now))[request.type];
  const year = openYears.find(openYear => request.year === undefined || openYear === request.year);
  if (year === undefined) throw createSeasonClosedError();

  const contest = await runInTransaction(pool, transaction =>
    storeContest(transaction, { id: randomUUID(), leagueId, year }, request, now),
  ).catch(error => {
    if (!isConstraintViolation(error, 'contests_one_per_type_and_year')) throw error;
    throw new ApiError(409, 'contest_exists', `Your league already has that contest for ${year}.`);
  });
  realtime.emitToLeague(leagueId, CONTEST_UPDATE, { leagueId });
  return contest;
}

/** Runs `edit` unless the contest has a locked pick. */
async function editContest<Result>(
  { pool, clock, realtime }: Context,
  leagueId: string,
  contestId: string,
  edit: (transaction: PoolClient, contest: Contest, now: Date) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(pool, async transaction => {
    const contest = await getContest(transaction, leagueId, contestId, 'FOR UPDATE');
    const now = clock.getNow();
    if (await isContestLocked(transaction, contest, now))
      throw new ApiError(409, 'contest_locked', "Picks have locked, so this contest can't change.");
    return edit(transaction, contest, now);
  });
  realtime.emitToLeague(leagueId, CONTEST_UPDATE, { leagueId });
  return result;
}

export function updateContest(
  context: Context,
  leagueId: string,
  contestId: string,
  request: ContestRequest,
): Promise<Contest> {
  return editContest(context, leagueId, contestId, async (transaction, contest, now) => {
    if (request.type !== contest.type || (request.year ?? contest.year) !== contest.year)
      throw new ApiError(400, 'invalid_input', "A contest's type and season can't change. Start a new one.");
    const updatedContest = await storeContest(transaction, contest, request, now);
    if (updatedContest.matchupSource !== contest.matchupSource)
      await deleteWeeklyPicks(transaction, contestId);
    return updatedContest;
  });
}

export function deleteContest(context: Context, leagueId: string, contestId: string): Promise<void> {
  return editContest(context, leagueId, contestId, transaction => deleteContestRow(transaction, contestId));
}
