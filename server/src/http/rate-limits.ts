import { createHmac } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context.ts';
import { HttpError } from './errors.ts';

export interface RateLimit {
  maxRequests: number;
  windowSeconds: number;
  /** `user` requires the route's access to be `reader`. */
  per: 'address' | 'user';
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Limits of this route, counted in PostgreSQL across all processes. */
    rateLimits?: RateLimit[];
  }
}

export function registerRateLimits(
  app: FastifyInstance,
  { pool, config }: Pick<ServerContext, 'pool' | 'config'>,
): void {
  app.addHook('onRequest', async (request, reply) => {
    for (const limit of request.routeOptions.config.rateLimits ?? []) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        points: limit.maxRequests,
        duration: limit.windowSeconds,
      });
      const caller = limit.per === 'user' ? request.session.userId : request.ip;
      const key = createHmac('sha256', config.SESSION_SIGNING_KEY)
        .update([request.method, request.routeOptions.url, limit.windowSeconds, caller].join(' '))
        .digest('base64url');
      await limiter.consume(key).catch((rejection: unknown) => {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        reply.header('retry-after', Math.ceil(rejection.msBeforeNext / 1000));
        throw new HttpError(429, 'rate_limited', 'Too many requests');
      });
    }
  });
}
