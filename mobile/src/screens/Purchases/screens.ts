import { PurchasesScreen } from './PurchasesScreen';

export const PURCHASES_SCREENS = { Purchases: PurchasesScreen };
