import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import type { AppleCredential } from '@tracker/core/api/account';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'com.example.webtoontracker';
const TEAM_ID = 'STANDINTEA';
const CLIENT_KEY_ID = 'STANDINKEY';
const SIGNING_KEY_ID = 'stand-in';
const IDENTITY_TOKEN_LIFETIME_SECONDS = 600;
const CODE_LIFETIME_MS = 300_000;
const MAX_CLIENT_SECRET_LIFETIME_SECONDS = 15_777_000;

let signingKeys: ReturnType<typeof generateKeyPair> | undefined;

/** RSA key generation is slow, so it happens on first use and once per process. */
function getSigningKeys() {
  return (signingKeys ??= generateKeyPair('RS256'));
}

export type IdentityProvider = ReturnType<typeof createIdentityProvider>;

/** Apple's side of Sign in with Apple, in memory. */
export function createIdentityProvider(getTime: () => number) {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pendingCodes = new Map<string, { subject: string; nonce: string; expiresAt: number }>();
  const subjectByRefreshToken = new Map<string, string>();
  const getSeconds = () => Math.floor(getTime() / 1000);

  async function signToken(claims: JWTPayload): Promise<string> {
    return new SignJWT({ iss: ISSUER, aud: CLIENT_ID, iat: getSeconds(), ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign((await getSigningKeys()).privateKey);
  }

  function signIdentityToken(subject: string, nonce: string): Promise<string> {
    return signToken({ sub: subject, nonce, exp: getSeconds() + IDENTITY_TOKEN_LIFETIME_SECONDS });
  }

  function listRefreshTokens(subject: string): string[] {
    return [...subjectByRefreshToken.keys()].filter(
      (refreshToken) => subjectByRefreshToken.get(refreshToken) === subject,
    );
  }

  function revokeAuthorization(subject: string): void {
    for (const token of listRefreshTokens(subject)) subjectByRefreshToken.delete(token);
  }

  return {
    settings: {
      APPLE_SIGN_IN_CLIENT_ID: CLIENT_ID,
      APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: CLIENT_KEY_ID,
      APPLE_SIGN_IN_PRIVATE_KEY: clientKeys.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      // Constant, because the development database outlives the process.
      APPLE_SIGN_IN_ENCRYPTION_KEY: hash('sha256', 'stand-in', 'base64'),
    },
    signToken,
    listRefreshTokens,
    revokeAuthorization,

    async getKeySet() {
      const publicKey = await exportJWK((await getSigningKeys()).publicKey);
      return { keys: [{ ...publicKey, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] };
    },

    async authorizeApp(subject: string, nonce: string): Promise<AppleCredential> {
      const authorizationCode = randomUUID();
      const expiresAt = getTime() + CODE_LIFETIME_MS;
      pendingCodes.set(authorizationCode, { subject, nonce, expiresAt });
      return { identityToken: await signIdentityToken(subject, nonce), authorizationCode };
    },

    async isClientValid(clientId: string, clientSecret: string): Promise<boolean> {
      const secret = await jwtVerify<{ exp: number }>(clientSecret, clientKeys.publicKey, {
        algorithms: ['ES256'],
        issuer: TEAM_ID,
        subject: CLIENT_ID,
        audience: ISSUER,
        requiredClaims: ['iat', 'exp'],
        currentDate: new Date(getTime()),
      }).catch(() => null);
      return (
        clientId === CLIENT_ID &&
        secret?.protectedHeader.kid === CLIENT_KEY_ID &&
        secret.payload.exp <= getSeconds() + MAX_CLIENT_SECRET_LIFETIME_SECONDS
      );
    },

    /** Resolves to null for a code that is unknown, used or expired. */
    async exchangeCode(code: string) {
      const pending = pendingCodes.get(code);
      pendingCodes.delete(code);
      if (!pending || pending.expiresAt <= getTime()) return null;
      const refreshToken = randomUUID();
      subjectByRefreshToken.set(refreshToken, pending.subject);
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3_600,
        refresh_token: refreshToken,
        id_token: await signIdentityToken(pending.subject, pending.nonce),
      };
    },

    revokeRefreshToken(refreshToken: string): void {
      const subject = subjectByRefreshToken.get(refreshToken);
      if (subject) revokeAuthorization(subject);
    },
  };
}
