import { sortBy } from 'es-toolkit';
import type { DraftPickData } from '../seasonData';
import { isPlayerId, isTeamId } from './ids';
import type { MflDraftPick, MflLeague, MflSeason } from './responses';

/** Only a pick's comment says where it came from: "[Pick traded from A. Pick traded from B.]", oldest first. */
export function findOriginalTeamId(league: MflLeague, { comments, franchise }: MflDraftPick): string | null {
  if (comments === '') return franchise;
  const [, firstSender] = comments.split(/traded from\s+/i);
  return league.franchises.franchise.find(({ name }) => firstSender?.startsWith(`${name}.`))?.id ?? null;
}

/** A league whose conferences have their own player pools has one draft unit for each. */
function mapDraftUnits({ league, draftUnits }: MflSeason): DraftPickData[] {
  return draftUnits.flatMap(({ unit, draftPick }) =>
    sortBy(draftPick, ['round', 'pick']).map((pick, index) => ({
      draftId: unit,
      pickNumber: index + 1,
      round: pick.round,
      teamId: pick.franchise,
      originalTeamId: findOriginalTeamId(league, pick),
      playerId: pick.player,
      auctionPrice: null,
      isKeeper: false,
    })),
  );
}

/** The transactions list every won auction as `player|price|comment`, which saves the request for `auctionResults`. */
function mapAuctions({ league, transactions }: MflSeason): DraftPickData[] {
  const wonAuctions = transactions.filter(
    row => row.type === 'AUCTION_WON' && isTeamId(league, row.franchise),
  );
  return sortBy(wonAuctions, ['timestamp', 'transaction']).map((row, index) => {
    const [playerId = '', price] = row.transaction.split('|');
    return {
      draftId: 'auction',
      pickNumber: index + 1,
      round: Math.floor(index / league.franchises.franchise.length) + 1,
      teamId: row.franchise,
      originalTeamId: null,
      playerId,
      auctionPrice: Number(price) || 0,
      isKeeper: false,
    };
  });
}

export function mapDraftPicks(season: MflSeason): DraftPickData[] {
  return [...mapDraftUnits(season), ...mapAuctions(season)].filter(
    pick => isPlayerId(pick.playerId) && isTeamId(season.league, pick.teamId),
  );
}
