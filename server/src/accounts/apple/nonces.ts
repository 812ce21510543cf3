import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection.ts';
import type { Session } from '../../sessions/tokens.ts';
import { runAccountTransaction } from '../account-transaction.ts';

const NONCE_BYTE_COUNT = 32;
const NONCE_LIFETIME_MS = 600_000;

/** A session has one nonce at a time, which bounds the table without a cleanup job. */
export async function issueNonce(db: Database, session: Session, now: Date): Promise<string> {
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64url');
  const fields = {
    hash: hash('sha256', nonce),
    expiresAt: new Date(now.getTime() + NONCE_LIFETIME_MS),
  };
  await runAccountTransaction(db, { session }, (transaction) =>
    transaction
      .insertInto('appleNonces')
      .values({ userId: session.userId, credentialId: session.credentialId, ...fields })
      .onConflict((conflict) => conflict.columns(['userId', 'credentialId']).doUpdateSet(fields))
      .execute(),
  );
  return nonce;
}

/** Resolves to true at most once, and only for an unexpired nonce of `session`. */
export async function consumeNonce(db: Database, session: Session, nonce: string, now: Date) {
  const { numDeletedRows } = await db
    .deleteFrom('appleNonces')
    .where('userId', '=', session.userId)
    .where('credentialId', '=', session.credentialId)
    .where('hash', '=', hash('sha256', nonce))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
