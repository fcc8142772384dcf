import type { ChatStatus, Message, MessageReactionChange, ReadReceipt } from '@rafters/contracts/chat';
import { replaceUserEntry } from '@rafters/contracts/feedChanges';
import type { Page } from '@rafters/contracts/http';

// These functions change their first argument, an Immer draft. Events can be repeated or arrive out of order.

/** Inserts `message` into `pages`, which are newest first, or replaces it with its removed form. */
export function mergeMessage(pages: Page<Message>[], message: Message): void {
  const page = pages.find(
    ({ items, nextCursor }) => nextCursor === null || items.some(item => item.sequence <= message.sequence),
  );
  // A message older than the loaded pages arrives with its own page.
  if (!page) return;

  const index = page.items.filter(item => item.sequence > message.sequence).length;
  if (page.items[index]?.id !== message.id) page.items.splice(index, 0, message);
  else if (message.isRemoved) page.items[index] = message;
}

export function mergeReaction(
  pages: Page<Message>[],
  { messageId, userId, emoji }: MessageReactionChange,
): void {
  const message = pages.flatMap(page => page.items).find(item => item.id === messageId && !item.isRemoved);
  if (message) message.reactions = replaceUserEntry(message.reactions, userId, emoji && { userId, emoji });
}

export function mergeUnreadMessage(
  status: ChatStatus,
  { sequence, senderId, isRemoved }: Message,
  viewerId: string,
): void {
  const isUnread = !isRemoved && senderId !== viewerId && sequence > (status.readSequences[viewerId] ?? 0);
  const otherMessages = status.unreadMessages.filter(message => message.sequence !== sequence);
  status.unreadMessages = isUnread ? [{ sequence, senderId }, ...otherMessages] : otherMessages;
}

export function mergeReadReceipt(
  status: ChatStatus,
  { userId, sequence }: ReadReceipt,
  viewerId: string,
): void {
  if (sequence <= (status.readSequences[userId] ?? 0)) return;
  status.readSequences[userId] = sequence;
  if (userId === viewerId)
    status.unreadMessages = status.unreadMessages.filter(message => message.sequence > sequence);
}
