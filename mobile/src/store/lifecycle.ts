import type { Unsubscribe } from '../services/deviceServices';
import { api } from './api/api';
import { startCachePersistence } from './cache/cachePersistence';
import { restorePreferences } from './preferences';
import { startQueueSending } from './queue/queueSending';
import { startRealtime } from './realtime/startRealtime';
import { restoreSession, startSessionCleanup } from './session';
import { connectionChanged } from './slices/networkSlice';
import type { AppThunk } from './types';

/** Restores the stored state and starts the background work. Returns the function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    const unsubscribes = [
      services.network.watchConnection(isConnected => dispatch(connectionChanged(isConnected))),
      dispatch(startCachePersistence()),
      dispatch(startSessionCleanup()),
      dispatch(startQueueSending()),
      dispatch(startRealtime()),
    ];
    void dispatch(restorePreferences());
    void dispatch(restoreSession());

    return () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      dispatch(api.util.resetApiState());
    };
  };
}
