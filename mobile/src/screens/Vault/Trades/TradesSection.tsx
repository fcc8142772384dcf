import type { League } from '@rafters/contracts/leagues';
import type { VaultTrades } from '@rafters/contracts/vault';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { SummaryCard } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { TradeCard, TradeSides } from '../../../components/Trade/TradeCard';
import { joinDetails } from '../../../utils/formatText';
import { PinTradeSheet } from './PinTradeSheet';

export function TradesSection({ league, trades }: { league: League; trades: VaultTrades }): ReactElement {
  const { pinned, suggested } = trades;
  // The edited pin outlasts `isEditing`, so that the sheet keeps its content while it closes.
  const [editedPin, setEditedPin] = useState<{ tradeId: string; savedTitle: string | undefined }>();
  const [isEditing, setIsEditing] = useState(false);
  const isCommissioner = league.role === 'commissioner';

  function editPin(tradeId: string, savedTitle?: string): void {
    setEditedPin({ tradeId, savedTitle });
    setIsEditing(true);
  }

  if (pinned.length + suggested.length === 0)
    return (
      <EmptyState
        icon={ArrowLeftRight}
        title="No trades yet"
        message="The biggest deals in your league's history will be kept here."
      />
    );

  return (
    <>
      {pinned.map(({ title, trade }) => (
        <SummaryCard key={trade.id} tone="gold">
          <View className="flex-row items-start gap-2">
            <View className="flex-1 gap-1">
              <View className="flex-row items-center gap-1.5">
                <Icon icon={Pin} size={13} color="highlightText" />
                <AppText variant="label" color="highlightText">
                  {joinDetails(trade.year, trade.isOffseason ? 'Offseason' : `Week ${trade.week}`)}
                </AppText>
              </View>
              <AppText role="heading" variant="heading">
                {title || 'Pinned trade'}
              </AppText>
            </View>
            {isCommissioner && (
              <IconButton icon={Pencil} label="Edit pin" onPress={() => editPin(trade.id, title)} />
            )}
          </View>
          <TradeSides leagueId={league.id} trade={trade} />
        </SummaryCard>
      ))}
      {suggested.length > 0 && <SectionLabel>Biggest trades, by value at the time</SectionLabel>}
      {suggested.map(trade => (
        <TradeCard
          key={trade.id}
          leagueId={league.id}
          trade={trade}
          footer={
            isCommissioner && (
              <View className="items-start pb-1.5">
                <Button
                  size="small"
                  variant="secondary"
                  icon={Pin}
                  label="Pin to the Vault"
                  onPress={() => editPin(trade.id)}
                />
              </View>
            )
          }
        />
      ))}
      {editedPin && (
        <PinTradeSheet
          leagueId={league.id}
          {...editedPin}
          isOpen={isEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
