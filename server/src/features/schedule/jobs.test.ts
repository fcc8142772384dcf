import { addMinutes } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { generateLeague } from '../../../../test/fakes/generator/generateLeague';
import { waitForSync } from '../../../../test/support/leagueActions';
import { finishGames, HOME_WIN, listWeekGames, refreshGames } from '../../../../test/support/nflGames';
import { setUpPickemLeague } from '../../../../test/support/setUpPickemLeague';
import { pollGames, pollGamesJob } from './pollGames';
import { syncFinishedWeeksJob } from './syncFinishedWeeks';

const { server, league } = await setUpPickemLeague();
const { clock, context } = server;
const { scoreboard, espn } = server.platforms;

describe('pollGames', () => {
  const listStoredGames = async () => (await context.pool.query('SELECT * FROM nfl_games ORDER BY id')).rows;

  async function listPolledWeeks() {
    scoreboard.resetBehavior();
    await pollGames(context);
    return scoreboard.requestUrls.flatMap(url => /week=(\d+)/.exec(url)?.[1] ?? []).map(Number);
  }

  test('requests no scoreboard again within an hour while no game is live', async () => {
    await pollGames(context);

    clock.advanceTime({ minutes: 59 });

    expect(await listPolledWeeks()).toEqual([]);
  });

  test('requests the live week on every poll', async () => {
    clock.setTime(listWeekGames(server, 11)[0].kickoffAt);
    await pollGames(context);

    clock.advanceTime({ seconds: 30 });

    expect(await listPolledWeeks()).toEqual([11]);
  });

  test('schedules the next poll in 30 s while a game is live', async () => {
    const sendJob = vi.fn();
    clock.setTime(listWeekGames(server, 11)[0].kickoffAt);

    await pollGamesJob.run({ ...context, jobs: { sendJob } }, {});

    expect(sendJob).toHaveBeenCalledWith(pollGamesJob, {}, 30);
  });

  test('stores the new kickoff of a game weeks away within an hour', async () => {
    await pollGames(context);
    const [game] = listWeekGames(server, 15);
    game.kickoffAt = addMinutes(game.kickoffAt, -440);

    clock.advanceTime({ hours: 1 });
    await pollGames(context);

    expect((await listStoredGames()).find(({ id }) => id === game.id).kickoff_at).toBe(
      game.kickoffAt.toISOString(),
    );
  });

  test('cancels a game that stays postponed for more than 7 days', async () => {
    const [game] = listWeekGames(server, 11);
    await finishGames(server, [game], { status: 'postponed' });

    clock.advanceTime({ days: 7 });
    await pollGames(context);

    expect((await listStoredGames()).find(({ id }) => id === game.id).result).toBe('cancelled');
  });

  test.each(['serverError', 'notFound', 'html', 'emptyList'])(
    'keeps the stored games on the fault %s',
    async faultName => {
      const expectedGames = await listStoredGames();
      for (const fake of [scoreboard, espn]) fake.overrideResponses(/./, FAULTS[faultName]);

      await refreshGames(context);

      expect(await listStoredGames()).toEqual(expectedGames);
    },
  );
});

describe('syncFinishedWeeksJob', () => {
  /** Runs the job, and returns whether it synced the league. */
  async function runJob() {
    await syncFinishedWeeksJob.run(context, {});
    const { lastSyncedAt } = await waitForSync(league.member, league.league.id);
    return lastSyncedAt === clock.getNow().toISOString();
  }

  test("does not sync before the week's last game has ended", async () => {
    await finishGames(server, listWeekGames(server, 11).slice(0, -1), HOME_WIN);

    expect(await runJob()).toBe(false);
  });

  test('syncs every 30 minutes until the platform has made the week final', async () => {
    await finishGames(server, listWeekGames(server, 11), HOME_WIN);
    const outcomes = [await runJob()];
    league.source.seasons = generateLeague(server.platforms.world, {
      seed: league.source.seed,
      teamCount: 4,
      lastFinalWeek: 11,
    }).seasons;

    for (const minutes of [29, 1, 30]) {
      clock.advanceTime({ minutes });
      outcomes.push(await runJob());
    }

    expect(outcomes).toEqual([true, false, true, false]);
  });
});
