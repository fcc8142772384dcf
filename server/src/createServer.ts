import { once, setMaxListeners } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Context, ServerDependencies } from './context';
import type { Routers } from './feature';
import { FEATURES } from './features';
import { createRateLimiter } from './http/rateLimiter';
import { mountRouters } from './http/routers';
import { createRealtime } from './realtime/realtime';

export interface RunningServer {
  url: string;
  context: Context;
  routers: Routers;
  /** Finishes running requests and jobs. The pool stays open for its owner to end. */
  stop(): Promise<void>;
}

/** Starts the REST API, the socket server and the job workers on a migrated database. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { configuration, jobs, pool } = dependencies;
  const app = express();
  const httpServer = http.createServer(app);
  const shutdown = new AbortController();
  // Every platform request in flight listens to this signal.
  setMaxListeners(Infinity, shutdown.signal);

  const realtime = createRealtime(httpServer, dependencies);
  const context: Context = {
    ...dependencies,
    realtime,
    pushGateway: dependencies.createPushGateway({ ...dependencies, realtime }),
    rateLimiter: createRateLimiter(pool),
    recalculationSteps: FEATURES.flatMap(feature => feature.recalculateLeague ?? []),
    shutdownSignal: shutdown.signal,
  };

  const routers = mountRouters(app, context);
  for (const feature of FEATURES) {
    feature.registerRoutes?.(routers, context);
    feature.registerSocketHandlers?.(context);
  }
  await jobs.start(
    FEATURES.flatMap(feature => feature.jobs ?? []),
    context,
  );

  httpServer.listen(configuration.PORT, configuration.HOST);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;

  return {
    url: `http://${configuration.HOST}:${port}`,
    context,
    routers,
    async stop() {
      shutdown.abort();
      await jobs.stop();
      await realtime.close();
    },
  };
}
