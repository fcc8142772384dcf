import { FEED_CHANGE, FEED_NEW } from '@rafters/contracts/feed';
import { api } from '../api/api';
import { addCachedPost, applyFeedChange } from '../api/feedCache';
import type { AppThunk } from '../types';

/** Another domain's query provides `CommentCounts` if it shows how many comments a trade has. */
const { invalidateTags } = api.enhanceEndpoints({ addTagTypes: ['CommentCounts'] }).util;

export function subscribeToFeedEvents(): AppThunk {
  return (dispatch, _getState, { socket }) => {
    socket.subscribeToEvent(FEED_NEW, ({ leagueId, post }) => dispatch(addCachedPost(leagueId, post)));
    socket.subscribeToEvent(FEED_CHANGE, ({ leagueId, change }) => {
      dispatch(applyFeedChange(leagueId, change));
      if (change.type === 'comment') dispatch(invalidateTags(['CommentCounts']));
    });
  };
}
