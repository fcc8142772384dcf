import {
  CHAT_MESSAGE,
  CHAT_REACTION,
  CHAT_REMOVAL,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessageReactionChange,
  type MessageRequest,
} from '@rafters/contracts/chat';
import type { Page } from '@rafters/contracts/http';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/apiError';
import { attachImage } from '../images/images';
import { signImage } from '../images/imageUrls';
import { eraseImage } from '../images/queries';
import type { LeagueAccess } from '../leagues/access';
import { assertCanRemove } from '../moderation/permissions';
import { listTradesByIds } from '../trades/queries';
import { eraseMessageNotifications, notifyOfMessage } from './chatNotifications';
import {
  eraseMessageContent,
  findMessage,
  findOwnMessage,
  insertMessage,
  listMessages,
  type StoredMessage,
} from './messageQueries';
import { saveReaction } from './reactionQueries';

function toMessage(context: Context, message: StoredMessage): Message {
  return { ...message, image: signImage(context, message.image) };
}

/** Returns the messages before `cursor`, newest first. */
export async function getMessagePage(
  context: Context,
  leagueId: string,
  cursor?: number,
): Promise<Page<Message>> {
  const messages = await listMessages(context.pool, leagueId, cursor, MESSAGE_PAGE_SIZE + 1);
  const items = messages.slice(0, MESSAGE_PAGE_SIZE).map(message => toMessage(context, message));
  return { items, nextCursor: messages.length > items.length ? String(items.at(-1)?.sequence) : null };
}

async function storeMessage(
  { pool, clock }: Context,
  access: LeagueAccess,
  { clientId, body, imageUrl, tradeId = null }: MessageRequest,
): Promise<StoredMessage> {
  if (tradeId) {
    const [trade] = await listTradesByIds(pool, access.leagueId, [tradeId]);
    requireFound(trade, 'trade');
  }
  const imageId = await attachImage(pool, access, imageUrl);
  return insertMessage(pool, access, { clientId, body, imageId, tradeId }, clock.getNow());
}

/** Stores and broadcasts a message. A repeated `clientId` returns the stored message and does nothing else. */
export async function sendMessage(
  context: Context,
  access: LeagueAccess,
  request: MessageRequest,
): Promise<Message> {
  const existingMessage = await findOwnMessage(context.pool, access, request.clientId);
  if (existingMessage) return toMessage(context, existingMessage);

  try {
    const message = toMessage(context, await storeMessage(context, access, request));
    context.realtime.emitToLeague(access.leagueId, CHAT_MESSAGE, message);
    await notifyOfMessage(context, message);
    return message;
  } catch (error) {
    // A concurrent attempt with the same clientId committed first.
    if (isConstraintViolation(error, 'messages_one_per_client_id'))
      return sendMessage(context, access, request);
    throw error;
  }
}

/** Erases a message's content, its image and the notifications that quote it. Repeating it succeeds. */
export async function removeMessage(
  context: Context,
  access: LeagueAccess,
  messageId: string,
): Promise<void> {
  const { pool, clock, realtime } = context;
  const message = requireFound(await findMessage(pool, access.leagueId, messageId), 'message');
  assertCanRemove(access, message.senderId);
  if (message.isRemoved) return;

  await runInTransaction(pool, async transaction => {
    await eraseImage(transaction, message.image?.id ?? null);
    await eraseMessageContent(transaction, message, clock.getNow());
  });
  const removedMessage = { ...message, body: '', image: null, trade: null, reactions: [], isRemoved: true };
  realtime.emitToLeague(access.leagueId, CHAT_REMOVAL, removedMessage);
  await eraseMessageNotifications(context, removedMessage);
}

/** Replaces the user's reaction to a message, or removes it if `emoji` is null. */
export async function reactToMessage(
  { pool, realtime }: Context,
  change: MessageReactionChange,
): Promise<void> {
  const message = requireFound(await findMessage(pool, change.leagueId, change.messageId), 'message');
  if (message.isRemoved) throw new ApiError(409, 'content_removed', 'That message was removed.');
  await saveReaction(pool, change);
  realtime.emitToLeague(change.leagueId, CHAT_REACTION, change);
}
