import type { BillingPeriod } from '@tracker/core/api/subscriptions';
import type { Generated } from 'kysely';

export const STORE_ENVIRONMENTS = ['production', 'sandbox'] as const;
export type StoreEnvironment = (typeof STORE_ENVIRONMENTS)[number];

export interface SubscriptionTables {
  subscriptions: {
    id: Generated<number>;
    environment: StoreEnvironment;
    originalTransactionId: string;
    /** Null until an account uploads a transaction, and after that account is deleted. */
    userId: string | null;
    willRenew: Generated<boolean>;
    isInBillingRetry: Generated<boolean>;
    gracePeriodExpiresAt: Date | null;
    renewalSignedAt: Generated<Date>;
  };
  subscriptionTransactions: {
    subscriptionId: number;
    transactionId: string;
    billingPeriod: BillingPeriod;
    expiresAt: Date;
    isTrial: boolean;
    isRevoked: boolean;
    isUpgraded: boolean;
    signedAt: Date;
  };
}
