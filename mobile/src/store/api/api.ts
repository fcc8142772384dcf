import { createAction } from '@reduxjs/toolkit';
import { createApi, QueryStatus, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import { UNREACHABLE_FAILURE, type ApiFailure } from '../../services/apiFailure';
import type { HttpClient, HttpRequest } from '../../services/httpClient';
import type { CacheEntry } from '../cache/cacheStorage';
import { reachabilityChanged } from '../slices/networkSlice';
import { sessionEnded, type SessionState } from '../slices/sessionSlice';

/** The part of the root state that requests read. `RootState` itself is derived from this module. */
interface RequestState {
  session: SessionState;
  network: { isConnected: boolean };
}

export interface LeagueArguments {
  leagueId: string;
}

export const cacheRestored = createAction<CacheEntry[]>('api/cacheRestored');

const sendApiRequest: BaseQueryFn<HttpRequest, unknown, ApiFailure> = async (
  request,
  { dispatch, getState, extra },
) => {
  const { session, network } = getState() as RequestState;
  const { http } = extra as { http: HttpClient };
  const result = network.isConnected
    ? await http.sendRequest(request, session.token)
    : { error: UNREACHABLE_FAILURE };

  const failure = 'error' in result ? result.error : null;
  dispatch(reachabilityChanged(failure?.status !== 0));
  // A late 401 for an earlier token must not end the current session.
  if (failure?.status === 401 && session.token === (getState() as RequestState).session.token)
    dispatch(sessionEnded());
  return result;
};

/** The one RTK Query API. Each domain adds its endpoints in a file of its own. Screens show cached data, then refetch. */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: ['LeagueList', 'League'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action) {
    if (!cacheRestored.match(action)) return undefined;
    const queries = action.payload.map(({ cacheKey, ...entry }) => [
      cacheKey,
      { ...entry, status: QueryStatus.fulfilled },
    ]);
    return {
      queries: Object.fromEntries(queries),
      mutations: {},
      provided: { tags: {}, keys: {} },
    } as CombinedState<Record<never, never>, 'LeagueList' | 'League', 'api'>;
  },
  endpoints: () => ({}),
});

/** Tags a query that is fetched again on `league:update`, or a mutation that outdates such queries. */
export function getLeagueTags(
  _result: unknown,
  _error: unknown,
  { leagueId }: LeagueArguments,
): { type: 'League'; id: string }[] {
  return [{ type: 'League', id: leagueId }];
}
