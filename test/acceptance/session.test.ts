import { waitFor } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../mobile/src/theme/colors';
import type * as scenarios from './scenarios/onboarding';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('onboarding');

async function requestCode(email: string) {
  const app = await launchApp();
  await app.enterText('E-mail address', email);
  await app.pressControl('Send me a code');
  await app.findByText('Check your e-mail');
  return { app, code: await runScenario('getSignInCode', email.trim().toLowerCase()) };
}

test('a first sign-in asks for a name, then opens My Leagues', async () => {
  const { app, code } = await requestCode(' First@Rafters.test ');

  await app.enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await app.enterText('Your name', 'Alex');
  await app.pressControl('Continue');

  expect(await app.findByText('My Leagues')).toBeOnTheScreen();
});

test('a wrong code shows an inline error and a retry button', async () => {
  const { app, code } = await requestCode('wrong-code@rafters.test');

  await app.enterText('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await app.findByRole('alert')).toHaveTextContent(/code/);
  expect(app.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a new code cannot be requested during the countdown', async () => {
  const { app } = await requestCode('countdown@rafters.test');

  expect(app.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
});

test('a revoked session returns to Sign in', async () => {
  const session = await runScenario('createUser');
  await runScenario('queryDatabase', 'DELETE FROM sessions WHERE user_id = $1', [session.user.id]);

  const app = await launchApp(session);

  expect(await app.findByText('Send me a code')).toBeOnTheScreen();
});

test('cached rankings stay readable after a restart without a connection', async () => {
  const { member } = await runScenario('createLeague');
  const app = await launchApp(member);
  await app.openLeagueTab('Rankings');
  await app.findAllByTestId('power-team-name');
  await app.setConnected(false);

  const restartedApp = await restartApp(app);
  await restartedApp.openLeagueTab('Rankings');

  expect(await restartedApp.findAllByTestId('power-team-name')).toHaveLength(4);
  expect(restartedApp.getByText(/You're offline/)).toBeOnTheScreen();
});

test('signing out erases the token and the cached leagues', async () => {
  const { member } = await runScenario('createLeague');
  const firstLaunch = await launchApp(member);
  await firstLaunch.findByText('Sunday Syndicate');
  const app = await restartApp(firstLaunch);

  await app.pressControl('Settings');
  await app.pressControl('Sign out');
  await app.pressControl('Yes, sign out');

  await waitFor(() => expect([...app.device.storedValues.keys()]).toEqual([]));
  expect(await app.device.services.tokenStorage.readToken()).toBeNull();
});

test("choosing the light appearance changes a class name's native colour", async () => {
  const app = await launchApp(await runScenario('createUser'));
  await app.pressControl('Settings');

  await app.pressControl('Light', 'tab');

  expect(app.getByRole('button', { name: 'Back' })).toHaveStyle({
    backgroundColor: LIGHT_COLORS.card,
    height: 44,
  });
});
