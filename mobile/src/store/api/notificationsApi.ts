import type { ItemList } from '@rafters/contracts/http';
import type { NotificationReadRequest, PushPref, UserNotification } from '@rafters/contracts/notifications';
import { api } from './api';

export const notificationsApi = api.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
  endpoints: build => ({
    listNotifications: build.query<ItemList<UserNotification>, void>({
      query: () => ({ url: '/notifications' }),
      // Leaving a league deletes its notifications.
      providesTags: ['Notifications', 'LeagueList'],
    }),
    markNotificationsRead: build.mutation<void, NotificationReadRequest>({
      query: body => ({ url: '/notifications/reads', method: 'POST', body }),
      onQueryStarted({ notificationId }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData('listNotifications', undefined, ({ items }) => {
            for (const item of items) if (!notificationId || item.id === notificationId) item.isRead = true;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    getPushPref: build.query<PushPref, void>({ query: () => ({ url: '/me/push-pref' }) }),
    updatePushPref: build.mutation<PushPref, Partial<PushPref>>({
      query: body => ({ url: '/me/push-pref', method: 'PATCH', body }),
      onQueryStarted(change, { dispatch, queryFulfilled }) {
        const applyChange = notificationsApi.util.updateQueryData('getPushPref', undefined, pushPref => {
          Object.assign(pushPref, change);
        });
        const patch = dispatch(applyChange);
        // Applied again on success, because the screen's own refetch may have overwritten the patch.
        queryFulfilled.then(() => dispatch(applyChange), patch.undo);
      },
    }),
  }),
});

export const {
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetPushPrefQuery,
  useUpdatePushPrefMutation,
} = notificationsApi;
