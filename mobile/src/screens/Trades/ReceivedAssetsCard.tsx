import type { TeamSummary } from '@rafters/contracts/leagues';
import type { Asset } from '@rafters/contracts/trades';
import { describeAssets } from '@rafters/contracts/tradeText';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';

interface ReceivedAssetsCardProps {
  title: string;
  sides: (TeamSummary & { assets: Asset[] })[];
}

/** What each team gets, in full, for a shared image. */
export function ReceivedAssetsCard({ title, sides }: ReceivedAssetsCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="label" color="foregroundMuted">
        {title}
      </AppText>
      {sides.map(side => (
        <View key={side.teamId} className="flex-row items-center gap-2.5">
          <Avatar subject={side} />
          <View className="flex-1">
            <AppText variant="caption" color="foregroundSecondary">
              {side.name} get
            </AppText>
            <AppText variant="row">{describeAssets(side.assets)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
