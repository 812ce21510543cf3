import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { PurchaseStore, StoreProduct, StoreTransaction } from './purchase-store.ts';

const DAYS_PER_PERIOD = { day: 1, week: 7, month: 30, year: 365 };

interface PurchaseRequest {
  sku: string;
  resolve: (purchase: Iap.Purchase) => void;
  reject: (error: unknown) => void;
}

function createTransaction(purchase: Iap.Purchase): StoreTransaction {
  return {
    // On iOS the token is the JWS. The server refuses an empty one, which then stays unfinished.
    signedTransaction: purchase.purchaseToken ?? '',
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

async function readTrialDayCount(product: Iap.ProductSubscriptionIOS): Promise<number | null> {
  const groupId = product.subscriptionGroupIdIOS;
  if (product.introductoryPricePaymentModeIOS !== 'free-trial' || !groupId) return null;
  if (!(await Iap.isEligibleForIntroOfferIOS(groupId))) return null;
  const period = product.subscriptionOffers?.find(({ type }) => type === 'introductory')?.period;
  return period && period.unit !== 'unknown' ? DAYS_PER_PERIOD[period.unit] * period.value : null;
}

async function createProduct(product: Iap.ProductSubscriptionIOS): Promise<StoreProduct> {
  const { id, displayPrice, price = null } = product;
  return { id, displayPrice, price, trialDayCount: await readTrialDayCount(product) };
}

/** StoreKit through expo-iap. The connection opens on first use and lasts as long as the app. */
export function createExpoPurchaseStore(): PurchaseStore {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  const handledPurchaseIds = new Set<string>();
  let activeRequest: PurchaseRequest | undefined;
  let connection: Promise<void> | undefined;

  /** expo-iap both emits and returns the result of a request; the first to arrive counts. */
  function handlePurchase(purchase: Iap.Purchase): void {
    if (activeRequest?.sku === purchase.productId) {
      activeRequest.resolve(purchase);
    } else if (!handledPurchaseIds.has(purchase.id)) {
      listeners.forEach((listener) => listener(createTransaction(purchase)));
    }
  }

  function waitForPurchase(sku: string, appAccountToken: string): Promise<Iap.Purchase> {
    return new Promise((resolve, reject) => {
      activeRequest = { sku, resolve, reject };
      const request = { apple: { sku, appAccountToken } };
      Iap.requestPurchase({ type: 'subs', request }).then((result) => {
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  }

  async function openConnection(): Promise<void> {
    // Added first, because initConnection may already emit.
    const eventSubscriptions = [
      Iap.purchaseUpdatedListener(handlePurchase),
      Iap.purchaseErrorListener((error) => activeRequest?.reject(error)),
    ];
    try {
      if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
    } catch (error) {
      for (const subscription of eventSubscriptions) subscription.remove();
      throw error;
    }
  }

  function ensureConnection(): Promise<void> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  return {
    isAvailable: Platform.OS === 'ios',

    async fetchProducts(productIds) {
      await ensureConnection();
      const products = (await Iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
      return Promise.all((products as Iap.ProductSubscriptionIOS[]).map(createProduct));
    },

    async requestPurchase(productId, appAccountToken) {
      await ensureConnection();
      try {
        const purchase = await waitForPurchase(productId, appAccountToken);
        handledPurchaseIds.add(purchase.id);
        return { outcome: 'purchased', transaction: createTransaction(purchase) };
      } catch (error) {
        const { code } = error as { code?: Iap.ErrorCode };
        if (code === Iap.ErrorCode.UserCancelled) return { outcome: 'cancelled' };
        if (code === Iap.ErrorCode.DeferredPayment) return { outcome: 'deferred' };
        throw error;
      } finally {
        activeRequest = undefined;
      }
    },

    async listUnfinishedTransactions() {
      await ensureConnection();
      return (await Iap.getPendingTransactionsIOS()).map(createTransaction);
    },

    async listEntitlements(productIds) {
      await ensureConnection();
      // getAvailablePurchases would omit a subscription that is in its grace period.
      const subscriptions = await Iap.getActiveSubscriptions(productIds);
      return subscriptions.flatMap(({ purchaseToken }) => purchaseToken ?? []);
    },

    async refreshEntitlements() {
      await ensureConnection();
      await Iap.restorePurchases();
    },

    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async showManageSubscriptions() {
      try {
        await ensureConnection();
        await Iap.showManageSubscriptionsIOS();
      } catch {
        await Iap.deepLinkToSubscriptions();
      }
    },
  };
}

export const expoPurchaseStore = createExpoPurchaseStore();
