import type { SeasonStatus } from '@rafters/contracts/leagues';
import type { Platform, PlatformLeague } from '@rafters/contracts/linking';
import type { SeasonData } from './seasonData';

export interface PlatformAccess {
  /** Decrypted, in the adapter's own format; null for a public league. */
  credentials: string | null;
  signal: AbortSignal;
  now: Date;
  /** True while a user waits for the response, and false in a sync. */
  isInteractive: boolean;
}

export interface SeasonReference {
  year: number;
  externalSeasonId: string;
}

export interface SeasonFetchOptions {
  /**
   * The stored state of the season, or null if the whole season is needed. While the platform reports the same state, an
   * adapter that supplies official records may omit the weeks and drafts that cannot have changed; the importer keeps them.
   */
  storedState: { status: SeasonStatus; lastFinalWeek: number } | null;
  /** `progress` is from 0 to 1. */
  reportProgress(progress: number): void;
}

export interface PlatformSeason extends SeasonReference {
  fetchData(options: SeasonFetchOptions): Promise<SeasonData>;
}

/** Fetches from one fantasy platform and maps to the neutral model. It stores nothing, and fails with a `PlatformError`. */
export interface PlatformAdapter {
  /** Roughly how long the download of one season takes within the platform's request budget. */
  secondsPerSeason: number;
  /** Validates the fields of the platform's sign-in form and returns the credentials to store. Absent if all leagues are public. */
  signIn?(access: PlatformAccess, fields: unknown): Promise<string>;
  /**
   * `query` is what the user typed or pasted: a username, a league ID or a league's URL. If it is empty, the result is the
   * leagues of the account in `access.credentials`.
   */
  findLeagues(access: PlatformAccess, query: string): Promise<PlatformLeague[]>;
  /** Returns the newest season of the league with the ID or URL `leagueReference`. */
  getLeague(access: PlatformAccess, leagueReference: string): Promise<PlatformLeague>;
  /**
   * Yields the league's seasons as they are discovered, newest first, including renewals. The caller stops when it has enough.
   * `knownSeasons` are those of earlier syncs, which can save requests.
   */
  listSeasons(
    access: PlatformAccess,
    externalLeagueId: string,
    knownSeasons: SeasonReference[],
  ): AsyncIterable<PlatformSeason>;
}

export type PlatformAdapters = Record<Platform, PlatformAdapter>;
