import { expect, test } from 'vitest';
import { listWeekGames } from '../../../../test/support/nflGames';
import { startContest } from '../../../../test/support/pickemActions';
import { setUpPickemLeague } from '../../../../test/support/setUpPickemLeague';

const { server, league } = await setUpPickemLeague();
const { commissioner, member, leaguePath } = league;
const contestsPath = `${leaguePath}/contests`;

async function startPickedContest() {
  const contest = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const [game] = listWeekGames(server, 11);
  await contest.submitPick(member, { gameId: game.id, choice: game.homeTeam }).expect(204);
  return { contest, game };
}

test.each([
  ['2026-08-01', { weekly: [2026], survivor: [2026], season: [2026] }],
  ['2026-11-18', { weekly: [2026, 2027], survivor: [2026, 2027], season: [2027] }],
  ['2027-03-01', { weekly: [2027], survivor: [2027], season: [2027] }],
])('offers the open seasons on %s', async (date, expected) => {
  server.clock.setTime(date);

  expect((await commissioner.get(contestsPath)).body.openYears).toEqual(expected);
});

test('refuses predictions for a season that has kicked off', async () => {
  const response = await commissioner.post(contestsPath, { type: 'season', year: 2026 });

  expect(response.body.error.code).toBe('season_closed');
});

test.each([
  [{ type: 'survivor' }, 12],
  [{ type: 'weekly', matchupSource: 'league' }, 12],
  [{ type: 'weekly', matchupSource: 'nfl' }, 11],
])("starts %j in week %d after week 11's first kickoff", async (request, expectedWeek) => {
  server.clock.setTime(listWeekGames(server, 11)[0].kickoffAt);

  expect((await startContest(league, request)).firstWeek).toBe(expectedWeek);
});

test('starts one contest when the commissioner taps twice', async () => {
  const responses = await Promise.all([1, 2].map(() => commissioner.post(contestsPath, { type: 'weekly' })));

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test("refuses a member's contest", async () => {
  expect((await member.post(contestsPath, { type: 'weekly' })).status).toBe(403);
});

test('changes the matchup source while no pick has locked', async () => {
  const { contest } = await startPickedContest();

  await commissioner.put(contest.path, { type: 'weekly', matchupSource: 'league' });

  expect((await contest.getBoard(member)).games.map(game => game.ownChoice)).toEqual([null, null]);
});

test.each(['put', 'delete'])('refuses to %s a contest with a locked pick', async method => {
  const { contest, game } = await startPickedContest();
  server.clock.setTime(game.kickoffAt);

  const response = await commissioner[method](contest.path, { type: 'weekly', matchupSource: 'league' });

  expect(response.body.error.code).toBe('contest_locked');
});

test('deletes a contest without locked picks', async () => {
  const { contest } = await startPickedContest();

  await commissioner.delete(contest.path);

  expect(await contest.getBoard(member)).toBeNull();
});

test("refuses to change a contest's type", async () => {
  const { contest } = await startPickedContest();

  expect((await commissioner.put(contest.path, { type: 'survivor' })).status).toBe(400);
});

test('drops blank lines and surrounding spaces from the answers of a question', async () => {
  const customQuestions = [{ prompt: ' First trade? ', options: [' Week 1', '', 'Later ', ' '] }];

  const contest = await startContest(league, { type: 'season', automaticKinds: [], customQuestions });

  expect((await member.get(contest.path)).body.questions).toMatchObject([
    { prompt: 'First trade?', options: ['Week 1', 'Later'] },
  ]);
});

test.each([
  [[], 'Choose or add at least one question.'],
  [[{ prompt: ' ' }], "A question can't be blank."],
  [[{ prompt: 'Who?', options: ['Me'] }], 'Give 2 to 12 answers, or none.'],
  [[{ prompt: 'Who?', options: ['Me', 'me '] }], 'Two answers are the same.'],
  [[{ prompt: 'Who?' }, { prompt: 'who?' }], 'Two questions are the same.'],
])('refuses the questions %j', async (customQuestions, expectedMessage) => {
  const response = await commissioner.post(contestsPath, {
    type: 'season',
    automaticKinds: [],
    customQuestions,
  });

  expect(response.body.error.message).toBe(expectedMessage);
});

test.each([
  ['2026-11-18', 2026],
  ['2027-03-01', 2027],
])('opens on %s at the season %d when two seasons have a contest', async (date, expectedYear) => {
  await startContest(league, { type: 'weekly', year: 2026 });
  await startContest(league, { type: 'weekly', year: 2027 });

  server.clock.setTime(date);

  expect((await member.get(`${leaguePath}/pickem/weekly`)).body.board.year).toBe(expectedYear);
});
