import { randomUUID } from 'node:crypto';
import type { Platform } from '@rafters/contracts/linking';
import type { PoolClient } from 'pg';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { queryColumn, queryRows, type Database } from '../../database/query';
import type { CataloguePlayer } from '../../platforms/nflDataSource';
import type { PlayerDescription } from '../../platforms/seasonData';
import type { MatchCandidate } from './playerMatching';

/** The name of a player whom no response has described. */
export const PLACEHOLDER_NAME = 'Unknown player';

/** Serialises the writers of `players` and `player_external_ids` until `transaction` ends. */
export function lockPlayers(transaction: PoolClient): Promise<void> {
  return acquireTransactionLock(transaction, 'players');
}

export async function getPlayerIdsByExternalId(
  database: Database,
  platform: Platform,
  externalIds: string[],
): Promise<Map<string, string>> {
  const rows = await queryRows<{ externalId: string; playerId: string }>(
    database,
    'SELECT external_id, player_id FROM player_external_ids WHERE platform = $1 AND external_id = ANY($2)',
    [platform, externalIds],
  );
  return new Map(rows.map(row => [row.externalId, row.playerId]));
}

/** Returns those of `externalIds` that have no player, or only a placeholder that one of `descriptions` can replace. */
export function listUnresolvedIds(
  database: Database,
  platform: Platform,
  externalIds: string[],
  descriptions: PlayerDescription[],
): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT unnest($2::text[])
     EXCEPT
     SELECT external_id FROM player_external_ids JOIN players ON players.id = player_id
     WHERE platform = $1 AND external_id = ANY($2) AND NOT (name = $3 AND external_id = ANY($4))`,
    [platform, externalIds, PLACEHOLDER_NAME, descriptions.map(description => description.id)],
  );
}

/** Returns the players that have no id on `platform`. */
export function listMatchCandidates(database: Database, platform: Platform): Promise<MatchCandidate[]> {
  return queryRows(
    database,
    `SELECT id, name, eligible_positions, nfl_team, birth_date::text, rookie_year, listed_ids FROM players
     WHERE NOT EXISTS (SELECT FROM player_external_ids WHERE player_id = players.id AND platform = $1)`,
    [platform],
  );
}

/** `playerIds` is keyed by external id. */
export function upsertExternalIds(
  database: Database,
  platform: Platform,
  playerIds: Map<string, string>,
): Promise<void> {
  const rows = [...playerIds].map(([externalId, playerId]) => ({ platform, externalId, playerId }));
  return upsertRows(database, 'player_external_ids', ['platform', 'external_id'], rows);
}

/** Updates the players that have these external ids on `platform`, and creates the others. */
export async function upsertPlayers(
  transaction: PoolClient,
  platform: Platform,
  players: (Partial<CataloguePlayer> & Pick<CataloguePlayer, 'externalId' | 'name'>)[],
): Promise<void> {
  await lockPlayers(transaction);
  const storedIds = await getPlayerIdsByExternalId(
    transaction,
    platform,
    players.map(player => player.externalId),
  );
  const rows = players.map(player => ({ ...player, id: storedIds.get(player.externalId) ?? randomUUID() }));

  await upsertRows(
    transaction,
    'players',
    ['id'],
    rows.map(({ externalId, ...row }) => row),
  );
  await insertRows(
    transaction,
    'player_external_ids',
    rows
      .filter(row => !storedIds.has(row.externalId))
      .map(row => ({ platform, externalId: row.externalId, playerId: row.id })),
  );
}
