import { APPLICATION_ID, SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { signServiceToken } from '../../serviceToken';
import { storeHttp, type StoreApi } from './storeApi';

/** A cancelled subscription stays valid until its expiry time. A revoked one is reported as expired. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** 410 is for a subscription that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const tokenResponseSchema = z.object({ access_token: z.string() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  // `expiryTime` is absent until the first payment completes.
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/** Uses `purchases.subscriptionsv2` of the Google Play Developer API. Returns null if the store is not configured. */
export function createGooglePlayApi(configuration: Configuration): StoreApi | null {
  const { googlePlay, GOOGLE_PLAY_BASE_URL, GOOGLE_PLAY_TOKEN_URL } = configuration;
  if (!googlePlay) return null;
  const { GOOGLE_PLAY_CLIENT_EMAIL, GOOGLE_PLAY_PRIVATE_KEY } = googlePlay;
  const purchasesUrl = `${GOOGLE_PLAY_BASE_URL}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function fetchAccessToken(): Promise<string> {
    const claims = {
      iss: GOOGLE_PLAY_CLIENT_EMAIL,
      aud: GOOGLE_PLAY_TOKEN_URL,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    };
    const form = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await signServiceToken(claims, GOOGLE_PLAY_PRIVATE_KEY),
    });
    const response = await storeHttp.post(GOOGLE_PLAY_TOKEN_URL, form);
    return tokenResponseSchema.parse(response.data).access_token;
  }

  return {
    async findSubscription(purchaseToken) {
      const headers = { Authorization: `Bearer ${await fetchAccessToken()}` };
      const response = await storeHttp.get(`${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`, {
        headers,
        validateStatus: status => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status),
      });
      if (response.status !== 200) return null;

      const purchase = purchaseSchema.parse(response.data);
      const lineItem = purchase.lineItems.find(({ productId }) => productId === SUPPORTER_PRODUCT_ID);
      if (!lineItem?.expiryTime) return null;

      const acknowledgementUrl = `${purchasesUrl}/subscriptions/${lineItem.productId}/tokens/${purchaseToken}:acknowledge`;
      return {
        id: purchaseToken,
        productId: lineItem.productId,
        isActive: ENTITLED_STATES.includes(purchase.subscriptionState),
        expiresAt: lineItem.expiryTime,
        buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        // Google refunds a purchase that is not acknowledged within three days.
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
          acknowledgePurchase: () => storeHttp.post(acknowledgementUrl, {}, { headers }),
        }),
      };
    },
  };
}
