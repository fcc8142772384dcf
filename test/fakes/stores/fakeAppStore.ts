import { APPLICATION_ID } from '@rafters/contracts/purchases';
import { subDays } from 'date-fns';
import { Router } from 'express';
import { UnsecuredJWT } from 'jose';
import { startFakeHttpServer } from '../fakeHttpServer';
import { createServiceKey } from '../serviceKeys';
import type { FakeSubscription, FindSubscription } from './fakeSubscription';

const ISSUER_ID = 'fake-app-store-issuer';
const KEY_ID = 'FAKEKEYID2';
const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const GRACE_PERIOD_DAYS = 16;

function createLastTransaction({ token, productId, state, expiresAt, buyerId }: FakeSubscription) {
  const isInGracePeriod = state === 'grace';
  const expiresDate = subDays(expiresAt, isInGracePeriod ? GRACE_PERIOD_DAYS : 0).getTime();
  return {
    originalTransactionId: token,
    status: STATUSES[state],
    signedTransactionInfo: new UnsecuredJWT({ productId, expiresDate, appAccountToken: buyerId }).encode(),
    signedRenewalInfo: new UnsecuredJWT(
      isInGracePeriod ? { gracePeriodExpiresDate: expiresAt.getTime() } : {},
    ).encode(),
  };
}

/** Get All Subscription Statuses of the App Store Server API, in both environments. */
export async function startFakeAppStore(findSubscription: FindSubscription) {
  const key = createServiceKey('ec', KEY_ID);
  const expectedClaims = { iss: ISSUER_ID, aud: 'appstoreconnect-v1', bid: APPLICATION_ID };

  const router = Router().get(
    '/:environment/inApps/v1/subscriptions/:transactionId',
    async (request, response) => {
      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      if (!(await key.isValidToken(accessToken, expectedClaims))) return response.sendStatus(401);

      const subscription = findSubscription(request.params.transactionId);
      if (!subscription || request.params.environment !== (subscription.isSandbox ? 'sandbox' : 'production'))
        return response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      response.json({
        bundleId: APPLICATION_ID,
        data: [{ lastTransactions: [createLastTransaction(subscription)] }],
      });
    },
  );
  const server = await startFakeHttpServer(router);

  return {
    ...server,
    environment: {
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: key.privateKeyPem,
      APP_STORE_BASE_URL: `${server.url}/production`,
      APP_STORE_SANDBOX_BASE_URL: `${server.url}/sandbox`,
    },
  };
}
