import { z } from 'zod';
import type { KeyValueStorage } from '../../services/deviceServices';
import { parseStoredJson } from '../../services/storedJson';

const CACHE_PREFIX = 'cache:';
/** Raise it when a response type changes. Entries of other versions are deleted and fetched again. */
const CACHE_VERSION = 1;

const cacheEntrySchema = z.object({
  cacheKey: z.string(),
  endpointName: z.string(),
  originalArgs: z.unknown().optional(),
  data: z.unknown(),
  fulfilledTimeStamp: z.number(),
});

export type CacheEntry = z.infer<typeof cacheEntrySchema>;

export function getStorageKey(userId: string, cacheKey: string): string {
  return `${CACHE_PREFIX}v${CACHE_VERSION}:${userId}:${cacheKey}`;
}

async function listStorageKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_PREFIX));
}

/** Returns the user's entries, and deletes those of other users and versions. */
export async function readCacheEntries(storage: KeyValueStorage, userId: string): Promise<CacheEntry[]> {
  const keys = await listStorageKeys(storage);
  const isCurrent = (key: string): boolean => key.startsWith(getStorageKey(userId, ''));
  const [texts] = await Promise.all([
    storage.getMany(keys.filter(isCurrent)),
    storage.removeMany(keys.filter(key => !isCurrent(key))),
  ]);
  return Object.values(texts).flatMap(text => parseStoredJson(text, cacheEntrySchema) ?? []);
}

export async function deleteCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await listStorageKeys(storage));
}
