import type { Database } from '../database/connection.ts';
import { applySharingBan, applyTakedown, readSanctions } from './sanctions.ts';

/** Moves links and reports to `toUserId`. The sanctions of either account apply to the result. */
export async function transferShares(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  for (const table of ['listShares', 'listReports'] as const) {
    await transaction
      .updateTable(table)
      .set({ userId: toUserId })
      .where('userId', '=', fromUserId)
      .execute();
  }
  for (const userId of [fromUserId, toUserId]) {
    const { isBanned, takenDownListIds } = await readSanctions(transaction, userId);
    if (isBanned) await applySharingBan(transaction, toUserId);
    for (const listId of takenDownListIds) {
      await applyTakedown(transaction, { userId: toUserId, listId });
    }
  }
}
