import type { LeagueCard, SeasonCoverage, SeasonStatus } from './leagues';

export const SYNC_COOLDOWN_MINUTES = 10;

export type SeasonImportState = 'waiting' | 'importing' | 'imported' | 'failed';

export interface SeasonImport {
  year: number;
  state: SeasonImportState;
  /** The share of the season's platform requests that have finished, from 0 to 1. */
  progress: number;
  error: string | null;
  status: SeasonStatus | null;
  coverage: SeasonCoverage | null;
  championName: string | null;
  tradeCount: number;
}

export interface ImportProgress {
  league: LeagueCard;
  /** Newest first. */
  seasons: SeasonImport[];
}
