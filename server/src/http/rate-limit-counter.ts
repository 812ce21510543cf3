import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

/** Counts one request of `caller`. Resolves to the milliseconds to wait, or 0 if it is allowed. */
type RateLimitCounter = (caller: string) => Promise<number>;

interface CounterOptions {
  name: string;
  maxRequests: number;
  windowSeconds: number;
  /** Requests that a process counts in memory before adding them to the shared count. */
  batchSize: number;
}

/** Keys are hashed with `hashKey`, so that the table holds no address and no user id. */
export function createRateLimitCounter(
  pool: Pool,
  hashKey: string,
  { name, maxRequests, windowSeconds, batchSize }: CounterOptions,
): RateLimitCounter {
  const quota = { points: maxRequests, duration: windowSeconds };
  const localLimiter = new RateLimiterMemory(quota);
  const sharedLimiter = new RateLimiterPostgres({
    ...quota,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  async function consumeSharedBatch(caller: string): Promise<void> {
    const key = createHmac('sha256', hashKey).update(`${name} ${caller}`).digest('base64url');
    try {
      await sharedLimiter.consume(key, batchSize);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        // A duration of 0 would block forever.
        await localLimiter.block(caller, Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
      }
      throw rejection;
    }
  }

  return async (caller) => {
    try {
      const { consumedPoints } = await localLimiter.consume(caller);
      if (consumedPoints % batchSize === 0) await consumeSharedBatch(caller);
      return 0;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) return Math.max(1, rejection.msBeforeNext);
      throw rejection;
    }
  };
}
