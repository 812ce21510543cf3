// A connected store with no product and no transaction.
export const { ErrorCode } = jest.requireActual('expo-iap');

export const initConnection = jest.fn(async () => true);
export const purchaseUpdatedListener = jest.fn(() => ({ remove() {} }));
export const purchaseErrorListener = jest.fn(() => ({ remove() {} }));
export const fetchProducts = jest.fn(async () => []);
export const isEligibleForIntroOfferIOS = jest.fn(async () => true);
export const requestPurchase = jest.fn();
export const finishTransaction = jest.fn(async () => {});
export const getPendingTransactionsIOS = jest.fn(async () => []);
export const getActiveSubscriptions = jest.fn(async () => []);
export const restorePurchases = jest.fn(async () => {});
export const showManageSubscriptionsIOS = jest.fn(async () => []);
export const deepLinkToSubscriptions = jest.fn(async () => {});
