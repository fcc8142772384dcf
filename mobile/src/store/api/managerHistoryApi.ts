import type { ManagerHistory, MergeRequest, TeamAssignment } from '@rafters/contracts/managerHistory';
import { api, getLeagueTags, type LeagueArguments } from './api';

export const managerHistoryApi = api.injectEndpoints({
  endpoints: build => ({
    getManagerHistory: build.query<ManagerHistory, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/manager-history` }),
      providesTags: getLeagueTags,
    }),
    mergeManagers: build.mutation<void, LeagueArguments & MergeRequest>({
      query: ({ leagueId, ...body }) => ({
        url: `/leagues/${leagueId}/manager-merges`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    undoMerge: build.mutation<void, LeagueArguments & { managerId: string }>({
      query: ({ leagueId, managerId }) => ({
        url: `/leagues/${leagueId}/manager-merges/${managerId}`,
        method: 'DELETE',
      }),
      invalidatesTags: getLeagueTags,
    }),
    assignTeam: build.mutation<void, LeagueArguments & TeamAssignment & { teamId: string }>({
      query: ({ leagueId, teamId, ...body }) => ({
        url: `/leagues/${leagueId}/teams/${teamId}/manager`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
  }),
});

export const {
  useGetManagerHistoryQuery,
  useMergeManagersMutation,
  useUndoMergeMutation,
  useAssignTeamMutation,
} = managerHistoryApi;
