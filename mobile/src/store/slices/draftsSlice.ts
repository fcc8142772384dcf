import type { ImageSource } from '@rafters/contracts/images';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export interface Draft {
  text: string;
  image: ImageSource | null;
}

export const EMPTY_DRAFT: Draft = { text: '', image: null };

/** The content of each composer, so that it outlasts its screen. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftChanged(state, action: PayloadAction<{ draftKey: string } & Partial<Draft>>) {
      const { draftKey, ...change } = action.payload;
      state[draftKey] = { ...EMPTY_DRAFT, ...state[draftKey], ...change };
    },
  },
  selectors: { selectDraft: (state, draftKey: string) => state[draftKey] ?? EMPTY_DRAFT },
  extraReducers: builder => builder.addCase(sessionEnded, () => ({})),
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
