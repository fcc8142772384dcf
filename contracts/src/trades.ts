import { z } from 'zod';
import type { PlayerSummary } from './football';
import { idSchema, yearSchema, type Page } from './http';
import type { TeamSummary } from './leagues';
import type { TradeGrade, TradeResult } from './tradeGrade';

export const transactionListQuerySchema = z.object({
  year: yearSchema.optional(),
  managerId: idSchema.optional(),
  cursor: idSchema.optional(),
});
export type TransactionListQuery = z.infer<typeof transactionListQuerySchema>;
export type TransactionFilters = Omit<TransactionListQuery, 'cursor'>;

export interface PlayerAsset {
  kind: 'player';
  player: PlayerSummary;
}

export interface PickAsset {
  kind: 'pick';
  year: number;
  round: number;
  /** The team whose draft position the pick has, where the platform says so. */
  originalTeamName: string | null;
  /** The player that the pick became; null until it is used, or if he cannot be identified. */
  player: PlayerSummary | null;
}

export interface BudgetAsset {
  kind: 'budget';
  amount: number;
  player: null;
}

export type Asset = PlayerAsset | PickAsset | BudgetAsset;

export interface AssetMeasures {
  /** Null if nothing was known about the player that week. */
  valueAtTrade: number | null;
  valueNow: number;
  /** Points scored as a starter after the trade. */
  pointsSince: number;
}

/** The measure by which a trade is judged. */
export type TradeBasis = keyof AssetMeasures;

export type TradedAsset = Asset &
  AssetMeasures & {
    fromTeamId: string;
    toTeamId: string;
    /** True if `valueAtTrade` comes from earlier scores or a draft round, not from that week's projections. */
    isEstimate: boolean;
  };

export interface TradeResults {
  valueNow: TradeResult;
  /** Null if no value is known for what the side received, or for what it gave. */
  valueAtTrade: TradeResult | null;
  pointsSince: TradeResult;
}

/** The measures are the totals of `assets`. */
export interface TradeSide extends TeamSummary, AssetMeasures {
  /** What the side received, most valuable first. */
  assets: TradedAsset[];
  /** The grade by value now. Equal to `results.valueNow.grade`. */
  grade: TradeGrade;
  /** True if everything that the side received and gave is worth 0 now, so that `grade` is the grade at the time. */
  isGradedAtTrade: boolean;
  results: TradeResults;
}

export interface TradeSummary {
  /** The id of the transaction. */
  id: string;
  year: number;
  /** Offseason trades have week 1. */
  week: number;
  isOffseason: boolean;
  executedAt: string;
  /** True for a finished redraft season, whose trades matter only for the points that they brought. */
  haveRostersReset: boolean;
  /** Two or more, the largest net value now first. */
  sides: TradeSide[];
}

export interface TraderTotal {
  managerId: string;
  netValue: number;
}

export interface TradePage extends Page<TradeSummary & { commentCount: number }> {
  /** Each trading manager's net value now over the listed seasons, largest first. Empty after the first page. */
  traderTotals: TraderTotal[];
}

export interface MovedPlayer {
  player: PlayerSummary;
  /** Null means free agency. */
  fromManagerId: string | null;
  toManagerId: string | null;
}

/** A transaction that is not a trade. */
export interface RosterMove {
  id: string;
  type: 'waiver' | 'free_agent' | 'commissioner';
  executedAt: string;
  waiverBid: number | null;
  players: MovedPlayer[];
}

export type RosterAsset = (PlayerAsset | PickAsset) & {
  /** Unique within a roster. */
  id: string;
  valueNow: number;
};

/** What a team of the newest season can trade today. */
export interface ValuedRoster extends TeamSummary {
  /** Players by value, then future picks in draft order. */
  assets: RosterAsset[];
}
