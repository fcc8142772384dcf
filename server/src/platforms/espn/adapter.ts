import type { PlatformLeague } from '@rafters/contracts/linking';
import { maxBy, uniq } from 'es-toolkit';
import type { PlatformAccess, PlatformAdapter } from '../platformAdapter';
import { ignoreNotFound, PlatformError } from '../platformError';
import { createEspnApi, FIRST_DETAILED_YEAR, type EspnClients } from './api';
import { createCookieHeader } from './cookies';
import { downloadSeason } from './downloadSeason';
import { findNewestSeason, listAccountLeagues, parseLeagueId } from './leagueLookup';
import { mapPlatformLeague, mapSeason } from './mapSeason';

/** Without cookies, the route for old seasons answers 404 even for a public league. */
function createMissingSeasonError(year: number, { credentials }: PlatformAccess): PlatformError {
  return year < FIRST_DETAILED_YEAR && credentials === null
    ? new PlatformError(
        'platform_unauthorized',
        `ESPN needs your cookies for seasons before ${FIRST_DETAILED_YEAR}.`,
      )
    : new PlatformError('platform_not_found', 'ESPN no longer has this season.');
}

export function createEspnAdapter(clients: EspnClients): PlatformAdapter {
  async function getLeague(access: PlatformAccess, leagueReference: string): Promise<PlatformLeague> {
    const leagueId = parseLeagueId(leagueReference);
    const { year, league } = await findNewestSeason(createEspnApi(clients, access), leagueId, access.now);
    return mapPlatformLeague(leagueId, year, league);
  }

  return {
    secondsPerSeason: 10,
    signIn: async (_access, fields) => createCookieHeader(fields),
    getLeague,
    async findLeagues(access, query) {
      return query ? [await getLeague(access, query)] : listAccountLeagues(createEspnApi(clients, access));
    },
    async *listSeasons(access, leagueId, knownSeasons) {
      const api = createEspnApi(clients, access);
      const newestKnownYear = maxBy(knownSeasons, season => season.year)?.year;
      const newest = await findNewestSeason(api, leagueId, access.now, newestKnownYear);
      const earlierYears = uniq(newest.league.status.previousSeasons).filter(year => year < newest.year);

      for (const year of [newest.year, ...earlierYears.sort((first, second) => second - first)]) {
        yield {
          year,
          externalSeasonId: leagueId,
          async fetchData(options) {
            const season = await downloadSeason(api, leagueId, year, options).catch(ignoreNotFound);
            if (!season) throw createMissingSeasonError(year, access);
            return mapSeason(season);
          },
        };
      }
    },
  };
}
