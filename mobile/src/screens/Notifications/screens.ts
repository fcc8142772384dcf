import { NotificationsScreen } from './NotificationsScreen';

export const NOTIFICATIONS_SCREENS = { Notifications: NotificationsScreen };
