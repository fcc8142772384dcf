import { APPLICATION_ID, SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { signServiceToken } from '../../serviceToken';
import { storeHttp, type StoreApi, type Subscription } from './storeApi';

const SUBSCRIPTION_STATUS = { active: 1, gracePeriod: 4 };
const UNKNOWN_TRANSACTION_STATUSES = [400, 404];
/** The production environment answers 401 until the app's first release, which includes its first App Review. */
const UNRELEASED_APP_STATUS = 401;

/** These payloads come from Apple over TLS, never from the phone, so their signatures need no check. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function mapSubscription(lastTransaction: z.infer<typeof lastTransactionSchema>): Subscription {
  const { productId, expiresDate, revocationDate, appAccountToken } = lastTransaction.signedTransactionInfo;
  const isInGracePeriod = lastTransaction.status === SUBSCRIPTION_STATUS.gracePeriod;
  const graceEndDate = isInGracePeriod ? lastTransaction.signedRenewalInfo.gracePeriodExpiresDate : undefined;
  return {
    id: lastTransaction.originalTransactionId,
    productId,
    isActive: lastTransaction.status === SUBSCRIPTION_STATUS.active || isInGracePeriod,
    expiresAt: new Date(revocationDate ?? graceEndDate ?? expiresDate),
    buyerId: appAccountToken ?? null,
  };
}

/** Uses Get All Subscription Statuses of the App Store Server API. Returns null if the store is not configured. */
export function createAppStoreApi(configuration: Configuration): StoreApi | null {
  const { appStore, APP_STORE_BASE_URL, APP_STORE_SANDBOX_BASE_URL } = configuration;
  if (!appStore) return null;
  const { APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, APP_STORE_PRIVATE_KEY } = appStore;

  async function fetchSubscriptions(url: string, absentStatuses: number[]): Promise<Subscription[] | null> {
    const claims = { iss: APP_STORE_ISSUER_ID, aud: 'appstoreconnect-v1', bid: APPLICATION_ID };
    const accessToken = await signServiceToken(claims, APP_STORE_PRIVATE_KEY, APP_STORE_KEY_ID);
    const response = await storeHttp.get(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      validateStatus: status => status === 200 || absentStatuses.includes(status),
    });
    if (response.status !== 200) return null;
    const groups = statusResponseSchema.parse(response.data).data;
    return groups.flatMap(group => group.lastTransactions.map(mapSubscription));
  }

  return {
    async findSubscription(transactionId) {
      const path = `/inApps/v1/subscriptions/${transactionId}`;
      // App Review and TestFlight buy in the sandbox, with the production server.
      const subscriptions =
        (await fetchSubscriptions(APP_STORE_BASE_URL + path, [
          ...UNKNOWN_TRANSACTION_STATUSES,
          UNRELEASED_APP_STATUS,
        ])) ?? (await fetchSubscriptions(APP_STORE_SANDBOX_BASE_URL + path, UNKNOWN_TRANSACTION_STATUSES));
      return subscriptions?.find(({ productId }) => productId === SUPPORTER_PRODUCT_ID) ?? null;
    },
  };
}
