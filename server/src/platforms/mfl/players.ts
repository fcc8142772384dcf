import { normalizeNflTeam } from '@rafters/contracts/football';
import { MAX_SEASON_COUNT } from '@rafters/contracts/linking';
import { millisecondsInDay } from 'date-fns/constants';
import { difference } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { PlayerDescription } from '../seasonData';
import type { SeasonDownload } from '../seasonDownload';
import type { MflApi } from './api';
import { POSITIONS_BY_CODE } from './positions';
import { playersSchema, type MflPlayer } from './responses';
import type { SeasonKey } from './seasonKey';

/** Each season's list of all players, by year. MFL asks for at most one request for it a day. */
export type PlayerListCache = LRUCache<number, MflPlayer[]>;

export function createPlayerListCache(): PlayerListCache {
  return new LRUCache({ max: MAX_SEASON_COUNT, ttl: millisecondsInDay });
}

export function mapPlayer(player: MflPlayer, year: number): PlayerDescription {
  return {
    id: player.id,
    name: player.name.replace(/^(.*), (.*)$/, '$2 $1'),
    position: POSITIONS_BY_CODE[player.position] ?? null,
    nflTeam: normalizeNflTeam(player.team),
    year,
    birthDate: player.birthdate ? new Date(player.birthdate * 1000).toISOString().slice(0, 10) : null,
    listedIds: player.espn_id ? { espn: player.espn_id } : {},
  };
}

interface PlayerSource {
  api: MflApi;
  cache: PlayerListCache;
  download: SeasonDownload;
}

export async function describePlayers(
  { api, cache, download }: PlayerSource,
  { year, leagueId }: SeasonKey,
  playerIds: string[],
): Promise<PlayerDescription[]> {
  const request = { year, type: 'players', parameters: { DETAILS: '1' } };
  if (!cache.has(year)) {
    const allPlayers = await download.trackOptional(api.fetchExport(request, playersSchema), []);
    if (allPlayers.length === 0) return [];
    cache.set(year, allPlayers);
  }
  const requestedIds = new Set(playerIds);
  const players = (cache.get(year) ?? []).filter(player => requestedIds.has(player.id));

  // Players whom a commissioner created are listed only for their league.
  const unlistedIds = difference(
    playerIds,
    players.map(player => player.id),
  );
  if (unlistedIds.length > 0) {
    const parameters = { ...request.parameters, PLAYERS: unlistedIds.join() };
    players.push(
      ...(await download.trackOptional(
        api.fetchExport({ ...request, leagueId, parameters }, playersSchema),
        [],
      )),
    );
  }
  return players.map(player => mapPlayer(player, year));
}
