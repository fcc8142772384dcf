import type { VaultTrades } from '@rafters/contracts/vault';
import { executeStatement, queryExists, queryRow, type Database } from '../../../database/query';

const SUGGESTION_COUNT = 5;

export function getVaultTrades(database: Database, leagueId: string): Promise<VaultTrades> {
  return queryRow(
    database,
    `SELECT
       to_json(ARRAY(
         SELECT json_build_object('title', title, 'trade', summary)
         FROM pinned_trades JOIN trades ON trades.id = trade_id
         WHERE pinned_trades.league_id = $1 ORDER BY executed_at DESC, id
       )) AS pinned,
       to_json(ARRAY(
         SELECT summary FROM trades
         WHERE league_id = $1 AND id NOT IN (SELECT trade_id FROM pinned_trades WHERE league_id = $1)
         ORDER BY total_value_at_trade DESC, id LIMIT $2
       )) AS suggested`,
    [leagueId, SUGGESTION_COUNT],
  );
}

export function hasTrade(database: Database, leagueId: string, tradeId: string): Promise<boolean> {
  return queryExists(
    database,
    "SELECT FROM transactions WHERE league_id = $1 AND id = $2 AND type = 'trade'",
    [leagueId, tradeId],
  );
}

export async function deletePinnedTrade(
  database: Database,
  leagueId: string,
  tradeId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM pinned_trades WHERE league_id = $1 AND trade_id = $2', [
    leagueId,
    tradeId,
  ]);
}
