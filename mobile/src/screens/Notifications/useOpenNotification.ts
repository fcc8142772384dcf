import type { UserNotification } from '@rafters/contracts/notifications';
import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsReadMutation } from '../../store/api/notificationsApi';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: UserNotification) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationsReadMutation();

  return ({ id, leagueId, subject, isRead }) => {
    if (!isRead) void markRead({ notificationId: id });
    switch (subject.type) {
      case 'trade':
        return navigation.navigate('TradeDetail', { leagueId, tradeId: subject.id });
      case 'post':
        return navigation.navigate('Post', { leagueId, postId: subject.id });
      case 'reports':
        return navigation.navigate('Reports', { leagueId });
      case 'chat':
        return navigation.navigate('LeagueHome', { leagueId, tabName: 'Chat' });
      case 'pickem':
        return navigation.navigate('LeagueHome', { leagueId, tabName: "Pick'em" });
    }
  };
}
