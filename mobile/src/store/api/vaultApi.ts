import type { ItemList } from '@rafters/contracts/http';
import type { LeagueRecord, RecordKey } from '@rafters/contracts/records';
import type { Rivalries, Rivalry } from '@rafters/contracts/rivalries';
import type { DraftBoard, Moment, Vault, VaultSeason, VaultTrades } from '@rafters/contracts/vault';
import type {
  ChampionOverride,
  ManualSeasonInput,
  MomentInput,
  TradePin,
} from '@rafters/contracts/vaultEdits';
import { api, getLeagueTags, type LeagueArguments } from './api';

type SeasonArguments = LeagueArguments & { year: number };

function getVaultUrl(leagueId: string, ...segments: (string | number | undefined)[]): string {
  return [`/leagues/${leagueId}/vault`, ...segments].filter(Boolean).join('/');
}

export const vaultApi = api.injectEndpoints({
  endpoints: build => ({
    getVault: build.query<Vault, LeagueArguments>({
      query: ({ leagueId }) => ({ url: getVaultUrl(leagueId) }),
      providesTags: getLeagueTags,
    }),
    getRecord: build.query<LeagueRecord, LeagueArguments & { recordKey: RecordKey }>({
      query: ({ leagueId, recordKey }) => ({ url: getVaultUrl(leagueId, 'records', recordKey) }),
      providesTags: getLeagueTags,
    }),
    getRivalries: build.query<Rivalries, LeagueArguments & { managerId?: string }>({
      query: ({ leagueId, ...params }) => ({ url: getVaultUrl(leagueId, 'rivalries'), params }),
      providesTags: getLeagueTags,
    }),
    getRivalry: build.query<Rivalry, LeagueArguments & { managerId: string; opponentId: string }>({
      query: ({ leagueId, managerId, opponentId }) => ({
        url: getVaultUrl(leagueId, 'rivalries', managerId, opponentId),
      }),
      providesTags: getLeagueTags,
    }),

    getVaultSeason: build.query<VaultSeason, SeasonArguments>({
      query: ({ leagueId, year }) => ({ url: getVaultUrl(leagueId, 'seasons', year) }),
      providesTags: getLeagueTags,
    }),
    getDraftBoard: build.query<DraftBoard, SeasonArguments>({
      query: ({ leagueId, year }) => ({ url: getVaultUrl(leagueId, 'seasons', year, 'draft') }),
      providesTags: getLeagueTags,
    }),
    overrideChampion: build.mutation<void, SeasonArguments & ChampionOverride>({
      query: ({ leagueId, year, ...body }) => ({
        url: getVaultUrl(leagueId, 'seasons', year, 'champion'),
        method: 'PUT',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    restoreChampion: build.mutation<void, SeasonArguments>({
      query: ({ leagueId, year }) => ({
        url: getVaultUrl(leagueId, 'seasons', year, 'champion'),
        method: 'DELETE',
      }),
      invalidatesTags: getLeagueTags,
    }),
    saveManualSeason: build.mutation<void, LeagueArguments & ManualSeasonInput & { savedYear?: number }>({
      query: ({ leagueId, savedYear, ...body }) => ({
        url: getVaultUrl(leagueId, 'manual-seasons', savedYear),
        method: savedYear ? 'PUT' : 'POST',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    deleteManualSeason: build.mutation<void, SeasonArguments>({
      query: ({ leagueId, year }) => ({
        url: getVaultUrl(leagueId, 'manual-seasons', year),
        method: 'DELETE',
      }),
      invalidatesTags: getLeagueTags,
    }),

    listMoments: build.query<ItemList<Moment>, LeagueArguments>({
      query: ({ leagueId }) => ({ url: getVaultUrl(leagueId, 'moments') }),
      providesTags: getLeagueTags,
    }),
    saveMoment: build.mutation<void, LeagueArguments & MomentInput & { momentId?: string }>({
      query: ({ leagueId, momentId, ...body }) => ({
        url: getVaultUrl(leagueId, 'moments', momentId),
        method: momentId ? 'PUT' : 'POST',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    deleteMoment: build.mutation<void, LeagueArguments & { momentId: string }>({
      query: ({ leagueId, momentId }) => ({
        url: getVaultUrl(leagueId, 'moments', momentId),
        method: 'DELETE',
      }),
      invalidatesTags: getLeagueTags,
    }),

    getVaultTrades: build.query<VaultTrades, LeagueArguments>({
      query: ({ leagueId }) => ({ url: getVaultUrl(leagueId, 'trades') }),
      providesTags: getLeagueTags,
    }),
    pinTrade: build.mutation<void, LeagueArguments & TradePin & { tradeId: string }>({
      query: ({ leagueId, tradeId, ...body }) => ({
        url: getVaultUrl(leagueId, 'trades', tradeId),
        method: 'PUT',
        body,
      }),
      invalidatesTags: getLeagueTags,
    }),
    unpinTrade: build.mutation<void, LeagueArguments & { tradeId: string }>({
      query: ({ leagueId, tradeId }) => ({ url: getVaultUrl(leagueId, 'trades', tradeId), method: 'DELETE' }),
      invalidatesTags: getLeagueTags,
    }),
  }),
});

export const {
  useGetVaultQuery,
  useGetRecordQuery,
  useGetRivalriesQuery,
  useGetRivalryQuery,
  useGetVaultSeasonQuery,
  useGetDraftBoardQuery,
  useOverrideChampionMutation,
  useRestoreChampionMutation,
  useSaveManualSeasonMutation,
  useDeleteManualSeasonMutation,
  useListMomentsQuery,
  useSaveMomentMutation,
  useDeleteMomentMutation,
  useGetVaultTradesQuery,
  usePinTradeMutation,
  useUnpinTradeMutation,
} = vaultApi;
