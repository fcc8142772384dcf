import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { useListNotificationsQuery } from '../../store/api/notificationsApi';

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useListNotificationsQuery().data?.items.filter(item => !item.isRead).length ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
