import { api } from '../api/api';
import type { AppThunk } from '../types';

/**
 * Applies an idempotent cache `update` now, and again after each running query. A response that the server built
 * before the socket event would otherwise overwrite it.
 */
export function applyLiveUpdate(update: AppThunk<unknown>): AppThunk {
  return dispatch => {
    dispatch(update);
    for (const query of dispatch(api.util.getRunningQueriesThunk())) void query.then(() => dispatch(update));
  };
}
