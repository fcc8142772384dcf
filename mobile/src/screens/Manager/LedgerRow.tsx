import type { LedgerEntry } from '@rafters/contracts/managers';
import type { TradeBasis } from '@rafters/contracts/trades';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { GradeBadge } from '../../components/Trade/GradeBadge';
import { formatNet, getNetColor } from '../../components/Trade/tradeFormat';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { joinDetails } from '../../utils/formatText';

interface LedgerRowProps {
  leagueId: string;
  entry: LedgerEntry;
  basis: TradeBasis;
  /** The first and last rows draw the ends of the card. */
  isFirst: boolean;
  isLast: boolean;
}

export function LedgerRow({ leagueId, entry, basis, isFirst, isLast }: LedgerRowProps): ReactElement {
  const { openTrade } = useLeagueLinks(leagueId);
  const result = entry.results[basis];
  const net = result?.net ?? null;
  return (
    <View
      className={clsx(
        'mx-4 overflow-hidden border-x border-outline bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <View className={clsx(isLast && '-mb-px')}>
        <Row onPress={() => openTrade(entry.tradeId)}>
          <GradeBadge grade={result?.grade} />
          <RowText
            title={entry.assetNames}
            subtitle={joinDetails(entry.year, `from ${entry.partnerNames.join(', ')}`)}
          />
          {basis === 'valueNow' && entry.isGradedAtTrade && (
            <AppText variant="small" color="foregroundMuted" className="text-right">
              Graded at{'\n'}the time
            </AppText>
          )}
          <AppText testID="ledger-net" variant="figure" color={getNetColor(net)}>
            {formatNet(net, basis)}
          </AppText>
        </Row>
      </View>
    </View>
  );
}
