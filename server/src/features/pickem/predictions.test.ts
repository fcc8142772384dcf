import { PREDICTIONS_WEEK } from '@rafters/contracts/leaderboard';
import { subMilliseconds } from 'date-fns';
import { maxBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { generateLeague } from '../../../../test/fakes/generator/generateLeague';
import { startContest } from '../../../../test/support/pickemActions';
import { setUpPickemLeague } from '../../../../test/support/setUpPickemLeague';

const { server, league } = await setUpPickemLeague();
const { commissioner, member } = league;
const OPENING_KICKOFF = server.platforms.world.getFirstKickoff(2026, 1);
const CUSTOM_QUESTION = { prompt: 'Does anyone go undefeated?', options: ['Yes', 'No'] };

/** The member picks "Yes", 1 ms before the Week 1 kickoff. */
async function startCustomContest() {
  server.clock.setTime(subMilliseconds(OPENING_KICKOFF, 1));
  const contest = await startContest(league, {
    type: 'season',
    automaticKinds: [],
    customQuestions: [CUSTOM_QUESTION],
  });
  const getPrediction = async user => (await contest.getBoard(user)).predictions.at(-1);
  const { questionId } = await getPrediction(member);
  await contest.submitPick(member, { questionId, choice: 'Yes' }).expect(204);
  const submitAnswers = (answers, user = commissioner) =>
    user.put(`${contest.path}/questions/${questionId}/answers`, { answers });
  return { contest, questionId, getPrediction, submitAnswers };
}

async function startLockedContest() {
  const started = await startCustomContest();
  server.clock.setTime(OPENING_KICKOFF);
  return started;
}

/** Starts the automatic questions in a new league, and syncs it through `lastFinalWeek`. */
async function playSeason(lastFinalWeek) {
  server.clock.setTime(subMilliseconds(OPENING_KICKOFF, 1));
  const ownLeague = await server.createLeague({ lastFinalWeek: 0 });
  const { source, member: user, leaguePath } = ownLeague;
  const contest = await startContest(ownLeague, { type: 'season' });
  const generateSeasons = week =>
    generateLeague(server.platforms.world, { seed: source.seed, teamCount: 4, lastFinalWeek: week }).seasons;
  const listTeams = async () => (await user.get(`${leaguePath}/standings`)).body.items;
  const [{ championTeamId }] = generateSeasons(17);
  const champion = (await listTeams()).find(team => team.externalTeamId === championTeamId);
  const [{ questionId }] = (await contest.getBoard(user)).predictions;
  await contest.submitPick(user, { questionId, choice: champion.managerId }).expect(204);

  source.seasons = generateSeasons(lastFinalWeek);
  server.clock.setTime(server.platforms.world.getFirstKickoff(2026, lastFinalWeek + 1));
  await ownLeague.syncLeague();
  return { ownLeague, contest, user, champion, teams: await listTeams() };
}

test('locks at the Week 1 kickoff', async () => {
  const { contest, questionId } = await startLockedContest();

  expect((await contest.submitPick(member, { questionId, choice: 'No' })).body.error.code).toBe(
    'pick_locked',
  );
});

test('accepts the resend of a prediction after the lock', async () => {
  const { contest, questionId } = await startLockedContest();

  expect((await contest.submitPick(member, { questionId, choice: 'Yes' })).status).toBe(204);
});

test("hides other members' predictions until the lock", async () => {
  const { getPrediction } = await startCustomContest();

  expect((await getPrediction(commissioner)).picks).toEqual([]);
});

test('gives 5 points for a custom question that the commissioner settles', async () => {
  const { contest, submitAnswers } = await startLockedContest();

  await submitAnswers(['Yes']);

  expect(await contest.getPointsByWeek(member)).toEqual({ [PREDICTIONS_WEEK]: 5 });
});

test.each([
  [['No'], 'lost'],
  [[], 'void'],
  [null, 'pending'],
])('takes the points back when the answers change to %j', async (answers, expectedResult) => {
  const { contest, submitAnswers, getPrediction } = await startLockedContest();
  await submitAnswers(['Yes']);

  await submitAnswers(answers);

  expect(await contest.getPointsByWeek(member)).toEqual({ [PREDICTIONS_WEEK]: 0 });
  expect((await getPrediction(member)).ownResult).toBe(expectedResult);
});

test('refuses to settle a question before the lock', async () => {
  const { submitAnswers } = await startCustomContest();

  expect((await submitAnswers(['Yes'])).body.error.code).toBe('predictions_open');
});

test("refuses a member's answers", async () => {
  const { submitAnswers } = await startLockedContest();

  expect((await submitAnswers(['Yes'], member)).status).toBe(403);
});

test('keeps the picks of a question that an edit leaves unchanged', async () => {
  const { contest, getPrediction } = await startCustomContest();

  await commissioner.put(contest.path, { type: 'season', customQuestions: [CUSTOM_QUESTION] }).expect(200);

  expect((await getPrediction(member)).ownChoice).toBe('Yes');
});

test('clears the picks of a reworded question', async () => {
  const { contest, getPrediction } = await startCustomContest();
  const customQuestions = [{ ...CUSTOM_QUESTION, prompt: 'Does everyone lose a game?' }];

  await commissioner.put(contest.path, { type: 'season', customQuestions }).expect(200);

  expect((await getPrediction(member)).ownChoice).toBeNull();
});

test('refuses to edit questions after the lock', async () => {
  const { contest } = await startLockedContest();

  expect((await commissioner.put(contest.path, { type: 'season' })).body.error.code).toBe('contest_locked');
});

test('settles most points and last place, but not the champion, after the regular season', async () => {
  const { contest, user, teams } = await playSeason(15);

  const { predictions } = await contest.getBoard(user);

  expect(predictions.map(prediction => prediction.answers)).toEqual([
    null,
    [maxBy(teams, team => team.pointsFor).managerId],
    [teams.at(-1).managerId],
  ]);
});

test('gives 5 points for the champion after the final', async () => {
  const { contest, user } = await playSeason(17);

  expect(await contest.getPointsByWeek(user)).toEqual({ [PREDICTIONS_WEEK]: 5 });
});

test("follows the commissioner's override of the champion", async () => {
  const { ownLeague, contest, user, champion, teams } = await playSeason(17);
  const override = {
    championTeamId: teams.find(team => team.teamId !== champion.teamId).teamId,
    runnerUpTeamId: null,
  };

  await ownLeague.commissioner.put(`${ownLeague.leaguePath}/vault/seasons/2026/champion`, override);

  expect(await contest.getPointsByWeek(user)).toEqual({ [PREDICTIONS_WEEK]: 0 });
});

test("offers the current managers for next season's predictions", async () => {
  const contest = await startContest(league, { type: 'season', year: 2027 });

  const { managerIds, isLocked } = await contest.getBoard(member);

  expect(isLocked).toBe(false);
  expect(managerIds.sort()).toEqual(league.league.managers.map(manager => manager.managerId).sort());
});
