import type { Pool } from 'pg';
import { waitUntil } from './waitUntil';

/** Waits until no run of the job `jobName`, or of any job, is queued or active. */
export async function waitForJobs(pool: Pool, jobName?: string) {
  await waitUntil(
    `${jobName ?? 'every job'} has finished`,
    async () => {
      const { rowCount } = await pool.query(
        "SELECT FROM pgboss.job WHERE name = coalesce($1, name) AND state IN ('created', 'active')",
        [jobName],
      );
      return rowCount === 0;
    },
    120_000,
  );
}

/** Waits for what follows a sync: NFL downloads, player stats, values and regraded trades. */
export function waitForValuation(pool: Pool) {
  return waitForJobs(pool, 'refresh-league-values');
}
