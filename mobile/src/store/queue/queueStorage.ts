import { Mutex, range } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/deviceServices';
import { parseStoredJson } from '../../services/storedJson';
import type { QueuedWrite } from '../slices/queueSlice';

/** Android cannot read a stored value above 2 MB, so an image's `data:` URL is stored in chunks of this length. */
const IMAGE_CHUNK_LENGTH = 500_000;

// The queue holds what users wrote. A change to this format, or to a payload's, needs a tested migration.
const storedWriteSchema = z.object({
  clientId: z.string(),
  leagueId: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  image: z.object({ width: z.number(), height: z.number(), urlLength: z.number() }).nullable(),
  createdAt: z.string(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
type StoredWrite = z.infer<typeof storedWriteSchema>;

/** Each operation takes several storage calls, which must not interleave. */
const storageMutex = new Mutex();

async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  await storageMutex.acquire();
  return operation().finally(() => storageMutex.release());
}

function getQueueKey(userId: string): string {
  return `queue:v1:${userId}`;
}

function getChunkKeys(userId: string, clientId: string, urlLength: number): string[] {
  return range(Math.ceil(urlLength / IMAGE_CHUNK_LENGTH)).map(
    index => `${getQueueKey(userId)}:${clientId}:${index}`,
  );
}

async function listStoredChunkKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(`${getQueueKey(userId)}:`));
}

function splitImage(userId: string, { clientId, image }: QueuedWrite): [key: string, chunk: string][] {
  if (!image) return [];
  return getChunkKeys(userId, clientId, image.url.length).map((key, index) => [
    key,
    image.url.slice(index * IMAGE_CHUNK_LENGTH, (index + 1) * IMAGE_CHUNK_LENGTH),
  ]);
}

function toStoredWrite({ image, ...write }: QueuedWrite): StoredWrite {
  return {
    ...write,
    image: image && { width: image.width, height: image.height, urlLength: image.url.length },
  };
}

async function restoreWrite(
  storage: KeyValueStorage,
  userId: string,
  write: StoredWrite,
): Promise<QueuedWrite> {
  if (!write.image) return { ...write, image: null };
  const { urlLength, ...size } = write.image;
  const keys = getChunkKeys(userId, write.clientId, urlLength);
  const chunks = await storage.getMany(keys);
  return { ...write, image: { ...size, url: keys.map(key => chunks[key]).join('') } };
}

export function readQueue(storage: KeyValueStorage, userId: string): Promise<QueuedWrite[]> {
  return runExclusively(async () => {
    const writes =
      parseStoredJson(await storage.getItem(getQueueKey(userId)), z.array(storedWriteSchema)) ?? [];
    return Promise.all(writes.map(write => restoreWrite(storage, userId, write)));
  });
}

/** Stores `writes` and their new images in one transaction, then deletes the images of removed writes. */
export function writeQueue(storage: KeyValueStorage, userId: string, writes: QueuedWrite[]): Promise<void> {
  return runExclusively(async () => {
    const storedKeys = await listStoredChunkKeys(storage, userId);
    const chunks = new Map(writes.flatMap(write => splitImage(userId, write)));
    const newChunks = [...chunks].filter(([key]) => !storedKeys.includes(key));
    await storage.setMany({
      ...Object.fromEntries(newChunks),
      [getQueueKey(userId)]: JSON.stringify(writes.map(toStoredWrite)),
    });
    await storage.removeMany(storedKeys.filter(key => !chunks.has(key)));
  });
}

export function deleteQueue(storage: KeyValueStorage, userId: string): Promise<void> {
  return runExclusively(async () =>
    storage.removeMany([getQueueKey(userId), ...(await listStoredChunkKeys(storage, userId))]),
  );
}
