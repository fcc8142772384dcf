import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../phone/testDevice';
import type * as scenarios from './scenarios/stores';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('stores');

const SUBSCRIBE_LABEL = 'Subscribe for $9.99 a year';

async function openPurchases(session, billingState = {}) {
  const device = createTestDevice(session);
  Object.assign(device.billing, billingState);
  const app = await launchApp(session, device);
  await app.pressControl('Settings');
  await app.pressControl('Purchases');
  return app;
}

test('a purchase activates Supporter', async () => {
  const app = await openPurchases(await runScenario('createUser'));

  await app.pressControl(SUBSCRIBE_LABEL);

  expect(await app.findByText(/Active until Nov 1[89]/)).toBeOnTheScreen();
});

test("a purchase adds the ring to the buyer's avatar in the league", async () => {
  const { member } = await runScenario('createLeague');
  const app = await openPurchases(member);
  await app.pressControl(SUBSCRIBE_LABEL);
  await app.findByText("You're a Supporter");

  const restartedApp = await restartApp(app);
  for (const name of ['Sunday Syndicate', 'League menu', 'Settings', 'Members'])
    await restartedApp.pressControl(name);

  expect(await restartedApp.findAllByTestId('supporter-ring', { includeHiddenElements: true })).not.toEqual(
    [],
  );
});

test('a cancelled purchase shows no error', async () => {
  const app = await openPurchases(await runScenario('createUser'), { nextOutcome: 'cancelled' });

  await app.pressControl(SUBSCRIBE_LABEL);

  await waitFor(() => expect(app.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled());
  expect(app.queryByRole('alert')).toBeNull();
});

test('a pending purchase says that it waits for approval', async () => {
  const app = await openPurchases(await runScenario('createUser'), { nextOutcome: 'pending' });

  await app.pressControl(SUBSCRIBE_LABEL);

  expect(await app.findByText(/waiting for approval/)).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed is submitted at launch', async () => {
  const session = await runScenario('createUser');
  const token = await runScenario('addSubscription', session.user.id);

  const app = await openPurchases(session, { deviceTokens: [token] });

  expect(await app.findByText("You're a Supporter")).toBeOnTheScreen();
});

test('Restore purchases activates a subscription of the store account', async () => {
  const session = await runScenario('createUser');
  const app = await openPurchases(session, {
    accountTokens: [await runScenario('addSubscription', session.user.id)],
  });

  await app.pressControl('Restore purchases');

  expect(await app.findByText("You're a Supporter")).toBeOnTheScreen();
});

test("Restore purchases refuses another account's subscription", async () => {
  const buyer = await runScenario('createUser');
  const token = await runScenario('addSubscription', buyer.user.id);
  const app = await openPurchases(await runScenario('createUser'), { accountTokens: [token] });

  await app.pressControl('Restore purchases');

  expect(await app.findByRole('alert')).toHaveTextContent(
    'This purchase belongs to another Rafters account.',
  );
});

test('Restore purchases says when there is nothing to restore', async () => {
  const app = await openPurchases(await runScenario('createUser'));

  await app.pressControl('Restore purchases');

  expect(await app.findByText('We found no active subscription.')).toBeOnTheScreen();
});

test('an unreachable store offers a retry for the price', async () => {
  const app = await openPurchases(await runScenario('createUser'), { isReachable: false });
  await app.findByText("We couldn't get the price from Google Play.");
  app.device.billing.isReachable = true;

  await app.pressControl('Try again');

  expect(await app.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});
