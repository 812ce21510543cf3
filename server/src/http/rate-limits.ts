import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context.ts';
import { HttpError } from './errors.ts';
import { createRateLimitCounter } from './rate-limit-counter.ts';

export interface RateLimit {
  maxRequests: number;
  windowSeconds: number;
  /** `user` requires the route's access to be `reader`. */
  per: 'address' | 'user';
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Limits of this route, counted exactly across all processes. */
    rateLimits?: RateLimit[];
  }
}

// Mobile carriers put many readers behind one address.
const ADDRESS_LIMIT: RateLimit = { per: 'address', maxRequests: 6_000, windowSeconds: 60 };
// The first upload of a full account takes about 700 requests.
const USER_LIMIT: RateLimit = { per: 'user', maxRequests: 1_000, windowSeconds: 60 };
const GENERAL_LIMIT_BATCH_SIZE = 50;
const CLEANUP_QUEUE = 'delete-expired-rate-limits';

/** An IPv6 subscriber owns a whole /64, so that prefix counts as one address. */
function normalizeAddress(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Call it before `registerAccessControl`, so that unauthenticated requests are counted too. */
export async function registerRateLimits(
  app: FastifyInstance,
  { pool, config, jobs }: Pick<ServerContext, 'pool' | 'config' | 'jobs'>,
): Promise<void> {
  function createLimitHook(scope: string, limit: RateLimit, batchSize: number) {
    const name = `${scope} ${limit.per} ${limit.windowSeconds}`;
    const countRequest = createRateLimitCounter(pool, config.SESSION_SIGNING_KEY, {
      ...limit,
      name,
      batchSize,
    });
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const caller =
        limit.per === 'user' ? request.session.userId : normalizeAddress(request.ip ?? '');
      const waitMs = await countRequest(caller);
      if (waitMs === 0) return;
      reply.header('retry-after', Math.ceil(waitMs / 1000));
      const message = `More than ${limit.maxRequests} requests in ${limit.windowSeconds} seconds`;
      throw new HttpError(429, 'rate_limited', message);
    };
  }

  app.addHook('onRequest', createLimitHook('all', ADDRESS_LIMIT, GENERAL_LIMIT_BATCH_SIZE));
  const userLimitHook = createLimitHook('all', USER_LIMIT, GENERAL_LIMIT_BATCH_SIZE);
  // A route's own hooks run after the application's, and so after authentication.
  app.addHook('onRoute', (route) => {
    const { access, rateLimits = [] } = route.config ?? {};
    const scope = `${String(route.method)} ${route.url}`;
    route.onRequest = [
      ...(access === 'reader' ? [userLimitHook] : []),
      ...rateLimits.map((limit) => createLimitHook(scope, limit, 1)),
      ...[route.onRequest ?? []].flat(),
    ];
  });

  await jobs.createQueue(CLEANUP_QUEUE);
  await jobs.schedule(CLEANUP_QUEUE, '0 * * * *');
  await jobs.work(CLEANUP_QUEUE, { pollingIntervalSeconds: 60 }, async () => {
    await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
  });
}
