import type { WeeklyBoard, WeeklyPickRequest } from '@rafters/contracts/picks';
import type { PoolClient } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import type { Database } from '../../database/query';
import { requireFound } from '../../http/apiError';
import { listNflWeeks } from '../schedule/queries';
import { selectWeek, summarizePicks, type ContestScope } from './boards';
import { isGameLocked } from './locks';
import { createPickLockedError, requireChoice } from './refusals';
import { findLastLeagueWeek, findPickTarget, listWeeklyGames, type StoredWeeklyGame } from './weeklyQueries';

function listCorrectChoices(game: StoredWeeklyGame): string[] | null {
  if (game.result === null) return null;
  return game.result === 'home' || game.result === 'away' ? [game[game.result].choice] : [];
}

export async function loadWeeklyBoard(
  database: Database,
  scope: ContestScope,
  requestedWeek?: number,
): Promise<WeeklyBoard> {
  const { contest, userId, now } = scope;
  const [nflWeeks, lastWeek = Infinity] = await Promise.all([
    listNflWeeks(database, contest.year),
    contest.matchupSource === 'league' ? findLastLeagueWeek(database, contest) : undefined,
  ]);
  const contestWeeks = nflWeeks.filter(({ week }) => week >= contest.firstWeek && week <= lastWeek);
  const selection = selectWeek(scope, contestWeeks, requestedWeek);

  const games = (await listWeeklyGames(database, contest, selection.week)).map(game => {
    const isLocked = isGameLocked(game, now);
    const correctChoices = listCorrectChoices(game);
    return { ...game, isLocked, ...summarizePicks({ picks: game.picks, isLocked, correctChoices }, userId) };
  });
  return { ...contest, ...selection, games };
}

export async function saveWeeklyPick(
  transaction: PoolClient,
  { contest, userId, now }: ContestScope,
  request: WeeklyPickRequest,
): Promise<void> {
  const { gameId } = request;
  const game = requireFound(await findPickTarget(transaction, contest.id, gameId, userId), 'game');
  const choice = requireChoice(game.choices, request.choice);
  if (choice === game.storedChoice) return;
  if (isGameLocked(game, now)) throw createPickLockedError();

  const pick = { contestId: contest.id, gameId, userId, choice, pickedAt: now };
  await upsertRows(transaction, 'weekly_picks', ['contest_id', 'game_id', 'user_id'], [pick]);
}
