import type { PoolClient } from 'pg';
import type { Context } from '../../context';
import { insertRows, upsertRows } from '../../database/bulkWrite';
import { acquireTransactionLock } from '../../database/locks';
import { executeStatement } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import type { LeagueChange } from '../../feature';
import { listCareers } from './careers';
import { getWeekKey } from './games';
import { loadLeagueHistory, type LeagueHistory } from './history';
import { announceBrokenRecords } from './records/announcements';
import { calculateRecords, selectRecordHolders } from './records/calculateRecords';
import { loadPlayerCandidates } from './records/playerRecords';
import { findVaultSummary, type VaultSummary } from './records/queries';
import { listHeadToHeadRecords } from './rivalries/headToHead';
import { storeDraftBoards } from './seasons/draftBoards';
import { listManualRecords } from './seasons/manualSeasonQueries';
import { storeSeasonRecaps } from './seasons/recaps';

/** Without the lock, a sync could overwrite the result of a simultaneous edit of a typed-in season. */
export function acquireVaultLock(transaction: PoolClient, leagueId: string): Promise<void> {
  return acquireTransactionLock(transaction, `vault:${leagueId}`);
}

/** Stores the banners, records, all-time table and head-to-head records. `transaction` holds the vault lock. */
export async function storeVault(
  transaction: PoolClient,
  leagueId: string,
  history: LeagueHistory,
): Promise<VaultSummary> {
  const careers = listCareers(history);
  const topTens = calculateRecords({
    history,
    careers,
    playerCandidates: await loadPlayerCandidates(transaction, history),
    manualRecords: await listManualRecords(transaction, leagueId),
  });
  const latestGame = history.games.at(-1);
  const summary = {
    latestWeekKey: latestGame ? getWeekKey(latestGame) : 0,
    banners: history.banners,
    records: selectRecordHolders(topTens),
  };
  const allTimeTable = careers.map(career => career.totals);
  const headToHeadRows = careers.map(career => ({
    leagueId,
    managerId: career.manager.managerId,
    opponents: listHeadToHeadRecords(career, careers),
  }));
  const topTenRows = topTens.map(record => ({ leagueId, ...record }));

  await upsertRows(transaction, 'vault_summaries', ['league_id'], [{ leagueId, allTimeTable, ...summary }]);
  await upsertRows(transaction, 'record_top_tens', ['league_id', 'record_key'], topTenRows);
  await executeStatement(transaction, 'DELETE FROM head_to_head_records WHERE league_id = $1', [leagueId]);
  await insertRows(transaction, 'head_to_head_records', headToHeadRows);
  return summary;
}

export async function recalculateVault(
  context: Context,
  { leagueId, changedSeasonIds, isFirstImport }: LeagueChange,
): Promise<void> {
  if (changedSeasonIds.length === 0) return;
  const previousSummary = await findVaultSummary(context.pool, leagueId);
  const summary = await runInTransaction(context.pool, async transaction => {
    await acquireVaultLock(transaction, leagueId);
    const history = await loadLeagueHistory(transaction, leagueId);
    await storeDraftBoards(transaction, changedSeasonIds);
    await storeSeasonRecaps(transaction, changedSeasonIds, history);
    return storeVault(transaction, leagueId, history);
  });
  if (previousSummary && !isFirstImport)
    await announceBrokenRecords(context, leagueId, previousSummary, summary);
}
