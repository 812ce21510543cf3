import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const AUDIENCE = 'session';
const TOKEN_LIFETIME_SECONDS = 3_600;
const VERIFIED_TOKEN_CACHE_SIZE = 5_000;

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

  // A phone sends one token many times, and each WebCrypto call is a thread pool round trip.
  const verifiedTokens = new LRUCache<string, { session: Session; expiresAt: number }>({
    max: VERIFIED_TOKEN_CACHE_SIZE,
  });

  return {
    signToken: ({ userId, credentialId }) =>
      new SignJWT({ sid: credentialId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setExpirationTime(Math.floor(getTime() / 1000) + TOKEN_LIFETIME_SECONDS)
        .sign(key),

    async verifyToken(token) {
      const verified = verifiedTokens.get(token);
      if (verified && getTime() < verified.expiresAt) return verified.session;
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
          requiredClaims: ['sub', 'sid', 'exp'],
          currentDate: new Date(getTime()),
        });
        const session = { userId: payload.sub, credentialId: payload.sid };
        verifiedTokens.set(token, { session, expiresAt: payload.exp * 1000 });
        return session;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
