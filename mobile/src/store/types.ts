import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { DeviceServices, Unsubscribe } from '../services/deviceServices';
import type { HttpClient } from '../services/httpClient';
import type { SocketClient } from '../services/socketClient';
import type { rootReducer } from './rootReducer';

/** The third argument of every thunk. */
export interface StoreDependencies {
  apiUrl: string;
  services: DeviceServices;
  http: HttpClient;
  socket: SocketClient;
  /** Calls `listener` after each change of the selected value. */
  watchState<Value>(selectValue: (state: RootState) => Value, listener: (value: Value) => void): Unsubscribe;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
