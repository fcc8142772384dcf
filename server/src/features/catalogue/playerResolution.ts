import type { Platform } from '@rafters/contracts/linking';
import { keyBy } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/transaction';
import type { PlayerDescription } from '../../platforms/seasonData';
import { matchPlayers } from './playerMatching';
import {
  getPlayerIdsByExternalId,
  listMatchCandidates,
  listUnresolvedIds,
  lockPlayers,
  PLACEHOLDER_NAME,
  upsertExternalIds,
  upsertPlayers,
} from './queries';

const PLACEHOLDER = { name: PLACEHOLDER_NAME, position: null, nflTeam: null, birthDate: null, listedIds: {} };

async function matchOrCreatePlayers(
  transaction: PoolClient,
  platform: Platform,
  externalIds: string[],
  descriptions: PlayerDescription[],
): Promise<void> {
  await lockPlayers(transaction);
  // Another season's import may have resolved some of the ids while this one waited for the lock.
  const unresolvedIds = await listUnresolvedIds(transaction, platform, externalIds, descriptions);
  const descriptionsById = keyBy(descriptions, description => description.id);
  const describedPlayers = unresolvedIds.flatMap(externalId => descriptionsById[externalId] ?? []);
  const candidates = describedPlayers.length > 0 ? await listMatchCandidates(transaction, platform) : [];
  const matchedIds = matchPlayers(describedPlayers, candidates);
  await upsertExternalIds(transaction, platform, matchedIds);

  const separatePlayers = unresolvedIds
    .filter(externalId => !matchedIds.has(externalId))
    .map(externalId => {
      const { name, position, nflTeam, birthDate, listedIds } = descriptionsById[externalId] ?? PLACEHOLDER;
      return {
        externalId,
        name,
        position,
        nflTeam,
        birthDate,
        listedIds,
        eligiblePositions: position ? [position] : [],
      };
    });
  await upsertPlayers(transaction, platform, separatePlayers);
}

/**
 * Returns the player id for each of a platform's `externalIds`. A new id joins the stored player whom its description
 * certainly matches, and otherwise becomes a separate player.
 */
export async function resolvePlayers(
  pool: Pool,
  platform: Platform,
  externalIds: string[],
  descriptions: PlayerDescription[],
): Promise<Map<string, string>> {
  const unresolvedIds = await listUnresolvedIds(pool, platform, externalIds, descriptions);
  if (unresolvedIds.length > 0)
    await runInTransaction(pool, transaction =>
      matchOrCreatePlayers(transaction, platform, unresolvedIds, descriptions),
    );
  return getPlayerIdsByExternalId(pool, platform, externalIds);
}
