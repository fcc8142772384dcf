import type { Post, PostFields } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { useContentMenu } from '../../components/Moderation/useContentMenu';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';
import { useIncreaseEffect } from '../../components/Thread/useIncreaseEffect';
import { useListPostsInfiniteQuery } from '../../store/api/feedApi';
import { dropOlderFeedPages } from '../../store/api/feedCache';
import { useBlockedUserIds } from '../../store/api/moderationApi';
import { useAppDispatch } from '../../store/hooks';
import { postSender } from '../../store/queue/feedSenders';
import { useQueuedWrites } from '../../store/queue/queue';
import type { QueuedWrite } from '../../store/slices/queueSlice';
import { OffseasonChampionCard } from '../Vault/OffseasonChampionCard';
import { PostCard } from './PostCard';
import { QueuedPostCard } from './QueuedPostCard';

type FeedItem = Post | QueuedWrite<PostFields>;

/** Within this scroll offset a new post pushes the list down. Beyond it, the reader's position is kept. */
const NEAR_TOP_OFFSET = 80;

export function FeedList({ league }: { league: League }): ReactElement {
  const leagueId = league.id;
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const [isNearTop, setIsNearTop] = useState(true);
  // This effect runs before that of the query, which fetches every cached page again.
  useEffect(() => dispatch(dropOlderFeedPages(leagueId)), [dispatch, leagueId]);
  const query = useListPostsInfiniteQuery({ leagueId });
  const refreshControl = useRefreshControl(query, leagueId);
  const blockedUserIds = useBlockedUserIds();
  const { openMenu, menu } = useContentMenu(league);

  const posts = query.currentData?.pages.flatMap(page => page.items) ?? [];
  // A post's event can arrive before the response that takes it out of the queue.
  const writes = useQueuedWrites(postSender, leagueId)
    .filter(write => !posts.some(post => post.clientId === write.clientId))
    .reverse();
  useIncreaseEffect(writes.length, () => listRef.current?.scrollToOffset({ offset: 0 }));
  const items = [...writes, ...posts.filter(post => !blockedUserIds.has(post.authorId))];
  const hasContent = query.currentData !== undefined || writes.length > 0;

  const footer = (
    <View className="px-4 pb-[84px]">
      {query.hasNextPage && (
        <Button
          variant="plain"
          label="Older posts"
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );

  return (
    <>
      <QueryView
        query={{ ...query, currentData: hasContent ? items : undefined }}
        skeleton={<SkeletonCards cardCount={6} />}
      >
        {data => (
          <FlashList
            ref={listRef}
            data={data}
            keyExtractor={item => ('payload' in item ? item.clientId : item.id)}
            getItemType={item => ('payload' in item ? 'queued' : item.content.kind)}
            renderItem={({ item }) => (
              <View className="px-4 pt-3">
                {'payload' in item ? (
                  <QueuedPostCard league={league} write={item} />
                ) : (
                  <PostCard league={league} post={item} isInFeed onOpenMenu={openMenu} />
                )}
              </View>
            )}
            ListHeaderComponent={
              // With the empty view, `gap` adds space above the card only when the card renders.
              <View className="gap-3 px-4">
                <View />
                <OffseasonChampionCard league={league} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon={Newspaper}
                title="No posts yet"
                message="Trades and weekly results will land here. Until then, write the first post."
              />
            }
            ListFooterComponent={footer}
            onEndReached={() =>
              query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
            }
            onEndReachedThreshold={1}
            onScroll={event => setIsNearTop(event.nativeEvent.contentOffset.y < NEAR_TOP_OFFSET)}
            maintainVisibleContentPosition={{ disabled: isNearTop }}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
          />
        )}
      </QueryView>
      {menu}
    </>
  );
}
