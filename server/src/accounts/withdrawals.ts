import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
import { transferAccount, type MergedUserIds } from './merge-accounts.ts';

interface AccountDeletion {
  type: 'account_deleted';
  userId: string;
  /** Includes the secrets of every account that was merged into this one. */
  secretHashes: string[];
}

interface AccountMerge extends MergedUserIds {
  type: 'account_merged';
  /** The active secrets of both accounts. */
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
  userId: string;
  replacedCodeHashes: string[];
  newCodeHash: string;
}

export type AccountWithdrawal = { feature: 'accounts' } & (
  AccountDeletion | AccountMerge | AppleUnlink | RecoveryCodeReplacement
);

async function replayDeletion(db: Database, { userId, secretHashes }: AccountDeletion) {
  // After an earlier restore, a secret can have another user id in this backup.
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

/** The rows that record the reader's choice of library come back from the devices. */
async function replayMerge(db: Database, merge: AccountMerge, at: Date) {
  const { fromUserId, toUserId, secretHashes } = merge;
  const hasAbsorbedUser = await lockUser(db, fromUserId);
  const credentials = await db
    .selectFrom('credentials')
    .where('secretHash', 'in', secretHashes)
    .execute();
  const isInBackup = !hasAbsorbedUser && credentials.length === secretHashes.length;
  if (isInBackup) return;

  await db
    .insertInto('users')
    .values({ id: toUserId, createdAt: at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (hasAbsorbedUser) await transferAccount(db, merge);
  // An unknown secret would open a new account, whose copy of the library no deletion reaches.
  await db
    .insertInto('credentials')
    .values(secretHashes.map((secretHash) => ({ secretHash, userId: toUserId })))
    .onConflict((conflict) => conflict.column('secretHash').doNothing())
    .execute();
}

async function replayCodeReplacement(db: Database, replacement: RecoveryCodeReplacement, at: Date) {
  const { userId, replacedCodeHashes, newCodeHash } = replacement;
  await db
    .deleteFrom('recoveryCodes')
    .where((eb) => eb('hash', '=', eb.fn.any(eb.val(replacedCodeHashes))))
    .execute();
  // A code that remains is the new one or a later one.
  const codes = await db.selectFrom('recoveryCodes').where('userId', '=', userId).execute();
  if (codes.length > 0 || !(await lockUser(db, userId))) return;
  await db
    .insertInto('recoveryCodes')
    .values({ hash: newCodeHash, userId, createdAt: at })
    .onConflict((conflict) => conflict.doNothing())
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
    case 'account_merged':
      return replayMerge(db, withdrawal, at);
    case 'apple_unlinked':
      return replayUnlink(db, withdrawal, at);
    case 'recovery_codes_replaced':
      return replayCodeReplacement(db, withdrawal, at);
  }
}
