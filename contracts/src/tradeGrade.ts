export const TRADE_GRADES = ['A+', 'A', 'B', 'C', 'D', 'F'] as const;
export type TradeGrade = (typeof TRADE_GRADES)[number];

export type TradeOutcome = 'win' | 'even' | 'loss';

export const TRADE_OUTCOMES: Record<TradeGrade, TradeOutcome> = {
  'A+': 'win',
  A: 'win',
  B: 'win',
  C: 'even',
  D: 'loss',
  F: 'loss',
};

/** What one side of a trade received and gave, in market value or in points. */
export interface TradeResult {
  received: number;
  given: number;
  net: number;
  grade: TradeGrade;
}

/** Compares `net / largerTotal` with each boundary by multiplication, which is exact for integers. */
function calculateGrade(net: number, largerTotal: number): TradeGrade {
  if (largerTotal === 0) return 'C';
  if (net * 100 >= largerTotal * 30) return 'A+';
  if (net * 100 >= largerTotal * 20) return 'A';
  if (net * 100 >= largerTotal * 10) return 'B';
  if (net * 100 > largerTotal * -10) return 'C';
  if (net * 100 > largerTotal * -20) return 'D';
  return 'F';
}

/** Grades one side. `received` and `given` are rounded to hundredths; point totals can be negative. */
export function calculateTradeResult(received: number, given: number): TradeResult {
  const receivedHundredths = Math.round(received * 100);
  const givenHundredths = Math.round(given * 100);
  const netHundredths = receivedHundredths - givenHundredths;
  return {
    received: receivedHundredths / 100,
    given: givenHundredths / 100,
    net: netHundredths / 100,
    grade: calculateGrade(netHundredths, Math.max(Math.abs(receivedHundredths), Math.abs(givenHundredths))),
  };
}
