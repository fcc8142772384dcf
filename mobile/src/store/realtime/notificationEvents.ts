import {
  MAX_NOTIFICATION_COUNT,
  NOTIFICATION_NEW,
  NOTIFICATION_UPDATE,
} from '@rafters/contracts/notifications';
import { notificationsApi } from '../api/notificationsApi';
import type { AppThunk } from '../types';
import { applyLiveUpdate } from './applyLiveUpdate';

const { updateQueryData, invalidateTags } = notificationsApi.util;

export function subscribeToNotificationEvents(): AppThunk {
  return (dispatch, _getState, { socket }) => {
    socket.subscribeToEvent(NOTIFICATION_NEW, notification => {
      const prependNotification = updateQueryData('listNotifications', undefined, list => {
        const otherItems = list.items.filter(item => item.id !== notification.id);
        list.items = [notification, ...otherItems].slice(0, MAX_NOTIFICATION_COUNT);
      });
      dispatch(applyLiveUpdate(prependNotification));
    });
    socket.subscribeToEvent(NOTIFICATION_UPDATE, () => dispatch(invalidateTags(['Notifications'])));
  };
}
