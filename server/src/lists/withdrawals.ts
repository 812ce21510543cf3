import type { Database } from '../database/connection.ts';
import { applySharingBan, applyTakedown } from './sanctions.ts';

/** Unsharing a list and deleting a shared list are both `share_revoked`. */
export type ListWithdrawal = { feature: 'lists'; slugHashes: string[] } & (
  | { type: 'share_revoked' }
  | { type: 'list_taken_down'; userId: string; listId: string }
  | { type: 'owner_banned'; userId: string }
);

/** Applies `withdrawal` to a restored database. Idempotent. */
export async function replayListWithdrawal(
  db: Database,
  withdrawal: ListWithdrawal,
): Promise<void> {
  const revokedShares = await db
    .deleteFrom('listShares')
    .where((eb) => eb('slugHash', '=', eb.fn.any(eb.val(withdrawal.slugHashes))))
    .returning('userId')
    .execute();
  if (withdrawal.type === 'share_revoked') return;

  // In a backup that predates a merge of accounts, the shares belong to another user id.
  const owners = await db
    .selectFrom('users')
    .select('id as userId')
    .where('id', 'in', [withdrawal.userId, ...revokedShares.map(({ userId }) => userId)])
    .execute();
  for (const { userId } of owners) {
    if (withdrawal.type === 'owner_banned') await applySharingBan(db, userId);
    else await applyTakedown(db, { userId, listId: withdrawal.listId });
  }
}
