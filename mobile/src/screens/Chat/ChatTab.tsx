import type { League } from '@rafters/contracts/leagues';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '../../components/Feedback/QueryView';
import { useListMessagesInfiniteQuery } from '../../store/api/chatApi';
import { dropOlderPages } from '../../store/chat/chatCache';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/networkSlice';
import { ChatComposer } from './ChatComposer';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { TypingIndicator } from './TypingIndicator';

export function ChatTab({ league }: { league: League }): ReactElement {
  const leagueId = league.id;
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const query = useListMessagesInfiniteQuery({ leagueId });
  const showsError = query.isError && !query.currentData && !isOffline;
  useEffect(() => () => dispatch(dropOlderPages(leagueId)), [dispatch, leagueId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const messageList = (
    <MessageList
      key={leagueId}
      league={league}
      pages={query.currentData?.pages}
      header={
        query.hasNextPage ? (
          <OlderMessagesStatus isLoading={query.isFetching} onLoad={loadOlderMessages} />
        ) : null
      }
      onStartReached={loadOlderMessages}
    />
  );

  return (
    <>
      <View className="flex-1">
        {/* Without a connection or a cached page, the list still shows what the user has queued. */}
        {isOffline && !query.currentData ? (
          messageList
        ) : (
          <QueryView query={query} skeleton={<ChatSkeleton />}>
            {() => messageList}
          </QueryView>
        )}
      </View>
      <TypingIndicator league={league} />
      {!showsError && <ChatComposer leagueId={leagueId} />}
    </>
  );
}
