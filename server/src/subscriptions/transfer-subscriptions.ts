import type { Database } from '../database/connection.ts';
import { refreshProExpiry } from './entitlement.ts';

export async function transferSubscriptions(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('subscriptions')
    .set({ userId: toUserId })
    .where('userId', '=', fromUserId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await refreshProExpiry(transaction, fromUserId);
  await refreshProExpiry(transaction, toUserId);
}
