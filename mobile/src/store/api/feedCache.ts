import type { FeedChange, Post } from '@rafters/contracts/feed';
import { addPost, applyChangeToPost, applyChangeToThread } from '@rafters/contracts/feedChanges';
import type { Page } from '@rafters/contracts/http';
import { getErrorMessage } from '../../services/apiFailure';
import { selectIsOffline } from '../slices/networkSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk, RootState } from '../types';
import { feedApi } from './feedApi';

const { endpoints, util } = feedApi;

/**
 * Runs the idempotent `editCache` now, and again after the query's running request, if any. That request may have been
 * answered before the edit happened on the server, and its response replaces the cached data.
 */
function editQueryCache(
  selectQuery: (state: RootState) => { isLoading: boolean },
  editCache: () => void,
): AppThunk {
  return (_dispatch, getState, { watchState }) => {
    editCache();
    if (!selectQuery(getState()).isLoading) return;
    const unsubscribe = watchState(
      state => selectQuery(state).isLoading,
      () => {
        unsubscribe();
        // A dispatch from inside a store listener would notify the later listeners first, and reverse the edits.
        void Promise.resolve().then(editCache);
      },
    );
  };
}

function editFeedPages(leagueId: string, editPages: (pages: Page<Post>[]) => void): AppThunk {
  return dispatch => {
    const update = util.updateQueryData('listPosts', { leagueId }, feed => void editPages(feed.pages));
    dispatch(editQueryCache(endpoints.listPosts.select({ leagueId }), () => dispatch(update)));
  };
}

export function addCachedPost(leagueId: string, post: Post): AppThunk {
  return editFeedPages(leagueId, pages => {
    // A page holds the posts down to its `nextCursor`. A retry can return a post of a page that is not loaded.
    const page = pages.find(({ nextCursor }) => nextCursor === null || post.sequence >= Number(nextCursor));
    if (page) addPost(page.items, post);
  });
}

/** Applies `change` to the league's cached feed and threads. */
export function applyFeedChange(leagueId: string, change: FeedChange): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      editFeedPages(leagueId, pages =>
        pages.flatMap(page => page.items).forEach(post => applyChangeToPost(post, change)),
      ),
    );

    const threads = util
      .selectCachedArgsForQuery(getState(), 'getThread')
      .filter(thread => thread.leagueId === leagueId);
    for (const thread of threads) {
      const update = util.updateQueryData('getThread', thread, draft => applyChangeToThread(draft, change));
      dispatch(editQueryCache(endpoints.getThread.select(thread), () => dispatch(update)));
    }
  };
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
