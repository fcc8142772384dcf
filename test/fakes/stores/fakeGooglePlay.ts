import { APPLICATION_ID } from '@rafters/contracts/purchases';
import express, { Router } from 'express';
import { startFakeHttpServer } from '../fakeHttpServer';
import { createServiceKey } from '../serviceKeys';
import type { FakeSubscription, FindSubscription } from './fakeSubscription';

const CLIENT_EMAIL = 'billing@rafters.test';
const ACCESS_TOKEN = 'fake-google-play-access-token';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function createPurchase({ productId, state, expiresAt, buyerId, isAcknowledged }: FakeSubscription) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
    lineItems: [{ productId, expiryTime: expiresAt.toISOString() }],
  };
}

/** The service account grant and the subscription methods of the Google Play Developer API. */
export async function startFakeGooglePlay(findSubscription: FindSubscription) {
  const key = createServiceKey('rsa');
  const router = Router();
  const server = await startFakeHttpServer(router);
  const tokenUrl = `${server.url}/token`;

  router.post('/token', express.urlencoded(), async ({ body }, response) => {
    const isValidGrant =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      (await key.isValidToken(body.assertion, { iss: CLIENT_EMAIL, aud: tokenUrl, scope: SCOPE }));
    if (!isValidGrant) return response.status(400).json({ error: 'invalid_grant' });
    response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
  });
  router.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
  );
  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = findSubscription(request.params.token);
    if (!subscription) return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    response.json(createPurchase(subscription));
  });
  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      findSubscription(request.params.token)!.isAcknowledged = true;
      response.sendStatus(204);
    },
  );

  return {
    ...server,
    environment: {
      GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      GOOGLE_PLAY_PRIVATE_KEY: key.privateKeyPem,
      GOOGLE_PLAY_BASE_URL: server.url,
      GOOGLE_PLAY_TOKEN_URL: tokenUrl,
    },
  };
}
