import { parseStoredJson } from '../services/storedJson';
import { preferencesChanged, preferencesSchema, type Preferences } from './slices/preferencesSlice';
import type { AppThunk } from './types';

const PREFERENCES_KEY = 'preferences:v1';

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const preferences = parseStoredJson(await services.storage.getItem(PREFERENCES_KEY), preferencesSchema);
    if (preferences) dispatch(preferencesChanged(preferences));
  };
}

export function savePreferences(preferences: Preferences): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(preferencesChanged(preferences));
    return services.storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  };
}
