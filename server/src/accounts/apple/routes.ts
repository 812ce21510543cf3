import {
  APPLE_UNAVAILABLE,
  appleCredentialSchema,
  appleNonceSchema,
  jwtSchema,
  signInResponseSchema,
} from '@tracker/core/api/account';
import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import { createSignInResponse } from '../sign-in.ts';
import { eventClaimsSchema, handleAccountEvent } from './account-events.ts';
import { createDisabledError, createInvalidTokenError } from './errors.ts';
import { linkAppleIdentity } from './link-identity.ts';
import { issueNonce } from './nonces.ts';

const SIGN_IN_RATE_LIMITS: RateLimit[] = [{ per: 'user', maxRequests: 20, windowSeconds: 600 }];

export const appleRoutes: FeaturePlugin = async (app, { context }) => {
  const { db, services } = context;
  const getDate = () => new Date(services.getTime());

  function requireAppleClient() {
    if (!services.appleSignIn) throw createDisabledError();
    return services.appleSignIn;
  }

  // A wrong key or team id shows only here, as Apple's invalid_client.
  app.addHook('onError', async (request, _, err) => {
    if (err.code === APPLE_UNAVAILABLE) request.log.error({ err }, 'Sign in with Apple failed');
  });

  app.post(
    '/v1/account/apple/nonce',
    {
      config: { access: 'reader', rateLimits: SIGN_IN_RATE_LIMITS },
      schema: {
        summary: 'Issue a single-use nonce for Sign in with Apple',
        response: { 200: appleNonceSchema },
      },
    },
    async ({ session }) => {
      requireAppleClient();
      return { nonce: await issueNonce(db, session, getDate()) };
    },
  );

  app.post(
    '/v1/account/apple',
    {
      config: { access: 'reader', rateLimits: SIGN_IN_RATE_LIMITS },
      schema: {
        summary: 'Link an Apple ID, or start signing in to the account that has it',
        body: appleCredentialSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ session, body }) => {
      const apple = requireAppleClient();
      const proof = await linkAppleIdentity({ db, apple }, session, body, getDate());
      const response = await createSignInResponse(context, session, proof);
      if (!response) throw createInvalidTokenError('the authorization was revoked');
      return response;
    },
  );

  app.post(
    '/webhooks/apple-sign-in',
    {
      config: { access: 'signed' },
      schema: {
        summary: 'Receive a Sign in with Apple account event',
        body: z.object({ payload: jwtSchema }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      const now = getDate();
      const claims = await requireAppleClient().verifyToken(body.payload, eventClaimsSchema, now);
      await handleAccountEvent(context, claims, now);
      return {};
    },
  );
};
