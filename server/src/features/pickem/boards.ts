import type { Contest, ContestType } from '@rafters/contracts/contests';
import type {
  BoardQuery,
  BoardResponse,
  MemberPick,
  PickResult,
  PickSummary,
  WeekSelection,
} from '@rafters/contracts/picks';
import { uniq } from 'es-toolkit';
import type { Context } from '../../context';
import type { Database } from '../../database/query';
import { createNotFoundError } from '../../http/apiError';
import type { LeagueAccess } from '../leagues/access';
import type { NflWeek } from '../schedule/queries';
import { listContests } from './contestQueries';
import { hasPassed } from './locks';

/** One member's view of one contest at one instant. */
export interface ContestScope {
  contest: Contest;
  userId: string;
  now: Date;
}

export type BoardLoader<Board> = (database: Database, scope: ContestScope, week?: number) => Promise<Board>;

/** Loads the board of `query.year`, or else of the oldest season that is not over, or else of the newest. */
export async function getBoardResponse<Board>(
  { pool, clock }: Context,
  { leagueId, userId }: LeagueAccess,
  query: BoardQuery & { types: ContestType[] },
  loadBoard: BoardLoader<Board>,
): Promise<BoardResponse<Board>> {
  const now = clock.getNow();
  const contests = (await listContests(pool, leagueId)).filter(({ type }) => query.types.includes(type));
  const currentContest = contests.findLast(({ endsAt }) => !hasPassed(endsAt, now));
  const contest = contests.find(({ year }) => year === query.year) ?? currentContest ?? contests[0];
  return {
    serverTime: now.toISOString(),
    years: uniq(contests.map(({ year }) => year)),
    isOffseason: !currentContest,
    board: contest ? await loadBoard(pool, { contest, userId, now }, query.week) : null,
  };
}

/** Selects `requestedWeek`, or else the current week, among the contest's `nflWeeks`. */
export function selectWeek(
  { contest, now }: ContestScope,
  nflWeeks: NflWeek[],
  requestedWeek?: number,
): WeekSelection {
  const weeks = nflWeeks.map(({ week }) => week);
  if (requestedWeek !== undefined && !weeks.includes(requestedWeek)) throw createNotFoundError('week');
  const currentWeek =
    nflWeeks.find(({ endsAt }) => !hasPassed(endsAt, now))?.week ?? weeks.at(-1) ?? contest.firstWeek;
  return { weeks, currentWeek, week: requestedWeek ?? currentWeek };
}

/** `correctChoices` is null until the result is known, and empty after a tie or cancellation. */
function getPickResult(choice: string, correctChoices: string[] | null): PickResult {
  if (correctChoices === null) return 'pending';
  if (correctChoices.length === 0) return 'void';
  return correctChoices.includes(choice) ? 'won' : 'lost';
}

/** Returns what `userId` may see of the picks of one game or question. */
export function summarizePicks(
  {
    picks,
    isLocked,
    correctChoices,
  }: { picks: MemberPick[]; isLocked: boolean; correctChoices: string[] | null },
  userId: string,
): PickSummary {
  const ownPick = picks.find(pick => pick.userId === userId);
  return {
    ownChoice: ownPick?.choice ?? null,
    ownResult: ownPick ? getPickResult(ownPick.choice, correctChoices) : null,
    picks: isLocked ? picks : [],
  };
}
