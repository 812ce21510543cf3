import type { Database } from '../database/connection.ts';
import type { Journal } from '../journal/journal.ts';
import type { SignedFacts } from './signed-facts.ts';
import { storeSignedFacts } from './store-facts.ts';

/** A transaction was refunded, or its refund was reversed. It names no account. */
export interface SubscriptionWithdrawal extends Omit<SignedFacts, 'renewal'> {
  feature: 'subscriptions';
}

export function journalRefundChange(journal: Journal, facts: SignedFacts): Promise<void> {
  const { environment, originalTransactionId, transaction } = facts;
  return journal.appendWithdrawal({
    feature: 'subscriptions',
    environment,
    originalTransactionId,
    transaction,
  });
}

export async function replaySubscriptionWithdrawal(
  db: Database,
  withdrawal: SubscriptionWithdrawal,
) {
  // The journal holds the dates as ISO strings.
  const transaction = {
    ...withdrawal.transaction,
    expiresAt: new Date(withdrawal.transaction.expiresAt),
    signedAt: new Date(withdrawal.transaction.signedAt),
  };
  await storeSignedFacts(
    db,
    { ...withdrawal, transaction },
    { userId: undefined, replacesOwner: false },
  );
}
