import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { ServerContext } from '../context.ts';
import { isCredentialActive } from '../sessions/credentials.ts';
import type { Session } from '../sessions/tokens.ts';
import { HttpError } from './errors.ts';

/**
 * Who may call a route. `reader` is enforced here. `moderator` is enforced by the admin plugin,
 * and `signed` by the handler, which verifies the signature of the payload.
 */
type Access = 'public' | 'reader' | 'moderator' | 'signed';

export interface RouteDescription {
  method: string;
  url: string;
  access: Access;
  schema?: FastifySchema;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** The handler checks for a revoked credential in its own query, which saves a round trip. */
    checksCredential?: boolean;
  }
  interface FastifyRequest {
    /** Set on routes whose access is `reader`. */
    session: Session;
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Authorization must hold a valid Bearer token');
}

async function authenticateReader(
  request: FastifyRequest,
  { tokens, pool }: Pick<ServerContext, 'tokens' | 'pool'>,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token ? await tokens.verifyToken(token) : null;
  if (!session) throw createUnauthorizedError();
  if (request.routeOptions.config.checksCredential) return session;
  if (!(await isCredentialActive(pool, session))) throw createUnauthorizedError();
  return session;
}

/** Returns the route table, which fills as routes are registered. */
export function registerAccessControl(
  app: FastifyInstance,
  context: Pick<ServerContext, 'tokens' | 'pool'>,
): RouteDescription[] {
  const routeTable: RouteDescription[] = [];
  app.addHook('onRoute', ({ method: methods, url, config, schema }) => {
    const access = config?.access;
    if (!access) throw new Error(`Route ${url} must declare config.access`);
    for (const method of [methods].flat()) routeTable.push({ method, url, access, schema });
  });

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.access !== 'reader') return;
    request.session = await authenticateReader(request, context);
  });
  return routeTable;
}
