import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { refreshProExpiry } from './entitlement.ts';
import type { SignedFacts } from './signed-facts.ts';

export interface OwnerClaim {
  userId: string | undefined;
  /** Otherwise the claim applies only to a subscription without an owner. */
  replacesOwner: boolean;
}

/** Returns the ids that exist. Users are locked before subscriptions, as an account merge does. */
async function lockAffectedUsers(db: Database, facts: SignedFacts, claim: OwnerClaim) {
  // Without it, the owner could change between this read and the locks, and cause a deadlock.
  const lockName = `subscription ${facts.originalTransactionId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
  const subscription = await db
    .selectFrom('subscriptions')
    .select('userId')
    .where('environment', '=', facts.environment)
    .where('originalTransactionId', '=', facts.originalTransactionId)
    .executeTakeFirst();
  const userIds = [subscription?.userId, claim.userId].filter((id) => typeof id === 'string');
  const users = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return users.map(({ id }) => id);
}

/** The no-op update locks and returns an existing row. */
function upsertSubscription(db: Database, { environment, originalTransactionId }: SignedFacts) {
  return db
    .insertInto('subscriptions')
    .values({ environment, originalTransactionId })
    .onConflict((conflict) =>
      conflict.columns(['environment', 'originalTransactionId']).doUpdateSet({ environment }),
    )
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
}

/** Returns whether it stored a refund or its reversal. */
async function writeNewerTransaction(db: Database, subscriptionId: number, facts: SignedFacts) {
  const previous = await db
    .selectFrom('subscriptionTransactions')
    .select('isRevoked')
    .where('subscriptionId', '=', subscriptionId)
    .where('transactionId', '=', facts.transaction.transactionId)
    .executeTakeFirst();
  const written = await db
    .insertInto('subscriptionTransactions')
    .values({ subscriptionId, ...facts.transaction })
    .onConflict((conflict) =>
      conflict
        .columns(['subscriptionId', 'transactionId'])
        .doUpdateSet(facts.transaction)
        .where('subscriptionTransactions.signedAt', '<', facts.transaction.signedAt),
    )
    .returning('isRevoked')
    .executeTakeFirst();
  return written !== undefined && written.isRevoked !== (previous?.isRevoked ?? false);
}

async function writeNewerRenewal(db: Database, subscriptionId: number, facts: SignedFacts) {
  if (!facts.renewal) return;
  await db
    .updateTable('subscriptions')
    .set(facts.renewal)
    .where('id', '=', subscriptionId)
    .where('renewalSignedAt', '<', facts.renewal.renewalSignedAt)
    .execute();
}

/**
 * Stores `facts`, applies `claim`, and updates the plan of the previous and the new owner.
 * The latest signature wins, so repeated and reordered deliveries give the same rows.
 */
export async function storeSignedFacts(
  transaction: Database,
  facts: SignedFacts,
  claim: OwnerClaim,
) {
  const existingUserIds = await lockAffectedUsers(transaction, facts, claim);
  const claimantId = existingUserIds.find((id) => id === claim.userId);
  const { id, userId: previousOwnerId } = await upsertSubscription(transaction, facts);
  const hasRefundChanged = await writeNewerTransaction(transaction, id, facts);
  await writeNewerRenewal(transaction, id, facts);

  if (claimantId && claimantId !== previousOwnerId && (claim.replacesOwner || !previousOwnerId)) {
    await transaction
      .updateTable('subscriptions')
      .set({ userId: claimantId })
      .where('id', '=', id)
      .execute();
    await refreshProExpiry(transaction, claimantId);
  }
  if (previousOwnerId) await refreshProExpiry(transaction, previousOwnerId);
  return { hasRefundChanged };
}
