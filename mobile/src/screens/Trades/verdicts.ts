import { TRADE_OUTCOMES, type TradeResult } from '@rafters/contracts/tradeGrade';
import { maxBy } from 'es-toolkit';
import { formatNumber } from '../../utils/formatNumber';
import type { ScorecardSide } from './Scorecard';

interface Lead extends TradeResult {
  name: string;
}

/** Returns the largest gain, or undefined if every side is graded as even. */
function findLead(sides: ScorecardSide[]): Lead | undefined {
  const results = sides.flatMap(({ team, result }) => (result?.net ? { name: team.name, ...result } : []));
  const isEven = results.every(result => TRADE_OUTCOMES[result.grade] === 'even');
  return isEven ? undefined : maxBy(results, result => result.net);
}

/** A percentage, rounded down so that it never reads as the next grade's boundary; the net value if nothing was given. */
function formatMargin({ net, received, given }: Lead): string {
  return given > 0 ? `${Math.floor((net * 100) / received)}%` : formatNumber(net);
}

export function describeValueVerdict(sidesAtTrade: ScorecardSide[], sidesNow: ScorecardSide[]): string {
  const [leadAtTrade, leadNow] = [findLead(sidesAtTrade), findLead(sidesNow)];
  const verdictNow = leadNow ? `${leadNow.name} now lead by ${formatMargin(leadNow)}.` : 'It is even now.';
  if (sidesAtTrade.some(side => side.result === null)) return verdictNow;
  if (!leadAtTrade) return leadNow ? `Even on the day. ${verdictNow}` : 'Even on the day, and still even.';
  if (leadAtTrade.name === leadNow?.name)
    return `${leadNow.name} won it on the day, and now lead by ${formatMargin(leadNow)}.`;
  return `${leadAtTrade.name} won it on the day. ${verdictNow}`;
}

export function describePointsVerdict(sides: ScorecardSide[]): string {
  const lead = findLead(sides);
  return lead
    ? `${lead.name} gained ${formatNumber(lead.net, 1)} points that season.`
    : 'Even in points that season.';
}

export function describeOfferVerdict(sides: ScorecardSide[]): string {
  if (sides.some(side => side.result === null)) return 'Add players or picks to see both grades.';
  const lead = findLead(sides);
  return lead
    ? `${lead.name} win by ${formatMargin(lead)}. Add ${formatNumber(lead.net)} to even it out.`
    : 'A fair trade: the sides are within 10%.';
}
