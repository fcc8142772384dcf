import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

/** Applies the pending SQL files of `migrationsDirectory`. Instances that start together wait for each other. */
export async function migrateDatabase(pool: Pool, migrationsDirectory: string): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
  } finally {
    client.release();
  }
}
