import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api/api';
import { draftsSlice } from './slices/draftsSlice';
import { networkSlice } from './slices/networkSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { queueSlice } from './slices/queueSlice';
import { sessionSlice } from './slices/sessionSlice';
import { toastSlice } from './slices/toastSlice';
import { typingSlice } from './slices/typingSlice';

export const rootReducer = combineSlices(
  api,
  draftsSlice,
  networkSlice,
  preferencesSlice,
  queueSlice,
  sessionSlice,
  toastSlice,
  typingSlice,
);
