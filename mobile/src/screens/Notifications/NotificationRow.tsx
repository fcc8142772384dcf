import type { UserNotification } from '@rafters/contracts/notifications';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { joinDetails } from '../../utils/formatText';
import { formatTimeAgo } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';
import { CATEGORY_APPEARANCES } from './pushCategories';

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { category, title, excerpt, leagueName, createdAt, isRead } = notification;
  const now = useNow();

  return (
    <Row onPress={onPress}>
      <View
        className={clsx(
          'mt-1 h-10 w-10 items-center justify-center self-start rounded-control',
          isRead ? 'bg-cardRaised' : 'bg-primary',
        )}
      >
        <Icon icon={CATEGORY_APPEARANCES[category].icon} color={isRead ? 'primaryText' : 'onPrimary'} />
      </View>
      <View className="flex-1 gap-0.5 py-1">
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {excerpt ? (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        ) : null}
        <AppText variant="caption" color="foregroundMuted" numberOfLines={1}>
          {joinDetails(formatTimeAgo(createdAt, now), leagueName)}
        </AppText>
      </View>
    </Row>
  );
}
