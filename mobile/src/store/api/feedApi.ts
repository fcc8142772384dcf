import type { CommentChange, Post, PostRequest, Thread, VoteRequest } from '@rafters/contracts/feed';
import type { Page } from '@rafters/contracts/http';
import type { CommentRequest, ReactionRequest } from '@rafters/contracts/threads';
import { api, getLeagueTags, type LeagueArguments } from './api';

export interface ThreadArguments extends LeagueArguments {
  /** The id of a post or a trade. */
  threadId: string;
}

export const feedApi = api.injectEndpoints({
  endpoints: build => ({
    listPosts: build.infiniteQuery<Page<Post>, LeagueArguments, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/leagues/${queryArg.leagueId}/posts`,
        params: { cursor: pageParam },
      }),
      providesTags: getLeagueTags,
    }),
    getThread: build.query<Thread, ThreadArguments>({
      query: ({ leagueId, threadId }) => ({ url: `/leagues/${leagueId}/threads/${threadId}` }),
      providesTags: getLeagueTags,
    }),
    createPost: build.mutation<Post, LeagueArguments & PostRequest>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}/posts`, method: 'POST', body }),
    }),
    createComment: build.mutation<CommentChange, ThreadArguments & CommentRequest>({
      query: ({ leagueId, threadId, ...body }) => ({
        url: `/leagues/${leagueId}/threads/${threadId}/comments`,
        method: 'POST',
        body,
      }),
    }),
    castVote: build.mutation<void, LeagueArguments & VoteRequest & { postId: string }>({
      query: ({ leagueId, postId, ...body }) => ({
        url: `/leagues/${leagueId}/posts/${postId}/vote`,
        method: 'PUT',
        body,
      }),
    }),
    setReaction: build.mutation<void, LeagueArguments & ReactionRequest & { targetId: string }>({
      query: ({ leagueId, targetId, ...body }) => ({
        url: `/leagues/${leagueId}/reactions/${targetId}`,
        method: 'PUT',
        body,
      }),
    }),
  }),
});

export const { useListPostsInfiniteQuery, useGetThreadQuery } = feedApi;
