import type { User } from '@rafters/contracts/auth';
import type { Entitlement } from '@rafters/contracts/purchases';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Glow } from '../../components/Artwork/Glow';
import { Avatar } from '../../components/Avatar/Avatar';
import { SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { formatDate } from '../../utils/formatTime';

const TALL_WINDOW_HEIGHT = 780;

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
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <SummaryCard tone="gold" className="items-center">
      <Glow centerX={0.5} centerY={0.32} radiusX={0.42} radiusY={0.6} opacity={0.3} color="highlight" />
      <View className={isTall ? 'pb-2 pt-10' : 'pb-0 pt-0'}>
        <Avatar
          subject={{ name: user.displayName ?? '', avatarUrl: user.avatarUrl, isSupporter: true }}
          size={isTall ? 132 : 72}
        />
      </View>
      <View className={clsx('items-center gap-1', isTall ? 'pb-7' : 'pb-0')}>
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
