import { noop } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';
import { queryRow } from './query';

/** Waits for the advisory lock `lockName`, across all instances, and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction: PoolClient, lockName: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}

/**
 * Runs `operation` while holding the advisory lock `lockName`, and returns false at once if another connection holds it.
 * PostgreSQL releases the lock when its process dies.
 */
export async function runIfUnlocked(
  pool: Pool,
  lockName: string,
  operation: () => Promise<void>,
): Promise<boolean> {
  const client = await pool.connect();
  try {
    const { isAcquired } = await queryRow<{ isAcquired: boolean }>(
      client,
      'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS is_acquired',
      [lockName],
    );
    if (isAcquired) await operation();
    return isAcquired;
  } finally {
    // Unlocking fails only on a lost connection, which has already released the lock.
    await client.query('SELECT pg_advisory_unlock_all()').catch(noop);
    client.release();
  }
}
