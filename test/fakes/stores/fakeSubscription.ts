/** `cancelled` no longer renews, and is valid until `expiresAt`. In `grace`, `expiresAt` ends the grace period. */
export type SubscriptionState = 'active' | 'cancelled' | 'grace' | 'onHold' | 'expired' | 'refunded';

export interface FakeSubscription {
  token: string;
  productId: string;
  state: SubscriptionState;
  expiresAt: Date;
  buyerId?: string;
  /** App Store only: the transaction id of a renewal. */
  renewalToken?: string;
  /** App Store only. */
  isSandbox?: boolean;
  /** Google Play only. */
  isAcknowledged?: boolean;
}

export type FindSubscription = (token: string) => FakeSubscription | undefined;
