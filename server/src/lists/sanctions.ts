import type { Database } from '../database/connection.ts';
import { deleteShares } from './shares.ts';
import type { ListKey } from './tables.ts';
import type { ListWithdrawal } from './withdrawals.ts';

export async function deleteReports(db: Database, filter: ListKey | { userId: string }) {
  const { numDeletedRows } = await db
    .deleteFrom('listReports')
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Unshares the list and prevents sharing it again. Returns the entry to journal. */
export async function applyTakedown(db: Database, key: ListKey): Promise<ListWithdrawal> {
  await db
    .insertInto('listTakedowns')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteReports(db, key);
  const slugHashes = await deleteShares(db, key);
  return { feature: 'lists', type: 'list_taken_down', ...key, slugHashes };
}

/** Unshares all lists of the user and prevents sharing. Returns the entry to journal. */
export async function applySharingBan(db: Database, userId: string): Promise<ListWithdrawal> {
  await db
    .insertInto('sharingBans')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteReports(db, { userId });
  const slugHashes = await deleteShares(db, { userId });
  return { feature: 'lists', type: 'owner_banned', userId, slugHashes };
}

export async function readSanctions(db: Database, userId: string) {
  const bans = await db.selectFrom('sharingBans').where('userId', '=', userId).execute();
  const takedowns = await db
    .selectFrom('listTakedowns')
    .select('listId')
    .where('userId', '=', userId)
    .execute();
  return { isBanned: bans.length > 0, takenDownListIds: takedowns.map(({ listId }) => listId) };
}
