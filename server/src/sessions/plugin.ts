import {
  ACCOUNT_DELETED,
  SECRET_REVOKED,
  sessionRequestSchema,
  sessionResponseSchema,
} from '@tracker/core/api/session';
import type { FeaturePlugin } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { findOrCreateCredential } from './credentials.ts';

export const sessionsPlugin: FeaturePlugin = async (app, { context: { db, tokens, services } }) => {
  app.post(
    '/v1/sessions',
    {
      config: {
        access: 'public',
        rateLimits: [{ per: 'address', maxRequests: 120, windowSeconds: 600 }],
      },
      schema: {
        summary: 'Open a session, creating an anonymous account for a new secret',
        body: sessionRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body }) => {
      const now = new Date(services.getTime());
      const { id, userId, revokedAt } = await findOrCreateCredential(db, body.secret, now);
      if (!userId) throw new HttpError(410, ACCOUNT_DELETED, 'The account of secret was deleted');
      if (revokedAt) throw new HttpError(403, SECRET_REVOKED, 'secret was revoked');
      return { token: await tokens.signToken({ userId, credentialId: id }), userId };
    },
  );
};
