import type { LeagueFormat } from '@rafters/contracts/linking';
import { subDays } from 'date-fns/subDays';
import { chunk, isNotNil } from 'es-toolkit';
import type { PoolClient } from 'pg';
import { insertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { executeStatement, queryColumn, queryRows, type Database } from '../../database/query';
import type { Market } from '../../platforms/nflDataSource';
import { getPickValue } from './pickValues';
import { fitTradePremiums, TRADE_WINDOW_DAYS, type PricedAsset, type PricedTrade } from './tradeFit';

const LEAGUES_PER_QUERY = 50;

interface StoredAsset extends Omit<PricedAsset, 'priorPrice'> {
  priorPrice: number | null;
  round: number | null;
  yearsAhead: number | null;
}

interface StoredTrade extends Omit<PricedTrade, 'assets'> {
  /** The same for all links of one platform league. */
  tradeKey: string;
  format: LeagueFormat;
  assets: StoredAsset[];
}

export function listMarketLeagueIds(database: Database, market: Market): Promise<string[]> {
  return queryColumn(
    database,
    'SELECT league_id FROM league_valuations WHERE market = $1 ORDER BY league_id',
    [market],
  );
}

function listRecentTrades(database: Database, leagueIds: string[], now: Date): Promise<StoredTrade[]> {
  return queryRows(
    database,
    `SELECT concat_ws(':', platform, external_season_id) AS league_key,
       concat_ws(':', platform, external_season_id, year, external_id) AS trade_key,
       format, greatest(0, extract(day FROM $2 - executed_at)) AS age_days,
       (SELECT coalesce(json_agg(json_build_object(
          'playerId', player_id, 'fromTeamId', from_team_id, 'toTeamId', to_team_id,
          'priorPrice', prior_price, 'round', pick_round, 'yearsAhead', pick_year - year - 1)), '[]')
        FROM transaction_assets LEFT JOIN traded_player_values USING (transaction_id, player_id)
        WHERE transaction_id = transactions.id AND kind <> 'budget') AS assets
     FROM transactions
     JOIN seasons ON seasons.id = season_id
     JOIN platform_connections ON platform_connections.id = connection_id
     WHERE transactions.league_id = ANY($1) AND type = 'trade' AND executed_at > $3`,
    [leagueIds, now, subDays(now, TRADE_WINDOW_DAYS)],
  );
}

/** Returns null for a player who had no value at the time. */
function priceAsset(asset: StoredAsset, format: LeagueFormat): PricedAsset | null {
  const { playerId, fromTeamId, toTeamId, round, yearsAhead } = asset;
  const priorPrice =
    round === null ? asset.priorPrice : getPickValue({ format, round, yearsAhead: yearsAhead ?? 0 });
  return priorPrice === null ? null : { playerId, fromTeamId, toTeamId, priorPrice };
}

/** Returns the recent trades of `market` whose assets all have a price, each once however often its league is linked. */
async function listPricedTrades(database: Database, market: Market, now: Date): Promise<PricedTrade[]> {
  const leagueIds = await listMarketLeagueIds(database, market);
  const tradesByKey = new Map<string, PricedTrade>();
  for (const batch of chunk(leagueIds, LEAGUES_PER_QUERY)) {
    for (const { tradeKey, leagueKey, ageDays, format, ...trade } of await listRecentTrades(
      database,
      batch,
      now,
    )) {
      const assets = trade.assets.map(asset => priceAsset(asset, format));
      if (assets.every(isNotNil)) tradesByKey.set(tradeKey, { leagueKey, ageDays, assets });
    }
  }
  return [...tradesByKey.values()];
}

/** Fits and stores the premiums of `market`. */
export async function refitTradePremiums(transaction: PoolClient, market: Market, now: Date): Promise<void> {
  await acquireTransactionLock(transaction, `premiums:${market}`);
  const premiums = await fitTradePremiums(await listPricedTrades(transaction, market, now));
  await executeStatement(transaction, 'DELETE FROM trade_premiums WHERE market = $1', [market]);
  await insertRows(
    transaction,
    'trade_premiums',
    [...premiums].map(([playerId, premium]) => ({ market, playerId, premium })),
  );
}

/** Returns the stored premiums by player id. */
export async function getTradePremiums(database: Database, market: Market): Promise<Map<string, number>> {
  const rows = await queryRows<{ playerId: string; premium: number }>(
    database,
    'SELECT player_id, premium FROM trade_premiums WHERE market = $1',
    [market],
  );
  return new Map(rows.map(row => [row.playerId, row.premium]));
}
