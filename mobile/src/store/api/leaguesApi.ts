import type { ItemList } from '@rafters/contracts/http';
import type {
  ClaimableTeam,
  ClaimRequest,
  JoinRequest,
  League,
  LeagueCard,
  ListedLeague,
} from '@rafters/contracts/leagues';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const leaguesApi = api.injectEndpoints({
  endpoints: build => ({
    listLeagues: build.query<ItemList<ListedLeague>, void>({
      query: () => ({ url: '/leagues' }),
      providesTags: ['LeagueList'],
    }),
    getLeague: build.query<League, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}` }),
      providesTags: getLeagueTags,
    }),
    listTeams: build.query<ItemList<ClaimableTeam> & { league: LeagueCard }, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/teams` }),
      providesTags: getLeagueTags,
    }),
    joinLeague: build.mutation<LeagueCard, JoinRequest>({
      query: body => ({ url: '/memberships', method: 'POST', body }),
      invalidatesTags: ['LeagueList'],
    }),
    claimTeam: build.mutation<LeagueCard, LeagueArguments & ClaimRequest>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}/claims`, method: 'POST', body }),
      invalidatesTags: ['LeagueList', 'League'],
    }),
    exportLeague: build.mutation<unknown, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/exports`, method: 'POST' }),
    }),
    startSync: build.mutation<LeagueCard, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/syncs`, method: 'POST' }),
      invalidatesTags: league => (league ? ['LeagueList', 'League'] : []),
    }),
  }),
});

export const {
  useListLeaguesQuery,
  useGetLeagueQuery,
  useListTeamsQuery,
  useJoinLeagueMutation,
  useClaimTeamMutation,
  useExportLeagueMutation,
  useStartSyncMutation,
} = leaguesApi;

/** Returns the league that League Home has loaded. It makes a request only if no screen has fetched it. */
export function useCachedLeague(leagueId: string): League | undefined {
  // An entry restored from storage has no `requestId`, and `league:update` does not reach it until it is fetched.
  const { currentData, isFetched } = leaguesApi.endpoints.getLeague.useQueryState(
    { leagueId },
    { selectFromResult: ({ currentData, requestId }) => ({ currentData, isFetched: Boolean(requestId) }) },
  );
  leaguesApi.endpoints.getLeague.useQuerySubscription(
    { leagueId },
    { refetchOnMountOrArgChange: !isFetched },
  );
  return currentData;
}
