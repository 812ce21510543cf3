import type { FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';

/** Serializers are allowlists: URLs hold slugs and queries, and driver errors hold row values. */
export function createLoggerOptions(level: Config['LOG_LEVEL']) {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: NodeJS.ErrnoException) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
