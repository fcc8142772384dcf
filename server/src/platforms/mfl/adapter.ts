import type { PlatformLeague } from '@rafters/contracts/linking';
import PQueue from 'p-queue';
import type { PlatformAccess, PlatformAdapter, SeasonFetchOptions } from '../platformAdapter';
import { createPlatformError } from '../platformError';
import type { SeasonData } from '../seasonData';
import { createSeasonDownload } from '../seasonDownload';
import { listExternalPlayerIds } from '../seasonPlayers';
import { createMflApi, MFL_REQUEST_POLICY, type MflApi, type MflClients } from './api';
import { downloadSeason } from './downloadSeason';
import {
  fetchLeagueSeason,
  findNewestSeason,
  listAccountLeagues,
  listHistory,
  type LeagueSeason,
} from './leagueLookup';
import { mapPlatformLeague, mapSeason } from './mapSeason';
import { createPlayerListCache, describePlayers } from './players';
import { formatSeasonKey } from './seasonKey';
import { signIn } from './signIn';

/** For a past season, with the redirect to its host. */
const REQUESTS_PER_SEASON = 10;
/** Those of them that `SeasonDownload` counts. */
const TRACKED_REQUEST_COUNT = 7;

export function createMflAdapter(clients: MflClients): PlatformAdapter {
  const cache = createPlayerListCache();

  async function getLeague(access: PlatformAccess, leagueReference: string): Promise<PlatformLeague> {
    return mapPlatformLeague(
      await findNewestSeason(createMflApi(clients, access), leagueReference, access.now),
    );
  }

  async function fetchSeasonData(
    api: MflApi,
    leagueSeason: LeagueSeason,
    { now, credentials }: PlatformAccess,
    options: SeasonFetchOptions,
  ): Promise<SeasonData> {
    const download = createSeasonDownload(options.reportProgress, TRACKED_REQUEST_COUNT);
    const season = mapSeason(await downloadSeason(api, download, leagueSeason, now));
    // A league can be public but for some exports. With an expired cookie, those would be missing in every sync.
    if (credentials && season.status !== 'complete' && download.hasRefusedRequest())
      throw createPlatformError('mfl', 'platform_unauthorized', `season ${formatSeasonKey(leagueSeason)}`);
    const players = await describePlayers(
      { api, cache, download },
      leagueSeason,
      listExternalPlayerIds(season),
    );
    return {
      ...season,
      players,
      coverage: download.hasFailedRequest() ? 'partial' : 'full',
      needsRefetch: download.hasTransientFailure(),
    };
  }

  return {
    secondsPerSeason: (REQUESTS_PER_SEASON * 60) / MFL_REQUEST_POLICY.budget.requestsPerMinute,
    signIn: (access, fields) => signIn(clients.lookupClient, access, fields),
    getLeague,
    async findLeagues(access, query) {
      return query
        ? [await getLeague(access, query)]
        : listAccountLeagues(createMflApi(clients, access), access.now);
    },
    async *listSeasons(access, externalLeagueId) {
      const api = createMflApi(clients, access);
      const newest = await findNewestSeason(api, externalLeagueId, access.now);
      const earlierKeys = listHistory(newest.league).filter(key => key.year < newest.year);
      // One season at a time, so that each is stored as early as possible and a restart loses at most one.
      const queue = new PQueue({ concurrency: 1 });

      for (const key of [newest, ...earlierKeys]) {
        yield {
          year: key.year,
          externalSeasonId: formatSeasonKey(key),
          fetchData: options =>
            queue.add(async () => {
              const leagueSeason = key === newest ? newest : await fetchLeagueSeason(api, key);
              return fetchSeasonData(api, leagueSeason, access, options);
            }),
        };
      }
    },
  };
}
