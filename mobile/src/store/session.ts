import { userSchema, type Session, type User } from '@rafters/contracts/auth';
import type { Unsubscribe } from '../services/deviceServices';
import { parseStoredJson } from '../services/storedJson';
import { api, cacheRestored } from './api/api';
import { deleteCache, readCacheEntries } from './cache/cacheStorage';
import { deleteQueue, readQueue } from './queue/queueStorage';
import { queueRestored } from './slices/queueSlice';
import { sessionEnded, sessionStarted, userChanged } from './slices/sessionSlice';
import type { AppThunk } from './types';

const USER_KEY = 'user:v1';

/** Loads the user's cache and queue first, so that the first screen already has content. */
function openSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const userId = session.user.id;
    const [entries, writes] = await Promise.all([
      readCacheEntries(services.storage, userId),
      readQueue(services.storage, userId),
    ]);
    dispatch(cacheRestored(entries));
    dispatch(queueRestored(writes));
    dispatch(sessionStarted(session));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    try {
      const [token, storedUser] = await Promise.all([
        services.tokenStorage.readToken(),
        services.storage.getItem(USER_KEY),
      ]);
      const user = parseStoredJson(storedUser, userSchema);
      if (token && user) await dispatch(openSession({ token, user }));
    } finally {
      if (getState().session.isRestoring) dispatch(sessionEnded());
    }
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.writeToken(session.token);
    await services.storage.setItem(USER_KEY, JSON.stringify(session.user));
    await dispatch(openSession(session));
  };
}

export function saveUser(user: User): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(userChanged(user));
    return services.storage.setItem(USER_KEY, JSON.stringify(user));
  };
}

/** Signs out at the user's request. Unlike a 401, it also discards their unsent writes. It works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, http }) => {
    const { token, user } = getState().session;
    void http.sendRequest({ url: '/auth/session', method: 'DELETE' }, token);
    dispatch(sessionEnded());
    if (user) await deleteQueue(services.storage, user.id);
  };
}

/** Erases the token, the profile and the cache whenever a session ends. */
export function startSessionCleanup(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services, watchState }) =>
    watchState(
      state => state.session.token,
      token => {
        if (token !== null) return;
        dispatch(api.util.resetApiState());
        void Promise.all([
          services.tokenStorage.deleteToken(),
          services.storage.removeMany([USER_KEY]),
          deleteCache(services.storage),
        ]);
      },
    );
}
