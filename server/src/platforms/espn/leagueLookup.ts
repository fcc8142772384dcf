import type { PlatformLeague } from '@rafters/contracts/linking';
import { compact, orderBy, uniqBy } from 'es-toolkit';
import { createPlatformError, ignoreNotFound, PlatformError } from '../platformError';
import { getNewestSeasonYear } from '../seasonYear';
import type { EspnApi } from './api';
import { leagueSettingsSchema, type EspnLeagueSettings } from './responses';

const FOOTBALL_GAME_ID = 1;
/** The oldest season that the API is reported to have. */
const OLDEST_YEAR = 2011;

/** Returns the league id in a bare id or a URL such as `https://fantasy.espn.com/football/team?leagueId=123&teamId=4`. */
export function parseLeagueId(text: string): string {
  const leagueId = /(?:^(?=\d+$)|leagueId=|\/leagues\/)(\d{1,12})(?!\d)/i.exec(text.replace(/\s/g, ''))?.[1];
  if (leagueId) return leagueId;
  throw new PlatformError(
    'platform_not_found',
    'An ESPN league ID is the number after "leagueId=" in your league\'s web address.',
  );
}

/** A season does not link to the next one, so the years are tried from the newest possible one down to `oldestYear`. */
export async function findNewestSeason(
  api: EspnApi,
  leagueId: string,
  now: Date,
  oldestYear = OLDEST_YEAR,
): Promise<{ year: number; league: EspnLeagueSettings }> {
  for (let year = getNewestSeasonYear(now); year >= oldestYear; year -= 1) {
    const league = await api
      .fetchViews({ leagueId, year, views: ['mSettings'] }, leagueSettingsSchema)
      .catch(ignoreNotFound);
    if (league) return { year, league };
  }
  throw createPlatformError('espn', 'platform_not_found', `league ${leagueId}`);
}

export async function listAccountLeagues(api: EspnApi): Promise<PlatformLeague[]> {
  const { preferences } = await api.fetchFanProfile();
  const leagues = compact(preferences).flatMap(({ metaData: { entry } }) => {
    const [group] = entry.groups;
    if (entry.gameId !== FOOTBALL_GAME_ID || !group) return [];
    return {
      externalLeagueId: group.groupId,
      name: group.groupName,
      avatarUrl: null,
      year: entry.seasonId,
      teamCount: null,
      format: null,
    };
  });
  return uniqBy(orderBy(leagues, ['year'], ['desc']), league => league.externalLeagueId);
}
