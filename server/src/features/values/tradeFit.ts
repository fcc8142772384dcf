import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { clamp, groupBy, sumBy, uniq } from 'es-toolkit';

export const TRADE_WINDOW_DAYS = 180;
const TRADE_HALF_LIFE_DAYS = 30;
/** A prior price counts as much as this many leagues' trades. */
const PRIOR_WEIGHT = 20;
/** A more lopsided trade counts as 2 to 1. One league can then move a price by about `ln 2 / PRIOR_WEIGHT`, or 3.5%. */
const MAX_LOG_RATIO = Math.log(2);
const MAX_SWEEP_COUNT = 100;
const CONVERGENCE_TOLERANCE = 0.0001;

export interface PricedAsset {
  /** Null for a pick, whose price is fixed. */
  playerId: string | null;
  /** As of the trade. */
  priorPrice: number;
  fromTeamId: string;
  toTeamId: string;
}

export interface PricedTrade {
  /** The same for all links of one platform league. */
  leagueKey: string;
  ageDays: number;
  assets: PricedAsset[];
}

/** One team's side of a trade. `residual` is the logarithm of received over given value, linearised at the prior prices. */
interface Equation {
  weight: number;
  residual: number;
}

/** The logarithm of a player's price over his prior price, and the equations that contain it. */
interface Variable {
  logRatio: number;
  terms: { equation: Equation; coefficient: number }[];
}

/** Weights one league's `trades` by recency, scaled so that no player's trades weigh more than 1 together. */
function weighLeagueTrades(trades: PricedTrade[]): { assets: PricedAsset[]; weight: number }[] {
  const recentTrades = trades.map(({ assets, ageDays }) => ({
    assets,
    playerIds: assets.flatMap(asset => asset.playerId ?? []),
    recency: 0.5 ** (ageDays / TRADE_HALF_LIFE_DAYS),
  }));
  const totals = new Map<string, number>();
  for (const { playerIds, recency } of recentTrades)
    for (const playerId of playerIds) totals.set(playerId, (totals.get(playerId) ?? 0) + recency);

  return recentTrades.map(({ assets, playerIds, recency }) => ({
    assets,
    weight: recency / Math.max(1, ...playerIds.map(playerId => totals.get(playerId) ?? 0)),
  }));
}

function addTradeEquations(
  variables: Map<string, Variable>,
  assets: PricedAsset[],
  tradeWeight: number,
): void {
  for (const teamId of uniq(assets.map(asset => asset.toTeamId))) {
    const receivedValue = sumBy(assets, asset => (asset.toTeamId === teamId ? asset.priorPrice : 0));
    const givenValue = sumBy(assets, asset => (asset.fromTeamId === teamId ? asset.priorPrice : 0));
    if (receivedValue === 0 || givenValue === 0) continue;

    // Each asset is in two equations: its sender's and its receiver's.
    const equation: Equation = {
      weight: tradeWeight / 2,
      residual: clamp(Math.log(receivedValue / givenValue), -MAX_LOG_RATIO, MAX_LOG_RATIO),
    };
    for (const { playerId, priorPrice, fromTeamId, toTeamId } of assets) {
      if (playerId === null || (toTeamId !== teamId && fromTeamId !== teamId)) continue;
      const variable = variables.get(playerId) ?? { logRatio: 0, terms: [] };
      const coefficient = toTeamId === teamId ? priorPrice / receivedValue : -priorPrice / givenValue;
      variable.terms.push({ equation, coefficient });
      variables.set(playerId, variable);
    }
  }
}

/** One step of coordinate descent. Returns the size of the step. */
function optimizeVariable(variable: Variable): number {
  let gradient = PRIOR_WEIGHT * variable.logRatio;
  let curvature = PRIOR_WEIGHT;
  for (const { equation, coefficient } of variable.terms) {
    gradient += equation.weight * coefficient * equation.residual;
    curvature += equation.weight * coefficient ** 2;
  }
  const step = -gradient / curvature;
  variable.logRatio += step;
  for (const { equation, coefficient } of variable.terms) equation.residual += coefficient * step;
  return Math.abs(step);
}

/**
 * Returns, by player id, the fraction that `trades` pay above the prior price. It minimises
 * `Σ weight × residual² + PRIOR_WEIGHT × Σ logRatio²`.
 */
export async function fitTradePremiums(trades: PricedTrade[]): Promise<Map<string, number>> {
  const variables = new Map<string, Variable>();
  for (const leagueTrades of Object.values(groupBy(trades, trade => trade.leagueKey))) {
    for (const { assets, weight } of weighLeagueTrades(leagueTrades))
      addTradeEquations(variables, assets, weight);
    await yieldToEventLoop();
  }

  for (let sweepIndex = 0; sweepIndex < MAX_SWEEP_COUNT; sweepIndex += 1) {
    const steps = [...variables.values()].map(optimizeVariable);
    if (steps.every(step => step < CONVERGENCE_TOLERANCE)) break;
    await yieldToEventLoop();
  }
  return new Map([...variables].map(([playerId, { logRatio }]) => [playerId, Math.expm1(logRatio)]));
}
