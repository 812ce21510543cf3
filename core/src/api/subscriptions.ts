import { z } from 'zod';

export const BILLING_PERIODS = ['yearly', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The auto-renewable subscriptions in App Store Connect; both are in one subscription group. */
export const PRO_PRODUCT_IDS: Record<BillingPeriod, string> = {
  yearly: 'webtoontracker.pro.yearly',
  monthly: 'webtoontracker.pro.monthly',
};

const MAX_SIGNED_TRANSACTION_LENGTH = 16_384;

export const transactionUploadSchema = z.object({
  signedTransaction: z.string().min(1).max(MAX_SIGNED_TRANSACTION_LENGTH),
  isUserInitiated: z
    .boolean()
    .describe('True after a tap on Buy or Restore: the subscription moves to this account.'),
});
export type TransactionUpload = z.infer<typeof transactionUploadSchema>;

const subscriptionSchema = z.object({
  billingPeriod: z.enum(BILLING_PERIODS),
  expiresAt: z.int().describe('The end of Pro, grace period included. It may be in the past.'),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
  isInBillingRetry: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionStatusSchema = z.object({
  arePurchasesEnabled: z.boolean(),
  subscription: subscriptionSchema.nullable(),
});
