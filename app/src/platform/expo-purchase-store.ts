import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type {
  PurchaseResult,
  PurchaseStore,
  StoreProduct,
  StoreTransaction,
} from './purchase-store.ts';

const DAYS_PER_PERIOD = { day: 1, week: 7, month: 30, year: 365 };

function createTransaction(purchase: Iap.Purchase): StoreTransaction | null {
  if (!purchase.purchaseToken) return null;
  return {
    signedTransaction: purchase.purchaseToken,
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

async function readTrialDayCount(product: Iap.ProductSubscriptionIOS): Promise<number | null> {
  const groupId = product.subscriptionGroupIdIOS;
  if (product.introductoryPricePaymentModeIOS !== 'free-trial' || !groupId) return null;
  if (!(await Iap.isEligibleForIntroOfferIOS(groupId))) return null;
  const offer = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
  if (!offer?.period || offer.period.unit === 'unknown') return null;
  return DAYS_PER_PERIOD[offer.period.unit] * offer.period.value * (offer.periodCount ?? 1);
}

async function createProduct(product: Iap.ProductSubscriptionIOS): Promise<StoreProduct> {
  const { id, displayPrice, price = null } = product;
  return { id, displayPrice, price, trialDayCount: await readTrialDayCount(product) };
}

async function buySubscription(sku: string, appAccountToken: string): Promise<PurchaseResult> {
  try {
    const result = await Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku, appAccountToken } },
    });
    const [purchase] = [result].flat();
    const transaction = purchase && createTransaction(purchase);
    if (!transaction) throw new Error(`requestPurchase returned no signed transaction for ${sku}`);
    return { outcome: 'purchased', transaction };
  } catch (error) {
    const { code } = error as { code?: Iap.ErrorCode };
    if (code === Iap.ErrorCode.UserCancelled) return { outcome: 'cancelled' };
    if (code === Iap.ErrorCode.DeferredPayment) return { outcome: 'deferred' };
    throw error;
  }
}

/** StoreKit through expo-iap. The connection opens on first use and lasts as long as the app. */
export function createExpoPurchaseStore(): PurchaseStore {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  let updateSubscription: { remove: () => void } | undefined;
  let connection: Promise<void> | undefined;
  let isPurchasing = false;

  function emitTransaction(purchase: Iap.Purchase): void {
    // expo-iap both emits and returns the result of requestPurchase.
    const transaction = isPurchasing ? null : createTransaction(purchase);
    if (transaction) listeners.forEach((listener) => listener(transaction));
  }

  async function openConnection(): Promise<void> {
    // Added first, because initConnection may already emit.
    updateSubscription ??= Iap.purchaseUpdatedListener(emitTransaction);
    if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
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
      isPurchasing = true;
      try {
        return await buySubscription(productId, appAccountToken);
      } finally {
        isPurchasing = false;
      }
    },

    async listUnfinishedTransactions() {
      await ensureConnection();
      const purchases = await Iap.getPendingTransactionsIOS();
      return purchases.flatMap((purchase) => createTransaction(purchase) ?? []);
    },

    async restorePurchases(productIds) {
      await ensureConnection();
      await Iap.restorePurchases();
      // getAvailablePurchases would omit a subscription that is in its grace period.
      const subscriptions = await Iap.getActiveSubscriptions(productIds);
      return subscriptions.flatMap(({ purchaseToken }) => purchaseToken ?? []);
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
