import type { TeamSummary } from '@rafters/contracts/leagues';
import { calculateTradeResult } from '@rafters/contracts/tradeGrade';
import type { AssetMeasures, TradedAsset, TradeSide } from '@rafters/contracts/trades';
import { orderBy, round, sumBy } from 'es-toolkit';

/** An unknown `valueAtTrade` counts as 0, unless nothing else among `assets` had value. */
function sumMeasures(assets: TradedAsset[]): AssetMeasures {
  const valueAtTrade = sumBy(assets, asset => asset.valueAtTrade ?? 0);
  const isUnknown = valueAtTrade === 0 && assets.some(asset => asset.valueAtTrade === null);
  const pointsSince = sumBy(assets, asset => asset.pointsSince);
  return {
    valueAtTrade: isUnknown ? null : valueAtTrade,
    valueNow: sumBy(assets, asset => asset.valueNow),
    pointsSince: round(pointsSince, 2),
  };
}

function gradeSide(team: TeamSummary, assets: TradedAsset[]): TradeSide {
  const receivedAssets = assets.filter(asset => asset.toTeamId === team.teamId);
  const received = sumMeasures(receivedAssets);
  const given = sumMeasures(assets.filter(asset => asset.fromTeamId === team.teamId));

  const resultNow = calculateTradeResult(received.valueNow, given.valueNow);
  const resultAtTrade =
    received.valueAtTrade === null || given.valueAtTrade === null
      ? null
      : calculateTradeResult(received.valueAtTrade, given.valueAtTrade);
  const isGradedAtTrade = received.valueNow === 0 && given.valueNow === 0 && resultAtTrade !== null;
  const { grade } = isGradedAtTrade ? resultAtTrade : resultNow;

  return {
    ...team,
    ...received,
    assets: orderBy(receivedAssets, ['valueNow', asset => asset.valueAtTrade ?? 0], ['desc']),
    grade,
    isGradedAtTrade,
    results: {
      valueNow: { ...resultNow, grade },
      valueAtTrade: resultAtTrade,
      pointsSince: calculateTradeResult(received.pointsSince, given.pointsSince),
    },
  };
}

/** Returns a graded side for each of `teams` that sent or received one of `assets`, the winner first. */
export function gradeSides(teams: TeamSummary[], assets: TradedAsset[]): TradeSide[] {
  const sides = teams
    .filter(({ teamId }) => assets.some(asset => asset.fromTeamId === teamId || asset.toTeamId === teamId))
    .map(team => gradeSide(team, assets));
  return orderBy(
    sides,
    [side => side.results.valueNow.net, side => side.results.valueAtTrade?.net ?? 0],
    ['desc'],
  );
}
