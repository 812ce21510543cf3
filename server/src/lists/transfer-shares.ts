import type { Database } from '../database/connection.ts';
import { applySharingBan, applyTakedown, readSanctions } from './sanctions.ts';
import type { ListWithdrawal } from './withdrawals.ts';

/**
 * Moves links and reports to `toUserId`, and applies the sanctions of either account to the result.
 * Returns the entries to journal.
 */
export async function transferShares(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<ListWithdrawal[]> {
  for (const table of ['listShares', 'listReports'] as const) {
    await transaction
      .updateTable(table)
      .set({ userId: toUserId })
      .where('userId', '=', fromUserId)
      .execute();
  }
  const withdrawals: ListWithdrawal[] = [];
  for (const userId of [toUserId, fromUserId]) {
    const { isBanned, takenDownListIds } = await readSanctions(transaction, userId);
    if (isBanned) withdrawals.push(await applySharingBan(transaction, toUserId));
    for (const listId of takenDownListIds) {
      withdrawals.push(await applyTakedown(transaction, { userId: toUserId, listId }));
    }
  }
  return withdrawals;
}
