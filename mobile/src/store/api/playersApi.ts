import type { PlayerCareer, PlayerTable } from '@rafters/contracts/players';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const playersApi = api.injectEndpoints({
  endpoints: build => ({
    getPlayerTable: build.query<PlayerTable, LeagueArguments & { year: number }>({
      query: ({ leagueId, ...params }) => ({ url: `/leagues/${leagueId}/players`, params }),
      providesTags: getLeagueTags,
    }),
    getPlayerCareer: build.query<PlayerCareer, LeagueArguments & { playerId: string }>({
      query: ({ leagueId, playerId }) => ({ url: `/leagues/${leagueId}/players/${playerId}` }),
      providesTags: getLeagueTags,
    }),
  }),
});

export const { useGetPlayerTableQuery, useGetPlayerCareerQuery } = playersApi;
