import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { ServerDependencies } from './context';
import { createContext, type OpenContext } from './createContext';
import type { Routers } from './feature';
import { mountRouters } from './http/routers';

export interface RunningServer extends OpenContext {
  url: string;
  routers: Routers;
}

/** Starts the REST API, the socket server and the job queue on a migrated database. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { configuration, jobs } = dependencies;
  const app = express();
  const httpServer = http.createServer(app);
  const { context, stop } = createContext(dependencies, httpServer);

  const routers = mountRouters(app, context);
  for (const feature of context.features) {
    feature.registerRoutes?.(routers, context);
    feature.registerSocketHandlers?.(context);
  }
  await jobs.start(context);

  httpServer.listen(configuration.PORT, configuration.HOST);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  return { url: `http://${configuration.HOST}:${port}`, context, routers, stop };
}
