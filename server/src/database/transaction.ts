import { noop } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';

/** Commits if `operation` resolves, and rolls back if it rejects. Emit socket events after it returns. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which has already ended the transaction.
    await client.query('ROLLBACK').catch(noop);
    throw error;
  } finally {
    client.release();
  }
}
