import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { CountBadge } from '../../components/Feedback/CountBadge';
import { chatApi } from '../../store/api/chatApi';
import { useUnreadMessages } from './useUnreadMessages';

/** The tab's unread count. It is mounted on every tab, so it also keeps the chat's status loaded. */
export function ChatBadge({ league }: { league: League }): ReactElement {
  chatApi.endpoints.getChatStatus.useQuerySubscription({ leagueId: league.id });
  return <CountBadge count={useUnreadMessages(league.id).length} />;
}
