import type { Pool } from 'pg';
import { waitUntil } from './waitUntil';

/** Waits for the background jobs that follow a sync: NFL downloads, player stats, values and regraded trades. */
export async function waitForValuation(pool: Pool) {
  await waitUntil(
    'no valuation job is queued or running',
    async () => {
      const { rowCount } = await pool.query(
        `SELECT FROM pgboss.job WHERE name = 'refresh-league-values' AND state IN ('created', 'active')`,
      );
      return rowCount === 0;
    },
    120_000,
  );
}
