import type { User } from '@rafters/contracts/auth';
import type { Entitlement } from '@rafters/contracts/purchases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glow } from '../../components/Artwork/Glow';
import { Avatar } from '../../components/Avatar/Avatar';
import { SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { formatDate } from '../../utils/formatTime';

function describeEntitlement(entitlement: Entitlement | null): string {
  if (!entitlement) return 'The only ring you can get without winning.';
  const date = formatDate(entitlement.expiresAt, new Date());
  return entitlement.isActive ? `Active until ${date}` : 'Your subscription has ended.';
}

/** Shows the user's own avatar with the ring. */
export function SupporterCard({
  user,
  entitlement,
}: {
  user: User;
  entitlement: Entitlement | null;
}): ReactElement {
  return (
    <SummaryCard tone="gold" className="items-center">
      <Glow centerX={0.5} centerY={0.32} radiusX={0.42} radiusY={0.6} opacity={0.3} color="highlight" />
      <View className="pt-2">
        <Avatar
          subject={{ name: user.displayName ?? '', avatarUrl: user.avatarUrl, isSupporter: true }}
          size={96}
        />
      </View>
      <View className="items-center gap-1">
        <AppText role="heading" variant="figureLarge" color="highlightText" className="text-center uppercase">
          {entitlement?.isActive ? "You're a Supporter" : 'Rafters Supporter'}
        </AppText>
        <AppText variant="control" color="foregroundSecondary" className="text-center">
          {describeEntitlement(entitlement)}
        </AppText>
      </View>
    </SummaryCard>
  );
}
