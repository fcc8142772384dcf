import { z } from 'zod';
import type { KeyValueStorage } from '../../services/deviceServices';
import { parseStoredJson } from '../../services/storedJson';
import type { QueuedWrite } from '../slices/queueSlice';

// The queue holds what users wrote. A change to this format, or to a payload's, needs a tested migration.
const queueSchema = z.array(
  z.object({
    clientId: z.string(),
    leagueId: z.string(),
    kind: z.string(),
    payload: z.unknown(),
    createdAt: z.string(),
    refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
  }),
);

function getQueueKey(userId: string): string {
  return `queue:v1:${userId}`;
}

export async function readQueue(storage: KeyValueStorage, userId: string): Promise<QueuedWrite[]> {
  return parseStoredJson(await storage.getItem(getQueueKey(userId)), queueSchema) ?? [];
}

export function writeQueue(storage: KeyValueStorage, userId: string, writes: QueuedWrite[]): Promise<void> {
  return storage.setItem(getQueueKey(userId), JSON.stringify(writes));
}

export function deleteQueue(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeMany([getQueueKey(userId)]);
}
