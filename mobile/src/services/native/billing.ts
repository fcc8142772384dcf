import { SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { Platform } from 'react-native';
import type { Billing } from '../billing';
import NativeBilling from './specs/NativeBilling';

export const nativeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  async products() {
    const displayPrice = await NativeBilling.fetchPrice(SUPPORTER_PRODUCT_ID);
    return displayPrice ? [{ id: SUPPORTER_PRODUCT_ID, displayPrice }] : [];
  },
  async purchase(productId, userId) {
    try {
      return { outcome: 'purchased', token: await NativeBilling.purchaseProduct(productId, userId) };
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === 'cancelled' || code === 'pending') return { outcome: code };
      throw error;
    }
  },
  restore: () => NativeBilling.restoreTokens(),
  listTokens: () => NativeBilling.listTokens(),
};
