import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const AUDIENCE = 'session';
const TOKEN_LIFETIME_SECONDS = 3_600;

export interface Session {
  userId: string;
  credentialId: string;
}

export interface SessionTokens {
  signToken: (session: Session) => Promise<string>;
  /** Resolves to null for a forged, expired or malformed token. */
  verifyToken: (token: string) => Promise<Session | null>;
}

export async function createSessionTokens(
  signingKey: string,
  getTime: () => number,
): Promise<SessionTokens> {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(signingKey),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: ({ userId, credentialId }) =>
      new SignJWT({ sid: credentialId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setExpirationTime(Math.floor(getTime() / 1000) + TOKEN_LIFETIME_SECONDS)
        .sign(key),

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
          requiredClaims: ['sub', 'sid', 'exp'],
          currentDate: new Date(getTime()),
        });
        return { userId: payload.sub, credentialId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
