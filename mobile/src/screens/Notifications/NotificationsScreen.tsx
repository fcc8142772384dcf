import type { UserNotification } from '@rafters/contracts/notifications';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SectionLabel } from '../../components/Text/SectionLabel';
import {
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
} from '../../store/api/notificationsApi';
import { useResultToast } from '../../store/useResultToast';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

function NotificationSection({
  title,
  items,
}: {
  title: string;
  items: UserNotification[];
}): ReactElement | null {
  const openNotification = useOpenNotification();
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {items.map(item => (
          <NotificationRow key={item.id} notification={item} onPress={() => openNotification(item)} />
        ))}
      </ListCard>
    </>
  );
}

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useListNotificationsQuery();
  const refreshControl = useRefreshControl(query);
  const [markRead] = useMarkNotificationsReadMutation();
  const showResult = useResultToast();
  const [readItems, unreadItems] = partition(query.currentData?.items ?? [], item => item.isRead);

  const header = (
    <Header title="Notifications">
      {unreadItems.length > 0 && (
        <IconButton icon={CheckCheck} label="Mark all as read" onPress={() => showResult(markRead({}))} />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            <NotificationSection title="New" items={unreadItems} />
            <NotificationSection title="Earlier" items={readItems} />
            {items.length === 0 && (
              <EmptyState
                icon={Bell}
                title="You're all caught up"
                message="Trades, pick reminders, messages and posts from your leagues show up here."
                action={{
                  label: 'Notification settings',
                  variant: 'secondary',
                  onPress: () => navigation.navigate('Settings', {}),
                }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
