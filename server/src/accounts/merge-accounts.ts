import { randomUUID } from 'node:crypto';
import { reconcileLibraries } from '@tracker/core/account/reconcile-libraries';
import { LIBRARY_TOO_LARGE, type LibraryChoice } from '@tracker/core/api/account';
import type { ChangeSet } from '@tracker/core/sync/change-set';
import type { Database } from '../database/connection.ts';
import { transferHiatusReports } from '../hiatus/transfer-reports.ts';
import { HttpError } from '../http/errors.ts';
import type { Journal } from '../journal/journal.ts';
import { revokeSharesOfRemovedLists } from '../lists/revoke-shares.ts';
import { transferShares } from '../lists/transfer-shares.ts';
import { transferPushDevices } from '../notifications/transfer-devices.ts';
import { transferSubscriptions } from '../subscriptions/transfer-subscriptions.ts';
import { readChanges } from '../sync/read-changes.ts';
import { createTransactionRunner } from '../sync/statement.ts';
import { storeChanges } from '../sync/store-changes.ts';
import { listIdBatches, readLibraryBatch } from './library-batches.ts';

const COPY_PAGE_SIZE = 1_000;

export interface MergedUserIds {
  fromUserId: string;
  toUserId: string;
}

interface AccountMerge extends MergedUserIds {
  choice: LibraryChoice;
  now: number;
}

async function storeAllRows(transaction: Database, userId: string, changes: ChangeSet) {
  const { merged } = await storeChanges(transaction, { userId }, changes);
  const [excessRow] = merged.excessRows;
  if (excessRow) {
    const message = `The two libraries together exceed the limit of ${excessRow.kind}`;
    throw new HttpError(409, LIBRARY_TOO_LARGE, message);
  }
}

async function storeCorrections(transaction: Database, merge: AccountMerge): Promise<void> {
  const { fromUserId, toUserId, choice, now } = merge;
  for (const ids of await listIdBatches(transaction, [fromUserId, toUserId])) {
    const thisLibrary = await readLibraryBatch(transaction, fromUserId, ids);
    const thatLibrary = await readLibraryBatch(transaction, toUserId, ids);
    const context = { now, createId: randomUUID };
    const corrections = reconcileLibraries(thisLibrary, thatLibrary, choice, context);
    await storeAllRows(transaction, toUserId, corrections);
  }
}

async function copyLibrary(transaction: Database, { fromUserId, toUserId }: MergedUserIds) {
  const { syncVersion } = await transaction
    .selectFrom('users')
    .select('syncVersion')
    .where('id', '=', fromUserId)
    .executeTakeFirstOrThrow();
  const runStatement = createTransactionRunner(transaction);
  for (let version = 0; version < syncVersion; version += COPY_PAGE_SIZE) {
    const page = await readChanges(runStatement, fromUserId, version, version + COPY_PAGE_SIZE);
    await storeAllRows(transaction, toUserId, page);
  }
}

/** Moves everything of `fromUserId` to `toUserId`, then deletes it. Returns the entries to journal. */
export async function transferAccount(transaction: Database, userIds: MergedUserIds) {
  const { fromUserId, toUserId } = userIds;
  await copyLibrary(transaction, userIds);

  // An account event locks the identity and then its credentials; this keeps the same order.
  for (const table of ['appleIdentities', 'credentials', 'recoveryCodes'] as const) {
    await transaction
      .updateTable(table)
      .set({ userId: toUserId })
      .where('userId', '=', fromUserId)
      .execute();
  }
  await transferSubscriptions(transaction, fromUserId, toUserId);
  const sanctions = await transferShares(transaction, fromUserId, toUserId);
  await transferHiatusReports(transaction, fromUserId, toUserId);
  await transferPushDevices(transaction, fromUserId, toUserId);
  await transaction.deleteFrom('users').where('id', '=', fromUserId).execute();
  return sanctions;
}

/** Both users must be locked. */
export async function mergeAccounts(transaction: Database, journal: Journal, merge: AccountMerge) {
  const { fromUserId, toUserId } = merge;
  // Corrections come first, because they compare the libraries as they were before the copy.
  await storeCorrections(transaction, merge);
  const sanctions = await transferAccount(transaction, merge);

  const credentials = await transaction
    .selectFrom('credentials')
    .select('secretHash')
    .where('userId', '=', toUserId)
    .where('revokedAt', 'is', null)
    .execute();
  await revokeSharesOfRemovedLists(transaction, journal, toUserId);
  await journal.appendWithdrawal({
    feature: 'accounts',
    type: 'account_merged',
    fromUserId,
    toUserId,
    secretHashes: credentials.map(({ secretHash }) => secretHash),
  });
  for (const sanction of sanctions) await journal.appendWithdrawal(sanction);
}
