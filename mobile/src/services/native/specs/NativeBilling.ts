import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** StoreKit 2 on iOS, and the Play Billing Library on Android. */
export interface Spec extends TurboModule {
  /** Resolves with no value if the store does not offer `productId`. */
  fetchPrice(productId: string): Promise<string | null>;
  /** Resolves with the token. Rejects with the `code` `cancelled`, `pending` or `store_error`. */
  purchaseProduct(productId: string, userId: string): Promise<string>;
  listTokens(): Promise<string[]>;
  restoreTokens(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
