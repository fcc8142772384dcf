import { difference, noop, throttle } from 'es-toolkit';
import type { Unsubscribe } from '../../services/deviceServices';
import { cacheRestored } from '../api/api';
import type { AppThunk, RootState } from '../types';
import { selectEntriesToKeep } from './cacheLimits';
import { getStorageKey, type CacheEntry } from './cacheStorage';

const WRITE_INTERVAL_MS = 1000;

function selectCacheEntries(state: RootState): CacheEntry[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, query]) => {
    if (!query?.endpointName || query.data === undefined) return [];
    const { endpointName, originalArgs, data, fulfilledTimeStamp = 0 } = query;
    return { cacheKey, endpointName, originalArgs, data, fulfilledTimeStamp };
  });
}

/** Mirrors the query cache to the phone's storage, within the cache limits. Returns the function that stops it. */
export function startCachePersistence(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, watchState }) => {
    const entries = new Map<string, CacheEntry>();
    /** The JSON length of each entry that is stored as it is now. */
    const storedLengths = new Map<string, number>();

    function writeChanges(): void {
      const userId = getState().session.user?.id;
      if (!userId) return;
      const changedEntries = [...entries.values()].filter(entry => !storedLengths.has(entry.cacheKey));
      const texts = new Map(changedEntries.map(entry => [entry.cacheKey, JSON.stringify(entry)]));
      texts.forEach((text, cacheKey) => storedLengths.set(cacheKey, text.length));

      const measuredEntries = [...entries.values()].map(entry => ({
        ...entry,
        length: storedLengths.get(entry.cacheKey) ?? 0,
      }));
      const evictedKeys = difference(measuredEntries, selectEntriesToKeep(measuredEntries)).map(
        entry => entry.cacheKey,
      );
      for (const cacheKey of evictedKeys)
        [entries, storedLengths, texts].forEach(map => map.delete(cacheKey));

      // The cache is only a copy, so a failed write loses nothing.
      const textsByStorageKey = Object.fromEntries(
        [...texts].map(([cacheKey, text]) => [getStorageKey(userId, cacheKey), text]),
      );
      services.storage.setMany(textsByStorageKey).catch(noop);
      services.storage.removeMany(evictedKeys.map(cacheKey => getStorageKey(userId, cacheKey))).catch(noop);
    }
    const scheduleWrite = throttle(writeChanges, WRITE_INTERVAL_MS, { edges: ['trailing'] });

    function trackQueries(): void {
      const state = getState();
      if (!state.session.user) {
        entries.clear();
        storedLengths.clear();
        return;
      }
      for (const entry of selectCacheEntries(state)) {
        if (entries.get(entry.cacheKey)?.data !== entry.data) storedLengths.delete(entry.cacheKey);
        entries.set(entry.cacheKey, entry);
      }
      if (storedLengths.size < entries.size) scheduleWrite();

      // RTK Query drops an invalidated entry that no screen shows. Offline, stale data is better than none.
      const droppedEntries = [...entries.values()].filter(entry => !state.api.queries[entry.cacheKey]);
      if (droppedEntries.length > 0) dispatch(cacheRestored(droppedEntries));
    }

    const unsubscribe = watchState(state => state.session.user && state.api.queries, trackQueries);
    return () => {
      unsubscribe();
      scheduleWrite.cancel();
      writeChanges();
    };
  };
}
