import { addHours, max } from 'date-fns';
import { sortBy } from 'es-toolkit';
import type { Context } from '../../server/src/context';
import { pollGames } from '../../server/src/features/schedule/pollGames';
import type { FakeGame } from '../fakes/scoreboardResponses';
import type { TestServer } from './testServer';

export const HOME_WIN = { status: 'final', homeScore: 27, awayScore: 20 } as const;
export const AWAY_WIN = { status: 'final', homeScore: 20, awayScore: 27 } as const;
export const TIE = { status: 'final', homeScore: 20, awayScore: 20 } as const;
export const CANCELLATION = { status: 'cancelled' } as const;

type ServerWithFakes = Pick<TestServer, 'context' | 'platforms'>;

/** Polls as if every earlier download were stale. */
export async function refreshGames(context: Context) {
  await context.pool.query("DELETE FROM nfl_downloads WHERE name LIKE 'schedule:%'");
  await pollGames(context);
}

/** Undoes all edits to the fake's games, and replaces the stored games with them. */
export async function resetGames({ context, platforms }: ServerWithFakes) {
  platforms.scoreboard.resetGames();
  await context.pool.query('DELETE FROM nfl_games');
  await refreshGames(context);
}

/** Returns the fake's games of `week` in kickoff order. */
export function listWeekGames({ platforms }: ServerWithFakes, week: number) {
  return sortBy(
    platforms.scoreboard.listGames().filter(game => game.week === week),
    ['kickoffAt'],
  );
}

/** Moves the clock past `games`, gives them `outcome` and settles them. */
export async function finishGames(server: TestServer, games: FakeGame[], outcome: Partial<FakeGame>) {
  server.clock.setTime(max([server.clock.getNow(), ...games.map(game => addHours(game.kickoffAt, 3))]));
  for (const game of games) Object.assign(game, outcome);
  await refreshGames(server.context);
}
