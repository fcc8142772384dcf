import { FEED_CHANGE, FEED_NEW } from '@rafters/contracts/feed';
import { feedApi } from '../api/feedApi';
import { addCachedPost, applyFeedChange } from '../api/feedCache';
import type { AppThunk } from '../types';

export function subscribeToFeedEvents(): AppThunk {
  return (dispatch, _getState, { socket }) => {
    socket.subscribeToEvent(FEED_NEW, ({ leagueId, post }) => dispatch(addCachedPost(leagueId, post)));
    socket.subscribeToEvent(FEED_CHANGE, ({ leagueId, change }) => {
      dispatch(applyFeedChange(leagueId, change));
      if (change.type === 'comment') dispatch(feedApi.util.invalidateTags(['CommentCounts']));
    });
  };
}
