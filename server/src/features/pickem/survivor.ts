import { NFL_TEAMS } from '@rafters/contracts/football';
import type {
  SurvivorBoard,
  SurvivorEntry,
  SurvivorPickRequest,
  SurvivorStatus,
} from '@rafters/contracts/picks';
import type { PoolClient } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import type { Database } from '../../database/query';
import { ApiError } from '../../http/apiError';
import { listNflWeeks, type NflWeek } from '../schedule/queries';
import { selectWeek, type ContestScope } from './boards';
import { listMemberUserIds } from './contestQueries';
import { hasPassed, isGameLocked } from './locks';
import { createPickLockedError, requireChoice } from './refusals';
import { listSurvivorGames, listSurvivorPicks } from './survivorQueries';
import { calculateSurvivorEntries, type SurvivorMember, type SurvivorWeek } from './survivorRules';

const STATUS_REFUSALS: Record<Exclude<SurvivorStatus, 'alive'>, string> = {
  winner: "You've already won this survivor contest.",
  eliminated: "You're out of this survivor contest.",
  not_entered: 'Entry to this survivor contest has closed.',
};

interface SurvivorState {
  weeks: (NflWeek & SurvivorWeek)[];
  /** With every pick, hidden or not. */
  members: SurvivorMember[];
}

async function loadSurvivorState(database: Database, { contest, now }: ContestScope): Promise<SurvivorState> {
  const weeks = (await listNflWeeks(database, contest.year))
    .filter(({ week }) => week >= contest.firstWeek)
    .map(week => ({ ...week, isClosed: hasPassed(week.lastKickoffAt, now) }));
  const closedWeeks = weeks.filter(week => week.isClosed).map(({ week }) => week);
  const picks = await listSurvivorPicks(database, contest.id, now);

  const members = (await listMemberUserIds(database, contest.leagueId)).map(userId => ({
    userId,
    picks: picks
      .filter(pick => pick.userId === userId)
      .map(({ week, choice, result, hasKickedOff }) => ({
        week,
        choice,
        result,
        isLocked: hasKickedOff || closedWeeks.includes(week),
      })),
  }));
  return { weeks, members };
}

function hideOpenPicks(entry: SurvivorEntry): SurvivorEntry {
  return {
    ...entry,
    picks: entry.picks.map(pick => (pick.isLocked ? pick : { ...pick, choice: null, result: 'pending' })),
  };
}

export async function loadSurvivorBoard(
  database: Database,
  scope: ContestScope,
  requestedWeek?: number,
): Promise<SurvivorBoard> {
  const { contest, userId, now } = scope;
  const { weeks, members } = await loadSurvivorState(database, scope);
  const selection = selectWeek(scope, weeks, requestedWeek);
  const games = await listSurvivorGames(database, contest.year, selection.week);
  return {
    ...contest,
    ...selection,
    games: games.map(game => ({ ...game, isLocked: isGameLocked(game, now) })),
    entries: calculateSurvivorEntries(members, weeks).map(entry =>
      entry.userId === userId ? entry : hideOpenPicks(entry),
    ),
  };
}

export async function saveSurvivorPick(
  transaction: PoolClient,
  scope: ContestScope,
  request: SurvivorPickRequest,
): Promise<void> {
  const { contest, userId, now } = scope;
  const choice = requireChoice(Object.keys(NFL_TEAMS), request.choice);
  const nickname = NFL_TEAMS[choice]?.nickname;
  // The checks below read the member's other picks, so one member's picks are stored one at a time.
  await acquireTransactionLock(transaction, `survivor:${contest.id}:${userId}`);
  const { weeks, members } = await loadSurvivorState(transaction, scope);
  const { week } = selectWeek(scope, weeks, request.week);

  const ownPicks = members.find(member => member.userId === userId)?.picks ?? [];
  const usedWeek = ownPicks.find(pick => pick.choice === choice)?.week;
  if (usedWeek === week) return;
  if (usedWeek !== undefined)
    throw new ApiError(409, 'team_already_used', `You already used the ${nickname} in Week ${usedWeek}.`);

  const games = await listSurvivorGames(transaction, contest.year, week);
  const game = games.find(({ homeTeam, awayTeam }) => homeTeam === choice || awayTeam === choice);
  if (!game) throw new ApiError(409, 'team_on_bye', `The ${nickname} don't play in Week ${week}.`);
  if (isGameLocked(game, now) || ownPicks.some(pick => pick.week === week && pick.isLocked))
    throw createPickLockedError();

  const status =
    calculateSurvivorEntries(members, weeks).find(entry => entry.userId === userId)?.status ?? 'not_entered';
  if (status !== 'alive') throw new ApiError(409, 'not_alive', STATUS_REFUSALS[status]);

  const pick = { contestId: contest.id, userId, week, choice, pickedAt: now };
  await upsertRows(transaction, 'survivor_picks', ['contest_id', 'user_id', 'week'], [pick]);
}
