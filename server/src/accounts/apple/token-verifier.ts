import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { z } from 'zod';
import type { AppleSignInSettings } from '../settings.ts';
import { createInvalidTokenError, createUnavailableError } from './errors.ts';

export function createTokenVerifier(settings: AppleSignInSettings, appleUrl: string) {
  const keySet = createRemoteJWKSet(new URL(`${appleUrl}/auth/keys`));

  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const isKeyUnknown =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isKeyUnknown ? error : createUnavailableError('/auth/keys returned no key set');
    });

  /** Checks the signature, `iss`, `aud` and any `exp`, then parses the claims with `schema`. */
  return async function verifyToken<Claims>(token: string, schema: z.ZodType<Claims>, now: Date) {
    const { payload } = await jwtVerify(token, getKey, {
      algorithms: ['RS256'],
      issuer: settings.APPLE_SIGN_IN_ISSUERS,
      audience: settings.APPLE_SIGN_IN_CLIENT_ID,
      currentDate: now,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.code) : error;
    });
    const claims = schema.safeParse(payload);
    if (!claims.success) throw createInvalidTokenError('a claim is missing or malformed');
    return claims.data;
  };
}
