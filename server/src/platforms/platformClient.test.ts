import { expect, test } from 'vitest';
import { FAULTS } from '../../../test/fakes/fakeHttpServer';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MFL_REQUEST_POLICY } from './mfl/api';
import { createPlatformClient } from './platformClient';

const HOUR_MS = 3_600_000;

const server = await setUpTestServer();

/** Sends one request through a new client, and returns the response's status or the error's code. */
function sendRequest(platform, pacing, signal = new AbortController().signal) {
  const options = { ...MFL_REQUEST_POLICY, platform, pacing, baseUrl: server.platforms.mfl.url };
  return createPlatformClient(server.context.pool, options)
    .sendRequest({ url: '/', signal })
    .then(
      response => response.status,
      error => error.code,
    );
}

test('holds a request until the interval after the previous one has passed', async () => {
  const pacing = { intervalMs: HOUR_MS, rateLimitPauseMs: 0 };
  await sendRequest('espn', pacing);

  await sendRequest('espn', pacing, AbortSignal.timeout(300));

  expect(server.platforms.mfl.requestUrls).toHaveLength(1);
});

test('holds requests after a 429', async () => {
  const pacing = { intervalMs: 1, rateLimitPauseMs: HOUR_MS };
  server.platforms.mfl.overrideResponses(/./, FAULTS.rateLimited, 1);
  await sendRequest('mfl', pacing);

  await sendRequest('mfl', pacing, AbortSignal.timeout(300));

  expect(server.platforms.mfl.requestUrls).toHaveLength(1);
});
