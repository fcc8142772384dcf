import type { FeedChange, Post } from '@rafters/contracts/feed';
import { addPost, applyChangeToPost, applyChangeToThread } from '@rafters/contracts/feedChanges';
import { getErrorMessage } from '../../services/apiFailure';
import { applyLiveUpdate } from '../realtime/applyLiveUpdate';
import { selectIsOffline } from '../slices/networkSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk, RootState } from '../types';
import { feedApi } from './feedApi';

const { endpoints, util } = feedApi;

export function addCachedPost(leagueId: string, post: Post): AppThunk {
  return applyLiveUpdate(
    util.updateQueryData('listPosts', { leagueId }, ({ pages }) => {
      // A page holds the posts down to its `nextCursor`. A retry can return a post of a page that is not loaded.
      const page = pages.find(({ nextCursor }) => nextCursor === null || post.sequence >= Number(nextCursor));
      if (page) addPost(page.items, post);
    }),
  );
}

/** Applies `change` to the league's cached feed and threads. */
export function applyFeedChange(leagueId: string, change: FeedChange): AppThunk {
  return applyLiveUpdate((dispatch, getState) => {
    dispatch(
      util.updateQueryData('listPosts', { leagueId }, ({ pages }) => {
        for (const post of pages.flatMap(page => page.items)) applyChangeToPost(post, change);
      }),
    );
    for (const threadArguments of util.selectCachedArgsForQuery(getState(), 'getThread')) {
      if (threadArguments.leagueId !== leagueId) continue;
      dispatch(
        util.updateQueryData('getThread', threadArguments, thread => applyChangeToThread(thread, change)),
      );
    }
  });
}

/** Shows `change` while `request` runs. If it fails, applies `rollback` and shows why. */
export function applyOptimisticChange(
  leagueId: string,
  request: PromiseLike<{ error?: unknown }>,
  { change, rollback }: Record<'change' | 'rollback', FeedChange>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(applyFeedChange(leagueId, change));
    const message = getErrorMessage((await request).error);
    if (!message) return;
    dispatch(applyFeedChange(leagueId, rollback));
    dispatch(toastShown({ tone: 'negative', message }));
  };
}

/** Keeps only the newest page, so that opening the feed takes one request. Offline, every cached page stays readable. */
export function dropOlderFeedPages(leagueId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOffline(getState())) return;
    dispatch(
      util.updateQueryData('listPosts', { leagueId }, feed => {
        feed.pages.splice(1);
        feed.pageParams.splice(1);
      }),
    );
  };
}

export function selectCachedPost(state: RootState, leagueId: string, postId: string): Post | undefined {
  const pages = endpoints.listPosts.select({ leagueId })(state).data?.pages;
  return pages?.flatMap(page => page.items).find(post => post.id === postId);
}
