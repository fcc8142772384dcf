import type { PoolClient } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import { executeStatement, queryColumn, queryExists, queryRows, type Database } from '../../database/query';
import type { MarketValue } from './marketValue';
import type { DraftResult } from './outlooks';

/** A player's value as known when a trade moved him. */
export interface TradedPlayerValue {
  transactionId: string;
  playerId: string;
  value: number;
  /** True if that week had neither a stored value nor a projection for the player. */
  isEstimate: boolean;
}

/** Returns this week's value by player id. A player without an entry is retired or missing, and worth 0. */
export async function getCurrentValues(database: Database, leagueId: string): Promise<Map<string, number>> {
  const rows = await queryRows<{ playerId: string; value: number }>(
    database,
    'SELECT player_id, value FROM player_values WHERE league_id = $1',
    [leagueId],
  );
  return new Map(rows.map(row => [row.playerId, row.value]));
}

/** Omits each traded player about whom nothing was known at the time. */
export function listTradedPlayerValues(database: Database, leagueId: string): Promise<TradedPlayerValue[]> {
  return queryRows(
    database,
    `SELECT transaction_id, player_id, value, is_estimate
     FROM transactions JOIN traded_player_values ON transaction_id = transactions.id
     WHERE league_id = $1 AND type = 'trade'`,
    [leagueId],
  );
}

export async function replaceCurrentValues(
  transaction: PoolClient,
  leagueId: string,
  values: Map<string, MarketValue>,
): Promise<void> {
  await executeStatement(
    transaction,
    'DELETE FROM player_values WHERE league_id = $1 AND player_id <> ALL($2)',
    [leagueId, [...values.keys()]],
  );
  await upsertRows(
    transaction,
    'player_values',
    ['league_id', 'player_id'],
    [...values].map(([playerId, value]) => ({ leagueId, playerId, ...value })),
  );
}

export function hasValuation(database: Database, leagueId: string): Promise<boolean> {
  return queryExists(database, 'SELECT FROM league_valuations WHERE league_id = $1', [leagueId]);
}

export function listValuedLeagueIds(database: Database): Promise<string[]> {
  return queryColumn(database, 'SELECT league_id FROM league_valuations');
}

/** Returns the picks of a season by player id. Keepers are left out, because their round is a cost and not a price. */
export async function getDraftResults(
  database: Database,
  seasonId: string | null,
): Promise<Map<string, DraftResult>> {
  const rows = await queryRows<DraftResult & { playerId: string }>(
    database,
    `SELECT player_id, round, max(round) OVER draft AS round_count,
       rank() OVER (draft ORDER BY auction_price DESC NULLS LAST, pick_number) AS rank
     FROM draft_picks WHERE season_id = $1 AND NOT is_keeper
     WINDOW draft AS (PARTITION BY external_draft_id)`,
    [seasonId],
  );
  return new Map(rows.map(row => [row.playerId, row]));
}
