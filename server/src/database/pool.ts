import pg from 'pg';
import type { Logger } from 'pino';

/** An instance has two such pools. Two instances fit PostgreSQL's default limit of 100 connections. */
const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Makes rows match the contracts: numbers for `numeric` and `bigint`, ISO 8601 strings for dates and times. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  return types;
}

export function createPool(databaseUrl: string, logger: Logger, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
    ...options,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener. The pool replaces the connection.
  const logLostConnection = (error: Error): void =>
    logger.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return pool;
}

/** Opens the main pool and checks that the database responds. The error is one line, without the password. */
export async function connectToDatabase(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, logger, {
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host, port } = new pg.Client(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port} (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  }
}
