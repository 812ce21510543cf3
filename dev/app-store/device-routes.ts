import type { StoreProduct } from '@tracker/app/src/platform/purchase-store.ts';
import type { FastifyInstance } from 'fastify';
import type { PurchaseRequest, Transaction } from './ledger.ts';
import { listProducts } from './products.ts';
import type { Signer } from './signer.ts';
import type { StoreAccount } from './store-account.ts';

export interface DeliveredTransaction {
  transactionId: string;
  signedTransaction: string;
}

export interface AccountResponse {
  products: StoreProduct[];
  unfinishedTransactions: DeliveredTransaction[];
  signedEntitlements: string[];
  hasDeferredRequest: boolean;
}

export type PurchaseResponse =
  | { outcome: 'purchased'; transaction: DeliveredTransaction }
  | { outcome: 'cancelled' | 'deferred' };

/** The routes that the device adapter calls in place of StoreKit. */
export function registerDeviceRoutes(http: FastifyInstance, account: StoreAccount, signer: Signer) {
  const { ledger } = account;

  async function deliverTransaction(transaction: Transaction): Promise<DeliveredTransaction> {
    const { transactionId } = transaction;
    return { transactionId, signedTransaction: await signer.signTransaction(transaction) };
  }

  http.get('/app-store/account', async (): Promise<AccountResponse> => {
    const entitlement = account.getEntitlement();
    const unfinished = ledger.transactions.filter(({ transactionId }) =>
      ledger.unfinishedTransactionIds.includes(transactionId),
    );
    return {
      products: listProducts(ledger.transactions.length === 0),
      hasDeferredRequest: ledger.deferredRequest !== null,
      unfinishedTransactions: await Promise.all(unfinished.map(deliverTransaction)),
      signedEntitlements: entitlement ? [await signer.signTransaction(entitlement)] : [],
    };
  });

  http.post<{ Body: PurchaseRequest }>(
    '/app-store/purchase',
    async ({ body }): Promise<PurchaseResponse> => {
      const outcome = ledger.purchaseOutcome;
      if (outcome === 'failed') throw new Error('purchaseOutcome is set to failed');
      if (outcome === 'deferred') account.saveLedger({ deferredRequest: body });
      if (outcome !== 'purchased') return { outcome };
      const transaction = await account.buySubscription(body);
      return { outcome, transaction: await deliverTransaction(transaction) };
    },
  );

  http.post<{ Body: { transactionId: string } }>('/app-store/finish', async ({ body }) => {
    const remainingIds = ledger.unfinishedTransactionIds.filter((id) => id !== body.transactionId);
    account.saveLedger({ unfinishedTransactionIds: remainingIds });
    return {};
  });
}
