import type { TradeResults } from './trades';

/** One trade, seen from one manager's side. */
export interface LedgerEntry {
  tradeId: string;
  year: number;
  /** What the manager received, as text. */
  assetNames: string;
  partnerNames: string[];
  isGradedAtTrade: boolean;
  results: TradeResults;
}
