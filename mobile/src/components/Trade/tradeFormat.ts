import type { TradeBasis, TradeSummary } from '@rafters/contracts/trades';
import { format } from 'date-fns/format';
import type { ColorToken } from '../../theme/colors';
import { formatSignedNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

/** Returns "Oct 28, 2026 · Week 8", in the phone's time zone. */
export function describeTradeDate({ executedAt, week, isOffseason }: TradeSummary): string {
  return joinDetails(format(executedAt, 'MMM d, yyyy'), isOffseason ? 'Offseason' : `Week ${week}`);
}

export function getNetColor(net: number | null): ColorToken {
  if (!net) return 'foregroundSecondary';
  return net > 0 ? 'positive' : 'negative';
}

export function formatNet(net: number | null, basis: TradeBasis): string {
  return formatSignedNumber(net, basis === 'pointsSince' ? 1 : 0);
}
