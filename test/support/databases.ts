import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { connectToDatabase } from '../../server/src/database/pool';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/rafters_dev';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(sql: string, values: unknown[] = []) {
  const pool = await connectToDatabase(getDatabaseUrl('postgres'), pino({ level: 'silent' }));
  return pool.query(sql, values).finally(() => pool.end());
}

/** Creates the database of `DEVELOPMENT_DATABASE_URL` if it does not exist. */
export async function createDevelopmentDatabase() {
  const name = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await queryMaintenanceDatabase('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase() {
  const name = `rafters_test_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
