import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { STORE_NAMES, type Receipt, type Store } from '@rafters/contracts/purchases';
import type { Configuration } from '../../configuration';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { listMemberLeagueIds } from '../leagues/access';
import { createAppStoreApi } from './appStore';
import { createGooglePlayApi } from './googlePlay';
import { findEntitlement, isAnotherUser, upsertEntitlement } from './queries';
import type { StoreApi } from './storeApi';

export function createStoreApi(configuration: Configuration, store: Store): StoreApi | null {
  return store === 'app_store' ? createAppStoreApi(configuration) : createGooglePlayApi(configuration);
}

/**
 * Asks the store about `receipt`, and saves its answer as the entitlement of `userId`.
 * Returns false if the store does not know the receipt.
 */
export async function validateReceipt(
  context: Context,
  userId: string,
  { store, token }: Receipt,
): Promise<boolean> {
  const { configuration, pool, clock, logger, realtime } = context;

  function throwStoreFailure(error: Error): never {
    // An axios error holds the access token and the receipt, so only its message is logged.
    logger.warn({ store }, `A store request failed: ${error.message}`);
    const message = `We couldn't confirm your purchase with ${STORE_NAMES[store]}. Tap Restore purchases to try again.`;
    throw new ApiError(502, 'store_unavailable', message);
  }

  const storeApi = createStoreApi(configuration, store);
  if (!storeApi) throw new ApiError(422, 'store_not_configured', "Purchases aren't available right now.");
  const subscription = await storeApi.findSubscription(token).catch(throwStoreFailure);
  if (!subscription) return false;

  const now = clock.getNow();
  const previousEntitlement = await findEntitlement(pool, userId, now);
  // The buyer's id protects a purchase that its buyer has not submitted yet. Deleting that account releases it.
  const hasAnotherBuyer = await isAnotherUser(pool, subscription.buyerId, userId);
  const isSaved = !hasAnotherBuyer && (await upsertEntitlement(pool, userId, store, subscription, now));
  if (!isSaved)
    throw new ApiError(409, 'receipt_already_used', 'This purchase belongs to another Rafters account.');

  const entitlement = await findEntitlement(pool, userId, now);
  if (entitlement?.isActive !== previousEntitlement?.isActive) {
    for (const leagueId of await listMemberLeagueIds(pool, userId))
      realtime.emitToLeague(leagueId, LEAGUE_UPDATE, { leagueId });
  }
  if (subscription.isActive) await subscription.acknowledgePurchase?.().catch(throwStoreFailure);
  return true;
}
