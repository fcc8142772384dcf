import type { Session, User } from '@rafters/contracts/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  isRestoring: boolean;
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { isRestoring: true, token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({ isRestoring: false, ...action.payload }),
    sessionEnded: () => ({ isRestoring: false, token: null, user: null }),
    userChanged(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, userChanged } = sessionSlice.actions;
