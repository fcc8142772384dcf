import { partition, sortBy, uniqBy } from 'es-toolkit';
import type { AssetData, DraftPickData, TransactionData } from '../seasonData';
import type { EspnSeason, EspnTransaction, EspnTransactionItem } from './responses';

/** In 2018 the executed row of a trade is its `TRADE_UPHOLD`. A drop without an add is a `ROSTER` row. */
const TRANSACTION_TYPES: Record<string, TransactionData['type']> = {
  TRADE_ACCEPT: 'trade',
  TRADE_UPHOLD: 'trade',
  WAIVER: 'waiver',
  FREEAGENT: 'free_agent',
  ROSTER: 'free_agent',
};

const PLAYER_ITEM_TYPES = ['ADD', 'DROP', 'TRADE'];

/** Free agency is team 0, or -1 in 2018. */
function mapTeamId(teamId: number): string | null {
  return teamId > 0 ? String(teamId) : null;
}

function mapAsset({ year, league }: EspnSeason, item: EspnTransactionItem): AssetData[] {
  const movement = { fromTeamId: mapTeamId(item.fromTeamId), toTeamId: mapTeamId(item.toTeamId) };
  if (item.type === 'DRAFT_TRADE' && item.overallPickNumber > 0) {
    const round = Math.ceil(item.overallPickNumber / league.settings.size);
    return [{ kind: 'pick', year, round, originalTeamId: null, ...movement }];
  }
  if (!item.playerId || !PLAYER_ITEM_TYPES.includes(item.type)) return [];
  return [{ kind: 'player', playerId: item.playerId, ...movement }];
}

function mapTransaction(season: EspnSeason, row: EspnTransaction): TransactionData[] {
  const type = TRANSACTION_TYPES[row.type];
  if (!type || row.status !== 'EXECUTED') return [];

  // Assets are stored by index, and the copies of one transaction need not list them in the same order.
  const items = sortBy(row.items, ['type', 'playerId', 'overallPickNumber']);
  const assets = items.flatMap(item => mapAsset(season, item));
  const details = {
    week: Math.max(1, row.scoringPeriodId),
    executedAt: new Date(row.processDate ?? row.proposedDate),
    waiverBid: type === 'waiver' && row.bidAmount > 0 ? row.bidAmount : null,
  };
  if (type !== 'trade') return [{ ...details, id: row.id, type, assets }];

  // Every row of a trade refers to its proposal. The drops that make room on a roster are not part of the exchange.
  const tradeId = row.relatedTransactionId ?? row.id;
  const [tradedAssets, drops] = partition(assets, asset => asset.toTeamId !== null);
  return [
    { ...details, id: tradeId, type, assets: tradedAssets },
    { ...details, id: `${tradeId}:drops`, type: 'free_agent', assets: drops },
  ];
}

export function mapTransactions(season: EspnSeason): TransactionData[] {
  const transactions = season.transactions
    .flatMap(row => mapTransaction(season, row))
    .filter(transaction => transaction.assets.length > 0);
  const mostCompleteFirst = sortBy(transactions, [transaction => -transaction.assets.length, 'id']);
  return uniqBy(mostCompleteFirst, transaction => transaction.id);
}

export function mapDraftPicks({ league, draftPicks }: EspnSeason): DraftPickData[] {
  const isAuction = league.settings.draftSettings.type === 'AUCTION';
  return draftPicks.map(pick => ({
    draftId: 'draft',
    pickNumber: pick.overallPickNumber,
    round: pick.roundId,
    teamId: pick.teamId,
    originalTeamId: null,
    playerId: pick.playerId,
    auctionPrice: isAuction ? pick.bidAmount : null,
    isKeeper: pick.keeper,
  }));
}
