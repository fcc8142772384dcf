import type { Message } from '@rafters/contracts/chat';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { MessagePayload } from '../../store/queue/chatSenders';
import type { QueuedWrite } from '../../store/slices/queueSlice';

/** After a pause this long, a sender's next message shows their name and the time again. */
const GROUP_GAP_MINUTES = 5;

export type QueuedMessage = QueuedWrite<MessagePayload>;

/** A row depends only on the messages before it, so that a new message changes no other row. */
export type ChatRow = { key: string } & (
  | { type: 'day'; time: string }
  | { type: 'unread' }
  | { type: 'message'; message: Message; isOwn: boolean; startsGroup: boolean }
  | { type: 'receipt'; sequence: number }
  | { type: 'queued'; write: QueuedMessage }
);

interface ChatContent {
  /** Oldest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  queuedMessages: QueuedMessage[];
  viewerId: string;
  firstUnreadSequence: number | null;
}

function continuesGroup(previous: Message, message: Message): boolean {
  return (
    previous.senderId === message.senderId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < GROUP_GAP_MINUTES
  );
}

export function buildChatRows({
  messages,
  hasOlderMessages,
  queuedMessages,
  viewerId,
  firstUnreadSequence,
}: ChatContent): ChatRow[] {
  const ownMessages = messages.filter(message => message.senderId === viewerId);
  const newestOwnMessage = ownMessages.at(-1);
  const rows: ChatRow[] = [];

  messages.forEach((message, index) => {
    const { id, sequence, sentAt } = message;
    const previous = messages[index - 1];
    // The list anchors its scroll position to the first row, so that row must still exist after an older page loads.
    const startsDay = previous ? !isSameDay(previous.sentAt, sentAt) : !hasOlderMessages;
    const startsUnread = sequence === firstUnreadSequence;
    const startsGroup = !previous || startsDay || startsUnread || !continuesGroup(previous, message);

    if (startsDay) rows.push({ type: 'day', key: `day:${id}`, time: sentAt });
    if (startsUnread) rows.push({ type: 'unread', key: 'unread' });
    rows.push({ type: 'message', key: id, message, isOwn: message.senderId === viewerId, startsGroup });
    if (message === newestOwnMessage && !message.isRemoved)
      rows.push({ type: 'receipt', key: `receipt:${id}`, sequence });
  });

  // A write stays queued until its acknowledgement, which can come long after the stored message.
  const storedClientIds = new Set(ownMessages.map(message => message.clientId));
  for (const write of queuedMessages)
    if (!storedClientIds.has(write.clientId)) rows.push({ type: 'queued', key: write.clientId, write });
  return rows;
}
