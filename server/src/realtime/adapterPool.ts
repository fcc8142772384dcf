import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/pool';

/** One connection listens. The other publishes, so events keep their order and never wait behind queries. */
const POOL_SIZE = 2;
/** An event that has waited this long for the publishing connection is dropped. */
const PUBLISH_TIMEOUT_MS = 120_000;
/** The adapter listens again within this time of the database becoming reachable. */
const MAX_RELISTEN_DELAY_MS = 3000;

/** Creates the socket adapter's pool. It calls `onGapEnded` once the adapter listens again after losing its connection. */
export function createAdapterPool(databaseUrl: string, logger: Logger, onGapEnded: () => void): Pool {
  const pool = createPool(databaseUrl, logger, {
    max: POOL_SIZE,
    connectionTimeoutMillis: PUBLISH_TIMEOUT_MS,
  });
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));

  // The adapter does not release a connection that it has lost, which would exhaust the pool.
  pool.on('connect', client =>
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      pool.once('connect', () => setTimeout(onGapEnded, MAX_RELISTEN_DELAY_MS).unref());
    }),
  );
  return pool;
}
