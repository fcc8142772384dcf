import { receiptSchema, STORES, type Purchases } from '@rafters/contracts/purchases';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/input';
import { createStoreApi, validateReceipt } from './entitlements';
import { findEntitlement } from './queries';

export function registerRoutes(routers: Routers, context: Context): void {
  const { configuration, pool, clock } = context;
  const stores = STORES.filter(store => createStoreApi(configuration, store) !== null);

  async function getPurchases(userId: string): Promise<Purchases> {
    return {
      stores,
      entitlement: await findEntitlement(pool, userId, clock.getNow()),
      termsUrl: configuration.TERMS_URL ?? null,
      privacyPolicyUrl: configuration.PRIVACY_POLICY_URL ?? null,
    };
  }

  routers.user.get('/me/purchases', async (_request, response) => {
    response.json(await getPurchases(response.locals.user.id));
  });

  routers.user.post('/me/purchases', async (request, response) => {
    const userId = response.locals.user.id;
    const isKnown = await validateReceipt(context, userId, parseInput(receiptSchema, request.body));
    if (!isKnown) throw new ApiError(422, 'receipt_invalid', 'The store has no record of that purchase.');
    response.json(await getPurchases(userId));
  });
}
