import { minBy, range } from 'es-toolkit';
import type { PricedTrade } from '../../../server/src/features/values/tradeFit';
import { createRandom } from './random';

const TRADES_PER_LEAGUE = 20;
/** How many players a manager looks at to balance a trade. */
const CANDIDATE_COUNT = 80;

/** Simulates trades that are roughly fair at each player's `trueValue`. His `priorPrice` is up to 30% off. */
export function simulateMarket(playerIds: string[], tradeCount: number) {
  const random = createRandom('market');
  const players = playerIds.map(playerId => {
    const trueValue = 500 * 15 ** random.drawFloat();
    return { playerId, trueValue, priorPrice: Math.round(trueValue * random.drawFloat(0.7, 1.3)) };
  });

  const trades = range(tradeCount).map((index): PricedTrade => {
    const [soldPlayer, extraPlayer, ...candidates] = new Set(
      range(CANDIDATE_COUNT).map(() => random.drawItem(players)),
    );
    const price = soldPlayer.trueValue * random.drawFloat(0.9, 1.1);
    const isTwoForOne = extraPlayer.trueValue < price / 2;
    const remainder = isTwoForOne ? price - extraPlayer.trueValue : price;
    const mainPlayer = minBy(candidates, candidate => Math.abs(candidate.trueValue - remainder))!;
    const toAsset = ({ playerId, priorPrice }, fromTeamId, toTeamId) => ({
      playerId,
      priorPrice,
      fromTeamId,
      toTeamId,
    });
    return {
      leagueKey: String(Math.floor(index / TRADES_PER_LEAGUE)),
      ageDays: random.drawInteger(0, 60),
      assets: [
        toAsset(soldPlayer, 'seller', 'buyer'),
        ...(isTwoForOne ? [mainPlayer, extraPlayer] : [mainPlayer]).map(player =>
          toAsset(player, 'buyer', 'seller'),
        ),
      ],
    };
  });
  return { players, trades };
}
