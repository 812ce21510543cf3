import type { DeletionResponse } from '@tracker/core/api/account';
import type { ServerContext } from '../context.ts';
import type { Session } from '../sessions/tokens.ts';
import { runAccountTransaction } from './account-transaction.ts';
import type { RevocationQueue } from './apple/revocation-job.ts';

/** Deletes the user; foreign keys cascade to every row about them. Only secret hashes remain. */
export function deleteAccount(
  { db, journal }: Pick<ServerContext, 'db' | 'journal'>,
  revocations: RevocationQueue,
  session: Session,
): Promise<DeletionResponse> {
  const { userId } = session;
  return runAccountTransaction(db, { session }, async (transaction) => {
    const identities = await transaction
      .deleteFrom('appleIdentities')
      .where('userId', '=', userId)
      .returning('encryptedGrant')
      .execute();
    let needsManualAppleRevocation = false;
    for (const { encryptedGrant } of identities) {
      const isEnqueued = await revocations.enqueueRevocation(transaction, encryptedGrant);
      if (!isEnqueued) needsManualAppleRevocation = true;
    }

    const credentials = await transaction
      .updateTable('credentials')
      .set({ userId: null, revokedAt: null })
      .where('userId', '=', userId)
      .returning('secretHash')
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await journal.appendWithdrawal({
      feature: 'accounts',
      type: 'account_deleted',
      userId,
      secretHashes: credentials.map(({ secretHash }) => secretHash),
    });
    return { needsManualAppleRevocation };
  });
}
