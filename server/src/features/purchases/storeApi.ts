import axios from 'axios';

/** A subscription as its store reports it now. */
export interface Subscription {
  /** The same across renewals, and accepted by `findSubscription` as a token. */
  id: string;
  productId: string;
  /** False after expiry or a refund, and while a payment is pending or on hold. */
  isActive: boolean;
  expiresAt: Date;
  /** The user id that the app attached to the purchase. A purchase made outside the app has none. */
  buyerId: string | null;
  /** Present until the store has been told that the purchase was delivered. */
  acknowledgePurchase?(): Promise<unknown>;
}

export interface StoreApi {
  /** Resolves with null if `token` names no Supporter subscription, and rejects if the store fails. */
  findSubscription(token: string): Promise<Subscription | null>;
}

/** A validation makes up to three requests within the phone's 15 s timeout. */
export const storeHttp = axios.create({ timeout: 4500 });
