import type { LeagueCard, SeasonCoverage, SeasonStatus } from './leagues';
import type { Platform } from './linking';

export const SYNC_COOLDOWN_MINUTES = 10;

/** The `syncErrorCode` of a league that syncs again only after a member reconnects it. */
export const CREDENTIALS_EXPIRED = 'credentials_expired';

export type SeasonImportState = 'waiting' | 'importing' | 'imported' | 'failed';

export interface SeasonImport {
  year: number;
  connectionId: string;
  platform: Platform;
  state: SeasonImportState;
  /** The share of the season's platform requests that have finished, from 0 to 1. */
  progress: number;
  error: string | null;
  /** The season failed because the platform wants other credentials. */
  needsSignIn: boolean;
  status: SeasonStatus | null;
  coverage: SeasonCoverage | null;
  championName: string | null;
  tradeCount: number;
}

export interface ImportProgress {
  league: LeagueCard;
  /** Newest first. */
  seasons: SeasonImport[];
  /** An estimate; null unless a season is being downloaded. */
  secondsLeft: number | null;
}
