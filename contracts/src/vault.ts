import type { PlayerSummary } from './football';
import type { ImageSource } from './images';
import type { SeasonCoverage, TeamSummary, WinLossRecord } from './leagues';
import type { Holder, LeagueRecord } from './records';
import type { TradeSummary } from './trades';
import type { ManualRecordKey } from './vaultEdits';

export interface SeasonBanner {
  year: number;
  isComplete: boolean;
  /** Null during the season, and where the platform has no bracket. */
  champion: Holder | null;
  runnerUp: Holder | null;
}

export interface Vault {
  /** Imported and typed-in seasons, newest first. */
  banners: SeasonBanner[];
  /** The records that someone holds, with only the holders' entries. */
  records: LeagueRecord[];
}

export interface FinalStanding extends TeamSummary, WinLossRecord {
  pointsFor: number;
  /** The rank after the regular season. */
  standingRank: number;
}

export interface BracketSide {
  team: TeamSummary;
  points: number;
  isWinner: boolean;
}

export interface BracketGame {
  matchupId: string;
  sides: [BracketSide, BracketSide];
}

export interface BracketRound {
  week: number;
  games: BracketGame[];
}

export interface Pickup {
  player: PlayerSummary;
  team: TeamSummary;
  week: number;
  /** Scored as that team's starter from `week` on. */
  points: number;
}

export interface SeasonRecap {
  /** By finish. */
  standings: FinalStanding[];
  bracket: BracketRound[];
  bestPickup: Pickup | null;
  hasDraft: boolean;
}

export interface ImportedSeason extends SeasonRecap {
  isManual: false;
  year: number;
  isComplete: boolean;
  coverage: SeasonCoverage;
  championTeamId: string | null;
  runnerUpTeamId: string | null;
  isChampionOverridden: boolean;
  /** The trade whose winner gained the most starter points. */
  bestTrade: { trade: TradeSummary; teamId: string; netPoints: number } | null;
}

export interface ManualRecord {
  recordKey: ManualRecordKey;
  year: number;
  holder: Holder;
  value: number;
}

/** A season that the commissioner typed in. */
export interface ManualSeason {
  isManual: true;
  year: number;
  champion: Holder;
  runnerUp: Holder;
  records: ManualRecord[];
}

export type VaultSeason = ImportedSeason | ManualSeason;

export interface DraftPick {
  /** The overall number, from 1. */
  pickNumber: number;
  round: number;
  teamId: string;
  player: PlayerSummary;
  auctionPrice: number | null;
  isKeeper: boolean;
}

export interface DraftBoard {
  teams: TeamSummary[];
  /** Each of the season's drafts, in pick order. */
  drafts: DraftPick[][];
}

export interface Moment {
  id: string;
  year: number;
  /** Null for the offseason. */
  week: number | null;
  title: string;
  body: string;
  image: ImageSource | null;
}

export interface PinnedTrade {
  /** Empty if the commissioner gave none. */
  title: string;
  trade: TradeSummary;
}

export interface VaultTrades {
  /** Newest first. */
  pinned: PinnedTrade[];
  /** The largest unpinned trades, by value at the time. */
  suggested: TradeSummary[];
}
