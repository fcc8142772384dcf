import type { LedgerEntry } from '@rafters/contracts/managers';
import { TRADE_OUTCOMES } from '@rafters/contracts/tradeGrade';
import type { TradeBasis } from '@rafters/contracts/trades';
import { countBy, orderBy, round, sumBy } from 'es-toolkit';
import type { Stat } from '../../components/Layout/StatColumns';
import { formatNet, getNetColor } from '../../components/Trade/tradeFormat';

/** Returns the largest gain first, and trades without a result on `basis` last. */
export function sortLedger(entries: LedgerEntry[], basis: TradeBasis): LedgerEntry[] {
  return orderBy(entries, [entry => entry.results[basis]?.net ?? -Infinity], ['desc']);
}

export function listLedgerStats(entries: LedgerEntry[], basis: TradeBasis): Stat[] {
  const results = entries.flatMap(entry => entry.results[basis] ?? []);
  const { win = 0, loss = 0 } = countBy(results, result => TRADE_OUTCOMES[result.grade]);
  const net = round(
    sumBy(results, result => result.net),
    2,
  );
  return [
    { label: 'Wins', value: String(win) },
    { label: 'Losses', value: String(loss) },
    {
      label: basis === 'pointsSince' ? 'Net points' : 'Net value',
      value: formatNet(net, basis),
      color: getNetColor(net),
    },
  ];
}
