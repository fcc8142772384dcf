import type { ItemList } from '@rafters/contracts/http';
import type { LeagueCard } from '@rafters/contracts/leagues';
import type { LeagueSearch, LeagueSearchResult, LinkRequest } from '@rafters/contracts/linking';
import type { PlatformSignInRequest, ReconnectRequest } from '@rafters/contracts/platformSignIn';
import type { ImportProgress } from '@rafters/contracts/sync';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const linkingApi = api.injectEndpoints({
  endpoints: build => ({
    signInToPlatform: build.mutation<{ id: string }, PlatformSignInRequest>({
      query: body => ({ url: '/platform-sign-ins', method: 'POST', body }),
    }),
    searchLeagues: build.mutation<ItemList<LeagueSearchResult>, LeagueSearch>({
      query: body => ({ url: '/league-searches', method: 'POST', body }),
    }),
    linkLeague: build.mutation<{ id: string }, LinkRequest>({
      query: body => ({ url: '/leagues', method: 'POST', body }),
      invalidatesTags: ['LeagueList'],
    }),
    reconnectLeague: build.mutation<LeagueCard, LeagueArguments & ReconnectRequest>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}/credentials`, method: 'PUT', body }),
      invalidatesTags: ['LeagueList', 'League'],
    }),
    addEarlierSeasons: build.mutation<LeagueCard, LeagueArguments & LinkRequest>({
      query: ({ leagueId, ...body }) => ({
        url: `/leagues/${leagueId}/earlier-seasons`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    removeEarlierSeasons: build.mutation<void, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/earlier-seasons`, method: 'DELETE' }),
      invalidatesTags: getLeagueTags,
    }),
    getImportProgress: build.query<ImportProgress, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/imports` }),
      providesTags: getLeagueTags,
    }),
  }),
});

export const {
  useSignInToPlatformMutation,
  useSearchLeaguesMutation,
  useLinkLeagueMutation,
  useReconnectLeagueMutation,
  useAddEarlierSeasonsMutation,
  useRemoveEarlierSeasonsMutation,
  useGetImportProgressQuery,
} = linkingApi;
