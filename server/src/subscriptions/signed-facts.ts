import { BILLING_PERIODS, PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import { z } from 'zod';
import type { StoreEnvironment, SubscriptionTables } from './tables.ts';
import type { VerifiedPayloads } from './verifier.ts';

const dateSchema = z.number().transform((time) => new Date(time));

// Apple's types make every field optional; a subscription always has the required ones here.
const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  expiresDate: dateSchema,
  signedDate: dateSchema,
  revocationDate: dateSchema.optional(),
  isUpgraded: z.boolean().default(false),
  offerDiscountType: z.string().optional(),
  transactionReason: z.string().optional(),
  appAccountToken: z.guid().toLowerCase().optional().catch(undefined),
});

const renewalInfoSchema = z
  .object({
    autoRenewStatus: z.number(),
    signedDate: dateSchema,
    isInBillingRetryPeriod: z.boolean().default(false),
    gracePeriodExpiresDate: dateSchema.optional(),
  })
  .transform((renewalInfo) => ({
    willRenew: renewalInfo.autoRenewStatus === 1,
    isInBillingRetry: renewalInfo.isInBillingRetryPeriod,
    gracePeriodExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null,
    renewalSignedAt: renewalInfo.signedDate,
  }));

export interface SignedFacts {
  environment: StoreEnvironment;
  originalTransactionId: string;
  transaction: Omit<SubscriptionTables['subscriptionTransactions'], 'subscriptionId'>;
  renewal?: z.infer<typeof renewalInfoSchema>;
}

/** Returns null unless `payloads` holds a transaction of a Pro subscription. */
export function extractSignedFacts(payloads: VerifiedPayloads) {
  const billingPeriod = BILLING_PERIODS.find(
    (period) => PRO_PRODUCT_IDS[period] === payloads.transaction?.productId,
  );
  const transaction = transactionSchema.safeParse(payloads.transaction).data;
  if (!billingPeriod || !transaction) return null;
  return {
    environment: payloads.environment,
    originalTransactionId: transaction.originalTransactionId,
    /** The account that made the purchase; absent for one made outside the app. */
    buyerId: transaction.appAccountToken,
    isRenewal: transaction.transactionReason === 'RENEWAL',
    transaction: {
      transactionId: transaction.transactionId,
      billingPeriod,
      expiresAt: transaction.expiresDate,
      isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
      isRevoked: transaction.revocationDate !== undefined,
      isUpgraded: transaction.isUpgraded,
      signedAt: transaction.signedDate,
    },
    renewal: renewalInfoSchema.safeParse(payloads.renewalInfo).data,
  };
}
