import { calculateTradeResult, type TradeResult } from '@rafters/contracts/tradeGrade';
import type { RosterAsset, ValuedRoster } from '@rafters/contracts/trades';
import { sumBy } from 'es-toolkit';

/** What the user has chosen for one side. It holds ids only, so that a sync updates the values. */
export interface OfferSelection {
  managerId: string | null;
  sentAssetIds: string[];
}

export interface OfferSide {
  team: ValuedRoster;
  sentAssets: RosterAsset[];
  receivedAssets: RosterAsset[];
  /** Null until either side sends something. */
  result: TradeResult | null;
}

function gradeOfferSide(
  team: ValuedRoster,
  sentAssets: RosterAsset[],
  receivedAssets: RosterAsset[],
): OfferSide {
  const sumValues = (assets: RosterAsset[]): number => sumBy(assets, asset => asset.valueNow);
  const isEmpty = sentAssets.length + receivedAssets.length === 0;
  const result = isEmpty ? null : calculateTradeResult(sumValues(receivedAssets), sumValues(sentAssets));
  return { team, sentAssets, receivedAssets, result };
}

/**
 * Returns both graded sides, or none if there are fewer than two `rosters`. A selection whose manager has no roster gets the
 * first roster that the other side does not use.
 */
export function gradeOffer(
  rosters: ValuedRoster[],
  first: OfferSelection,
  second: OfferSelection,
): OfferSide[] {
  function findRoster(managerId: string | null, excludedManagerId?: string | null): ValuedRoster | undefined {
    const candidates = rosters.filter(roster => roster.managerId !== excludedManagerId);
    return candidates.find(roster => roster.managerId === managerId) ?? candidates[0];
  }

  const firstTeam = findRoster(first.managerId, second.managerId);
  const secondTeam = findRoster(second.managerId, firstTeam?.managerId);
  if (!firstTeam || !secondTeam) return [];
  const firstAssets = firstTeam.assets.filter(asset => first.sentAssetIds.includes(asset.id));
  const secondAssets = secondTeam.assets.filter(asset => second.sentAssetIds.includes(asset.id));
  return [
    gradeOfferSide(firstTeam, firstAssets, secondAssets),
    gradeOfferSide(secondTeam, secondAssets, firstAssets),
  ];
}
