import type { ManagerSummary, SeasonStatus, WinLossRecord } from './leagues';
import type { RosterAsset, TradeResults } from './trades';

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

/** The figures cover finalised regular-season weeks. */
export interface ManagerSeason extends WinLossRecord {
  year: number;
  status: SeasonStatus;
  teamName: string;
  teamCount: number;
  /** The finish after the playoffs where it is known, otherwise the rank in the standings. */
  rank: number;
  /** Null without a final on record, even at rank 1 or 2. */
  finalResult: 'champion' | 'runner_up' | null;
  /** Head-to-head wins above the all-play expectation; null before the first result. */
  luck: number | null;
  /** Both are 0 if no week has a recorded bench, and in best ball. */
  lineupPoints: number;
  bestLineupPoints: number;
}

export interface ManagerProfile extends ManagerSummary {
  ownerName: string | null;
  /** Oldest first, including seasons that the commissioner typed in. */
  titleYears: number[];
  /** Newest first. */
  seasons: ManagerSeason[];
  /** Null if the manager has no team in the newest season. */
  roster: RosterAsset[] | null;
  /** The largest net value now first. */
  ledger: LedgerEntry[];
}
