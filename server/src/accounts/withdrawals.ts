import type { Database } from '../database/connection.ts';

interface AccountDeletion {
  type: 'account_deleted';
  userId: string;
  /** Includes the secrets of every account that was merged into this one. */
  secretHashes: string[];
}

interface AppleUnlink {
  type: 'apple_unlinked';
  identityHash: string;
  /** The credentials that were revoked with the link. */
  secretHashes: string[];
}

interface RecoveryCodeReplacement {
  type: 'recovery_codes_replaced';
  codeHashes: string[];
}

export type AccountWithdrawal = { feature: 'accounts' } & (
  AccountDeletion | AppleUnlink | RecoveryCodeReplacement
);

async function replayDeletion(db: Database, { userId, secretHashes }: AccountDeletion) {
  // In a backup from before a merge, some of the secrets still belong to the absorbed account.
  const ownerIds = db
    .selectFrom('credentials')
    .select('userId')
    .where('secretHash', 'in', secretHashes);
  await db
    .deleteFrom('users')
    .where((user) => user.or([user('id', '=', userId), user('id', 'in', ownerIds)]))
    .execute();
  // A secret that is newer than the backup must answer 410 too, or its device would upload again.
  await db
    .insertInto('credentials')
    .values(secretHashes.map((secretHash) => ({ secretHash })))
    .onConflict((conflict) => conflict.column('secretHash').doNothing())
    .execute();
}

async function replayUnlink(db: Database, { identityHash, secretHashes }: AppleUnlink, at: Date) {
  await db
    .deleteFrom('appleIdentities')
    .where('hash', '=', identityHash)
    .where('authorizedAt', '<=', at)
    .execute();
  if (secretHashes.length === 0) return;
  await db
    .updateTable('credentials')
    .set({ revokedAt: at })
    .where('secretHash', 'in', secretHashes)
    .where('userId', 'is not', null)
    .execute();
}

/** Applies `withdrawal`, journaled at `at`, to a restored database. Idempotent. */
export async function replayAccountWithdrawal(
  db: Database,
  withdrawal: AccountWithdrawal,
  at: Date,
): Promise<void> {
  switch (withdrawal.type) {
    case 'account_deleted':
      return replayDeletion(db, withdrawal);
    case 'apple_unlinked':
      return replayUnlink(db, withdrawal, at);
    case 'recovery_codes_replaced':
      await db.deleteFrom('recoveryCodes').where('hash', 'in', withdrawal.codeHashes).execute();
  }
}
