import type { LeagueDeletion } from '@rafters/contracts/members';
import { api, getLeagueTags, type LeagueArguments } from './api';

type MemberArguments = LeagueArguments & { userId: string };

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    removeMember: build.mutation<void, MemberArguments>({
      query: ({ leagueId, userId }) => ({ url: `/leagues/${leagueId}/members/${userId}`, method: 'DELETE' }),
      invalidatesTags: getLeagueTags,
    }),
    releaseClaim: build.mutation<void, MemberArguments>({
      query: ({ leagueId, userId }) => ({
        url: `/leagues/${leagueId}/members/${userId}/claim`,
        method: 'DELETE',
      }),
      invalidatesTags: ['LeagueList', 'League'],
    }),
    transferCommissionerRole: build.mutation<void, MemberArguments>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}/commissioner`, method: 'PUT', body }),
      invalidatesTags: ['LeagueList', 'League'],
    }),
    replaceInviteCode: build.mutation<void, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/invite-code`, method: 'POST' }),
      invalidatesTags: getLeagueTags,
    }),
    leaveLeague: build.mutation<void, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/membership`, method: 'DELETE' }),
      invalidatesTags: ['LeagueList'],
    }),
    deleteLeague: build.mutation<void, LeagueArguments & LeagueDeletion>({
      query: ({ leagueId, ...body }) => ({ url: `/leagues/${leagueId}`, method: 'DELETE', body }),
      invalidatesTags: ['LeagueList'],
    }),
  }),
});

export const {
  useRemoveMemberMutation,
  useReleaseClaimMutation,
  useTransferCommissionerRoleMutation,
  useReplaceInviteCodeMutation,
  useLeaveLeagueMutation,
  useDeleteLeagueMutation,
} = membersApi;
