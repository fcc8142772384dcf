import { act } from '@testing-library/react-native';
import type * as scenarios from './scenarios/pickem';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('pickem');

async function openPickem(session, sectionName = 'Weekly') {
  const app = await launchApp(session);
  await app.openLeagueTab("Pick'em");
  await app.pressControl(sectionName, 'tab');
  return app;
}

function listStoredPicks({ user }) {
  return runScenario('queryDatabase', 'SELECT choice FROM weekly_picks WHERE user_id = $1', [user.id]);
}

test('check 8: a pick after kickoff shows "Pick locked" and saves nothing', async () => {
  const { member, homeTeamName } = await runScenario('startWeeklyContest');
  const app = await openPickem(member);
  await app.findByText('0 of 14 picked');
  await runScenario('kickOffFirstGame');

  await app.pressControl(homeTeamName, 'radio');

  expect(await app.findByText(`Pick locked Not saved: ${homeTeamName}`)).toBeOnTheScreen();
  expect(await app.findByText('No pick')).toBeOnTheScreen();
  expect(await listStoredPicks(member)).toEqual([]);
});

test('check 9: a team used in Week 2 cannot be picked in Week 5', async () => {
  const { member, contestPath, team, teamName } = await runScenario('reachSurvivorWeekFive');
  const { error } = await runScenario('submitMemberPick', contestPath, { week: 5, choice: team });

  const app = await openPickem(member, 'Survivor');

  expect(error.message).toBe(`You already used the ${teamName} in Week 2.`);
  expect(await app.findByLabelText(new RegExp(`^${teamName} .* Used W2$`))).toBeDisabled();
  expect(app.getByLabelText('Week: Week 5')).toBeOnTheScreen();
});

test('check 11: a settled game updates the leaderboard on two devices within 5 seconds', async () => {
  const { commissioner, member } = await runScenario('startWeeklyContest');
  const apps = [await openPickem(commissioner, 'Leaders'), await openPickem(member, 'Leaders')];
  for (const app of apps) await app.findByText('All square');

  await act(() => runScenario('finishFirstGame'));

  for (const app of apps)
    expect(await app.findByLabelText('1st, Fourth & Long, 1 point', {}, { timeout: 5000 })).toBeVisible();
});

test("the countdown follows the server's clock, which is weeks away from the phone's", async () => {
  const { member } = await runScenario('startWeeklyContest');

  const app = await openPickem(member);

  expect(await app.findByLabelText('Next lock: 1d 8h')).toBeOnTheScreen();
});

test('an offline pick survives a restart and is saved after reconnecting', async () => {
  const { member, homeTeamName } = await runScenario('startWeeklyContest');
  const firstApp = await openPickem(member);
  await firstApp.findByText('0 of 14 picked');
  await firstApp.setConnected(false);
  await firstApp.pressControl(homeTeamName, 'radio');
  const app = await restartApp(firstApp);
  await app.openLeagueTab("Pick'em");
  await app.findByText('Not sent yet');

  await app.setConnected(true);

  expect(await app.findByText('Saved')).toBeOnTheScreen();
  expect(await act(() => listStoredPicks(member))).toHaveLength(1);
});

test('a contest that the commissioner starts in one tap appears for a waiting member', async () => {
  const { commissioner, member } = await runScenario('resetLeague');
  const memberApp = await openPickem(member);
  await memberApp.findByText(/your commissioner, can start it/);
  const commissionerApp = await openPickem(commissioner);

  await commissionerApp.pressControl('Start weekly picks');

  expect(await memberApp.findByText('0 of 2 picked')).toBeVisible();
});

test("the editor adds a custom question to next season's predictions", async () => {
  const { commissioner } = await runScenario('resetLeague');
  const app = await openPickem(commissioner, 'Season');
  await app.pressControl('Manage contests');
  await app.pressControl('New contest');

  await app.pressControl('Season predictions', 'radio');
  await app.pressControl('Add a question');
  await app.enterText('Question 1', 'Who trades first?');
  await app.pressControl('Start contest');

  await app.findByText('2027 season');
  await app.pressControl('Back');
  expect(await app.findByText('Who trades first?')).toBeOnTheScreen();
});

test('the editor explains why two equal questions cannot be saved', async () => {
  const { commissioner } = await runScenario('startPreseasonPredictions', {
    customQuestions: [{ prompt: 'Who?' }],
  });
  const app = await openPickem(commissioner, 'Season');
  await app.pressControl('Manage contests');
  await app.pressControl('Season predictions');

  await app.pressControl('Add a question');
  await app.enterText('Question 2', 'who?');
  await app.pressControl('Save');

  expect(await app.findByText('Two questions are the same.')).toBeOnTheScreen();
});

test("the commissioner starts next season's contest from last season's", async () => {
  const { commissioner } = await runScenario('startWeeklyContest');
  await runScenario('skipToOffseason');
  const app = await openPickem(commissioner);

  await app.pressControl('Start the next');

  expect(await app.findByText('The 2027 contest is ready')).toBeOnTheScreen();
});

test('settling a custom question awards its points', async () => {
  const customQuestions = [{ prompt: 'Any ties?', options: ['Yes', 'No'] }];
  const { commissioner } = await runScenario('startPreseasonPredictions', {
    automaticKinds: [],
    customQuestions,
  });
  const app = await openPickem(commissioner, 'Season');
  await app.pressControl('Choose an answer');
  await app.pressControl('Yes', 'radio');
  await app.findByText('Saved');
  await act(() => runScenario('finishFirstGame'));

  await app.pressControl('Settle');
  await app.pressControl('Yes', 'checkbox');
  await app.pressControl('Award points');

  expect(await app.findByText('+5 points')).toBeOnTheScreen();
});
