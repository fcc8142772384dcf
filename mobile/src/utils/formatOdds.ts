/** Formats `odds` from 0 to 1. Only exactly 0 and 1, which mean certainty, read "0%" and "100%". */
export function formatOdds(odds: number): string {
  if (odds > 0 && odds < 0.01) return '<1%';
  if (odds > 0.99 && odds < 1) return '>99%';
  return `${Math.round(odds * 100)}%`;
}
