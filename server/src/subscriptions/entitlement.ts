import type { Subscription } from '@tracker/core/api/subscriptions';
import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';

/** Of the user's subscriptions, the one that grants Pro the longest. It may have expired. */
export async function readSubscription(db: Database, userId: string): Promise<Subscription | null> {
  const rows = await db
    .selectFrom('subscriptions')
    .innerJoin('subscriptionTransactions', 'subscriptionId', 'subscriptions.id')
    .selectAll()
    .where('userId', '=', userId)
    .where('isUpgraded', '=', false)
    .orderBy('expiresAt', 'desc')
    .execute();

  const candidates = rows
    .filter((row) => !row.isRevoked)
    .map((row): Subscription => {
      // A grace period extends only the latest transaction, so a refund of that one ends it.
      const isLatest = row === rows.find((other) => other.subscriptionId === row.subscriptionId);
      const graceExpiresAt = isLatest ? (row.gracePeriodExpiresAt?.getTime() ?? 0) : 0;
      return {
        billingPeriod: row.billingPeriod,
        expiresAt: Math.max(row.expiresAt.getTime(), graceExpiresAt),
        isTrial: row.isTrial,
        willRenew: row.willRenew,
        isInBillingRetry: row.isInBillingRetry,
      };
    });
  return candidates.toSorted((first, second) => second.expiresAt - first.expiresAt)[0] ?? null;
}

/** Derives `users.pro_expires_at` from the stored transactions. */
export async function refreshProExpiry(transaction: Database, userId: string): Promise<void> {
  // The lock comes first, so that the read sees a concurrent change to another subscription.
  await lockUser(transaction, userId);
  const subscription = await readSubscription(transaction, userId);
  await transaction
    .updateTable('users')
    .set({ proExpiresAt: subscription && new Date(subscription.expiresAt) })
    .where('id', '=', userId)
    .execute();
}
