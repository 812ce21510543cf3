import type { Database } from '../database/connection.ts';
import { deleteShares } from './shares.ts';
import type { ListKey } from './tables.ts';

export async function deleteReports(db: Database, filter: ListKey | { userId: string }) {
  const { numDeletedRows } = await db
    .deleteFrom('listReports')
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Unshares the list and prevents sharing it again. Returns the hashes of the revoked slugs. */
export async function applyTakedown(db: Database, key: ListKey): Promise<string[]> {
  await db
    .insertInto('listTakedowns')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteReports(db, key);
  return deleteShares(db, key);
}

/** Unshares all lists of the user and prevents sharing. Returns the hashes of the revoked slugs. */
export async function applySharingBan(db: Database, userId: string): Promise<string[]> {
  await db
    .insertInto('sharingBans')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteReports(db, { userId });
  return deleteShares(db, { userId });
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
