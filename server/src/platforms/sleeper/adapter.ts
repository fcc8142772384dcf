import { memoize, noop } from 'es-toolkit';
import type { PlatformAdapter, PlatformSeason, SeasonReference } from '../platformAdapter';
import type { PlatformClient } from '../platformClient';
import { createSleeperApi, type SleeperApi } from './api';
import { downloadSeason } from './downloadSeason';
import { findLeaguesByQuery, findNewestSeason, getLeagueByReference } from './leagueLookup';
import { mapPlatformLeague, mapSeason } from './mapSeason';
import type { SleeperLeague } from './responses';

export function createSleeperAdapter(client: PlatformClient): PlatformAdapter {
  return {
    secondsPerSeason: 1,
    async findLeagues({ signal }, query) {
      const leagues = await findLeaguesByQuery(createSleeperApi(client, signal), query);
      return leagues.map(mapPlatformLeague);
    },
    async getLeague({ signal }, leagueReference) {
      return mapPlatformLeague(await getLeagueByReference(createSleeperApi(client, signal), leagueReference));
    },
    listSeasons: ({ signal }, externalLeagueId, knownSeasons) =>
      listSeasons(createSleeperApi(client, signal), externalLeagueId, knownSeasons),
  };
}

/** `league` is the season's league response, if it has already been fetched. */
function createPlatformSeason(
  api: SleeperApi,
  { year, externalSeasonId }: SeasonReference,
  league?: SleeperLeague,
): PlatformSeason {
  return {
    year,
    externalSeasonId,
    async fetchData(options) {
      return mapSeason(await downloadSeason(api, league ?? (await api.getLeague(externalSeasonId)), options));
    },
  };
}

/** Every season has its own league id and links only to the season before it. */
async function* listSeasons(
  api: SleeperApi,
  externalLeagueId: string,
  knownSeasons: SeasonReference[],
): AsyncGenerator<PlatformSeason> {
  const newestLeague = await findNewestSeason(api, await api.getLeague(externalLeagueId));
  let leagueId: string | null = newestLeague.league_id;
  let laterYear = Infinity;
  const findLeagueOnce = memoize(api.findLeague);

  while (leagueId !== null) {
    const known = knownSeasons.find(season => season.externalSeasonId === leagueId);
    const knownPrevious = knownSeasons.find(season => known && season.year === known.year - 1);
    const fetchedLeague: SleeperLeague | undefined =
      leagueId === newestLeague.league_id ? newestLeague : undefined;
    if (known && knownPrevious) {
      yield createPlatformSeason(api, known, fetchedLeague);
      [leagueId, laterYear] = [knownPrevious.externalSeasonId, known.year];
      continue;
    }

    // A deleted season ends the chain, and so does a link that does not lead to an earlier year.
    const league: SleeperLeague | null = fetchedLeague ?? (await findLeagueOnce(leagueId));
    if (!league || league.season >= laterYear) return;
    // The chain sets the pace of an import, so its next request goes ahead of this season's.
    if (!known && league.previous_league_id) findLeagueOnce(league.previous_league_id).catch(noop);
    yield createPlatformSeason(api, { year: league.season, externalSeasonId: leagueId }, league);
    [leagueId, laterYear] = [league.previous_league_id, league.season];
  }
}
