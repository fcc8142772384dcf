import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    /** The phone's own connection. */
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    /** Whether the last request got a response. */
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: { selectIsOffline: state => !state.isConnected || !state.isServerReachable },
});

export const { connectionChanged, reachabilityChanged } = networkSlice.actions;
export const { selectIsOffline } = networkSlice.selectors;
