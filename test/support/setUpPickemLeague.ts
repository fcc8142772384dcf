import { beforeEach } from 'vitest';
import type { LeagueOptions } from '../fakes/generator/generateLeague';
import { resetGames } from './nflGames';
import { setUpTestServer } from './setUpTestServer';

/** Starts a server with one league for a Vitest file. Each test starts before week 11, without contests. */
export async function setUpPickemLeague(options?: Partial<LeagueOptions>) {
  const server = await setUpTestServer();
  const league = await server.createLeague(options);
  await resetGames(server);
  await server.context.pool.query(
    'CREATE TABLE initial_games AS SELECT * FROM nfl_games; ALTER TABLE initial_games DROP result',
  );

  beforeEach(async () => {
    server.platforms.scoreboard.resetGames();
    await server.context.pool.query(`
      DELETE FROM contests; DELETE FROM pick_reminders; DELETE FROM nfl_week_changes; DELETE FROM nfl_games;
      DELETE FROM nfl_downloads WHERE name LIKE 'schedule:%';
      INSERT INTO nfl_games SELECT * FROM initial_games`);
  });
  return { server, league };
}
