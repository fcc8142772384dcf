import { hash } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { AssetData, TransactionData } from '../seasonData';
import { getWeekAt } from './calendar';
import { isPlayerId, isTeamId } from './ids';
import { findOriginalTeamId } from './mapDrafts';
import type { MflSeason, MflTransaction } from './responses';

type Movement = Pick<AssetData, 'fromTeamId' | 'toTeamId'>;
type TransactionContent = Pick<TransactionData, 'type' | 'assets' | 'waiverBid'>;

/** The round and the pick of `DP_2_5` are zero-based. */
function mapCurrentDraftPick(
  season: MflSeason,
  [roundIndex, pickIndex]: string[],
  movement: Movement,
): AssetData {
  const round = Number(roundIndex) + 1;
  const teamIds = [movement.fromTeamId, movement.toTeamId];
  const unit = season.draftUnits.find(({ draftPick }) =>
    draftPick.some(pick => teamIds.includes(pick.franchise)),
  );
  const draftPick = unit?.draftPick.find(pick => pick.round === round && pick.pick === Number(pickIndex) + 1);
  const originalTeamId = (draftPick && findOriginalTeamId(season.league, draftPick)) || null;
  return { kind: 'pick', year: season.year, round, originalTeamId, ...movement };
}

/** `itemList` is comma-terminated: player ids, `FP_0005_2018_2` (team, year, round), `DP_2_5` and `BB_10` (waiver budget). */
function mapAssets(season: MflSeason, itemList: string, movement: Movement): AssetData[] {
  return itemList.split(',').flatMap((item): AssetData | [] => {
    const [prefix, ...fields] = item.split('_');
    if (prefix === 'DP') return mapCurrentDraftPick(season, fields, movement);
    if (prefix === 'BB') return { kind: 'budget', amount: Number(fields[0]), ...movement };
    if (prefix === 'FP') {
      const [originalTeamId = null, year, round] = fields;
      return { kind: 'pick', year: Number(year), round: Number(round), originalTeamId, ...movement };
    }
    return isPlayerId(item) ? { kind: 'player', playerId: item, ...movement } : [];
  });
}

/** Returns null for the types that move no player between teams, and for pending and unknown ones. */
function mapContent(season: MflSeason, row: MflTransaction): TransactionContent | null {
  const { franchise, franchise2 } = row;
  const fields = row.transaction.split('|');
  const mapRosterMoves = (added = '', dropped = ''): AssetData[] => [
    ...mapAssets(season, added, { fromTeamId: null, toTeamId: franchise }),
    ...mapAssets(season, dropped, { fromTeamId: franchise, toTeamId: null }),
  ];

  switch (row.type) {
    case 'TRADE':
      return {
        type: 'trade',
        waiverBid: null,
        assets: [
          ...mapAssets(season, row.franchise1_gave_up, { fromTeamId: franchise, toTeamId: franchise2 }),
          ...mapAssets(season, row.franchise2_gave_up, { fromTeamId: franchise2, toTeamId: franchise }),
        ],
      };
    case 'WAIVER':
      return { type: 'waiver', waiverBid: null, assets: mapRosterMoves(row.added, row.dropped) };
    case 'BBID_WAIVER':
      return {
        type: 'waiver',
        waiverBid: Number(fields[1]) || 0,
        assets: mapRosterMoves(fields[0], fields[2]),
      };
    case 'FREE_AGENT':
      return { type: 'free_agent', waiverBid: null, assets: mapRosterMoves(fields[0], fields[1]) };
    case 'LOAD_ROSTERS':
      return { type: 'commissioner', waiverBid: null, assets: mapRosterMoves(fields[0], fields[1]) };
    default:
      return null;
  }
}

/** A transaction has no id, so it is identified by its content. */
function getTransactionId(row: MflTransaction): string {
  const content = [
    row.type,
    row.franchise,
    row.transaction,
    row.added,
    row.dropped,
    row.franchise1_gave_up,
    row.franchise2_gave_up,
  ];
  return `${row.timestamp}:${hash('sha256', content.join('/')).slice(0, 12)}`;
}

/** Oldest first. */
export function mapTransactions(season: MflSeason): TransactionData[] {
  const rows = season.transactions.filter(row => isTeamId(season.league, row.franchise));
  return sortBy(rows, ['timestamp']).flatMap(row => {
    const content = mapContent(season, row);
    if (!content?.assets.length) return [];
    const executedAt = new Date(row.timestamp * 1000);
    return { ...content, id: getTransactionId(row), week: getWeekAt(season.year, executedAt), executedAt };
  });
}
