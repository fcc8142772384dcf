import type * as scenarios from './scenarios/onboarding';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('onboarding');

test('check 1: a new account sees "Link your first league"', async () => {
  const app = await launchApp(await runScenario('createUser'));

  expect(await app.findByText('Link your first league')).toBeOnTheScreen();
});

test('check 2: linking 20 seasons of a 5-season league imports 5 and opens Claim Team', async () => {
  const session = await runScenario('createUser');
  const app = await launchApp(session);

  await app.pressControl('Link league');
  await app.enterText('Username or league ID', await runScenario('createSleeperAccount', 5));
  await app.pressControl('Find my leagues');
  await app.setSlider('Seasons to import', 20);
  await app.pressControl('Import league');

  expect(await app.findByRole('heading', { name: 'Claim your team' })).toBeOnTheScreen();
  expect(await app.findByText('5 seasons imported')).toBeOnTheScreen();
  const seasons = await runScenario(
    'queryDatabase',
    'SELECT year FROM seasons JOIN leagues ON leagues.id = league_id WHERE commissioner_user_id = $1',
    [session.user.id],
  );
  expect(seasons).toHaveLength(5);
});

test('check 3: tapping a claimed team shows "Team already claimed"', async () => {
  const { guest } = await runScenario('createLeague');
  const app = await launchApp(guest);

  await app.pressControl('Sunday Syndicate');
  await app.pressControl('Waiver Wolves', 'radio');

  expect(await app.findByText('Team already claimed')).toBeOnTheScreen();
});

test('a team that someone claims first is refused inline', async () => {
  const { league, guest } = await runScenario('createLeague');
  const app = await launchApp(guest);
  await app.pressControl('Sunday Syndicate');
  await app.pressControl('Bench Mob', 'radio');
  await runScenario('claimTeamAsAnotherUser', league, 'Bench Mob');

  await app.pressControl('Claim Bench Mob');

  await app.findByRole('button', { name: 'Choose your team' });
  expect(app.getByText('Team already claimed')).toBeOnTheScreen();
});

test('an invite code leads through Claim Team to League Home', async () => {
  const { league } = await runScenario('createLeague');
  const app = await launchApp(await runScenario('createUser'));

  await app.pressControl('Join with invite code');
  await app.enterText('Invite code', ` ${league.inviteCode.toLowerCase()} `);
  await app.pressControl('Join league');
  await app.pressControl('Bench Mob', 'radio');
  await app.pressControl('Claim Bench Mob');

  expect(await app.findByRole('button', { name: 'League menu' })).toBeOnTheScreen();
});

test('a shared invitation contains the invite link', async () => {
  const { league, member } = await runScenario('createLeague');
  const app = await launchApp(member);

  await app.pressControl('Sunday Syndicate');
  await app.pressControl('League menu');
  await app.pressControl('Invite league mates');
  await app.pressControl('Share invite');

  expect(app.device.sharedTexts).toEqual([expect.stringContaining(`rafters://join/${league.inviteCode}`)]);
});

test('an unknown username is refused beside the field', async () => {
  const app = await launchApp(await runScenario('createUser'));

  await app.pressControl('Link league');
  await app.enterText('Username or league ID', 'nobody');
  await app.pressControl('Find my leagues');

  expect(await app.findByRole('alert')).toHaveTextContent(/username/);
});
