import { union } from 'es-toolkit';
import type { AssetData, DraftPickData, TransactionData } from '../seasonData';
import type { SleeperDraft, SleeperRoster, SleeperTransaction } from './responses';

const MANAGER_TRANSACTION_TYPES = ['trade', 'waiver', 'free_agent'] as const;

/** `drops` names each player's sender and `adds` the receiver, so any number of teams works. */
function mapAssets({ adds, drops, draft_picks, waiver_budget }: SleeperTransaction): AssetData[] {
  const players = union(Object.keys(adds), Object.keys(drops)).map((playerId): AssetData => ({
    kind: 'player',
    playerId,
    fromTeamId: drops[playerId] ?? null,
    toTeamId: adds[playerId] ?? null,
  }));
  const picks = draft_picks.map((pick): AssetData => ({
    kind: 'pick',
    year: pick.season,
    round: pick.round,
    originalTeamId: pick.roster_id,
    fromTeamId: pick.previous_owner_id,
    toTeamId: pick.owner_id,
  }));
  const budgets = waiver_budget.map(({ amount, sender, receiver }): AssetData => ({
    kind: 'budget',
    amount,
    fromTeamId: sender,
    toTeamId: receiver,
  }));
  return [...players, ...picks, ...budgets];
}

export function mapTransactions(transactions: SleeperTransaction[]): TransactionData[] {
  return transactions
    .filter(transaction => transaction.status === 'complete')
    .map(transaction => ({
      id: transaction.transaction_id,
      type: MANAGER_TRANSACTION_TYPES.find(type => type === transaction.type) ?? 'commissioner',
      week: Math.max(1, transaction.leg),
      executedAt: new Date(transaction.status_updated ?? transaction.created),
      waiverBid: transaction.settings?.waiver_bid ?? null,
      assets: mapAssets(transaction),
    }));
}

export function mapDraftPicks(draft: SleeperDraft, rosters: SleeperRoster[]): DraftPickData[] {
  const isAuction = draft.type === 'auction';
  const findTeamIdBySlot = (slot: number): string | null =>
    draft.slot_to_roster_id[slot] ??
    rosters.find(roster => draft.draft_order[roster.owner_id ?? ''] === slot)?.roster_id ??
    null;

  return draft.picks.flatMap(pick => {
    const slotTeamId = findTeamIdBySlot(pick.draft_slot);
    const teamId = pick.roster_id || slotTeamId;
    if (!teamId) return [];
    return {
      draftId: draft.draft_id,
      pickNumber: pick.pick_no,
      round: pick.round,
      teamId,
      originalTeamId: isAuction ? null : slotTeamId,
      playerId: pick.player_id,
      auctionPrice: isAuction ? (pick.metadata?.amount ?? null) : null,
      isKeeper: pick.is_keeper ?? false,
    };
  });
}
