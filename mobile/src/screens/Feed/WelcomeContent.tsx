import type { League } from '@rafters/contracts/leagues';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Artwork/Logo';
import { Button } from '../../components/Button/Button';
import { InviteSheet } from '../../components/Sheet/InviteSheet';
import { AppText } from '../../components/Text/AppText';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

export function WelcomeContent({ league }: { league: League }): ReactElement {
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  return (
    <View>
      <View className="gap-3">
        <View className="flex-row items-center gap-2">
          <Logo size={52} />
          <View className="flex-1">
            <AppText variant="heading">{league.name} is on Rafters</AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {joinDetails(
                formatCount(league.seasons.length, 'season'),
                formatCount(league.managers.length, 'manager'),
              )}
            </AppText>
          </View>
        </View>
        <AppText color="foregroundSecondary">
          New trades, weekly awards and broken records land here on their own. The trash talk is up to you.
        </AppText>
        <View className="flex-row">
          <Button
            size="small"
            label="Invite your league"
            icon={UserPlus}
            onPress={() => setIsInviteOpen(true)}
          />
        </View>
      </View>
      <InviteSheet league={league} isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </View>
  );
}
