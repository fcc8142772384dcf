import type { Session } from '@rafters/contracts/auth';
import { waitFor } from '@testing-library/react-native';
import type * as scenarios from './scenarios/vault';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('vault');

async function openVault(session: Session, sectionName = 'Records') {
  const app = await launchApp(session);
  await app.openLeagueTab('Vault');
  await app.pressControl(sectionName, 'tab');
  return app;
}

test('the commissioner adds a moment with a photo', async () => {
  const { commissioner } = await runScenario('createLeague');
  const app = await openVault(commissioner, 'Moments');

  await app.pressControl('Add a moment');
  await app.enterText('Title', 'Nine waffles');
  await app.enterText('Story', 'Last place spent 15 hours in a diner.');
  await app.pressControl('Add a photo');
  await app.pressControl('Save moment');

  expect(await app.findByRole('heading', { name: 'Nine waffles' })).toBeOnTheScreen();
  expect(app.getByLabelText('View photo')).toBeOnTheScreen();
});

test('the commissioner edits a moment', async () => {
  const { commissioner } = await runScenario('createLeagueWithMoment');
  const app = await openVault(commissioner, 'Moments');

  await app.pressControl('Edit The kneel-down');
  await app.enterText('Title', 'The knee');
  await app.pressControl('Save moment');

  expect(await app.findByRole('heading', { name: 'The knee' })).toBeOnTheScreen();
});

test('a member reads a moment but can neither add nor edit one', async () => {
  const { member } = await runScenario('createLeagueWithMoment');

  const app = await openVault(member, 'Moments');

  await app.findByText('The kneel-down');
  expect(app.queryByRole('button', { name: /Add a moment|Edit/ })).toBeNull();
});

test('a commissioner who has become a member is refused and keeps the draft', async () => {
  const { league, commissioner, member } = await runScenario('createLeagueWithMoment');
  const app = await openVault(commissioner, 'Moments');
  await app.pressControl('Edit The kneel-down');
  await app.enterText('Title', 'The knee');
  await runScenario('queryDatabase', 'UPDATE leagues SET commissioner_user_id = $2 WHERE id = $1', [
    league.id,
    member.user.id,
  ]);

  await app.pressControl('Save moment');

  expect(await app.findByText('Only the commissioner can do that.')).toBeOnTheScreen();
  expect(app.getByLabelText('Title')).toHaveDisplayValue('The knee');
});

test('the commissioner types in a season, which gets a banner', async () => {
  const { commissioner } = await runScenario('createLeague', { lastFinalWeek: 0 });
  const app = await openVault(commissioner);

  await app.pressControl('A past season');
  await app.enterText('Year', ' 2009 ');
  await app.pressControl('Champion: Choose');
  await app.pressControl('Someone else', 'radio');
  await app.enterText("Champion's name", 'Uncle Ray');
  await waitFor(() => expect(app.queryAllByRole('radio').length).toBe(0));
  await app.pressControl('Runner-up: Choose');
  await app.pressControl('Waiver Wolves', 'radio');
  await app.pressControl('Save season');

  expect(await app.findByLabelText('2009 champion: Uncle Ray')).toBeOnTheScreen();
});

test('the offseason feed leads to the champion, whose banner can be shared', async () => {
  const { member } = await runScenario('createLeague', { lastYear: 2025 });
  const app = await launchApp(member);
  await app.openLeagueTab('Feed');

  await app.pressControl('2025 champion');
  await app.pressControl('Share banner');
  await app.pressControl('Share image');

  expect(app.device.sharedTexts).toEqual([expect.stringMatching(/^2025 champion: \w/)]);
});

test('leaving an edited moment asks before it discards the text', async () => {
  const { commissioner } = await runScenario('createLeagueWithMoment');
  const app = await openVault(commissioner, 'Moments');
  await app.pressControl('Edit The kneel-down');
  await app.enterText('Title', 'The knee');

  await app.pressControl('Back');
  await app.pressControl('Discard');

  expect(await app.findByRole('heading', { name: 'The kneel-down' })).toBeOnTheScreen();
});

test('the commissioner overrides a champion', async () => {
  const { league, commissioner } = await runScenario('createLeague', { lastYear: 2025 });
  const [runnerUp] = await runScenario('queryDatabase', 'SELECT name FROM teams WHERE id = $1', [
    league.seasons[0].runnerUpTeamId,
  ]);
  const app = await openVault(commissioner);
  await app.pressControl('2025 champion');

  await app.pressControl('Change champion');
  await app.pressControl('Champion:');
  await app.pressControl(runnerUp.name, 'radio');
  await app.pressControl('Save champion');

  await app.findByText('Your commissioner set this champion.');
  expect(app.getByLabelText(`2025 champion: ${runnerUp.name}`)).toBeOnTheScreen();
});

test('the commissioner pins a trade from its screen', async () => {
  const { commissioner } = await runScenario('createLeague');
  const app = await launchApp(commissioner);
  await app.openLeagueTab('Trades');
  await app.pressControl(/ get /);

  await app.pressControl('Pin to the Vault');
  await app.pressControl('Pin trade');

  expect(await app.findByRole('button', { name: 'Edit pin' })).toBeOnTheScreen();
});
