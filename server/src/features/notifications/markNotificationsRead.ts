import { NOTIFICATION_UPDATE } from '@rafters/contracts/notifications';
import type { Context } from '../../context';
import { updateNotificationsToRead } from './queries';

/** Marks one notification as read on all of the user's devices, or every notification without `notificationId`. */
export async function markNotificationsRead(
  { pool, realtime }: Context,
  userId: string,
  notificationId?: string,
): Promise<void> {
  const changedCount = await updateNotificationsToRead(pool, userId, notificationId);
  if (changedCount > 0) realtime.emitToUser(userId, NOTIFICATION_UPDATE, {});
}
