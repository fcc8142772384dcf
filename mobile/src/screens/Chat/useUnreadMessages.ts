import type { ChatStatus } from '@rafters/contracts/chat';
import { useCachedChatStatus } from '../../store/api/chatApi';
import { useBlockedUserIds } from '../../store/api/moderationApi';

/** Returns the viewer's unread messages, without those of blocked members. */
export function useUnreadMessages(leagueId: string): ChatStatus['unreadMessages'] {
  const blockedUserIds = useBlockedUserIds();
  const unreadMessages = useCachedChatStatus(leagueId)?.unreadMessages ?? [];
  return unreadMessages.filter(message => !blockedUserIds.has(message.senderId));
}
