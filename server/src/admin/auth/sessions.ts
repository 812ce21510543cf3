import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection.ts';

export const SESSION_LIFETIME_SECONDS = 12 * 3_600;
const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the token for the session cookie. */
export async function createSession(db: Database, username: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_SECONDS * 1_000);
  await db.deleteFrom('moderatorSessions').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('moderatorSessions')
    .values({ tokenHash: hashToken(token), username, expiresAt })
    .execute();
  return token;
}

export async function findSessionUsername(db: Database, token: string, now: Date) {
  const session = await db
    .selectFrom('moderatorSessions')
    .select('username')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return session?.username;
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('moderatorSessions').where('tokenHash', '=', hashToken(token)).execute();
}
