export interface StoreProduct {
  id: string;
  /** The renewal price, formatted by the store in the buyer's currency. */
  displayPrice: string;
  price: number | null;
  /** Null if the product has no free trial or the store account is not eligible. */
  trialDayCount: number | null;
}

export interface StoreTransaction {
  signedTransaction: string;
  /** Stops the store from delivering it again. Call it only once the server has stored it. */
  finishTransaction: () => Promise<void>;
}

/** `deferred` is Ask to Buy: an approval arrives later as a transaction, a refusal never does. */
type PurchaseResult =
  { outcome: 'purchased'; transaction: StoreTransaction } | { outcome: 'cancelled' | 'deferred' };

export interface PurchaseStore {
  /** False where there is no App Store; no other member may be called there. */
  isAvailable: boolean;
  /** Omits the ids that the store does not know. */
  fetchProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** `appAccountToken` must be a UUID. */
  requestPurchase: (productId: string, appAccountToken: string) => Promise<PurchaseResult>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** The signed transactions of the active subscriptions, those in a grace period included. */
  listEntitlements: (productIds: string[]) => Promise<string[]>;
  /** It may prompt for a password, so call it only on a tap. */
  refreshEntitlements: () => Promise<void>;
  /** Transactions that arrive outside `requestPurchase`. Returns a function that unsubscribes. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  showManageSubscriptions: () => Promise<void>;
}
