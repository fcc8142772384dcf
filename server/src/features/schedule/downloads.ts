import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { isEqual, keyBy, uniqBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import type { ScheduledGame, ScoreboardGame } from '../../platforms/scoreboard/nflGame';
import { downloadIfStale } from '../catalogue/downloads';
import { listStoredGames, type StoredGame, type WeekKey } from './queries';

/** A postponed game that has no new date after this long counts as cancelled, so that its picks do not stay pending. */
const MAX_POSTPONEMENT_DAYS = 7;

/** Locks out other downloads until `transaction` ends, and returns the stored versions of `games` by id. */
async function lockGames(
  transaction: PoolClient,
  games: ScheduledGame[],
): Promise<Record<string, StoredGame>> {
  await acquireTransactionLock(transaction, 'nfl-games');
  const gameIds = games.map(game => game.id);
  return keyBy(await listStoredGames(transaction, gameIds), game => game.id);
}

function hasChanged(game: ScheduledGame, storedGame: StoredGame | undefined): boolean {
  return Object.entries(game).some(
    ([name, value]) => !isEqual(value instanceof Date ? value.toISOString() : value, storedGame?.[name]),
  );
}

async function storeChangedGames(
  transaction: PoolClient,
  games: ScheduledGame[],
  storedGames: Record<string, StoredGame>,
): Promise<void> {
  const changedGames = games.filter(game => hasChanged(game, storedGames[game.id]));
  const changedWeeks = uniqBy(changedGames, game => game.week).map(({ year, week }) => ({ year, week }));
  await upsertRows(transaction, 'nfl_games', ['id'], changedGames);
  await insertRows(transaction, 'nfl_week_changes', changedWeeks);
}

/** The schedule has no status, so it must not undo what the scoreboard has reported. */
function canReschedule(game: ScheduledGame, storedGame: StoredGame | undefined, now: Date): boolean {
  const status = storedGame?.status ?? 'scheduled';
  return status === 'scheduled' || (status === 'postponed' && game.listedAt > now);
}

function reconcileGame(game: ScoreboardGame, storedGame: StoredGame | undefined, now: Date): ScoreboardGame {
  const isPostponed = game.status === 'postponed';
  if (isPostponed && game.listedAt < subDays(now, MAX_POSTPONEMENT_DAYS))
    return { ...game, status: 'cancelled' };
  // A game that is postponed after its kickoff stays locked, because its picks have been revealed.
  const status = isPostponed && storedGame?.status === 'live' ? 'live' : game.status;
  // A game that is under way has kicked off, whatever time it lists.
  return status === 'live' || status === 'final'
    ? { ...game, status, kickoffAt: min([game.listedAt, now]) }
    : game;
}

/** Stores the kickoffs of `year`, unless they were downloaded after `staleBefore`. */
export function refreshSchedule(context: Context, year: number, staleBefore: Date): Promise<void> {
  const { nflSchedule, clock, shutdownSignal } = context;
  return downloadIfStale(context, `schedule:${year}`, staleBefore, async transaction => {
    const games = await nflSchedule.fetchSeasonSchedule(year, shutdownSignal);
    const storedGames = await lockGames(transaction, games);
    const upcomingGames = games.filter(game => canReschedule(game, storedGames[game.id], clock.getNow()));
    await storeChangedGames(transaction, upcomingGames, storedGames);
  });
}

/** Stores the kickoffs, statuses and scores of one week, unless they were downloaded after `staleBefore`. */
export function refreshScoreboard(
  context: Context,
  { year, week }: WeekKey,
  staleBefore: Date,
): Promise<void> {
  const { nflSchedule, clock, shutdownSignal } = context;
  return downloadIfStale(context, `schedule:${year}:${week}`, staleBefore, async transaction => {
    const games = await nflSchedule.fetchWeekScoreboard(year, week, shutdownSignal);
    const storedGames = await lockGames(transaction, games);
    const reconciledGames = games.map(game => reconcileGame(game, storedGames[game.id], clock.getNow()));
    await storeChangedGames(transaction, reconciledGames, storedGames);
  });
}
