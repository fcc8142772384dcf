import { randomUUID } from 'node:crypto';
import type { Platform } from '@rafters/contracts/linking';
import type { PoolClient } from 'pg';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { queryRows, type Database } from '../../database/query';
import type { CataloguePlayer } from '../../platforms/nflDataSource';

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

/** Updates the players that have these external ids on `platform`, and creates the others. */
export async function upsertPlayers(
  transaction: PoolClient,
  platform: Platform,
  players: (Partial<CataloguePlayer> & Pick<CataloguePlayer, 'externalId' | 'name'>)[],
): Promise<void> {
  await acquireTransactionLock(transaction, 'players');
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
