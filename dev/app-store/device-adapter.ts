import type { PurchaseStore, StoreTransaction } from '@tracker/app/src/platform/purchase-store.ts';
import type { AccountResponse, DeliveredTransaction, PurchaseResponse } from './device-routes.ts';

const APPROVAL_POLL_INTERVAL_MS = 1_000;

export function createStandInPurchaseStore(standInUrl: string): PurchaseStore {
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  async function callStandIn<Result>(route: string, body?: object): Promise<Result> {
    const response = await fetch(
      `${standInUrl}/app-store/${route}`,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) throw new Error(`/app-store/${route} answered ${response.status}`);
    return (await response.json()) as Result;
  }

  const fetchAccount = () => callStandIn<AccountResponse>('account');

  function createTransaction(delivered: DeliveredTransaction): StoreTransaction {
    const { transactionId, signedTransaction } = delivered;
    return { signedTransaction, finishTransaction: () => callStandIn('finish', { transactionId }) };
  }

  async function pollForApproval(): Promise<void> {
    while (listeners.size > 0) {
      const { hasDeferredRequest, unfinishedTransactions } = await fetchAccount();
      if (!hasDeferredRequest) {
        const transactions = unfinishedTransactions.map(createTransaction);
        for (const listener of listeners) transactions.forEach(listener);
        return;
      }
      await new Promise((resolve) => setTimeout(resolve, APPROVAL_POLL_INTERVAL_MS));
    }
  }

  return {
    isAvailable: true,

    async fetchProducts(productIds) {
      return (await fetchAccount()).products.filter(({ id }) => productIds.includes(id));
    },

    async requestPurchase(productId, appAccountToken) {
      const request = { productId, appAccountToken };
      const result = await callStandIn<PurchaseResponse>('purchase', request);
      if (result.outcome === 'deferred') pollForApproval().catch(console.warn);
      if (result.outcome !== 'purchased') return result;
      return { outcome: 'purchased', transaction: createTransaction(result.transaction) };
    },

    async listUnfinishedTransactions() {
      return (await fetchAccount()).unfinishedTransactions.map(createTransaction);
    },

    listEntitlements: async () => (await fetchAccount()).signedEntitlements,

    async refreshEntitlements() {
      await fetchAccount();
    },

    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async showManageSubscriptions() {
      window.open(`${standInUrl}/#app-store`, '_blank', 'noopener');
    },
  };
}
