import type { Thread } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import { commentBodySchema, type Comment } from '@rafters/contracts/threads';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { useBlockedUserIds } from '../../store/api/moderationApi';
import { useAppDispatch } from '../../store/hooks';
import { commentSender, type CommentPayload } from '../../store/queue/feedSenders';
import { enqueueWrite, useQueuedWrites } from '../../store/queue/queue';
import type { QueuedWrite } from '../../store/slices/queueSlice';
import { Composer } from '../Composer/Composer';
import type { QueryResult } from '../Feedback/QueryView';
import { useContentMenu } from '../Moderation/useContentMenu';
import { AppText } from '../Text/AppText';
import { CommentCount } from './CommentCount';
import { CommentRow } from './CommentRow';
import { getCommentDraftKey, QueuedCommentRow } from './QueuedCommentRow';
import { ReactionBar } from './ReactionBar';
import { ThreadStatus } from './ThreadStatus';
import { useIncreaseEffect } from './useIncreaseEffect';

type ThreadItem = Comment | QueuedWrite<CommentPayload>;

export interface ThreadViewProps {
  league: League;
  /** The id of a post or a trade. */
  threadId: string;
  query: QueryResult<Thread>;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** The cards that show the post or trade. They scroll with the comments. */
  children: ReactNode;
}

/** A screen's content: a post or trade, its reactions and comments, and the composer. */
export function ThreadView({
  league,
  threadId,
  query,
  refreshControl,
  children,
}: ThreadViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const blockedUserIds = useBlockedUserIds();
  const { openMenu, menu } = useContentMenu(league);
  const thread = query.currentData;
  const comments = thread?.comments ?? [];
  const isOpen = thread?.post?.content.kind !== 'removed';
  // A comment's event can arrive before the response that takes it out of the queue.
  const writes = useQueuedWrites(commentSender, league.id).filter(
    write =>
      write.payload.threadId === threadId && !comments.some(({ clientId }) => clientId === write.clientId),
  );
  useIncreaseEffect(writes.length, () => listRef.current?.scrollToEnd());

  const header = (
    <View className="px-4 pt-3">
      <View className="gap-3 pb-1.5">
        {children}
        {!thread && <ThreadStatus query={query} />}
      </View>
      {thread && isOpen && (
        <ReactionBar league={league} targetId={threadId} reactions={thread.reactions}>
          <CommentCount count={comments.filter(comment => !comment.isRemoved).length} />
        </ReactionBar>
      )}
    </View>
  );
  const emptyNote = (
    <AppText color="foregroundMuted" className="px-4 py-6 text-center">
      No comments yet. Have the first word.
    </AppText>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={[...comments, ...writes]}
        keyExtractor={item => ('payload' in item ? item.clientId : item.id)}
        getItemType={item => ('payload' in item ? 'queued' : 'stored')}
        renderItem={({ item }) =>
          'payload' in item ? (
            <QueuedCommentRow league={league} write={item} canEdit={isOpen} />
          ) : (
            <CommentRow
              league={league}
              comment={item}
              isBlocked={blockedUserIds.has(item.authorId)}
              onOpenMenu={openMenu}
            />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={thread && isOpen ? emptyNote : null}
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
      {isOpen && (
        <Composer
          draftKey={getCommentDraftKey(threadId)}
          label="Add a comment"
          textSchema={commentBodySchema}
          onSend={({ text }) => dispatch(enqueueWrite(commentSender, league.id, { threadId, body: text }))}
        />
      )}
      {menu}
    </>
  );
}
