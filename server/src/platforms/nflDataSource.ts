import type { Position } from '@rafters/contracts/football';
import type { Platform } from '@rafters/contracts/linking';

export interface CataloguePlayer {
  externalId: string;
  /** The ids that the catalogue lists for other platforms. They are sparse and occasionally wrong. */
  listedIds: Partial<Record<Platform, string>>;
  name: string;
  position: Position | null;
  eligiblePositions: Position[];
  nflTeam: string | null;
  jerseyNumber: number | null;
  birthDate: string | null;
  rookieYear: number | null;
  injuryStatus: string | null;
  isActive: boolean;
}

/** Groups of leagues whose players have comparable prices. Keeper leagues count as redraft. */
export const MARKETS = ['redraft', 'redraft_superflex', 'dynasty', 'dynasty_superflex'] as const;
export type Market = (typeof MARKETS)[number];

export interface NflWeek {
  year: number;
  week: number;
}

/** The stats of one game, by stat name. A missing stat is 0. */
export type StatLine = Record<string, number>;

/** By player id. */
export type StatLines = Record<string, StatLine>;

export interface SeasonProjections {
  /** The mean of one game. */
  statLines: StatLines;
  /** Average draft position, by player id. Every player of `statLines` has an entry. */
  draftPositions: Record<string, Partial<Record<Market, number>>>;
  /** The source's last edit, in ISO 8601. */
  modifiedAt: string;
}

/** NFL data that all leagues share, whatever their platform. */
export interface NflDataSource {
  /** The platform whose player ids this source uses. */
  platform: Platform;
  fetchPlayers(signal: AbortSignal): Promise<CataloguePlayer[]>;
  /** The regular-season week in progress: 0 before the season, and the week count plus 1 after it. */
  fetchCurrentWeek(signal: AbortSignal): Promise<NflWeek | null>;
  /** Has a line, possibly empty, for exactly the players who played. Null if the source lacks the week. */
  fetchWeekStats(week: NflWeek, signal: AbortSignal): Promise<StatLines | null>;
  /** Has a line for exactly the players who are expected to score. Null if the source lacks the week. */
  fetchWeekProjections(week: NflWeek, signal: AbortSignal): Promise<StatLines | null>;
  fetchSeasonProjections(year: number, signal: AbortSignal): Promise<SeasonProjections | null>;
}
