import { memoize } from 'es-toolkit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createRetryLaterError } from './apiError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** The first sentence of the refusal that the user reads. */
  reason: string;
}

/** Counts attempts in PostgreSQL, so that a limit holds across instances. */
export interface RateLimiter {
  /** Counts one attempt for `key`, and throws a 429 above the limit. */
  countAttempt(limit: RateLimit, key: string): Promise<void>;
  /** Takes one attempt back, for limits that count only failures. */
  refundAttempt(limit: RateLimit, key: string): Promise<void>;
}

export const WRITE_LIMIT: RateLimit = {
  name: 'write',
  maxCount: 120,
  windowSeconds: 60,
  reason: "You're going too fast.",
};

export function createRateLimiter(pool: Pool): RateLimiter {
  const getCounter = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      }),
  );

  return {
    async countAttempt(limit, key) {
      try {
        await getCounter(limit).consume(key);
      } catch (error) {
        if (error instanceof RateLimiterRes)
          throw createRetryLaterError('rate_limited', limit.reason, error.msBeforeNext);
        throw error;
      }
    },
    async refundAttempt(limit, key) {
      await getCounter(limit).reward(key);
    },
  };
}
