import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ORIGIN, type AppleSignInSettings } from '../settings.ts';
import { createInvalidTokenError, createUnavailableError } from './errors.ts';
import { createGrantCipher } from './grant-cipher.ts';
import { createTokenVerifier } from './token-verifier.ts';

const REQUEST_TIMEOUT_MS = 8_000;
const CLIENT_SECRET_LIFETIME_MS = 600_000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export type AppleClient = ReturnType<typeof createAppleClient>;

export function createAppleClient(settings: AppleSignInSettings, appleUrl: string) {
  const privateKey = createPrivateKey(settings.APPLE_SIGN_IN_PRIVATE_KEY);

  function signClientSecret(now: Date): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(settings.APPLE_SIGN_IN_TEAM_ID)
      .setSubject(settings.APPLE_SIGN_IN_CLIENT_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
  }

  /** Resolves to the JSON body, or to null if there is none. */
  async function postForm(path: string, fields: Record<string, string>, now: Date) {
    const body = new URLSearchParams({
      client_id: settings.APPLE_SIGN_IN_CLIENT_ID,
      client_secret: await signClientSecret(now),
      ...fields,
    });
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(appleUrl + path, { method: 'POST', body, signal }).catch(() => {
      throw createUnavailableError(`${path} did not answer`);
    });
    const json: unknown = await response.json().catch(() => null);
    if (response.ok) return json;

    const errorCode = errorResponseSchema.safeParse(json).data?.error;
    if (errorCode === 'invalid_grant') throw createInvalidTokenError(errorCode);
    throw createUnavailableError(`${path} answered ${errorCode ?? response.status}`);
  }

  return {
    ...createGrantCipher(settings.APPLE_SIGN_IN_ENCRYPTION_KEY),
    verifyToken: createTokenVerifier(settings, appleUrl),

    async exchangeCode(code: string, now: Date) {
      const json = await postForm('/auth/token', { grant_type: 'authorization_code', code }, now);
      const tokens = tokenResponseSchema.safeParse(json).data;
      if (!tokens) throw createUnavailableError('/auth/token returned no tokens');
      return { refreshToken: tokens.refresh_token, identityToken: tokens.id_token };
    },

    async revokeRefreshToken(token: string, now: Date): Promise<void> {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
    },
  };
}
