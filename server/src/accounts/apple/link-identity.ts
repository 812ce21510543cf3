import { hash } from 'node:crypto';
import type { AppleCredential } from '@tracker/core/api/account';
import { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import type { Session } from '../../sessions/tokens.ts';
import { runAccountTransaction } from '../account-transaction.ts';
import type { Proof } from '../proofs.ts';
import type { AppleClient } from './client.ts';
import { createInvalidTokenError } from './errors.ts';
import { consumeNonce } from './nonces.ts';

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
});

export function hashAppleSubject(subject: string): string {
  return hash('sha256', subject);
}

/** Verifies `credential`, and links its Apple ID to the caller unless another account has it. */
export async function linkAppleIdentity(
  { db, apple }: { db: Database; apple: AppleClient },
  session: Session,
  credential: AppleCredential,
  now: Date,
): Promise<Proof> {
  const claims = await apple.verifyToken(credential.identityToken, identityClaimsSchema, now);
  if (!claims.nonce || !(await consumeNonce(db, session, claims.nonce, now))) {
    throw createInvalidTokenError('nonce is used, expired or from another session');
  }

  // The code lasts five minutes, so it is exchanged before the reader is asked anything.
  const { refreshToken, identityToken } = await apple.exchangeCode(
    credential.authorizationCode,
    now,
  );
  const exchangedClaims = await apple.verifyToken(identityToken, identityClaimsSchema, now);
  if (exchangedClaims.sub !== claims.sub) {
    throw createInvalidTokenError('authorizationCode belongs to another Apple ID');
  }

  const identityHash = hashAppleSubject(claims.sub);
  const authorization = {
    encryptedGrant: await apple.encryptGrant({ identityHash, refreshToken }),
    authorizedAt: now,
  };
  await runAccountTransaction(db, { session }, (transaction) =>
    transaction
      .insertInto('appleIdentities')
      .values({ hash: identityHash, userId: session.userId, ...authorization })
      .onConflict((conflict) => conflict.column('hash').doUpdateSet(authorization))
      .execute(),
  );
  return { method: 'apple', hash: identityHash };
}
