import type { LedgerEntry } from '@rafters/contracts/managers';
import type { RosterMove, TraderTotal, TradeSummary, TransactionListQuery } from '@rafters/contracts/trades';
import { queryColumn, queryRows, type Database } from '../../database/query';

/** Returns the league's trades among `tradeIds`, newest first. Unknown ids are left out. */
export function listTradesByIds(
  database: Database,
  leagueId: string,
  tradeIds: string[],
): Promise<TradeSummary[]> {
  return queryColumn(
    database,
    'SELECT summary FROM trades WHERE league_id = $1 AND id = ANY($2) ORDER BY executed_at DESC, id DESC',
    [leagueId, tradeIds],
  );
}

/** Returns the trades that moved the player or the pick that he was drafted with, newest first. */
export function listPlayerTrades(
  database: Database,
  leagueId: string,
  playerId: string,
): Promise<TradeSummary[]> {
  return queryColumn(
    database,
    'SELECT summary FROM trades WHERE league_id = $1 AND $2 = ANY(player_ids) ORDER BY executed_at DESC, id DESC',
    [leagueId, playerId],
  );
}

/** Returns up to `rowLimit` trades older than the one with the id `cursor`, newest first. */
export function listTrades(
  database: Database,
  leagueId: string,
  { year, managerId, cursor }: TransactionListQuery,
  rowLimit: number,
): Promise<TradeSummary[]> {
  return queryColumn(
    database,
    `SELECT summary FROM trades
     WHERE league_id = $1
       AND ($2::integer IS NULL OR year = $2)
       AND ($3::uuid IS NULL OR $3 = ANY(manager_ids))
       AND ($4::uuid IS NULL OR (executed_at, id) < (SELECT executed_at, id FROM trades WHERE league_id = $1 AND id = $4))
     ORDER BY executed_at DESC, id DESC
     LIMIT $5`,
    [leagueId, year, managerId, cursor, rowLimit],
  );
}

export function listTraderTotals(
  database: Database,
  leagueId: string,
  year?: number,
): Promise<TraderTotal[]> {
  return queryRows(
    database,
    `SELECT manager_id, sum(net_value_now) AS net_value FROM trade_sides
     WHERE league_id = $1 AND ($2::integer IS NULL OR year = $2)
     GROUP BY manager_id
     ORDER BY net_value DESC, manager_id`,
    [leagueId, year],
  );
}

/** Returns the manager's side of each trade, the largest net value now first. */
export function listLedgerEntries(
  database: Database,
  leagueId: string,
  managerId: string,
): Promise<LedgerEntry[]> {
  return queryColumn(
    database,
    `SELECT ledger_entry FROM trade_sides WHERE league_id = $1 AND manager_id = (SELECT resolve_manager_id($2))
     ORDER BY net_value_now DESC, year DESC, trade_id`,
    [leagueId, managerId],
  );
}

/** Like `listTrades`, for the other transactions that moved a player. */
export function listRosterMoves(
  database: Database,
  leagueId: string,
  { year, managerId, cursor }: TransactionListQuery,
  rowLimit: number,
): Promise<RosterMove[]> {
  return queryRows(
    database,
    `SELECT id, type, executed_at, waiver_bid,
       (SELECT coalesce(json_agg(json_build_object(
          'player', (SELECT summary FROM player_summaries WHERE player_id = assets.player_id),
          'fromManagerId', (SELECT manager_id FROM teams WHERE id = from_team_id),
          'toManagerId', (SELECT manager_id FROM teams WHERE id = to_team_id)
        ) ORDER BY to_team_id IS NULL, asset_index), '[]')
        FROM transaction_assets AS assets WHERE transaction_id = transactions.id AND kind = 'player') AS players
     FROM transactions
     WHERE league_id = $1 AND type <> 'trade'
       AND ($2::integer IS NULL OR season_id = (SELECT id FROM seasons WHERE league_id = $1 AND year = $2))
       AND ($3::uuid IS NULL OR (
         SELECT bool_or(ARRAY[from_team_id, to_team_id] && ARRAY(SELECT id FROM teams WHERE manager_id = $3))
         FROM transaction_assets WHERE transaction_id = transactions.id))
       AND ($4::uuid IS NULL OR (executed_at, id) < (SELECT executed_at, id FROM transactions WHERE league_id = $1 AND id = $4))
     ORDER BY executed_at DESC, id DESC
     LIMIT $5`,
    [leagueId, year, managerId, cursor, rowLimit],
  );
}

/** Returns the JSON of each `ValuedRoster`, by team name. */
export function listSerializedRosters(database: Database, leagueId: string): Promise<string[]> {
  return queryColumn(
    database,
    'SELECT roster_json FROM valued_rosters JOIN teams ON teams.id = team_id WHERE league_id = $1 ORDER BY name, id',
    [leagueId],
  );
}
