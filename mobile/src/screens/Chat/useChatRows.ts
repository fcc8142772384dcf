import type { Message } from '@rafters/contracts/chat';
import type { Page } from '@rafters/contracts/http';
import { minBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useBlockedUserIds } from '../../store/api/moderationApi';
import { useViewerId } from '../../store/hooks';
import { MESSAGE_SENDER } from '../../store/queue/chatSenders';
import { useQueuedWrites } from '../../store/queue/queue';
import { buildChatRows, type ChatRow } from './chatRows';
import { useUnreadMessages } from './useUnreadMessages';

/** Returns the rows for the loaded `pages` and the queued messages, without those of blocked members. */
export function useChatRows(leagueId: string, pages: Page<Message>[] | undefined): ChatRow[] {
  const viewerId = useViewerId();
  const blockedUserIds = useBlockedUserIds();
  const queuedMessages = useQueuedWrites(MESSAGE_SENDER, leagueId);
  const unreadMessages = useUnreadMessages(leagueId);
  // Fixed when the chat opens, so that the divider stays after its messages are marked as read.
  const [firstUnreadSequence] = useState(
    () => minBy(unreadMessages, message => message.sequence)?.sequence ?? null,
  );

  return useMemo(() => {
    const messages = (pages ?? [])
      .flatMap(page => page.items)
      .filter(message => !blockedUserIds.has(message.senderId))
      .reverse();
    const hasOlderMessages = Boolean(pages?.at(-1)?.nextCursor);
    return buildChatRows({ messages, hasOlderMessages, queuedMessages, viewerId, firstUnreadSequence });
  }, [pages, blockedUserIds, queuedMessages, viewerId, firstUnreadSequence]);
}
