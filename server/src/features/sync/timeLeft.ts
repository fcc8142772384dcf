import type { Platform } from '@rafters/contracts/linking';
import { sumBy } from 'es-toolkit';

/** What one connection still has to download. */
export interface ImportBacklog {
  leagueId: string;
  platform: Platform;
  /** A season in progress counts as a fraction. */
  seasonCount: number;
}

/**
 * Returns null if the league has no backlog. Imports from one platform share its request budget evenly, so each of them
 * delays this league's by as many seasons as both still have.
 */
export function estimateSecondsLeft(
  backlogs: ImportBacklog[],
  leagueId: string,
  adapters: Record<Platform, { secondsPerSeason: number }>,
): number | null {
  const estimates = backlogs
    .filter(backlog => backlog.leagueId === leagueId)
    .map(({ platform, seasonCount }) => {
      const platformBacklogs = backlogs.filter(other => other.platform === platform);
      const sharedSeasonCount = sumBy(platformBacklogs, other => Math.min(other.seasonCount, seasonCount));
      return sharedSeasonCount * adapters[platform].secondsPerSeason;
    });
  return estimates.length > 0 ? Math.ceil(Math.max(...estimates)) : null;
}
