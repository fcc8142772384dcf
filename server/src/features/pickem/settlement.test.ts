import { LEADERBOARD_UPDATE } from '@rafters/contracts/leaderboard';
import { expect, test, vi } from 'vitest';
import { generateLeague } from '../../../../test/fakes/generator/generateLeague';
import { collectEvents } from '../../../../test/support/apiClient';
import {
  AWAY_WIN,
  CANCELLATION,
  finishGames,
  HOME_WIN,
  listWeekGames,
  TIE,
} from '../../../../test/support/nflGames';
import { startContest } from '../../../../test/support/pickemActions';
import { setUpPickemLeague } from '../../../../test/support/setUpPickemLeague';
import { waitUntil } from '../../../../test/support/waitUntil';
import { refreshScoreboard } from '../schedule/downloads';
import { settleChangedWeeks } from './settlement';

const { server, league } = await setUpPickemLeague();
const { commissioner, member } = league;

/** The member picks the home team, and the commissioner the away team. */
async function startPickedContest() {
  const contest = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const [game] = listWeekGames(server, 11);
  await contest.submitPick(member, { gameId: game.id, choice: game.homeTeam }).expect(204);
  await contest.submitPick(commissioner, { gameId: game.id, choice: game.awayTeam }).expect(204);
  const listPoints = () =>
    Promise.all([member, commissioner].map(async user => (await contest.getPointsByWeek(user))[11] ?? 0));
  return { contest, game, listPoints };
}

async function storeUnsettledHomeWin(game) {
  server.clock.setTime(game.kickoffAt);
  await refreshScoreboard(server.context, Object.assign(game, HOME_WIN), server.clock.getNow());
}

test('gives 1 point for a correct pick and none for a wrong one', async () => {
  const { game, listPoints } = await startPickedContest();

  await finishGames(server, [game], HOME_WIN);

  expect(await listPoints()).toEqual([1, 0]);
});

test('gives no point for a lead in a live game', async () => {
  const { game, listPoints } = await startPickedContest();

  await finishGames(server, [game], { ...HOME_WIN, status: 'live' });

  expect(await listPoints()).toEqual([0, 0]);
});

test.each([
  ['a tie', TIE],
  ['a cancellation', CANCELLATION],
])('voids picks after %s', async (_name, outcome) => {
  const { contest, game, listPoints } = await startPickedContest();

  await finishGames(server, [game], outcome);

  expect((await contest.getBoard(member)).games[0].ownResult).toBe('void');
  expect(await listPoints()).toEqual([0, 0]);
});

test('moves the point when a result is corrected two days later', async () => {
  const { game, listPoints } = await startPickedContest();
  await finishGames(server, listWeekGames(server, 11), HOME_WIN);

  server.clock.advanceTime({ days: 2 });
  await finishGames(server, [game], AWAY_WIN);

  expect(await listPoints()).toEqual([0, 1]);
});

test('counts a result once when settlement runs twice at the same time', async () => {
  const { game, listPoints } = await startPickedContest();
  await storeUnsettledHomeWin(game);

  await Promise.all([settleChangedWeeks(server.context), settleChangedWeeks(server.context)]);

  expect(await listPoints()).toEqual([1, 0]);
});

test('sends the changed totals to connected members', async () => {
  const { game } = await startPickedContest();
  const events = collectEvents(await commissioner.connectSocket(), LEADERBOARD_UPDATE.name);

  await finishGames(server, [game], HOME_WIN);

  expect(await waitUntil('the update arrives', () => events[0])).toEqual({
    leagueId: league.league.id,
    year: 2026,
    scores: [{ userId: member.id, week: 11, points: 1 }],
  });
});

test('repeats a settlement that failed between its commit and its event', async () => {
  const { game, listPoints } = await startPickedContest();
  const events = collectEvents(await member.connectSocket(), LEADERBOARD_UPDATE.name);
  await storeUnsettledHomeWin(game);
  vi.spyOn(server.context.realtime, 'emitToLeague').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await expect(settleChangedWeeks(server.context)).rejects.toThrow('Injected failure');

  await settleChangedWeeks(server.context);

  await waitUntil('the update arrives', () => events[0]);
  expect(await listPoints()).toEqual([1, 0]);
});

test('settles at startup a result that was stored before the process ended', async () => {
  const { game, listPoints } = await startPickedContest();
  await storeUnsettledHomeWin(game);

  await server.restartInstance();

  await expect.poll(listPoints, { timeout: 20_000 }).toEqual([1, 0]);
});

test('settles league matchups when a sync makes them final', async () => {
  const ownLeague = await server.createLeague();
  const contest = await startContest(ownLeague, { type: 'weekly' });
  const { seasons } = generateLeague(server.platforms.world, {
    seed: ownLeague.source.seed,
    teamCount: 4,
    lastFinalWeek: 11,
  });
  for (const { gameId, home, away } of (await contest.getBoard(ownLeague.member)).games) {
    const homeTeamId = seasons[0].teams.find(team => team.name === home.team.name).id;
    const { result } = seasons[0].matchups.find(
      matchup => matchup.week === 11 && matchup.homeTeamId === homeTeamId,
    );
    await contest.submitPick(ownLeague.member, { gameId, choice: { home, away }[result].choice });
  }

  ownLeague.source.seasons = seasons;
  await ownLeague.syncLeague();

  expect(await contest.getPointsByWeek(ownLeague.member)).toEqual({ 11: 2 });
});
