import type { TradeSummary } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { TradeSides } from '../../components/Trade/TradeCard';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatDate } from '../../utils/formatTime';

interface SharedTradeCardProps {
  leagueId: string;
  trade: TradeSummary;
  onLongPress?: () => void;
}

export function SharedTradeCard({ leagueId, trade, onLongPress }: SharedTradeCardProps): ReactElement {
  const { openTrade } = useLeagueLinks(leagueId);
  return (
    <View className="self-stretch rounded-[18px] border border-outline bg-card px-3 pb-1.5">
      <Touchable onPress={() => openTrade(trade.id)} onLongPress={onLongPress} className="pb-1.5 pt-3">
        <AppText variant="label" color="primaryText">
          Trade · {formatDate(trade.executedAt, new Date())}
        </AppText>
      </Touchable>
      <TradeSides leagueId={leagueId} trade={trade} />
    </View>
  );
}
