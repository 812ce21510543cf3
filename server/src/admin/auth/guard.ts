import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config.ts';
import type { ServerContext } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { findSessionUsername } from './sessions.ts';

export const SESSION_COOKIE = 'moderator_session';
export const SIGN_IN_PATH = '/admin/sign-in';
// Not a valid username, so the CSRF token of the sign-in form is valid for no other form.
const SIGNED_OUT = '(signed out)';

declare module 'fastify' {
  interface FastifyRequest {
    /** The username, on routes whose access is `moderator`. */
    moderator: string;
  }
}

export function getCookieOptions({ PUBLIC_URL }: Config) {
  const secure = PUBLIC_URL.startsWith('https:');
  return { path: '/admin', httpOnly: true, sameSite: 'lax', secure } as const;
}

/** Requires a session on every route that is not public, and a CSRF token on every POST. */
export async function registerGuard(
  app: FastifyInstance,
  { db, config, services }: Pick<ServerContext, 'db' | 'config' | 'services'>,
): Promise<void> {
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieOpts: getCookieOptions(config),
    csrfOpts: { hmacKey: config.SESSION_SIGNING_KEY, userInfo: true },
    getUserInfo: (request) => request.moderator,
  });

  app.decorateRequest('moderator', SIGNED_OUT);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.access === 'public') return;

    const token = request.cookies[SESSION_COOKIE];
    const username = token && (await findSessionUsername(db, token, new Date(services.getTime())));
    if (username) request.moderator = username;
    else if (request.method !== 'POST') return reply.redirect(SIGN_IN_PATH, 303);
    else throw new HttpError(401, 'unauthorized', `Cookie ${SESSION_COOKIE} is missing or expired`);
  });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });
}
