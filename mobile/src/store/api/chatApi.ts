import type { ChatStatus, Message, MessageReactionChange } from '@rafters/contracts/chat';
import type { Page } from '@rafters/contracts/http';
import { api, type LeagueArguments } from './api';

/** `league:update` also applies, because it follows a deleted account or a new grade for a shared trade. */
function getChatTags(
  _result: unknown,
  _error: unknown,
  { leagueId }: LeagueArguments,
): { type: 'Chat' | 'League'; id: string }[] {
  return [
    { type: 'Chat', id: leagueId },
    { type: 'League', id: leagueId },
  ];
}

export const chatApi = api.enhanceEndpoints({ addTagTypes: ['Chat'] }).injectEndpoints({
  endpoints: build => ({
    listMessages: build.infiniteQuery<Page<Message>, LeagueArguments, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/leagues/${queryArg.leagueId}/messages`,
        params: { cursor: pageParam },
      }),
      providesTags: getChatTags,
    }),
    setMessageReaction: build.mutation<void, Omit<MessageReactionChange, 'userId'>>({
      query: ({ leagueId, messageId, ...body }) => ({
        url: `/leagues/${leagueId}/messages/${messageId}/reaction`,
        method: 'PUT',
        body,
      }),
    }),
    getChatStatus: build.query<ChatStatus, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/chat-status` }),
      providesTags: getChatTags,
    }),
  }),
});

export const { useListMessagesInfiniteQuery } = chatApi;

/** Returns the status that the tab's badge has loaded, without a request. */
export function useCachedChatStatus(leagueId: string): ChatStatus | undefined {
  return chatApi.endpoints.getChatStatus.useQueryState(
    { leagueId },
    { selectFromResult: ({ currentData }) => ({ currentData }) },
  ).currentData;
}
