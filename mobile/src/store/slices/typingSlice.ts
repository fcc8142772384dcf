import type { ChatParticipant } from '@rafters/contracts/chat';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union, without } from 'es-toolkit';
import { sessionEnded } from './sessionSlice';

/** The ids of the users who are typing, by league id. */
export const typingSlice = createSlice({
  name: 'typing',
  initialState: {} as Record<string, string[]>,
  reducers: {
    typingStarted(state, { payload: { leagueId, userId } }: PayloadAction<ChatParticipant>) {
      state[leagueId] = union(state[leagueId] ?? [], [userId]);
    },
    typingStopped(state, { payload: { leagueId, userId } }: PayloadAction<ChatParticipant>) {
      state[leagueId] = without(state[leagueId] ?? [], userId);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => ({})),
});

export const { typingStarted, typingStopped } = typingSlice.actions;
