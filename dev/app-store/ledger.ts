import { randomInt } from 'node:crypto';
import { getPeriodDayCount, TRIAL_DAY_COUNT } from './products.ts';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const PURCHASE_OUTCOMES = ['purchased', 'deferred', 'cancelled', 'failed'] as const;

export interface PurchaseRequest {
  productId: string;
  appAccountToken?: string;
}

/** The field names are those of Apple's decoded transaction. */
export interface Transaction extends PurchaseRequest {
  transactionId: string;
  originalTransactionId: string;
  transactionReason: 'PURCHASE' | 'RENEWAL';
  purchaseDate: number;
  expiresDate: number;
  offerDiscountType?: 'FREE_TRIAL';
  revocationDate?: number;
}

/** The state of the one Apple Account that every device uses. It is serializable as JSON. */
export interface Ledger {
  transactions: Transaction[];
  unfinishedTransactionIds: string[];
  renewalInfo: {
    autoRenewStatus: 0 | 1;
    isInBillingRetryPeriod?: boolean;
    gracePeriodExpiresDate?: number;
  };
  /** How the payment sheet ends. */
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  deferredRequest: PurchaseRequest | null;
}

export function createLedger(): Ledger {
  return {
    transactions: [],
    unfinishedTransactionIds: [],
    renewalInfo: { autoRenewStatus: 1 },
    purchaseOutcome: 'purchased',
    deferredRequest: null,
  };
}

/** The latest transaction, while it is active or in its grace period. */
export function findEntitlement(ledger: Ledger, now: number): Transaction | undefined {
  const latest = ledger.transactions.at(-1);
  if (!latest || latest.revocationDate) return undefined;
  const graceExpiresDate = ledger.renewalInfo.gracePeriodExpiresDate ?? 0;
  return Math.max(latest.expiresDate, graceExpiresDate) > now ? latest : undefined;
}

/** Adds the next billing period; the account's first is a free trial. */
export function appendTransaction(
  ledger: Ledger,
  { productId, appAccountToken }: PurchaseRequest,
  transactionReason: Transaction['transactionReason'],
  now: number,
): Transaction {
  const transactionId = String(randomInt(1e14, 2e14));
  const isTrial = ledger.transactions.length === 0;
  const purchaseDate = Math.max(now, findEntitlement(ledger, now)?.expiresDate ?? 0);
  const dayCount = isTrial ? TRIAL_DAY_COUNT : getPeriodDayCount(productId);
  const transaction: Transaction = {
    transactionId,
    originalTransactionId: ledger.transactions[0]?.transactionId ?? transactionId,
    productId,
    appAccountToken,
    transactionReason,
    purchaseDate,
    expiresDate: purchaseDate + dayCount * DAY_MS,
    offerDiscountType: isTrial ? 'FREE_TRIAL' : undefined,
  };
  ledger.transactions.push(transaction);
  ledger.unfinishedTransactionIds.push(transactionId);
  ledger.renewalInfo = { autoRenewStatus: 1 };
  return transaction;
}
