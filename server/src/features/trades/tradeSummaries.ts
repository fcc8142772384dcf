import type { TradedAsset, TradeSummary } from '@rafters/contracts/trades';
import { groupBy } from 'es-toolkit';
import type { Season } from '../leagues/seasonQueries';
import { getSeasonStartMs } from '../values/outlooks';
import type { TradedPlayerValue } from '../values/queries';
import type { Transfer } from './sourceQueries';
import { getPickValueInSeason, type TradeHistory } from './tradeHistory';
import { gradeSides } from './tradeSides';

function valueTransfer(
  { asset, fromTeamId, toTeamId, pointsSince }: Transfer,
  season: Season,
  valuesAtTrade: TradedPlayerValue[],
  { currentValues, newestSeason }: TradeHistory,
): TradedAsset {
  const tradedAsset = { ...asset, fromTeamId, toTeamId, pointsSince, isEstimate: false };
  const playerValueNow = asset.player && (currentValues.get(asset.player.playerId) ?? 0);

  switch (asset.kind) {
    case 'budget':
      return { ...tradedAsset, valueAtTrade: 0, valueNow: 0 };
    case 'pick':
      return {
        ...tradedAsset,
        valueAtTrade: getPickValueInSeason(asset, season),
        valueNow: playerValueNow ?? getPickValueInSeason(asset, newestSeason),
      };
    case 'player': {
      const valuation = valuesAtTrade.find(({ playerId }) => playerId === asset.player.playerId);
      return {
        ...tradedAsset,
        valueAtTrade: valuation?.value ?? null,
        isEstimate: valuation?.isEstimate ?? false,
        valueNow: playerValueNow ?? 0,
      };
    }
  }
}

export function summarizeTrades(history: TradeHistory): TradeSummary[] {
  const valuesByTradeId = groupBy(history.tradedPlayerValues, value => value.transactionId);

  return Object.values(groupBy(history.transfers, transfer => transfer.tradeId)).flatMap(transfers => {
    const [firstTransfer] = transfers;
    const season = history.seasons.find(({ id }) => id === firstTransfer?.seasonId);
    if (!firstTransfer || !season) return [];
    const { tradeId, week, executedAt } = firstTransfer;
    const teams = history.teams.filter(({ seasonId }) => seasonId === season.id).map(({ team }) => team);
    const assets = transfers.map(transfer =>
      valueTransfer(transfer, season, valuesByTradeId[tradeId] ?? [], history),
    );
    return {
      id: tradeId,
      year: season.year,
      week,
      isOffseason: week === 1 && Date.parse(executedAt) < getSeasonStartMs(season.year),
      executedAt,
      haveRostersReset: season.format === 'redraft' && season.status === 'complete',
      sides: gradeSides(teams, assets),
    };
  });
}
