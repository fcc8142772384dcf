import type { PostFields } from '@rafters/contracts/feed';
import { feedApi } from '../api/feedApi';
import { addCachedPost, applyFeedChange } from '../api/feedCache';
import { uploadImage } from '../api/imagesApi';
import type { WriteSender } from './queue';

const { createPost, createComment } = feedApi.endpoints;

export interface CommentPayload {
  threadId: string;
  body: string;
}

export const postSender: WriteSender<PostFields> = {
  kind: 'post',
  sendWrite: write => async dispatch => {
    const { leagueId, clientId, payload } = write;
    const request = { ...payload, leagueId, clientId, imageUrl: await dispatch(uploadImage(write)) };
    const post = await dispatch(createPost.initiate(request, { track: false })).unwrap();
    dispatch(addCachedPost(leagueId, post));
  },
};

export const commentSender: WriteSender<CommentPayload> = {
  kind: 'comment',
  sendWrite: write => async dispatch => {
    const { leagueId, clientId, payload } = write;
    const request = { ...payload, leagueId, clientId };
    const change = await dispatch(createComment.initiate(request, { track: false })).unwrap();
    dispatch(applyFeedChange(leagueId, change));
  },
};

export const FEED_SENDERS: WriteSender<unknown>[] = [postSender, commentSender];
