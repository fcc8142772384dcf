import { subHours } from 'date-fns';
import { expect, test } from 'vitest';
import { CURRENT_WEEK } from '../fakes/generator/nflCalendar';
import { HOME_WIN, listWeekGames, refreshGames } from '../support/nflGames';
import { startContest } from '../support/pickemActions';
import { waitUntil } from '../support/waitUntil';
import { startFaultEnvironment } from './faultEnvironment';

test('a settlement that is killed after the result is stored awards its point once after a restart', async () => {
  const { server, pool, startProcess } = await startFaultEnvironment();
  const league = await server.createLeague();
  await refreshGames(server.context);
  const contest = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const [game] = listWeekGames(server, CURRENT_WEEK);
  await contest.submitPick(league.member, { gameId: game.id, choice: game.homeTeam }).expect(204);
  Object.assign(game, { kickoffAt: subHours(new Date(), 3), status: 'live' });
  await refreshGames(server.context);
  await server.stopInstance();
  Object.assign(game, HOME_WIN);

  // The lock stops the settlement between storing the result and counting the points.
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE pick_scores');
  const serverProcess = await startProcess();
  const blockedBackend = await waitUntil(
    'the settlement waits for the lock',
    async () => {
      const { rows } = await pool.query(
        "SELECT pid FROM pg_locks WHERE relation = 'pick_scores'::regclass AND NOT granted",
      );
      return rows[0];
    },
    120_000,
  );
  await serverProcess.stop('SIGKILL');
  await pool.query('SELECT pg_terminate_backend($1)', [blockedBackend.pid]);
  lockHolder.release(true);
  await startProcess();

  await expect
    .poll(() => contest.getPointsByWeek(league.member), { timeout: 120_000 })
    .toEqual({ [CURRENT_WEEK]: 1 });
});
