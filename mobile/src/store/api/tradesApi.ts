import type { ItemList, Page } from '@rafters/contracts/http';
import type { ManagerProfile } from '@rafters/contracts/managers';
import type {
  RosterMove,
  TradePage,
  TradeSummary,
  TransactionFilters,
  ValuedRoster,
} from '@rafters/contracts/trades';
import { useAppSelector } from '../hooks';
import { api, getLeagueTags, type LeagueArguments } from './api';

type ListArguments = LeagueArguments & TransactionFilters;

const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** A hook option: opening or refreshing a list fetches only its first page, however many are cached. */
export const FIRST_PAGE_ONLY = { refetchCachedPages: false };

export const tradesApi = api.enhanceEndpoints({ addTagTypes: ['CommentCounts'] }).injectEndpoints({
  endpoints: build => ({
    listTrades: build.infiniteQuery<TradePage, ListArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { leagueId, ...filters }, pageParam }) => ({
        url: `/leagues/${leagueId}/trades`,
        params: { ...filters, cursor: pageParam },
      }),
      providesTags: (result, error, queryArg) => [...getLeagueTags(result, error, queryArg), 'CommentCounts'],
    }),
    listMoves: build.infiniteQuery<Page<RosterMove>, ListArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { leagueId, ...filters }, pageParam }) => ({
        url: `/leagues/${leagueId}/moves`,
        params: { ...filters, cursor: pageParam },
      }),
      providesTags: getLeagueTags,
    }),
    getTrade: build.query<TradeSummary, LeagueArguments & { tradeId: string }>({
      query: ({ leagueId, tradeId }) => ({ url: `/leagues/${leagueId}/trades/${tradeId}` }),
      providesTags: getLeagueTags,
    }),
    listRosters: build.query<ItemList<ValuedRoster>, LeagueArguments>({
      query: ({ leagueId }) => ({ url: `/leagues/${leagueId}/rosters` }),
      providesTags: getLeagueTags,
    }),
    getManager: build.query<ManagerProfile, LeagueArguments & { managerId: string }>({
      query: ({ leagueId, managerId }) => ({ url: `/leagues/${leagueId}/managers/${managerId}` }),
      providesTags: getLeagueTags,
    }),
  }),
});

export const {
  useListTradesInfiniteQuery,
  useListMovesInfiniteQuery,
  useGetTradeQuery,
  useListRostersQuery,
  useGetManagerQuery,
} = tradesApi;

/** Returns the trade from any cached list, so that it opens at once, and also offline. */
export function useListedTrade(tradeId: string): TradeSummary | undefined {
  return useAppSelector(state =>
    Object.values(state.api.queries)
      .filter(query => query?.endpointName === tradesApi.endpoints.listTrades.name)
      .flatMap(query => (query?.data as { pages: TradePage[] } | undefined)?.pages ?? [])
      .flatMap(page => page.items)
      .find(trade => trade.id === tradeId),
  );
}
