import type { ItemList } from '@rafters/contracts/http';
import type { LeagueSearch, LeagueSearchResult, LinkRequest } from '@rafters/contracts/linking';
import type { ImportProgress } from '@rafters/contracts/sync';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const linkingApi = api.injectEndpoints({
  endpoints: build => ({
    searchLeagues: build.mutation<ItemList<LeagueSearchResult>, LeagueSearch>({
      query: body => ({ url: '/league-searches', method: 'POST', body }),
    }),
    linkLeague: build.mutation<{ id: string }, LinkRequest>({
      query: body => ({ url: '/leagues', method: 'POST', body }),
      invalidatesTags: ['LeagueList'],
    }),
    getImportProgress: build.query<ImportProgress, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/imports` }),
      providesTags: getLeagueTags,
    }),
  }),
});

export const { useSearchLeaguesMutation, useLinkLeagueMutation, useGetImportProgressQuery } = linkingApi;
