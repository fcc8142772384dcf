import { range } from 'es-toolkit';
import { createTestDevice } from '../../../../test/phone/testDevice';
import type { QueuedWrite } from '../slices/queueSlice';
import { deleteQueue, readQueue, writeQueue } from './queueStorage';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

const WRITE: QueuedWrite = {
  clientId: 'client',
  leagueId: 'league',
  kind: 'message',
  payload: { body: 'Look' },
  image: { url: `data:image/jpeg;base64,${range(1_000_000).join('')}`, width: 1600, height: 1200 },
  createdAt: '2026-11-18T17:00:00.000Z',
  refusal: null,
};

async function createStoredQueue() {
  const { services, storedValues } = createTestDevice();
  await writeQueue(services.storage, 'user', [WRITE]);
  return { storage: services.storage, storedValues };
}

test('a write with a 6 MB image is read back unchanged', async () => {
  const { storage } = await createStoredQueue();

  expect(await readQueue(storage, 'user')).toEqual([WRITE]);
});

test("no stored value reaches Android's row size limit", async () => {
  const { storedValues } = await createStoredQueue();

  expect(Math.max(...[...storedValues.values()].map(value => value.length))).toBeLessThan(ANDROID_ROW_LIMIT);
});

test('an image is written only once', async () => {
  const { storage } = await createStoredQueue();
  const setMany = jest.spyOn(storage, 'setMany');

  await writeQueue(storage, 'user', [WRITE]);

  expect(Object.keys(setMany.mock.calls[0][0])).toEqual(['queue:v1:user']);
});

test("a removed write's image is deleted", async () => {
  const { storage, storedValues } = await createStoredQueue();

  await writeQueue(storage, 'user', []);

  expect([...storedValues.values()]).toEqual(['[]']);
});

test('a deletion that overlaps a write leaves nothing', async () => {
  const { storage, storedValues } = await createStoredQueue();

  await Promise.all([
    writeQueue(storage, 'user', [{ ...WRITE, clientId: 'newer' }]),
    deleteQueue(storage, 'user'),
  ]);

  expect(storedValues.size).toBe(0);
});

test("another user does not get a user's queue", async () => {
  const { storage } = await createStoredQueue();

  expect(await readQueue(storage, 'other-user')).toEqual([]);
});
