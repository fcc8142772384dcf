import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({ appearance: z.enum(['dark', 'light', 'system']) });

/** Settings of this phone, which outlast sessions. */
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { appearance: 'dark' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: { preferencesChanged: (_state, action: PayloadAction<Preferences>) => action.payload },
});

export const { preferencesChanged } = preferencesSlice.actions;
