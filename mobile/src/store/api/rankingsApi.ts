import type { MatchupDetail, Scoreboard } from '@rafters/contracts/matchups';
import type { PowerMetrics, Rankings } from '@rafters/contracts/rankings';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const rankingsApi = api.injectEndpoints({
  endpoints: build => ({
    getRankings: build.query<Rankings, LeagueArguments & { year: number }>({
      query: ({ leagueId, ...params }) => ({ url: `/leagues/${leagueId}/rankings`, params }),
      providesTags: getLeagueTags,
    }),
    saveWeights: build.mutation<void, LeagueArguments & PowerMetrics>({
      query: ({ leagueId, ...body }) => ({
        url: `/leagues/${leagueId}/ranking-weights`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    getScoreboard: build.query<Scoreboard, LeagueArguments & { year: number; week?: number }>({
      query: ({ leagueId, ...params }) => ({ url: `/leagues/${leagueId}/matchups`, params }),
      providesTags: getLeagueTags,
    }),
    getMatchup: build.query<MatchupDetail, LeagueArguments & { matchupId: string }>({
      query: ({ leagueId, matchupId }) => ({ url: `/leagues/${leagueId}/matchups/${matchupId}` }),
      providesTags: getLeagueTags,
    }),
  }),
});

export const { useGetRankingsQuery, useSaveWeightsMutation, useGetScoreboardQuery, useGetMatchupQuery } =
  rankingsApi;
