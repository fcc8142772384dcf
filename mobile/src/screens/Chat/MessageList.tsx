import type { Message } from '@rafters/contracts/chat';
import type { Page } from '@rafters/contracts/http';
import type { League } from '@rafters/contracts/leagues';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { useContentMenu } from '../../components/Moderation/useContentMenu';
import type { ChatRow } from './chatRows';
import { ChatRowView } from './ChatRowView';
import { EmptyChat } from './EmptyChat';
import { MessageReactionPicker } from './MessageReactions';
import { useChatRows } from './useChatRows';
import { useReadReporting } from './useReadReporting';
import { useUnreadMessages } from './useUnreadMessages';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.3;
const POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: END_THRESHOLD };

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + END_THRESHOLD);
}

interface MessageListProps {
  league: League;
  /** Newest first. Undefined while the phone is offline with nothing cached. */
  pages: Page<Message>[] | undefined;
  header: ReactElement | null;
  onStartReached: () => void;
}

export function MessageList({ league, pages, header, onStartReached }: MessageListProps): ReactElement {
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const { openMenu, menu } = useContentMenu(league, ({ id }, closeMenu) => {
    const message = pages?.flatMap(page => page.items).find(item => item.id === id);
    return message && <MessageReactionPicker league={league} message={message} onPick={closeMenu} />;
  });
  const rows = useChatRows(league.id, pages);
  const unreadCount = useUnreadMessages(league.id).length;
  useReadReporting(league.id, pages?.[0]?.items[0]?.sequence ?? 0, isAtEnd);

  // The user's own message comes into view, however far up they have scrolled.
  const lastRow = rows.at(-1);
  const pendingRowKey = lastRow?.type === 'queued' && !lastRow.write.refusal ? lastRow.key : null;
  useEffect(() => {
    if (pendingRowKey) list.current?.scrollToEnd({ animated: false });
  }, [pendingRowKey]);

  return (
    <>
      {rows.length === 0 && !header ? (
        <EmptyChat isLoaded={pages !== undefined} />
      ) : (
        <FlashList
          ref={list}
          testID="message-list"
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          renderItem={({ item }) => <ChatRowView row={item} league={league} onOpenMenu={openMenu} />}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={POSITION_OPTIONS}
          onStartReached={onStartReached}
          onStartReachedThreshold={0.5}
          onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
      {!isAtEnd && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 bottom-0 items-end border-b border-outline px-4 pb-2"
        >
          <IconButton
            icon={ArrowDown}
            label="Go to the newest message"
            badgeCount={unreadCount}
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
      {menu}
    </>
  );
}
