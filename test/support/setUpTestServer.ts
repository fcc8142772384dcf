import { afterAll, afterEach } from 'vitest';
import { TEST_START_TIME } from './testClock';
import { startTestServer, type TestServerOptions } from './testServer';

/** Starts one server for a Vitest file: `const server = await setUpTestServer()`. Each test creates its own users and leagues. */
export async function setUpTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(() => {
    server.clock.setTime(TEST_START_TIME);
    server.platforms.resetBehavior();
  });
  afterAll(() => server.stop());
  return server;
}
