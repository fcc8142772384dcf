import type { LedgerEntry } from '@rafters/contracts/managers';
import type { TradeSide, TradeSummary, ValuedRoster } from '@rafters/contracts/trades';
import { describeAssets } from '@rafters/contracts/tradeText';
import { sumBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { executeStatement } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { lockAgainstDeletion } from '../leagues/leagueLock';
import { findLastDraftSize, listRosterPlayers } from './sourceQueries';
import { loadTradeHistory } from './tradeHistory';
import { summarizeTrades } from './tradeSummaries';
import { valueRosters } from './valuedRosters';

function toTradeRow(leagueId: string, trade: TradeSummary): object {
  const { id, year, executedAt, sides } = trade;
  return {
    id,
    leagueId,
    year,
    executedAt,
    totalValueAtTrade: sumBy(sides, side => side.valueAtTrade ?? 0),
    managerIds: sides.map(side => side.managerId),
    playerIds: sides.flatMap(side => side.assets).flatMap(asset => asset.player?.playerId ?? []),
    summary: trade,
  };
}

function toSideRow(leagueId: string, { id: tradeId, year, sides }: TradeSummary, side: TradeSide): object {
  const { teamId, managerId, assets, isGradedAtTrade, results } = side;
  const partnerNames = sides.filter(other => other !== side).map(other => other.name);
  const assetNames = describeAssets(assets);
  return {
    tradeId,
    teamId,
    leagueId,
    year,
    managerId,
    netValueNow: results.valueNow.net,
    netPointsSince: results.pointsSince.net,
    ledgerEntry: { tradeId, year, assetNames, partnerNames, isGradedAtTrade, results } satisfies LedgerEntry,
  };
}

async function storeTrades(transaction: PoolClient, leagueId: string, trades: TradeSummary[]): Promise<void> {
  const tradeRows = trades.map(trade => toTradeRow(leagueId, trade));
  const sideRows = trades.flatMap(trade => trade.sides.map(side => toSideRow(leagueId, trade, side)));
  await upsertRows(transaction, 'trades', ['id'], tradeRows);
  await upsertRows(transaction, 'trade_sides', ['trade_id', 'team_id'], sideRows);
}

async function storeRosters(
  transaction: PoolClient,
  leagueId: string,
  rosters: ValuedRoster[],
): Promise<void> {
  const rows = rosters.map(roster => ({
    teamId: roster.teamId,
    leagueId,
    rosterJson: JSON.stringify(roster),
  }));
  await executeStatement(
    transaction,
    'DELETE FROM valued_rosters WHERE league_id = $1 AND team_id <> ALL($2)',
    [leagueId, rows.map(row => row.teamId)],
  );
  await upsertRows(transaction, 'valued_rosters', ['team_id'], rows);
}

/** Grades every trade of the league and values its rosters, from the stored market values. */
export function gradeLeagueTrades({ pool }: Context, leagueId: string): Promise<void> {
  return runInTransaction(pool, async transaction => {
    // A sync and the valuation job can overlap. With the lock, whichever writes last has also read last.
    await acquireTransactionLock(transaction, `trades:${leagueId}`);
    await lockAgainstDeletion(transaction, leagueId);
    const history = await loadTradeHistory(transaction, leagueId);
    if (!history) return;
    await storeTrades(transaction, leagueId, summarizeTrades(history));

    const rosterPlayers = await listRosterPlayers(transaction, history.newestSeason.id);
    const lastDraft = await findLastDraftSize(transaction, leagueId);
    await storeRosters(transaction, leagueId, valueRosters(history, rosterPlayers, lastDraft));
  });
}
