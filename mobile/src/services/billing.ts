import type { Store } from '@rafters/contracts/purchases';

export interface Product {
  id: string;
  /** The yearly price, formatted by the store in the user's currency. */
  displayPrice: string;
}

/** A `pending` purchase waits for a parent's approval or a slow payment method. */
export type PurchaseResult = { outcome: 'purchased'; token: string } | { outcome: 'pending' | 'cancelled' };

/** The phone's store. A token proves nothing until the server has validated it. Each function rejects if the store fails. */
export interface Billing {
  store: Store;
  products(): Promise<Product[]>;
  /** The store records `userId` with the purchase. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the tokens of the store account's subscriptions. The store may ask the user to sign in. */
  restore(): Promise<string[]>;
  /** Returns the tokens that the phone already knows, without any prompt. */
  listTokens(): Promise<string[]>;
}
