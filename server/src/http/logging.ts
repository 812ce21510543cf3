import type { FastifyRequest, onResponseHookHandler } from 'fastify';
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

export const logResponse: onResponseHookHandler = (request, reply, done) => {
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, status: reply.statusCode, durationMs }, 'Request completed');
  done();
};
