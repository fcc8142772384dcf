import { z } from 'zod';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.rafters.league';

/** A yearly auto-renewing subscription, with this id in both stores. */
export const SUPPORTER_PRODUCT_ID = 'supporter_yearly';

export const STORES = ['app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

export const STORE_NAMES: Record<Store, string> = { app_store: 'the App Store', google_play: 'Google Play' };

export const receiptSchema = z.object({
  store: z.enum(STORES),
  /** An App Store transaction id, or a Google Play purchase token. */
  token: z
    .string()
    .max(1000)
    .regex(/^[\w-][\w.-]*$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

export interface Entitlement {
  productId: string;
  store: Store;
  isActive: boolean;
  expiresAt: string;
}

export interface Purchases {
  /** The stores whose receipts the server can validate. */
  stores: Store[];
  /** The user's active entitlement, or else their latest one. */
  entitlement: Entitlement | null;
  termsUrl: string | null;
  privacyPolicyUrl: string | null;
}
