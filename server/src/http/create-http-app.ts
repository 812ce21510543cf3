import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from '../config.ts';
import { drainConnections } from './drain-connections.ts';
import { HttpError, sendJsonError } from './errors.ts';
import { createLoggerOptions, logResponse } from './logging.ts';
import { registerOpenApi } from './openapi.ts';
import { setSecurityHeaders } from './security-headers.ts';

const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export async function createHttpApp(config: Config) {
  const app = Fastify({
    logger: createLoggerOptions(config.LOG_LEVEL),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and the OpenAPI document; they are not re-run per request.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler((request, reply) =>
    sendJsonError(new HttpError(404, 'not_found', 'No such route'), request, reply),
  );

  app.addHook('onRequest', setSecurityHeaders);
  app.addHook('preClose', async () => drainConnections(app.server));
  app.addHook('onResponse', logResponse);
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(formBody);
  await registerOpenApi(app);
  return app;
}
