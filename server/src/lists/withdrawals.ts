import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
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
  await db
    .deleteFrom('listShares')
    .where((eb) => eb('slugHash', '=', eb.fn.any(eb.val(withdrawal.slugHashes))))
    .execute();
  if (withdrawal.type === 'share_revoked') return;

  const { userId } = withdrawal;
  if (!(await lockUser(db, userId))) return;
  if (withdrawal.type === 'owner_banned') await applySharingBan(db, userId);
  else await applyTakedown(db, { userId, listId: withdrawal.listId });
}
