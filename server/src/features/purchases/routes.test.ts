import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { STORES, SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { addYears, subMinutes } from 'date-fns';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { FAULTS } from '../../../../test/fakes/fakeHttpServer';
import { startFakeStores } from '../../../../test/fakes/stores/fakeStores';
import { collectEvents } from '../../../../test/support/apiClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { TEST_START_TIME } from '../../../../test/support/testClock';
import { validateReceipt } from './entitlements';
import { revalidateEntitlementsJob } from './revalidation';

const stores = await startFakeStores(TEST_START_TIME);
const server = await setUpTestServer({ environment: stores.environment });
afterEach(async () => {
  Object.values(stores.servers).forEach(storeServer => storeServer.resetBehavior());
  await server.context.pool.query('DELETE FROM entitlements');
});
afterAll(() => stores.stop());

const getEntitlement = async user => (await user.get('/me/purchases')).body.entitlement;
const runRevalidation = () => revalidateEntitlementsJob.run(server.context, {});

/** Buys a subscription as a new user, and submits its receipt. */
async function buySubscription(store, overrides = {}) {
  const user = await server.createUser();
  const subscription = stores.addSubscription({ buyerId: user.id, ...overrides });
  const receipt = { store, token: subscription.token };
  return { user, subscription, receipt, response: await user.post('/me/purchases', receipt) };
}

async function submitAsNewUser(receipt) {
  return (await server.createUser()).post('/me/purchases', receipt);
}

describe.each(STORES)('%s', store => {
  test.each(['active', 'cancelled', 'grace'])('grants an entitlement in the state %s', async state => {
    const { user, subscription } = await buySubscription(store, { state });

    expect(await getEntitlement(user)).toEqual({
      productId: SUPPORTER_PRODUCT_ID,
      store,
      isActive: true,
      expiresAt: subscription.expiresAt.toISOString(),
    });
  });

  test.each(['onHold', 'expired', 'refunded'])('grants nothing in the state %s', async state => {
    const { user } = await buySubscription(store, { state });

    expect((await getEntitlement(user)).isActive).toBe(false);
  });

  test('refuses a receipt that the store does not know', async () => {
    expect((await submitAsNewUser({ store, token: '404' })).body.error.code).toBe('receipt_invalid');
  });

  test('refuses a receipt for another product', async () => {
    const { response } = await buySubscription(store, { productId: 'other' });

    expect(response.body.error.code).toBe('receipt_invalid');
  });

  test.each(['serverError', 'html'])('grants nothing after the fault %s', async faultName => {
    stores.servers[store].overrideResponses(/subscriptions/, FAULTS[faultName]);

    const { user, response } = await buySubscription(store);

    expect(response.body.error.code).toBe('store_unavailable');
    expect(await getEntitlement(user)).toBeNull();
  });

  test('ends the entitlement at its expiry time', async () => {
    const { user, subscription } = await buySubscription(store);

    server.clock.setTime(subscription.expiresAt);

    expect((await getEntitlement(user)).isActive).toBe(false);
  });

  test('extends a renewed entitlement before it expires', async () => {
    const { user, subscription } = await buySubscription(store);
    server.clock.setTime(subMinutes(subscription.expiresAt, 30));
    await runRevalidation();
    subscription.expiresAt = addYears(subscription.expiresAt, 1);

    await runRevalidation();

    expect((await getEntitlement(user)).expiresAt).toBe(subscription.expiresAt.toISOString());
  });

  test('ends a refunded entitlement after a day', async () => {
    const { user, subscription } = await buySubscription(store);
    subscription.state = 'refunded';
    server.clock.advanceTime({ days: 1 });

    await runRevalidation();

    expect((await getEntitlement(user)).isActive).toBe(false);
  });

  test('ends an entitlement that the store no longer knows', async () => {
    const { user, subscription } = await buySubscription(store);
    subscription.token = 'replaced';
    server.clock.advanceTime({ days: 1 });

    await runRevalidation();

    expect((await getEntitlement(user)).isActive).toBe(false);
  });

  test('keeps an entitlement while the store fails', async () => {
    const { user } = await buySubscription(store);
    stores.servers[store].overrideResponses(/subscriptions/, FAULTS.serverError);
    server.clock.advanceTime({ days: 1 });

    await runRevalidation();

    expect((await getEntitlement(user)).isActive).toBe(true);
  });

  test('restores a receipt for its own account', async () => {
    const { user, receipt } = await buySubscription(store);

    expect((await user.post('/me/purchases', receipt)).body.entitlement.isActive).toBe(true);
  });

  test('refuses a receipt that another account has submitted', async () => {
    const { receipt } = await buySubscription(store, { buyerId: undefined });

    expect((await submitAsNewUser(receipt)).body.error.code).toBe('receipt_already_used');
  });

  test('refuses a receipt that another account has bought but not submitted', async () => {
    const { token } = stores.addSubscription({ buyerId: (await server.createUser()).id });

    expect((await submitAsNewUser({ store, token })).body.error.code).toBe('receipt_already_used');
  });

  test("restores a receipt after its buyer's account is deleted", async () => {
    const { user, receipt } = await buySubscription(store);
    await server.context.pool.query('DELETE FROM users WHERE id = $1', [user.id]);

    expect((await submitAsNewUser(receipt)).body.entitlement.isActive).toBe(true);
  });

  test('grants nothing unless the store is configured', async () => {
    const user = await server.createUser();
    const configuration = { ...server.context.configuration, appStore: undefined, googlePlay: undefined };
    const receipt = { store, token: stores.addSubscription().token };

    const validation = validateReceipt({ ...server.context, configuration }, user.id, receipt);

    await expect(validation).rejects.toMatchObject({ code: 'store_not_configured' });
  });
});

test("refuses the renewal transaction of another account's App Store subscription", async () => {
  await buySubscription('app_store', { buyerId: undefined, renewalToken: '3000' });

  const response = await submitAsNewUser({ store: 'app_store', token: '3000' });

  expect(response.body.error.code).toBe('receipt_already_used');
});

test.each([401, 404])("asks the App Store's sandbox when production answers %i", async status => {
  stores.servers.app_store.overrideResponses(/^\/production/, (_request, response) =>
    response.sendStatus(status),
  );

  const { response } = await buySubscription('app_store', { isSandbox: true });

  expect(response.body.entitlement.isActive).toBe(true);
});

test('acknowledges a Google Play purchase', async () => {
  const { subscription } = await buySubscription('google_play');

  expect(subscription.isAcknowledged).toBe(true);
});

test('repeats a failed acknowledgement after a day', async () => {
  stores.servers.google_play.overrideResponses(/acknowledge/, FAULTS.serverError, 1);
  const { subscription } = await buySubscription('google_play');
  server.clock.advanceTime({ days: 1 });

  await runRevalidation();

  expect(subscription.isAcknowledged).toBe(true);
});

test.each(['', '..', 'a/b', 'a\0'])('refuses the malformed token %j', async token => {
  expect((await submitAsNewUser({ store: 'google_play', token })).status).toBe(400);
});

test("tells the buyer's league to reload", async () => {
  const { league, commissioner, member } = await server.createLeague();
  const updates = collectEvents(await commissioner.connectSocket(), LEAGUE_UPDATE.name);

  await member.post('/me/purchases', { store: 'app_store', token: stores.addSubscription().token });

  await expect.poll(() => updates, { timeout: 10_000 }).toContainEqual({ leagueId: league.id });
});
