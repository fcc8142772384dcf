import type { ItemList } from '@rafters/contracts/http';
import type { BlockedUser, ContentType, ReportedContent, ReportRequest } from '@rafters/contracts/moderation';
import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import type { AppDispatch } from '../types';
import { api, type LeagueArguments } from './api';

const CONTENT_PATHS: Record<ContentType, string> = {
  post: 'posts',
  comment: 'comments',
  message: 'messages',
};

const BLOCKS_MAX_AGE_SECONDS = 300;

/** A tag would not do: a list that was restored from the phone's storage, and not fetched since, provides none. */
function refetchBlocksOnSuccess(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<unknown> },
): void {
  queryFulfilled.then(
    () => dispatch(moderationApi.util.prefetch('listBlockedUsers', undefined, { force: true })),
    noop,
  );
}

export const moderationApi = api.enhanceEndpoints({ addTagTypes: ['Reports'] }).injectEndpoints({
  endpoints: build => ({
    /** The server's socket event then shows "Removed", on this phone as on all others. */
    removeContent: build.mutation<void, LeagueArguments & { type: ContentType; id: string }>({
      query: ({ leagueId, type, id }) => ({
        url: `/leagues/${leagueId}/${CONTENT_PATHS[type]}/${id}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Reports'],
    }),
    reportContent: build.mutation<void, LeagueArguments & ReportRequest>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}/reports`, method: 'POST', body }),
    }),
    listReports: build.query<ItemList<ReportedContent>, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/reports` }),
      providesTags: ['Reports'],
    }),
    dismissReports: build.mutation<void, LeagueArguments & { contentId: string }>({
      query: ({ leagueId, contentId }) => ({
        url: `/leagues/${leagueId}/reports/${contentId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Reports'],
    }),
    listBlockedUsers: build.query<ItemList<BlockedUser>, void>({
      query: () => ({ url: '/me/blocks' }),
    }),
    blockUser: build.mutation<void, LeagueArguments & { userId: string }>({
      query: ({ leagueId, userId }) => ({ url: `/leagues/${leagueId}/blocks/${userId}`, method: 'PUT' }),
      onQueryStarted: refetchBlocksOnSuccess,
    }),
    unblockUser: build.mutation<void, { userId: string }>({
      query: ({ userId }) => ({ url: `/me/blocks/${userId}`, method: 'DELETE' }),
      onQueryStarted: refetchBlocksOnSuccess,
    }),
  }),
});

export const {
  useRemoveContentMutation,
  useReportContentMutation,
  useListReportsQuery,
  useDismissReportsMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
} = moderationApi;

/** Returns the users whose content the viewer does not want to see. Call it once for a list, not in each row. */
export function useBlockedUserIds(): ReadonlySet<string | null> {
  const { data } = useListBlockedUsersQuery(undefined, {
    refetchOnMountOrArgChange: BLOCKS_MAX_AGE_SECONDS,
    selectFromResult: result => ({ data: result.data }),
  });
  return useMemo(() => new Set(data?.items.map(user => user.userId)), [data]);
}
