import { TRADE_OUTCOMES } from '@rafters/contracts/tradeGrade';
import { maxBy } from 'es-toolkit';
import { formatNumber } from '../../utils/formatNumber';
import type { ScorecardSide } from './Scorecard';

interface Lead {
  name: string;
  net: number;
  /** Rounded down, so that it never reads as the next grade's boundary. */
  percent: number;
}

/** Returns the largest gain that is graded as a win, or undefined if no side has one. */
function findLead(sides: ScorecardSide[]): Lead | undefined {
  const leads = sides.flatMap(({ team, result }) =>
    result && result.net > 0 && TRADE_OUTCOMES[result.grade] === 'win'
      ? { name: team.name, net: result.net, percent: Math.floor((result.net * 100) / result.received) }
      : [],
  );
  return maxBy(leads, lead => lead.net);
}

export function describeValueVerdict(sidesAtTrade: ScorecardSide[], sidesNow: ScorecardSide[]): string {
  const [leadAtTrade, leadNow] = [findLead(sidesAtTrade), findLead(sidesNow)];
  const verdictNow = leadNow ? `${leadNow.name} now lead by ${leadNow.percent}%.` : 'It is even now.';
  if (sidesAtTrade.some(side => side.result === null)) return verdictNow;
  if (!leadAtTrade) return leadNow ? `Even on the day. ${verdictNow}` : 'Even on the day, and still even.';
  if (leadAtTrade.name === leadNow?.name)
    return `${leadNow.name} won it on the day, and now lead by ${leadNow.percent}%.`;
  return `${leadAtTrade.name} won it on the day. ${verdictNow}`;
}

export function describePointsVerdict(sides: ScorecardSide[]): string {
  const lead = findLead(sides);
  return lead
    ? `${lead.name} gained ${formatNumber(lead.net, 1)} starter points before rosters reset.`
    : 'Even in starter points until rosters reset.';
}

export function describeOfferVerdict(sides: ScorecardSide[]): string {
  if (sides.some(side => side.result === null)) return 'Add players or picks to see both grades.';
  const lead = findLead(sides);
  return lead
    ? `${lead.name} win by ${lead.percent}%. Sending ${formatNumber(lead.net)} more would even it out.`
    : 'A fair trade: the sides are within 10%.';
}
