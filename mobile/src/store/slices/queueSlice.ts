import type { ApiErrorDetail } from '@rafters/contracts/http';
import type { ImageSource } from '@rafters/contracts/images';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** A write that the server has not accepted yet. */
export interface QueuedWrite<Payload = unknown> {
  clientId: string;
  leagueId: string;
  /** The `kind` of the `WriteSender` that sends it. */
  kind: string;
  payload: Payload;
  /** A picked image, which the sender uploads with `uploadImage`. */
  image: ImageSource | null;
  createdAt: string;
  /** Why the server refused it. A refused write stays until the user retries or discards it. */
  refusal: ApiErrorDetail | null;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueuedWrite[],
  reducers: {
    queueRestored: (_state, action: PayloadAction<QueuedWrite[]>) => action.payload,
    writeQueued: (state, action: PayloadAction<QueuedWrite>) => [...state, action.payload],
    writeRemoved: (state, action: PayloadAction<string>) =>
      state.filter(write => write.clientId !== action.payload),
    refusalChanged(state, action: PayloadAction<Pick<QueuedWrite, 'clientId' | 'refusal'>>) {
      const write = state.find(({ clientId }) => clientId === action.payload.clientId);
      if (write) write.refusal = action.payload.refusal;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => []),
});

export const { queueRestored, writeQueued, writeRemoved, refusalChanged } = queueSlice.actions;
