import type { Platform } from '@rafters/contracts/linking';
import { keyBy } from 'es-toolkit';
import type { Pool } from 'pg';
import { runInTransaction } from '../../database/transaction';
import type { PlayerDescription } from '../../platforms/seasonData';
import { getPlayerIdsByExternalId, upsertPlayers } from './queries';

const UNKNOWN_PLAYER = { name: 'Unknown player', position: null, nflTeam: null };

/** Returns the player id for each of a platform's `externalIds`, creating players that are not stored yet. */
export async function resolvePlayers(
  pool: Pool,
  platform: Platform,
  externalIds: string[],
  descriptions: PlayerDescription[],
): Promise<Map<string, string>> {
  const playerIds = await getPlayerIdsByExternalId(pool, platform, externalIds);
  const newExternalIds = externalIds.filter(externalId => !playerIds.has(externalId));
  if (newExternalIds.length === 0) return playerIds;

  const descriptionsById = keyBy(descriptions, description => description.id);
  const newPlayers = newExternalIds.map(externalId => {
    const { name, position, nflTeam } = descriptionsById[externalId] ?? UNKNOWN_PLAYER;
    return { externalId, name, position, nflTeam, eligiblePositions: position ? [position] : [] };
  });
  await runInTransaction(pool, transaction => upsertPlayers(transaction, platform, newPlayers));
  return getPlayerIdsByExternalId(pool, platform, externalIds);
}
