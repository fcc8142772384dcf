import type { PushCategory, UserNotification } from '@rafters/contracts/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import type { ColorToken } from '../../theme/colors';
import { joinDetails } from '../../utils/formatText';
import { formatTimeAgo } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';
import { CATEGORY_APPEARANCES } from './pushCategories';

const CATEGORY_COLORS: Record<PushCategory, ColorToken> = {
  trades: 'positive',
  picksReminder: 'highlightText',
  chat: 'primaryText',
  feed: 'foregroundSecondary',
};

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { category, title, excerpt, leagueName, createdAt, isRead } = notification;
  const now = useNow();

  return (
    <Row onPress={onPress}>
      <View className="mt-1 h-10 w-10 items-center justify-center self-start rounded-control bg-cardRaised">
        <Icon icon={CATEGORY_APPEARANCES[category].icon} color={CATEGORY_COLORS[category]} />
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
      {!isRead && <View className="h-2 w-2 rounded-full bg-primary" />}
    </Row>
  );
}
