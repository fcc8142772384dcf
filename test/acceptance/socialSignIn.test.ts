import { randomUUID } from 'node:crypto';
import { INVITE_LINK_PREFIX } from '@rafters/contracts/leagues';
import { SOCIAL_PROVIDER_NAMES, SOCIAL_PROVIDERS } from '@rafters/contracts/socialLogin';
import { act, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../phone/testDevice';
import type * as scenarios from './scenarios/stores';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('stores');

const INVITE_CODE = 'ABCD2345';

const createAccount = (name = 'Alex Morgan') => ({ sub: randomUUID(), name });

/** Goes through the browser, and returns the link back to the app. */
async function obtainReturnLink(
  app,
  provider,
  outcome,
  buttonName = `Continue with ${SOCIAL_PROVIDER_NAMES[provider]}`,
) {
  const { openedUrls } = app.device.links;
  await app.pressControl(buttonName);
  await waitFor(() => expect(openedUrls).toHaveLength(1));
  return runScenario('completeSignIn', provider, openedUrls.pop(), outcome);
}

const deliverLink = (app, url) => act(async () => app.device.links.deliverLink(url));

describe('social sign-in', () => {
  test.each(SOCIAL_PROVIDERS)('%s opens My Leagues', async provider => {
    const app = await launchApp();

    await deliverLink(app, await obtainReturnLink(app, provider, createAccount()));

    expect(await app.findByText('My Leagues')).toBeOnTheScreen();
  });

  test('succeeds when the browser hands the link over directly, as on iOS', async () => {
    const app = await launchApp();
    app.device.links.openSignInPage = url => runScenario('completeSignIn', 'apple', url, createAccount());

    await app.pressControl('Continue with Apple');

    expect(await app.findByText('My Leagues')).toBeOnTheScreen();
  });

  test('succeeds when the return link starts the app', async () => {
    const app = await launchApp();
    app.device.links.launchUrl = await obtainReturnLink(app, 'google', createAccount());

    const restartedApp = await restartApp(app);

    expect(await restartedApp.findByText('My Leagues')).toBeOnTheScreen();
  });

  test('a cancellation stays on Sign in without an error', async () => {
    const app = await launchApp();

    await deliverLink(app, await obtainReturnLink(app, 'apple', 'cancel'));

    expect(app.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
    expect(app.queryByRole('alert')).toBeNull();
  });

  test('a failure shows an inline error whose retry succeeds', async () => {
    const app = await launchApp();
    await deliverLink(app, await obtainReturnLink(app, 'google', 'fail'));
    expect(await app.findByRole('alert')).toHaveTextContent("Google sign-in didn't work.");

    await deliverLink(app, await obtainReturnLink(app, 'google', createAccount(), 'Try again'));

    expect(await app.findByText('My Leagues')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  test('fills in Join League on a cold start', async () => {
    const session = await runScenario('createUser');
    const device = createTestDevice(session);
    device.links.launchUrl = INVITE_LINK_PREFIX + INVITE_CODE;

    const app = await launchApp(session, device);

    expect(await app.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });

  test('fills in Join League while the app runs', async () => {
    const app = await launchApp(await runScenario('createUser'));
    await app.findByText('Link your first league');

    await deliverLink(app, INVITE_LINK_PREFIX + INVITE_CODE.toLowerCase());

    expect(await app.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });

  test('waits until a new user has signed in and entered a name', async () => {
    const app = await launchApp();
    await deliverLink(app, INVITE_LINK_PREFIX + INVITE_CODE);
    await app.findByText(/Sign in to join your league/);

    await deliverLink(app, await obtainReturnLink(app, 'google', createAccount('')));
    await app.enterText('Your name', 'Alex');
    await app.pressControl('Continue');

    expect(await app.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });
});
