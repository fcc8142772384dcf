import type { League } from '@rafters/contracts/leagues';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import type { ContentReference } from '../../components/Moderation/moderationActions';
import type { ChatRow } from './chatRows';
import { DaySeparator, UnreadSeparator } from './ChatSeparators';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';
import { ReadReceiptRow } from './ReadReceiptRow';

interface ChatRowViewProps {
  row: ChatRow;
  league: League;
  onOpenMenu: (content: ContentReference) => void;
}

/** Props are compared by value, because every change of the chat builds new row objects. */
export const ChatRowView = memo(function ChatRowView({
  row,
  league,
  onOpenMenu,
}: ChatRowViewProps): ReactElement {
  switch (row.type) {
    case 'day':
      return <DaySeparator time={row.time} />;
    case 'unread':
      return <UnreadSeparator />;
    case 'receipt':
      return <ReadReceiptRow league={league} sequence={row.sequence} />;
    case 'queued':
      return <QueuedMessageRow write={row.write} />;
    case 'message':
      return (
        <MessageRow
          league={league}
          message={row.message}
          isOwn={row.isOwn}
          startsGroup={row.startsGroup}
          onLongPress={() =>
            onOpenMenu({ type: 'message', id: row.message.id, authorId: row.message.senderId })
          }
        />
      );
  }
}, isEqual);
