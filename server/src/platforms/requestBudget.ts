import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import { executeStatement, queryRow } from '../database/query';

/** A token bucket. Any 60 seconds contain at most `burstSize + requestsPerMinute` requests. */
export interface RequestBudget {
  burstSize: number;
  requestsPerMinute: number;
}

/** Takes one request from the bucket `budgetName`, which all instances share, and waits until it may be sent. */
export async function waitForRequestBudget(
  pool: Pool,
  budgetName: string,
  budget: RequestBudget,
  signal: AbortSignal,
): Promise<void> {
  const secondsPerRequest = 60 / budget.requestsPerMinute;
  const { secondsUntilFull } = await queryRow<{ secondsUntilFull: number }>(
    pool,
    `INSERT INTO request_budgets (name, full_at) VALUES ($1, now() + make_interval(secs => $2))
     ON CONFLICT (name) DO UPDATE SET full_at = greatest(request_budgets.full_at, now()) + make_interval(secs => $2)
     RETURNING extract(epoch FROM full_at - now()) AS seconds_until_full`,
    [budgetName, secondsPerRequest],
  );
  const delaySeconds = secondsUntilFull - budget.burstSize * secondsPerRequest;
  if (delaySeconds > 0) await sleep(delaySeconds * 1000, undefined, { signal });
}

/** Makes the next request from the bucket `budgetName`, whose `burstSize` must be 1, wait for at least `pauseMs`. */
export async function pauseRequestBudget(pool: Pool, budgetName: string, pauseMs: number): Promise<void> {
  await executeStatement(
    pool,
    'UPDATE request_budgets SET full_at = greatest(full_at, now() + make_interval(secs => $2)) WHERE name = $1',
    [budgetName, pauseMs / 1000],
  );
}
