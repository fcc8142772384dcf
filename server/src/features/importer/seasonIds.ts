import { createPlatformError } from '../../platforms/platformError';
import type { ImportTarget } from './importSeason';

/** Translates one season's external ids to row ids. */
export interface SeasonIds {
  leagueId: string;
  seasonId: string;
  /** Fails the import if the season has no such team. */
  getTeamId(externalTeamId: string): string;
  /** For optional references, which can name a team that has since been removed from the league. */
  findTeamId(externalTeamId: string | null): string | null;
  getPlayerId(externalPlayerId: string): string;
}

export function createSeasonIds(
  target: ImportTarget,
  seasonId: string,
  teamIds: Map<string, string>,
  playerIds: Map<string, string>,
): SeasonIds {
  function getId(ids: Map<string, string>, entityName: string, externalId: string): string {
    const id = ids.get(externalId);
    if (id) return id;
    throw createPlatformError(
      target.platform,
      'platform_malformed_response',
      `season ${target.year} has no ${entityName} ${externalId}`,
    );
  }

  return {
    leagueId: target.leagueId,
    seasonId,
    getTeamId: externalTeamId => getId(teamIds, 'team', externalTeamId),
    findTeamId: externalTeamId => teamIds.get(externalTeamId ?? '') ?? null,
    getPlayerId: externalPlayerId => getId(playerIds, 'player', externalPlayerId),
  };
}
