import { subWeeks } from 'date-fns';
import { range } from 'es-toolkit';
import { insertRows } from '../../server/src/database/bulkWrite';
import { recountWeeklyContest } from '../../server/src/features/pickem/scoreQueries';
import { CURRENT_WEEK } from '../../test/fakes/generator/nflCalendar';
import { createRandom } from '../../test/fakes/generator/random';
import type { FakeGame } from '../../test/fakes/scoreboardResponses';
import { listWeekGames, resetGames } from '../../test/support/nflGames';
import { startContest } from '../../test/support/pickemActions';
import type { DemoLeagues } from './demoLeagues';

// The API refuses anything in the past, so past picks and start dates are written to the database directly.

const SURVIVOR_FIRST_WEEK = 5;
/** By member index. Null is still alive. */
const SURVIVOR_LOSS_WEEKS = [null, null, 9, 5, null, 7, 10, 6, null];
/** The test logins leave this many of the week's games to pick. */
const OPEN_GAME_COUNT = 2;
const CUSTOM_QUESTIONS = [
  { prompt: 'Does anyone start 10–0?', options: ['Yes', 'No'] },
  { prompt: 'Who makes the most trades?', options: [] },
];

function getTeam({ homeTeam, awayTeam, homeScore, awayScore }: FakeGame, isWinner: boolean) {
  return homeScore > awayScore === isWinner ? homeTeam : awayTeam;
}

async function seedWeekly({ server, dynasty, commissioner, member }: DemoLeagues) {
  const { pool } = server.context;
  const contest = await startContest({ ...dynasty, commissioner }, { type: 'weekly', matchupSource: 'nfl' });
  await pool.query('UPDATE contests SET first_week = 1 WHERE id = $1', [contest.id]);
  const pastGames = server.platforms.scoreboard.listGames().filter(game => game.week < CURRENT_WEEK);

  async function seedMember(user, memberIndex) {
    const random = createRandom('weekly-picks', memberIndex);
    const pastPicks = pastGames.map(game => ({
      contestId: contest.id,
      gameId: game.id,
      userId: user.id,
      choice: getTeam(game, random.drawBoolean(0.63)),
      pickedAt: subWeeks(game.kickoffAt, 1),
    }));
    await insertRows(pool, 'weekly_picks', pastPicks);

    const isTestLogin = user === commissioner || user === member;
    for (const game of listWeekGames(server, CURRENT_WEEK).toSpliced(2, isTestLogin ? OPEN_GAME_COUNT : 0))
      await contest
        .submitPick(user, { gameId: game.id, choice: random.drawItem([game.homeTeam, game.awayTeam]) })
        .expect(204);
  }

  await Promise.all(dynasty.members.map(seedMember));
  await recountWeeklyContest(pool, contest.id);
}

async function seedSurvivor({ server, dynasty, commissioner, member }: DemoLeagues) {
  const { pool } = server.context;
  const contest = await startContest({ ...dynasty, commissioner }, { type: 'survivor' });
  await pool.query('UPDATE contests SET first_week = $2 WHERE id = $1', [contest.id, SURVIVOR_FIRST_WEEK]);

  for (const [memberIndex, user] of dynasty.members.entries()) {
    const random = createRandom('survivor-picks', memberIndex);
    const lossWeek = SURVIVOR_LOSS_WEEKS[memberIndex];
    const lastWeek = lossWeek ?? (user === commissioner || user === member ? CURRENT_WEEK - 1 : CURRENT_WEEK);
    const picks = [];
    for (const week of range(SURVIVOR_FIRST_WEEK, lastWeek + 1)) {
      const games = listWeekGames(server, week);
      const unusedTeams = games
        .map(game => getTeam(game, week !== lossWeek))
        .filter(team => picks.every(pick => pick.choice !== team));
      picks.push({
        contestId: contest.id,
        userId: user.id,
        week,
        choice: random.drawItem(unusedTeams),
        pickedAt: subWeeks(games[0].kickoffAt, 1),
      });
    }
    await insertRows(pool, 'survivor_picks', picks);
  }
}

/** This season's predictions are made while they are next season's, and then moved. Next season's stay open. */
async function seedPredictions({ server, dynasty, commissioner }: DemoLeagues) {
  const league = { ...dynasty, commissioner };
  const contest = await startContest(league, { type: 'season', customQuestions: CUSTOM_QUESTIONS });
  const { predictions } = await contest.getBoard(commissioner);
  const managerIds = dynasty.teams.map(team => team.managerId);
  const random = createRandom('predictions');
  for (const { questionId, options } of predictions) {
    const choices = options.length > 0 ? options : random.shuffleItems(managerIds).slice(0, 4);
    await Promise.all(
      dynasty.members.map(user =>
        contest.submitPick(user, { questionId, choice: random.drawItem(choices) }).expect(204),
      ),
    );
  }

  await server.context.pool.query('UPDATE contests SET year = year - 1 WHERE id = $1', [contest.id]);
  const { questionId } = predictions.find(prediction => prediction.options.length > 0);
  await commissioner.put(`${contest.path}/questions/${questionId}/answers`, { answers: ['No'] }).expect(204);
  await startContest(league, { type: 'season', customQuestions: CUSTOM_QUESTIONS });
}

export async function seedPickem(leagues: DemoLeagues) {
  // The fake calendar moves with today's date, so games that an earlier run stored are outdated.
  await resetGames(leagues.server);
  await Promise.all([seedWeekly(leagues), seedSurvivor(leagues), seedPredictions(leagues)]);
}
