import type { RefusedRow, SyncCursor, SyncRequest, SyncResponse } from '@tracker/core/api/sync';
import { getPlan } from '@tracker/core/plan';
import type { ChangeSet } from '@tracker/core/sync/change-set';
import type { ServerContext } from '../context.ts';
import { revokeSharesOfRemovedLists } from '../lists/revoke-shares.ts';
import type { Session } from '../sessions/tokens.ts';
import { readChanges } from './read-changes.ts';
import type { SyncAccount } from './read-stored-rows.ts';
import { createPoolRunner } from './statement.ts';
import { storeChanges, tryStoreChanges, type StoreResult } from './store-changes.ts';
import { validateRows } from './validate-rows.ts';
import { journalRemovedLists } from './withdrawals.ts';

/** Versions per page. This bounds both the rows and the bytes of a page. */
const PAGE_SIZE = 2_500;

type SyncContext = Pick<ServerContext, 'db' | 'pool' | 'journal'>;

async function pushChanges(
  { db, pool, journal }: SyncContext,
  session: Session,
  incoming: ChangeSet,
): Promise<StoreResult> {
  const removesList = incoming.lists?.some((list) => list.removed) ?? false;
  if (!removesList) {
    const result = await tryStoreChanges(createPoolRunner(pool), session, incoming);
    if (result) return result;
  }
  return db.transaction().execute(async (transaction) => {
    const result = await storeChanges(transaction, session, incoming);
    if (removesList) {
      await revokeSharesOfRemovedLists(transaction, journal, session.userId);
      await journalRemovedLists(journal, session.userId, result.merged.changes.lists ?? []);
    }
    return result;
  });
}

function isCursorValid(cursor: SyncCursor, account: SyncAccount): boolean {
  return (
    cursor.userId === account.userId &&
    cursor.epoch === account.epoch &&
    cursor.version <= account.syncVersion
  );
}

export async function syncAccount(
  context: SyncContext,
  session: Session,
  request: SyncRequest,
  serverTime: number,
): Promise<SyncResponse> {
  const { userId } = session;
  const { valid, refused } = validateRows(request.changes);
  const { account, syncVersion, merged } = await pushChanges(context, session, valid);
  const excessRows = merged.excessRows.map((row): RefusedRow => ({
    ...row,
    code: 'row_limit',
    message: `The account has reached its limit of ${row.kind}`,
  }));

  const reset = request.cursor !== null && !isCursorValid(request.cursor, account);
  const pulledVersion = reset ? 0 : (request.cursor?.version ?? 0);
  // A caller that had every earlier version already holds the rows that it just wrote.
  const afterVersion = pulledVersion === account.syncVersion ? syncVersion : pulledVersion;
  const lastVersion = Math.min(afterVersion + PAGE_SIZE, syncVersion);
  const changes =
    lastVersion > afterVersion
      ? await readChanges(createPoolRunner(context.pool), userId, afterVersion, lastVersion)
      : {};

  const { proExpiresAt } = account;
  return {
    cursor: { userId, epoch: account.epoch, version: lastVersion },
    reset,
    hasMore: lastVersion < syncVersion,
    changes,
    refused: [...refused, ...excessRows],
    plan: getPlan(proExpiresAt, serverTime),
    proExpiresAt,
    serverTime,
  };
}
