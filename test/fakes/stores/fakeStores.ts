import { SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { addYears } from 'date-fns';
import { startFakeAppStore } from './fakeAppStore';
import { CANNED_TOKEN_PREFIX } from './fakeBilling';
import { startFakeGooglePlay } from './fakeGooglePlay';
import type { FakeSubscription } from './fakeSubscription';

const FIRST_TRANSACTION_ID = 2_000_000_000;

/** Starts both stores' server APIs on loopback, over one list of subscriptions. */
export async function startFakeStores(now: Date) {
  const subscriptions: FakeSubscription[] = [];

  /** Adds a subscription, by default active for one year. Later changes to the result show in the stores' responses. */
  function addSubscription(overrides: Partial<FakeSubscription> = {}) {
    const subscription: FakeSubscription = {
      token: String(FIRST_TRANSACTION_ID + subscriptions.length),
      productId: SUPPORTER_PRODUCT_ID,
      state: 'active',
      expiresAt: addYears(now, 1),
      ...overrides,
    };
    subscriptions.push(subscription);
    return subscription;
  }

  function findSubscription(token: string) {
    const subscription = subscriptions.find(candidate =>
      [candidate.token, candidate.renewalToken].includes(token),
    );
    return subscription ?? (token.startsWith(CANNED_TOKEN_PREFIX) ? addSubscription({ token }) : undefined);
  }

  const appStore = await startFakeAppStore(findSubscription);
  const googlePlay = await startFakeGooglePlay(findSubscription);
  return {
    servers: { app_store: appStore, google_play: googlePlay },
    addSubscription,
    environment: {
      ...appStore.environment,
      ...googlePlay.environment,
      TERMS_URL: 'https://rafters.test/terms',
      PRIVACY_POLICY_URL: 'https://rafters.test/privacy',
    },
    stop: () => Promise.all([appStore.stop(), googlePlay.stop()]),
  };
}
