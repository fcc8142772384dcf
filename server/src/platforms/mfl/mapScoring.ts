import { sumScoringWeights, type ScoringWeight } from '../scoringWeights';
import type { MflRule, MflRuleGroup } from './responses';
import { COUNTED_STATS, GAME_BONUSES, SAMPLED_STATS } from './scoringEvents';

interface ScoringRule {
  events: string[];
  minimum: number;
  maximum: number;
  /** For each unit of the event's value. */
  unitPoints: number;
  /** Once, if the event's value is in the range. */
  flatPoints: number;
}

/** `points` is `*.04` for each unit, `1/10` for each 10 units, or `3` once. `range` can start below 0, as in `-50-999`. */
function parseRule({ event, range, points }: MflRule): ScoringRule {
  const [, minimum, maximum] = /^(-?[\d.]+)-(-?[\d.]+)$/.exec(range) ?? [];
  const [amount = 0, unitCount = 1] = points.replace('*', '').split('/').map(Number);
  const isPerUnit = /[*/]/.test(points);
  const value = Number.isFinite(amount / unitCount) ? amount / unitCount : 0;
  return {
    events: event.split('+'),
    minimum: Number(minimum),
    maximum: Number(maximum),
    unitPoints: isPerUnit ? value : 0,
    flatPoints: isPerUnit ? 0 : value,
  };
}

export function mapScoring(ruleGroups: MflRuleGroup[]): Record<string, number> {
  /** The rules of all groups that contain the position add up. */
  function listRules(position: string, event: string, value: number): ScoringRule[] {
    return ruleGroups
      .filter(group => group.positions.split('|').includes(position))
      .flatMap(group => group.rule.map(parseRule))
      .filter(rule => rule.events.includes(event) && rule.minimum <= value && value <= rule.maximum);
  }

  const weights: ScoringWeight[] = [];
  for (const [position, event, statName, typicalValue = 1] of COUNTED_STATS) {
    for (const rule of listRules(position, event, typicalValue)) weights.push([statName, rule.unitPoints]);
  }
  for (const [position, event, statName, value] of GAME_BONUSES) {
    for (const rule of listRules(position, event, value)) weights.push([statName, rule.flatPoints]);
  }
  for (const [position, event, statName, value] of SAMPLED_STATS) {
    for (const rule of listRules(position, event, value))
      weights.push([statName, rule.flatPoints + rule.unitPoints * value]);
  }

  // A receiver's reception is the base, and other positions get the difference as a bonus.
  for (const position of ['RB', 'TE']) {
    const statName = `bonus_rec_${position.toLowerCase()}`;
    for (const rule of listRules(position, 'CC', 1)) weights.push([statName, rule.unitPoints]);
    for (const rule of listRules('WR', 'CC', 1)) weights.push([statName, -rule.unitPoints]);
  }
  return sumScoringWeights(weights);
}
