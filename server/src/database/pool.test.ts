import { pino } from 'pino';
import { expect, test } from 'vitest';
import { startFakeHttpServer } from '../../../test/fakes/fakeHttpServer';
import { connectToDatabase } from './pool';

test('describes an unreachable database in one line without the password', async () => {
  const stoppedServer = await startFakeHttpServer();
  await stoppedServer.stop();
  const { host } = new URL(stoppedServer.url);

  await expect(connectToDatabase(`postgres://rafters:hunter2@${host}/rafters`, pino())).rejects.toThrow(
    new Error(
      `Cannot connect to PostgreSQL at ${host} (connect ECONNREFUSED ${host}). Start it, or correct DATABASE_URL.`,
    ),
  );
});
