import { createTextSchema } from '@tracker/core/text';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import { createRateLimitCounter } from '../../http/rate-limit-counter.ts';
import { createCsrfToken, defineModeratorRoute, sendTemplate } from '../pages.ts';
import { getCookieOptions, SESSION_COOKIE, SIGN_IN_PATH } from './guard.ts';
import { verifyCredentials } from './moderators.ts';
import { createSession, deleteSession, SESSION_LIFETIME_SECONDS } from './sessions.ts';

const USERNAME_LIMIT = { maxRequests: 10, windowSeconds: 900 };
const ADDRESS_LIMIT = { per: 'address', maxRequests: 30, windowSeconds: 900 } as const;

const signInSchema = z.object({
  username: createTextSchema(100).trim().toLowerCase(),
  password: z.string(),
});

function sendSignInPage(reply: FastifyReply, form: { username: string; error?: string }) {
  return sendTemplate(reply, 'auth/sign-in', { ...form, csrfToken: createCsrfToken(reply) });
}

export const authRoutes: FeaturePlugin = async (app, { context }) => {
  const { db, pool, config, services } = context;
  const cookieOptions = getCookieOptions(config);
  const countAttempt = createRateLimitCounter(pool, config.SESSION_SIGNING_KEY, {
    ...USERNAME_LIMIT,
    name: 'moderator-sign-in',
    batchSize: 1,
  });

  app.get(SIGN_IN_PATH, { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    sendSignInPage(reply, { username: '' }),
  );

  app.post(
    SIGN_IN_PATH,
    {
      config: { access: 'public', rateLimits: [ADDRESS_LIMIT] },
      schema: { hide: true, body: signInSchema },
    },
    async ({ body: { username, password } }, reply) => {
      const waitSeconds = Math.ceil((await countAttempt(username)) / 1_000);
      if (waitSeconds > 0) {
        const error = `Too many attempts. Try again in ${Math.ceil(waitSeconds / 60)} min.`;
        reply.code(429).header('retry-after', waitSeconds);
        return sendSignInPage(reply, { username, error });
      }
      if (!(await verifyCredentials(db, username, password))) {
        return sendSignInPage(reply.code(401), { username, error: 'Wrong username or password.' });
      }
      const token = await createSession(db, username, new Date(services.getTime()));
      return reply
        .setCookie(SESSION_COOKIE, token, { ...cookieOptions, maxAge: SESSION_LIFETIME_SECONDS })
        .redirect('/admin', 303);
    },
  );

  app.post('/admin/sign-out', defineModeratorRoute({}), async ({ cookies }, reply) => {
    await deleteSession(db, cookies[SESSION_COOKIE] ?? '');
    return reply.clearCookie(SESSION_COOKIE, cookieOptions).redirect(SIGN_IN_PATH, 303);
  });
};
