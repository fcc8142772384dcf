import { waitFor } from '@testing-library/react-native';
import type * as scenarios from './scenarios/settings';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('settings');

async function openSettings(session) {
  const app = await launchApp(session);
  await app.pressControl('Settings');
  return app;
}

async function countRows(table: string, column: string, id: string) {
  return (await runScenario('queryDatabase', `SELECT 1 FROM ${table} WHERE ${column} = $1`, [id])).length;
}

test('a new name shows on the profile card', async () => {
  const app = await openSettings(await runScenario('createUser'));

  await app.pressControl('Edit profile');
  await app.enterText('Your name', ' Coach ');
  await app.pressControl('Save');

  expect(await app.findByText('Coach')).toBeOnTheScreen();
});

test('a chosen photo becomes the profile picture', async () => {
  const session = await runScenario('createUser');
  const app = await openSettings(session);

  await app.pressControl('Edit profile');
  await app.pressControl('Choose photo');

  await app.findByRole('button', { name: 'Remove' });
  expect(await countRows('images', 'uploader_user_id', session.user.id)).toBe(1);
});

test('Re-sync within 10 minutes of a sync says how long is left', async () => {
  const { commissioner } = await runScenario('createLeague');
  await runScenario('advanceMinutes', 6);
  const app = await openSettings(commissioner);

  await app.pressControl('Re-sync');

  expect(await app.findByText(/Try again in 4 min/)).toBeOnTheScreen();
});

test("a member's unlink leaves the league's data", async () => {
  const { league, member } = await runScenario('createLeague');
  const app = await openSettings(member);

  await app.pressControl('Unlink league');
  await app.pressControl('Unlink and leave');

  expect(await app.findByText('Link your first league')).toBeOnTheScreen();
  expect(await countRows('seasons', 'league_id', league.id)).toBe(1);
});

test("the commissioner's unlink removes the league's data once its name is typed", async () => {
  const { league, commissioner } = await runScenario('createLeague');
  const app = await openSettings(commissioner);

  await app.pressControl('Unlink league');
  await app.enterText("Type the league's name to confirm", 'sunday syndicate');
  await app.pressControl('Unlink and remove');

  expect(await app.findByText('Link your first league')).toBeOnTheScreen();
  expect(await countRows('seasons', 'league_id', league.id)).toBe(0);
});

test('a removed member loses the league on their open phone', async () => {
  const { commissioner, member } = await runScenario('createLeague');
  const memberApp = await launchApp(member);
  await memberApp.findByText('Sunday Syndicate');
  const app = await openSettings(commissioner);

  await app.pressControl('Members');
  await app.pressControl(`Manage ${member.user.displayName}`);
  await app.pressControl('Remove from league');
  await app.pressControl('Remove this member');

  expect(await memberApp.findByText('Link your first league')).toBeVisible();
});

test('exporting shares the league as a JSON file', async () => {
  const { member } = await runScenario('createLeague');
  const app = await openSettings(member);

  await app.pressControl('Export league');

  await waitFor(() =>
    expect(app.device.sharedFiles).toMatchObject([
      { fileName: 'sundaysyndicate.json', content: { seasons: [{ year: 2026 }] } },
    ]),
  );
});

test('confirming a suggested match joins two managers', async () => {
  const app = await openSettings(await runScenario('createCommissionerWithFormerManager'));

  await app.pressControl('Match managers');
  await app.pressControl('Confirm 1 match');

  expect(await app.findByText('Everyone is matched')).toBeOnTheScreen();
});

test('deleting the account returns to Sign in and removes the user', async () => {
  const { member } = await runScenario('createLeague');
  const app = await openSettings(member);

  await app.pressControl('Delete account');
  await app.pressControl('Delete my account');

  expect(await app.findByText('Send me a code')).toBeOnTheScreen();
  expect(await countRows('users', 'id', member.user.id)).toBe(0);
});
