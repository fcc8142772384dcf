import { meanBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateMarket } from '../../../../test/fakes/generator/simulateMarket';
import { fitTradePremiums } from './tradeFit';

const PLAYER_IDS = range(100).map(String);

function createSwap(first, second, { leagueKey = 'absurd', ageDays = 0 } = {}) {
  const assets = [
    { ...first, fromTeamId: 'a', toTeamId: 'b' },
    { ...second, fromTeamId: 'b', toTeamId: 'a' },
  ];
  return { leagueKey, ageDays, assets };
}

/** Returns the mean relative error of the fitted prices. */
async function measurePriceError(tradeCount) {
  const { players, trades } = simulateMarket(PLAYER_IDS, tradeCount);
  const premiums = await fitTradePremiums(trades);
  return meanBy(players, ({ playerId, priorPrice, trueValue }) =>
    Math.abs((priorPrice * (1 + (premiums.get(playerId) ?? 0))) / trueValue - 1),
  );
}

/** Returns the largest relative price change that `addedTrades` cause. */
async function measureLargestChange(trades, addedTrades) {
  const before = await fitTradePremiums(trades);
  const after = await fitTradePremiums([...trades, ...addedTrades]);
  return Math.max(
    ...[...after].map(([playerId, premium]) =>
      Math.abs((1 + premium) / (1 + (before.get(playerId) ?? 0)) - 1),
    ),
  );
}

test('moves closer to the true values with more trades', async () => {
  const errors = await Promise.all([0, 200, 2000, 10_000].map(measurePriceError));

  expect(errors).toEqual(errors.toSorted((first, second) => second - first));
  expect(errors.at(-1)).toBeLessThan(errors[0] / 3);
});

test('moves no price by more than 5% for one league that repeats an absurd trade 100 times', async () => {
  const swap = createSwap({ playerId: 'star', priorPrice: 10_000 }, { playerId: 'backup', priorPrice: 1 });

  expect(await measureLargestChange([], Array(100).fill(swap))).toBeLessThan(0.05);
});

test("moves no price in a market by more than 5% for one league's 100 arbitrary trades", async () => {
  const { players, trades } = simulateMarket(PLAYER_IDS, 400);
  const swapArbitrary = fc
    .uniqueArray(fc.constantFrom(...players), { minLength: 2, maxLength: 2 })
    .map(([first, second]) => createSwap(first, second));

  await fc.assert(
    fc.asyncProperty(fc.array(swapArbitrary, { minLength: 100, maxLength: 100 }), async swaps => {
      expect(await measureLargestChange(trades, swaps)).toBeLessThan(0.05);
    }),
    { numRuns: 20 },
  );
});

test('weights a recent trade more than an old one', async () => {
  const player = { playerId: 'p', priorPrice: 2000 };

  const premiums = await fitTradePremiums([
    createSwap(player, { playerId: null, priorPrice: 4000 }, { leagueKey: 'recent', ageDays: 1 }),
    createSwap(player, { playerId: null, priorPrice: 1000 }, { leagueKey: 'old', ageDays: 90 }),
  ]);

  expect(premiums.get('p')).toBeGreaterThan(0.02);
});

test('prices a player at the pick that many leagues trade him for', async () => {
  const trades = range(2000).map(index =>
    createSwap(
      { playerId: 'p', priorPrice: 2000 },
      { playerId: null, priorPrice: 3000 },
      { leagueKey: String(index) },
    ),
  );

  expect((await fitTradePremiums(trades)).get('p')).toBeCloseTo(0.5, 1);
});
