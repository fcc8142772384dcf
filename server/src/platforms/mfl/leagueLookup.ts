import type { PlatformLeague } from '@rafters/contracts/linking';
import { isEqual, orderBy, range, uniqBy } from 'es-toolkit';
import { ignoreNotFound, isPermanentFailure, PlatformError } from '../platformError';
import { getNewestSeasonYear } from '../seasonYear';
import type { MflApi } from './api';
import { accountLeaguesSchema, leagueSchema, type MflLeague } from './responses';
import { formatSeasonKey, parseSeasonKey, type SeasonKey } from './seasonKey';

/** How many recent seasons a bare id is tried in. In older ones it is likely to be an unrelated league. */
const RECENT_SEASON_COUNT = 3;

export interface LeagueSeason extends SeasonKey {
  league: MflLeague;
}

export async function fetchLeagueSeason(api: MflApi, key: SeasonKey): Promise<LeagueSeason> {
  return { ...key, league: await api.fetchExport({ ...key, type: 'league' }, leagueSchema) };
}

/** Returns the seasons in the league's `history`, newest first. Their hosts are outdated, so only the ids are used. */
export function listHistory(league: MflLeague): SeasonKey[] {
  const keys = (league.history?.league ?? []).flatMap(({ url }) => parseSeasonKey(url) ?? []);
  return orderBy(
    uniqBy(keys, key => key.year),
    ['year'],
    ['desc'],
  );
}

/** A renewal normally keeps its id, but that id can also be an unrelated league, which may be private. */
async function findRenewal(
  api: MflApi,
  { year, leagueId, league }: LeagueSeason,
): Promise<LeagueSeason | null> {
  const listedKey = listHistory(league).find(key => key.year > year);
  if (listedKey) return fetchLeagueSeason(api, listedKey).catch(ignoreNotFound);
  try {
    const next = await fetchLeagueSeason(api, { year: year + 1, leagueId });
    return listHistory(next.league).some(key => isEqual(key, { year, leagueId })) ? next : null;
  } catch (error) {
    if (error instanceof PlatformError && isPermanentFailure(error.code)) return null;
    throw error;
  }
}

async function fetchReferencedSeason(
  api: MflApi,
  reference: string,
  newestYear: number,
): Promise<LeagueSeason> {
  const key = parseSeasonKey(reference);
  if (key) return fetchLeagueSeason(api, key);
  if (!/^\d{1,9}$/.test(reference)) {
    throw new PlatformError(
      'platform_not_found',
      "A MyFantasyLeague ID is the number at the end of your league's home page address.",
    );
  }
  for (const yearsAgo of range(RECENT_SEASON_COUNT)) {
    const season = await fetchLeagueSeason(api, { year: newestYear - yearsAgo, leagueId: reference }).catch(
      ignoreNotFound,
    );
    if (season) return season;
  }
  throw new PlatformError(
    'platform_not_found',
    "MyFantasyLeague has no recent league with that ID. For an older one, paste its home page's address.",
  );
}

/** `leagueReference` is a league id, a URL or an external id, of any of the league's seasons. */
export async function findNewestSeason(
  api: MflApi,
  leagueReference: string,
  now: Date,
): Promise<LeagueSeason> {
  const newestYear = getNewestSeasonYear(now);
  let season = await fetchReferencedSeason(api, leagueReference.replace(/\s/g, ''), newestYear);
  while (season.year < newestYear) {
    const renewal = await findRenewal(api, season);
    if (!renewal) break;
    season = renewal;
  }
  return season;
}

/** Includes last season's leagues that have not been renewed yet. */
export async function listAccountLeagues(api: MflApi, now: Date): Promise<PlatformLeague[]> {
  const newestYear = getNewestSeasonYear(now);
  const leaguesByYear = await Promise.all(
    [newestYear, newestYear - 1].map(async year => {
      const leagues = await api
        .fetchExport({ year, type: 'myleagues', parameters: { YEAR: String(year) } }, accountLeaguesSchema)
        .catch(ignoreNotFound);
      return (leagues ?? []).map(({ league_id, name }) => ({ year, leagueId: league_id, name }));
    }),
  );
  return uniqBy(leaguesByYear.flat(), league => league.leagueId).map(({ name, ...key }) => ({
    externalLeagueId: formatSeasonKey(key),
    name,
    avatarUrl: null,
    year: key.year,
    teamCount: null,
    format: null,
  }));
}
