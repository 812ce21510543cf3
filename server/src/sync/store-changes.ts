import { ACCOUNT_ROW_LIMITS } from '@tracker/core/limits';
import { ROW_KINDS, type ChangeSet } from '@tracker/core/sync/change-set';
import { mergeChanges, type MergeResult } from '@tracker/core/sync/merge-changes';
import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
import { createUnauthorizedError } from '../http/access.ts';
import { readStoredRows, type SyncAccount } from './read-stored-rows.ts';
import { createTransactionRunner, type StatementRunner } from './statement.ts';
import { writeMergedRows } from './write-merged-rows.ts';

/** `credentialId` is absent when the server itself writes. */
interface Writer {
  userId: string;
  credentialId?: string;
}

export interface StoreResult {
  /** The account as it was before the write. */
  account: SyncAccount;
  syncVersion: number;
  merged: MergeResult;
}

/** Merges `incoming` in two statements without a lock. Returns null after a concurrent write. */
export async function tryStoreChanges(
  runStatement: StatementRunner,
  { userId, credentialId }: Writer,
  incoming: ChangeSet,
): Promise<StoreResult | null> {
  const snapshot = await readStoredRows(runStatement, userId, incoming);
  if (!snapshot) throw createUnauthorizedError();
  const { account, stored } = snapshot;
  if (credentialId && !account.activeCredentialIds.includes(credentialId)) {
    throw createUnauthorizedError();
  }

  const capacity = Object.fromEntries(
    ROW_KINDS.map((kind) => [kind, ACCOUNT_ROW_LIMITS[kind] - (account.rowCounts[kind] ?? 0)]),
  );
  const merged = mergeChanges(stored, incoming, capacity);
  const syncVersion = await writeMergedRows(runStatement, account, merged);
  return syncVersion === null ? null : { account, syncVersion, merged };
}

/** Merges `incoming` inside `transaction`, which keeps the user's row locked until it ends. */
export async function storeChanges(
  transaction: Database,
  writer: Writer,
  incoming: ChangeSet,
): Promise<StoreResult> {
  await lockUser(transaction, writer.userId);
  const result = await tryStoreChanges(createTransactionRunner(transaction), writer, incoming);
  if (!result) throw new Error('users.sync_version changed under a row lock');
  return result;
}
