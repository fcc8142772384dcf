import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PoolClient } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import { executeStatement } from '../../database/query';
import { buildPlayerTable, type TableSources } from './playerTable';
import { listRosters } from './queries';
import { calculateSeasonStats } from './seasonStats';

const compressText = promisify(gzip);

/** Stores what the Stats tab and Player Career read for one season. Unchanged rows are not written. */
export async function storeSeasonStats(
  transaction: PoolClient,
  seasonId: string,
  sources: TableSources,
): Promise<void> {
  const { points } = sources.season;
  const stats = calculateSeasonStats(sources.season);
  await executeStatement(
    transaction,
    'DELETE FROM player_seasons WHERE season_id = $1 AND player_id <> ALL($2)',
    [seasonId, [...points.keys()]],
  );
  await upsertRows(
    transaction,
    'player_seasons',
    ['season_id', 'player_id'],
    [...points].map(([playerId, weeklyPoints]) => ({
      seasonId,
      playerId,
      weeklyPoints,
      ...stats.getPlayerStats(playerId),
    })),
  );

  const table = buildPlayerTable(sources, stats, await listRosters(transaction, seasonId));
  await executeStatement(
    transaction,
    `INSERT INTO player_tables (season_id, gzipped_json) VALUES ($1, $2)
     ON CONFLICT (season_id) DO UPDATE SET gzipped_json = $2 WHERE player_tables.gzipped_json <> $2`,
    [seasonId, await compressText(JSON.stringify(table))],
  );
}
