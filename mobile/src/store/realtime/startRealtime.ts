import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../services/deviceServices';
import { api } from '../api/api';
import { reachabilityChanged } from '../slices/networkSlice';
import { sessionEnded } from '../slices/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { EVENT_SUBSCRIBERS } from './eventSubscribers';

function selectSocketToken({ network, session }: RootState): string | null {
  return network.isConnected ? session.token : null;
}

/** Keeps the socket connected while a user is signed in, online and in the foreground. Returns the function that stops it. */
export function startRealtime(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { socket, watchState }) => {
    EVENT_SUBSCRIBERS.forEach(subscribeToEvents => dispatch(subscribeToEvents()));
    socket.watchTokenRefusals(() => dispatch(sessionEnded()));

    // After a gap, every query on screen is fetched again, which covers the events that were missed.
    setupListeners(dispatch, (_dispatch, { onOnline }) =>
      socket.watchConnections(hadGap => {
        const hadFailedRequest = !getState().network.isServerReachable;
        dispatch(reachabilityChanged(true));
        if (!hadGap && !hadFailedRequest) return;
        // `onOnline` skips a running query, although its response may predate the connection.
        for (const query of dispatch(api.util.getRunningQueriesThunk()))
          void query.then(() => query.refetch());
        dispatch(onOnline());
      }),
    );

    function updateConnection(): void {
      socket.setToken(AppState.currentState === 'background' ? null : selectSocketToken(getState()));
    }
    const appStateSubscription = AppState.addEventListener('change', updateConnection);
    const unsubscribe = watchState(selectSocketToken, updateConnection);

    return () => {
      appStateSubscription.remove();
      unsubscribe();
      socket.setToken(null);
    };
  };
}
