import { configureStore, type Store } from '@reduxjs/toolkit';
import type { DeviceServices } from '../services/deviceServices';
import { recordFailedEvents, recordFailedRequests } from '../services/failedCalls';
import { createHttpClient } from '../services/httpClient';
import { createSocketClient } from '../services/socketClient';
import { api } from './api/api';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: DeviceServices, apiUrl: string): AppStore {
  const dependencies: StoreDependencies = {
    apiUrl,
    services,
    http: recordFailedRequests(createHttpClient(apiUrl), services.crashReports),
    socket: recordFailedEvents(createSocketClient(apiUrl), services.crashReports),
    watchState(selectValue, listener) {
      let previousValue = selectValue(store.getState());
      return store.subscribe(() => {
        const value = selectValue(store.getState());
        if (value === previousValue) return;
        previousValue = value;
        listener(value);
      });
    },
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both checks walk the whole query cache on every action, which makes debug builds stutter.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default batches by animation frame, and a backgrounded app gets none.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
