import { clamp, groupBy } from 'es-toolkit';
import { upsertRows } from '../../database/bulkWrite';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { NflWeek } from '../../platforms/nflDataSource';
import type { ProjectionSource } from '../players/nflQueries';
import { calculateMarketValues } from './marketValue';
import { getSeasonStartMs, hasProjection, listPlayerOutlooks, type Evidence } from './outlooks';

export interface TradedPlayer extends NflWeek {
  transactionId: string;
  playerId: string;
  executedAt: string;
}

/** Returns the traded players whose value at the trade is missing or an estimate. An offseason trade has week 0. */
export async function listUnsettledTradedPlayers(
  database: Database,
  leagueId: string,
): Promise<TradedPlayer[]> {
  const rows = await queryRows<TradedPlayer>(
    database,
    `SELECT DISTINCT transaction_id, player_id, year, week, executed_at
     FROM transactions
     JOIN seasons ON seasons.id = season_id
     JOIN transaction_assets ON transaction_id = transactions.id
     LEFT JOIN traded_player_values USING (transaction_id, player_id)
     WHERE transactions.league_id = $1 AND type = 'trade' AND kind = 'player' AND is_estimate IS NOT FALSE`,
    [leagueId],
  );
  return rows.map(row => {
    const isOffseason = row.week === 1 && Date.parse(row.executedAt) < getSeasonStartMs(row.year);
    return isOffseason ? { ...row, week: 0 } : row;
  });
}

/** Gives each trade of the week after the last valuation the values that the app showed when it was made. */
export async function copyCurrentValuesToNewTrades(database: Database, leagueId: string): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO traded_player_values (transaction_id, player_id, value, prior_price, is_estimate)
     SELECT transaction_id, player_id, value, prior_price, false
     FROM league_valuations
     JOIN transactions USING (league_id)
     JOIN transaction_assets ON transaction_id = transactions.id
     JOIN player_values USING (league_id, player_id)
     WHERE league_id = $1 AND type = 'trade' AND executed_at BETWEEN calculated_at AND calculated_at + interval '7 days'
     ON CONFLICT DO NOTHING`,
    [leagueId],
  );
}

/** Values one season's `tradedPlayers` from the part of `evidence` that preceded each trade, and from its week's projections. */
export async function storeTradedPlayerValues(
  database: Database,
  evidence: Evidence,
  tradedPlayers: TradedPlayer[],
  projections: ProjectionSource,
): Promise<void> {
  const { year, lastFinalWeek } = evidence.season;
  const seasonProjections = await projections.findSeasonProjections(year);
  const isAfterProjections = ({ executedAt }: TradedPlayer): boolean =>
    seasonProjections !== null && seasonProjections.modifiedAt <= executedAt;

  const playersByEvidence = groupBy(tradedPlayers, player => `${player.week}:${isAfterProjections(player)}`);

  const rows: object[] = [];
  for (const players of Object.values(playersByEvidence)) {
    const [firstPlayer] = players as [TradedPlayer];
    const weekEvidence: Evidence = {
      ...evidence,
      season: { ...evidence.season, lastFinalWeek: clamp(firstPlayer.week - 1, 0, lastFinalWeek) },
      weekProjections: await projections.findWeekProjections(firstPlayer),
      seasonProjections: isAfterProjections(firstPlayer) ? seasonProjections : null,
    };
    const values = calculateMarketValues(listPlayerOutlooks(weekEvidence), weekEvidence.season);
    for (const { transactionId, playerId } of players) {
      const value = values.get(playerId);
      if (value)
        rows.push({ transactionId, playerId, ...value, isEstimate: !hasProjection(weekEvidence, playerId) });
    }
  }
  await upsertRows(database, 'traded_player_values', ['transaction_id', 'player_id'], rows);
}
