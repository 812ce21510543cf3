import { EMPTY_SUMMARY, summarizeLibrary } from '@tracker/core/account/library-summary';
import type { LibraryChoice, SignInResponse } from '@tracker/core/api/account';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import type { Session } from '../sessions/tokens.ts';
import { runAccountTransaction } from './account-transaction.ts';
import { listIdBatches, readLibraryBatch } from './library-batches.ts';
import { mergeAccounts } from './merge-accounts.ts';
import { findProofOwner, type Proof } from './proofs.ts';
import { createInvalidTicketError, signTicket, verifyTicket } from './tickets.ts';

type SignInContext = Pick<ServerContext, 'db' | 'config' | 'services' | 'journal'>;

async function summarizeStoredLibrary(db: Database, userId: string) {
  let summary = EMPTY_SUMMARY;
  for (const ids of await listIdBatches(db, [userId])) {
    summary = summarizeLibrary(await readLibraryBatch(db, userId, ids), summary);
  }
  return summary;
}

/** The first step of a sign-in; it changes nothing. Resolves to null if no account has `proof`. */
export async function createSignInResponse(
  context: SignInContext,
  session: Session,
  proof: Proof,
): Promise<SignInResponse | null> {
  const ownerId = await findProofOwner(context.db, proof);
  if (!ownerId) return null;
  if (ownerId === session.userId) return { outcome: 'same_account' };
  return {
    outcome: 'other_account',
    ticket: await signTicket(context, session, proof),
    library: await summarizeStoredLibrary(context.db, ownerId),
  };
}

async function recordAppleCredentials(transaction: Database, userId: string, identityHash: string) {
  await transaction
    .insertInto('appleCredentials')
    .columns(['identityHash', 'credentialId'])
    .expression((query) =>
      query
        .selectFrom('credentials')
        .select([query.val(identityHash).as('identityHash'), 'id'])
        .where('userId', '=', userId),
    )
    .execute();
}

/** Merges the caller's account into that of `ticket`, whose id it returns. Idempotent. */
export async function completeSignIn(
  context: SignInContext,
  session: Session,
  { ticket, choice }: { ticket: string; choice: LibraryChoice },
): Promise<string> {
  const { db, journal, services } = context;
  const proof = await verifyTicket(context, session, ticket);
  const fromUserId = session.userId;
  const toUserId = await findProofOwner(db, proof);
  if (!toUserId) throw createInvalidTicketError();
  if (toUserId === fromUserId) return toUserId;

  await runAccountTransaction(db, { session, otherUserId: toUserId }, async (transaction) => {
    if ((await findProofOwner(transaction, proof)) !== toUserId) throw createInvalidTicketError();
    if (proof.method === 'apple') await recordAppleCredentials(transaction, fromUserId, proof.hash);
    const now = services.getTime();
    await mergeAccounts(transaction, journal, { fromUserId, toUserId, choice, now });
  });
  return toUserId;
}
