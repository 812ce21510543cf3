import { PRO_PRODUCT_IDS, type TransactionUpload } from '@tracker/core/api/subscriptions';
import { z } from 'zod';
import type { Preference } from '../../data/preferences.ts';
import type { Runtime } from '../../data/runtime.ts';
import type { PurchaseStore, StoreTransaction } from '../../platform/purchase-store.ts';

// The store reports no refusal of an Ask to Buy request, so the wait needs its own end.
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

interface PendingPurchase {
  /** `verification` by the server, or `approval` by a family organizer. */
  awaiting: 'verification' | 'approval';
  startedAt: number;
}

export const PENDING_PURCHASE: Preference<PendingPurchase | null> = {
  key: 'pendingPurchase',
  defaultValue: null,
};

type PurchaseRuntime = Omit<Runtime, 'catalogue'> & { services: { purchaseStore: PurchaseStore } };

/** Moves transactions from the store to the server. The plan itself arrives through sync. */
export function createPurchaseManager(runtime: PurchaseRuntime) {
  const { api, library, preferences, session, sync } = runtime;
  const store = runtime.services.purchaseStore;

  function setPending(awaiting: PendingPurchase['awaiting'] | null): Promise<void> {
    const pending = awaiting && { awaiting, startedAt: library.getTime() };
    // A failed write must not stop the upload of a paid transaction.
    return preferences.setValue(PENDING_PURCHASE, pending).catch(console.warn);
  }

  function uploadTransaction(body: TransactionUpload) {
    const path = '/v1/subscription/transactions';
    return api.sendRequest({ method: 'POST', path, body, schema: z.null() });
  }

  /** On failure the purchase stays pending and its transaction stays unfinished. */
  async function submitTransactions(transactions: StoreTransaction[], isUserInitiated: boolean) {
    await setPending('verification');
    const results = await Promise.allSettled(
      transactions.map(async ({ signedTransaction, finishTransaction }) => {
        await uploadTransaction({ signedTransaction, isUserInitiated });
        await finishTransaction();
      }),
    );
    results.push(...(await Promise.allSettled([sync.syncNow()])));
    if (results.every(({ status }) => status === 'fulfilled')) await setPending(null);
  }

  /** Returns false if the store account has no active subscription. */
  async function submitEntitlements(isUserInitiated: boolean): Promise<boolean> {
    const signedTransactions = await store.listEntitlements(Object.values(PRO_PRODUCT_IDS));
    if (signedTransactions.length === 0) return false;
    for (const signedTransaction of signedTransactions) {
      await uploadTransaction({ signedTransaction, isUserInitiated });
    }
    await sync.syncNow();
    return true;
  }

  /** The store announces a transaction only once, so unfinished ones have to be asked for. */
  async function reconcilePurchases(): Promise<void> {
    const pending = preferences.getValue(PENDING_PURCHASE);
    const transactions = await store.listUnfinishedTransactions();
    if (transactions.length > 0 || pending?.awaiting === 'verification') {
      await submitTransactions(transactions, false);
    } else if (pending && library.getTime() - pending.startedAt > APPROVAL_TIMEOUT_MS) {
      await setPending(null);
    }
    // The server may lack a finished transaction, as after a restore of its database.
    if (library.getPlan() === 'free' && !preferences.getValue(PENDING_PURCHASE)) {
      await submitEntitlements(false);
    }
  }

  return {
    reconcilePurchases,

    submitDeliveredTransaction: (transaction: StoreTransaction) =>
      submitTransactions([transaction], false),

    /** Rejects only if the store reported no purchase. */
    async buyProduct(productId: string): Promise<void> {
      const { userId } = await session.getSession();
      const result = await store.requestPurchase(productId, userId);
      if (result.outcome === 'purchased') await submitTransactions([result.transaction], true);
      if (result.outcome === 'deferred') await setPending('approval');
    },

    /** Moves the store account's subscription to this account. Returns false if it has none. */
    async restorePurchases(): Promise<boolean> {
      await store.refreshEntitlements();
      return (await submitEntitlements(true)) && library.getPlan() === 'pro';
    },
  };
}
