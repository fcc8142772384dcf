import type { Position } from '@rafters/contracts/football';
import type { LeagueFormat } from '@rafters/contracts/linking';
import { MAX_PLAYER_VALUE } from '@rafters/contracts/players';
import { clamp } from 'es-toolkit';
import type { Market } from '../../platforms/nflDataSource';
import { calculatePor, findReplacementPlayers, type LineupSettings } from '../players/replacement';
import { getAgeFactor } from './curves';

const TRADE_PRICE_WEIGHT = 0.75;

/** A lead at these positions rarely lasts, and free agents replace them, so managers pay little for it. */
const POSITION_FACTORS: Partial<Record<Position, number>> = { K: 0.1, DEF: 0.15, DL: 0.3, LB: 0.3, DB: 0.3 };

interface FormatParameters {
  /** The width of the POR curve's bend around replacement level, as a fraction of the best POR. */
  curveSoftness: number;
  /** The weight of the draft value in the prior price halves after this many weeks. */
  draftHalfLifeWeeks: number;
  /** The fraction of a player's value that remains after each week of an absence. */
  absenceFactor: number;
}

const REDRAFT_PARAMETERS: FormatParameters = {
  curveSoftness: 0.15,
  draftHalfLifeWeeks: 5,
  absenceFactor: 0.85,
};
const DYNASTY_PARAMETERS: FormatParameters = {
  curveSoftness: 0.35,
  draftHalfLifeWeeks: 17,
  absenceFactor: 0.98,
};

export interface ValuationSettings extends LineupSettings {
  format: LeagueFormat;
  lastFinalWeek: number;
}

export interface PlayerOutlook {
  playerId: string;
  position: Position;
  age: number | null;
  /** Null without any game or projection. */
  projectedPoints: number | null;
  /** What drafts paid for the player, on the scale of values. */
  draftValue: number | null;
  absentWeekCount: number;
  /** See `fitTradePremiums`. */
  premium: number;
}

export interface MarketValue {
  value: number;
  /** The trade price without the player's premium. */
  priorPrice: number;
}

export function getMarket({
  format,
  rosterSlots,
}: Pick<ValuationSettings, 'format' | 'rosterSlots'>): Market {
  const baseMarket = format === 'dynasty' ? 'dynasty' : 'redraft';
  const isSuperflex = rosterSlots.filter(slot => slot.positions.includes('QB')).length > 1;
  return isSuperflex ? `${baseMarket}_superflex` : baseMarket;
}

function getParameters(format: LeagueFormat): FormatParameters {
  return format === 'dynasty' ? DYNASTY_PARAMETERS : REDRAFT_PARAMETERS;
}

/** Softplus: close to `input` well above 0, and positive below it. */
function applySoftplus(input: number): number {
  return Math.log1p(Math.exp(input));
}

function blendValues(first: number, second: number, firstWeight: number): number {
  return firstWeight * first + (1 - firstWeight) * second;
}

function toStoredValue(value: number): number {
  return clamp(Math.round(value), 1, MAX_PLAYER_VALUE);
}

/** Returns the value of each projected player's POR, by player id. The best one gets `MAX_PLAYER_VALUE`. */
function calculatePorValues(outlooks: PlayerOutlook[], settings: ValuationSettings): Map<string, number> {
  const players = outlooks.flatMap(({ playerId, position, age, projectedPoints }) =>
    projectedPoints === null ? [] : { playerId, position, age, pointsPerGame: projectedPoints },
  );
  const replacements = findReplacementPlayers(players, settings);
  const bestPor = Math.max(1, ...players.map(player => calculatePor(player, replacements)));
  const bendWidth = bestPor * getParameters(settings.format).curveSoftness;

  const scores = players.map(player => {
    const ageFactor = settings.format === 'dynasty' ? getAgeFactor(player.position, player.age) : 1;
    const curvedPor = applySoftplus(calculatePor(player, replacements) / bendWidth);
    return {
      playerId: player.playerId,
      score: curvedPor * ageFactor * (POSITION_FACTORS[player.position] ?? 1),
    };
  });
  const bestScore = Math.max(...scores.map(({ score }) => score));
  return new Map(scores.map(({ playerId, score }) => [playerId, (MAX_PLAYER_VALUE * score) / bestScore]));
}

/** Returns values by player id. A player with neither projected points nor a draft value gets none. */
export function calculateMarketValues(
  outlooks: PlayerOutlook[],
  settings: ValuationSettings,
): Map<string, MarketValue> {
  const { draftHalfLifeWeeks, absenceFactor } = getParameters(settings.format);
  const draftWeight = 0.5 ** (settings.lastFinalWeek / draftHalfLifeWeeks);
  const porValues = calculatePorValues(outlooks, settings);

  const values = new Map<string, MarketValue>();
  for (const { playerId, draftValue, absentWeekCount, premium } of outlooks) {
    const porValue = porValues.get(playerId) ?? draftValue;
    if (porValue === null) continue;
    const priorPrice = blendValues(draftValue ?? porValue, porValue, draftWeight);
    const value = blendValues(priorPrice * (1 + premium), porValue, TRADE_PRICE_WEIGHT);
    const availability = absenceFactor ** absentWeekCount;
    values.set(playerId, {
      value: toStoredValue(value * availability),
      priorPrice: toStoredValue(priorPrice * availability),
    });
  }
  return values;
}
