import type { PoolClient } from 'pg';
import { executeStatement } from '../../database/query';

/** Makes an unlink wait for `transaction`, whose new rows would otherwise lose the rows that they refer to. */
export async function lockAgainstDeletion(transaction: PoolClient, leagueId: string): Promise<void> {
  await executeStatement(transaction, 'SELECT FROM leagues WHERE id = $1 FOR KEY SHARE', [leagueId]);
}
