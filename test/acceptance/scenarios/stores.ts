import type { SocialProvider } from '@rafters/contracts/socialLogin';
import { startFakeIdentityProviders, type SignInOutcome } from '../../fakes/fakeIdentityProviders';
import { startFakeStores } from '../../fakes/stores/fakeStores';
import { TEST_START_TIME } from '../../support/testClock';
import type { TestServer } from '../../support/testServer';

export * from './common';

const providers = await startFakeIdentityProviders();
const stores = await startFakeStores(TEST_START_TIME);

export function getServerOptions() {
  return { environment: { ...providers.environment, ...stores.environment } };
}

/** Returns the link with which the browser goes back to the app. */
export function completeSignIn(
  server: TestServer,
  provider: SocialProvider,
  authorizationUrl: string,
  outcome: SignInOutcome,
) {
  return providers[provider].completeSignIn(server.url, authorizationUrl, outcome);
}

/** Returns the token of a new active subscription. */
export function addSubscription(_server: TestServer, buyerId: string) {
  return stores.addSubscription({ buyerId }).token;
}
