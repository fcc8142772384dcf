import type { TradeSummary } from '@rafters/contracts/trades';
import { describeAssets } from '@rafters/contracts/tradeText';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { Avatar } from '../Avatar/Avatar';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { GradeBadge } from './GradeBadge';
import { describeTradeDate } from './tradeFormat';

interface TradeSidesProps {
  leagueId: string;
  trade: TradeSummary;
}

/** A line for each side, without a card around them. An avatar opens its manager, and the rest opens the trade. */
export function TradeSides({ leagueId, trade }: TradeSidesProps): ReactElement {
  const { openManager, openTrade } = useLeagueLinks(leagueId);
  return (
    <View>
      {trade.sides.map(side => (
        <View key={side.teamId} className="flex-row">
          <Touchable
            aria-label={side.name}
            onPress={() => openManager(side.managerId)}
            className="justify-center py-1.5 pr-2.5"
          >
            <Avatar subject={side} />
          </Touchable>
          <Touchable
            onPress={() => openTrade(trade.id)}
            className="flex-1 flex-row items-center gap-2 py-1.5"
          >
            <View className="flex-1">
              <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
                {side.name} get
              </AppText>
              <AppText variant="row" numberOfLines={3}>
                {describeAssets(side.assets)}
              </AppText>
            </View>
            {side.isGradedAtTrade && (
              <AppText variant="small" color="foregroundMuted" className="text-right">
                At the{'\n'}time
              </AppText>
            )}
            <GradeBadge grade={side.grade} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

interface TradeCardProps extends TradeSidesProps {
  /** Shown on the right of the date. It must not be a control, because that line opens the trade. */
  accessory?: ReactNode;
  footer?: ReactNode;
}

export function TradeCard({ leagueId, trade, accessory, footer }: TradeCardProps): ReactElement {
  const { openTrade } = useLeagueLinks(leagueId);
  return (
    <View className="rounded-card border border-outline bg-card px-3.5 pb-2">
      <Touchable onPress={() => openTrade(trade.id)} className="flex-row items-center gap-2 pb-1.5 pt-3.5">
        <AppText variant="label" color="foregroundMuted" numberOfLines={1} className="flex-1">
          {describeTradeDate(trade)}
        </AppText>
        {accessory}
      </Touchable>
      <TradeSides leagueId={leagueId} trade={trade} />
      {footer ? <View className="pt-1">{footer}</View> : null}
    </View>
  );
}
