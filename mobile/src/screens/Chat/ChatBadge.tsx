import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { CountBadge } from '../../components/Feedback/CountBadge';
import { useGetChatStatusQuery } from '../../store/api/chatApi';
import { useBlockedUserIds } from '../../store/api/moderationApi';

export function ChatBadge({ league }: { league: League }): ReactElement {
  const unreadMessages = useGetChatStatusQuery({ leagueId: league.id }).currentData?.unreadMessages ?? [];
  const blockedUserIds = useBlockedUserIds();
  return (
    <CountBadge count={unreadMessages.filter(message => !blockedUserIds.has(message.senderId)).length} />
  );
}
