import { uniqBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import { upsertRows } from '../../database/bulkWrite';
import { queryRows } from '../../database/query';
import type { AssetData, DraftPickData, TransactionData } from '../../platforms/seasonData';
import type { SeasonIds } from './seasonIds';

function toAssetColumns(ids: SeasonIds, asset: AssetData): object {
  const pick = asset.kind === 'pick' ? asset : null;
  return {
    kind: asset.kind,
    fromTeamId: ids.findTeamId(asset.fromTeamId),
    toTeamId: ids.findTeamId(asset.toTeamId),
    playerId: asset.kind === 'player' ? ids.getPlayerId(asset.playerId) : null,
    pickYear: pick?.year ?? null,
    pickRound: pick?.round ?? null,
    pickOriginalTeamId: ids.findTeamId(pick?.originalTeamId ?? null),
    budgetAmount: asset.kind === 'budget' ? asset.amount : null,
  };
}

export async function storeTransactions(
  client: PoolClient,
  ids: SeasonIds,
  reportedTransactions: TransactionData[],
): Promise<void> {
  const { leagueId, seasonId } = ids;
  const transactions = uniqBy(reportedTransactions, transaction => transaction.id);
  const rows = transactions.map(({ id, assets, ...columns }) => ({
    ...columns,
    leagueId,
    seasonId,
    externalId: id,
  }));
  await upsertRows(client, 'transactions', ['season_id', 'external_id'], rows);

  const storedRows = await queryRows<{ id: string; externalId: string }>(
    client,
    'SELECT id, external_id FROM transactions WHERE season_id = $1',
    [seasonId],
  );
  const transactionIds = new Map(storedRows.map(row => [row.externalId, row.id]));
  const assetRows = transactions.flatMap(({ id, assets }) =>
    assets.map((asset, assetIndex) => ({
      transactionId: transactionIds.get(id),
      assetIndex,
      ...toAssetColumns(ids, asset),
    })),
  );
  await upsertRows(client, 'transaction_assets', ['transaction_id', 'asset_index'], assetRows);
}

export async function storeDraftPicks(
  client: PoolClient,
  ids: SeasonIds,
  picks: DraftPickData[],
): Promise<void> {
  const rows = picks.map(({ draftId, ...pick }) => ({
    ...pick,
    seasonId: ids.seasonId,
    externalDraftId: draftId,
    teamId: ids.findTeamId(pick.teamId),
    originalTeamId: ids.findTeamId(pick.originalTeamId),
    playerId: ids.getPlayerId(pick.playerId),
  }));
  await upsertRows(
    client,
    'draft_picks',
    ['season_id', 'external_draft_id', 'pick_number'],
    rows.filter(row => row.teamId !== null),
  );
}
