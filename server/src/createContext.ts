import { setMaxListeners } from 'node:events';
import type http from 'node:http';
import type { Context, ServerDependencies } from './context';
import { FEATURES } from './features';
import { createRateLimiter } from './http/rateLimiter';
import { createRealtime } from './realtime/realtime';

export interface OpenContext {
  context: Context;
  /** Finishes running jobs and requests. The pool stays open for its owner to end. */
  stop(): Promise<void>;
}

/** Sockets attach to `httpServer`. If it never listens, events still reach the other instances' sockets. */
export function createContext(dependencies: ServerDependencies, httpServer: http.Server): OpenContext {
  const shutdown = new AbortController();
  // Every platform request in flight listens to this signal.
  setMaxListeners(Infinity, shutdown.signal);
  const realtime = createRealtime(httpServer, dependencies);

  return {
    context: {
      ...dependencies,
      realtime,
      pushGateway: dependencies.createPushGateway({ ...dependencies, realtime }),
      rateLimiter: createRateLimiter(dependencies.pool),
      features: FEATURES,
      shutdownSignal: shutdown.signal,
    },
    async stop() {
      shutdown.abort();
      await dependencies.jobs.stop();
      await realtime.close();
    },
  };
}
