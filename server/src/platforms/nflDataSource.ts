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

/** NFL data that all leagues share, whatever their platform. */
export interface NflDataSource {
  /** The platform whose player ids this source uses. */
  platform: Platform;
  fetchPlayers(signal: AbortSignal): Promise<CataloguePlayer[]>;
}
