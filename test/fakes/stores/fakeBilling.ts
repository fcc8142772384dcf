import { SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import type { Billing, PurchaseResult } from '../../../mobile/src/services/billing';

/** The fake stores report a token with this prefix as an active subscription. */
export const CANNED_TOKEN_PREFIX = 'canned-';

/** The phone's store. A purchase succeeds at once, unless a test changes `nextOutcome`. */
export function createFakeBilling() {
  const state = {
    nextOutcome: 'purchased' as PurchaseResult['outcome'],
    isReachable: true,
    /** What the store account owns. */
    accountTokens: [] as string[],
    /** What this phone knows without a restore. */
    deviceTokens: [] as string[],
  };

  function assertReachable() {
    if (!state.isReachable) throw new Error('The fake store is unreachable');
  }

  const billing: Billing = {
    store: 'google_play',
    async products() {
      assertReachable();
      return [{ id: SUPPORTER_PRODUCT_ID, displayPrice: '$9.99' }];
    },
    async purchase(_productId, userId) {
      assertReachable();
      if (state.nextOutcome !== 'purchased') return { outcome: state.nextOutcome };
      const token = CANNED_TOKEN_PREFIX + userId;
      state.accountTokens = state.deviceTokens = [token];
      return { outcome: 'purchased', token };
    },
    async restore() {
      assertReachable();
      state.deviceTokens = state.accountTokens;
      return state.deviceTokens;
    },
    listTokens: async () => state.deviceTokens,
  };
  return Object.assign(state, billing);
}
