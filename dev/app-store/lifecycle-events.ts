import { appendTransaction, DAY_MS, type Ledger, type Transaction } from './ledger.ts';

const GRACE_PERIOD_MS = 16 * DAY_MS;
// A device estimates the server's clock, so an expiry is dated slightly in the past.
const EXPIRY_MARGIN_MS = 60_000;

interface LifecycleEvent {
  /** The button of the control page. */
  label: string;
  notification: { notificationType: string; subtype?: string };
  updateLedger: (ledger: Ledger, latest: Transaction, now: number) => void;
}

/** Stands for the passage of time: every billing period ends before `now`. */
function endBillingPeriods(ledger: Ledger, now: number): void {
  for (const [index, transaction] of ledger.transactions.toReversed().entries()) {
    transaction.expiresDate = Math.min(transaction.expiresDate, now - EXPIRY_MARGIN_MS - index);
  }
}

export const LIFECYCLE_EVENTS = {
  renew: {
    label: 'Renew',
    notification: { notificationType: 'DID_RENEW' },
    updateLedger(ledger, latest, now) {
      appendTransaction(ledger, latest, 'RENEWAL', now);
    },
  },
  disableAutoRenew: {
    label: 'Turn off auto-renew',
    notification: { notificationType: 'DID_CHANGE_RENEWAL_STATUS', subtype: 'AUTO_RENEW_DISABLED' },
    updateLedger(ledger) {
      ledger.renewalInfo.autoRenewStatus = 0;
    },
  },
  expire: {
    label: 'Expire',
    notification: { notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
    updateLedger(ledger, _, now) {
      endBillingPeriods(ledger, now);
      ledger.renewalInfo = { autoRenewStatus: 0 };
    },
  },
  startGracePeriod: {
    label: 'Fail a payment, with grace',
    notification: { notificationType: 'DID_FAIL_TO_RENEW', subtype: 'GRACE_PERIOD' },
    updateLedger(ledger, _, now) {
      endBillingPeriods(ledger, now);
      ledger.renewalInfo.isInBillingRetryPeriod = true;
      ledger.renewalInfo.gracePeriodExpiresDate = now + GRACE_PERIOD_MS;
    },
  },
  endGracePeriod: {
    label: 'End the grace period',
    notification: { notificationType: 'GRACE_PERIOD_EXPIRED' },
    updateLedger(ledger, _, now) {
      endBillingPeriods(ledger, now);
      ledger.renewalInfo.isInBillingRetryPeriod = true;
      ledger.renewalInfo.gracePeriodExpiresDate = now - EXPIRY_MARGIN_MS;
    },
  },
  refund: {
    label: 'Refund',
    notification: { notificationType: 'REFUND' },
    updateLedger(ledger, _, now) {
      for (const transaction of ledger.transactions) transaction.revocationDate ??= now;
    },
  },
  reverseRefund: {
    label: 'Reverse the refund',
    notification: { notificationType: 'REFUND_REVERSED' },
    updateLedger(_, latest) {
      delete latest.revocationDate;
    },
  },
} satisfies Record<string, LifecycleEvent>;

export type LifecycleEventName = keyof typeof LIFECYCLE_EVENTS;
