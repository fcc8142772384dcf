import { queryRows, type Database } from '../../database/query';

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
