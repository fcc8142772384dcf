import { subHours } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { finishGames, HOME_WIN, listWeekGames } from '../../../../test/support/nflGames';
import { startContest } from '../../../../test/support/pickemActions';
import { setUpPickemLeague } from '../../../../test/support/setUpPickemLeague';
import { sendRemindersJob } from './reminders';

const { server, league } = await setUpPickemLeague();
const { commissioner, member } = league;
const FIRST_KICKOFF = listWeekGames(server, 11)[0].kickoffAt;

describe('reminders', () => {
  /** Returns the title that each user receives. */
  async function sendReminders(time) {
    const send = vi.fn(async () => {});
    server.clock.setTime(time);
    await sendRemindersJob.run({ ...server.context, pushGateway: { send } }, {});
    return Object.fromEntries(send.mock.calls.map(([userId, _category, payload]) => [userId, payload.title]));
  }

  test('reminds only the members with picks missing', async () => {
    const contest = await startContest(league, { type: 'weekly' });
    for (const { gameId, home } of (await contest.getBoard(commissioner)).games)
      await contest.submitPick(commissioner, { gameId, choice: home.choice });

    expect(await sendReminders(subHours(FIRST_KICKOFF, 3))).toEqual({
      [member.id]: '2 picks to make for Week 11',
    });
  });

  test.each([4, 0])('sends nothing %d hours before the lock', async hourCount => {
    await startContest(league, { type: 'weekly' });

    expect(await sendReminders(subHours(FIRST_KICKOFF, hourCount))).toEqual({});
  });

  test('sends one reminder in a week of many locks', async () => {
    await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
    await sendReminders(subHours(FIRST_KICKOFF, 3));

    expect(await sendReminders(subHours(listWeekGames(server, 11)[1].kickoffAt, 3))).toEqual({});
  });

  test("waits until Sunday for a member who has picked Thursday's game", async () => {
    const contest = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
    const [thursdayGame, sundayGame] = listWeekGames(server, 11);
    await contest.submitPick(member, { gameId: thursdayGame.id, choice: thursdayGame.homeTeam });
    await sendReminders(subHours(FIRST_KICKOFF, 3));

    expect(await sendReminders(subHours(sundayGame.kickoffAt, 3))).toEqual({
      [member.id]: '13 picks to make for Week 11',
    });
  });

  test('reminds each member once when two instances run the job', async () => {
    await startContest(league, { type: 'weekly' });

    const results = await Promise.all([1, 2].map(() => sendReminders(subHours(FIRST_KICKOFF, 1))));

    expect(results.flatMap(Object.keys).sort()).toEqual([commissioner.id, member.id].sort());
  });
});

describe('pending picks on the league card', () => {
  const getPendingPicks = async user => (await user.get('/leagues')).body.items[0].pendingPicks;

  /** Both members enter with a side of the first game, which the home team wins. */
  async function playSurvivorWeek(memberSide, commissionerSide) {
    const contest = await startContest(league, { type: 'survivor' });
    const games = listWeekGames(server, 11);
    await contest.submitPick(member, { week: 11, choice: games[0][memberSide] });
    await contest.submitPick(commissioner, { week: 11, choice: games[0][commissionerSide] });
    await finishGames(server, games, HOME_WIN);
  }

  test("counts this week's weekly and survivor picks, but not next season's predictions", async () => {
    for (const type of ['weekly', 'survivor', 'season']) await startContest(league, { type });

    const { count, locksAt } = await getPendingPicks(member);

    expect([count, new Date(locksAt)]).toEqual([3, FIRST_KICKOFF]);
  });

  test('counts predictions in the week before the opener', async () => {
    await server.context.pool.query("UPDATE nfl_games SET status = 'scheduled'");
    server.clock.setTime(subHours(listWeekGames(server, 1)[0].kickoffAt, 48));

    await startContest(league, { type: 'season' });

    expect((await getPendingPicks(member)).count).toBe(3);
  });

  test('asks a surviving member for the next pick', async () => {
    await playSurvivorWeek('homeTeam', 'homeTeam');

    expect((await getPendingPicks(member)).count).toBe(1);
  });

  test('asks neither the winner nor an eliminated member', async () => {
    await playSurvivorWeek('homeTeam', 'awayTeam');

    expect([await getPendingPicks(member), await getPendingPicks(commissioner)]).toEqual([null, null]);
  });
});
