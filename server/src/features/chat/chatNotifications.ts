import type { ChatParticipant, Message } from '@rafters/contracts/chat';
import type { Context } from '../../context';
import { markNotificationsRead } from '../notifications/markNotificationsRead';
import { eraseNotifications, getNotificationId, notifyMembers } from '../notifications/notifyMembers';
import { listReaderIds } from './readQueries';

/** A member has one chat notification for each league, about its newest message. */
const CHAT_TOPIC = { category: 'chat', subject: { type: 'chat' } } as const;

function describeMessage({ trade, image }: Message): string {
  if (trade) return 'shared a trade';
  return image ? 'sent a photo' : 'sent a message';
}

export function markChatNotificationRead(
  context: Context,
  { leagueId, userId }: ChatParticipant,
): Promise<void> {
  return markNotificationsRead(context, userId, getNotificationId({ leagueId, ...CHAT_TOPIC }));
}

export async function notifyOfMessage(context: Context, message: Message): Promise<void> {
  const { leagueId, sequence, senderId, body } = message;
  await notifyMembers(context, [
    { leagueId, ...CHAT_TOPIC, actorUserId: senderId, title: describeMessage(message), excerpt: body },
  ]);
  // A member with the chat open can read the message before its notification is stored.
  const readerIds = await listReaderIds(context.pool, leagueId, sequence);
  await Promise.all(readerIds.map(userId => markChatNotificationRead(context, { leagueId, userId })));
}

export function eraseMessageNotifications(context: Context, { leagueId, senderId }: Message): Promise<void> {
  return eraseNotifications(context, { leagueId, subject: CHAT_TOPIC.subject, actorUserId: senderId });
}
