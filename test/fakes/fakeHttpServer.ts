import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';

/** Ways in which a platform fails. */
export const FAULTS = {
  rateLimited: (_request, response) => void response.sendStatus(429),
  serverError: (_request, response) => void response.sendStatus(500),
  notFound: (_request, response) => void response.status(404).json(null),
  html: (_request, response) => void response.type('html').send('<h1>Down for maintenance</h1>'),
  truncatedJson: (_request, response) => void response.type('json').send('[{"roster_id": 1, "poi'),
  emptyList: (_request, response) => void response.json([]),
  noResponse: () => {},
} satisfies Record<string, RequestHandler>;

export type FakeHttpServer = Awaited<ReturnType<typeof startFakeHttpServer>>;

/** Serves `handlers` on a free loopback port, with a request log, latency and fault injection. */
export async function startFakeHttpServer(...handlers: RequestHandler[]) {
  const requestUrls: string[] = [];
  let overrides: { urlPattern: RegExp; handler: RequestHandler; remainingCount: number }[] = [];
  let latencyMs = 0;

  const app = express().disable('etag');
  app.use((request, response, next) => {
    requestUrls.push(request.url);
    const override = overrides.find(
      ({ urlPattern, remainingCount }) => remainingCount > 0 && urlPattern.test(request.url),
    );
    if (override) override.remainingCount -= 1;
    setTimeout(() => (override ? override.handler(request, response, next) : next()), latencyMs);
  });
  app.use(...handlers, FAULTS.notFound);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestUrls,
    /** Answers the next `requestCount` requests that match `urlPattern` with `handler`. */
    overrideResponses(urlPattern: RegExp, handler: RequestHandler, requestCount = Infinity) {
      overrides.push({ urlPattern, handler, remainingCount: requestCount });
    },
    setLatency(newLatencyMs: number) {
      latencyMs = newLatencyMs;
    },
    /** Clears the overrides, the latency and the request log. */
    resetBehavior() {
      overrides = [];
      latencyMs = 0;
      requestUrls.length = 0;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
