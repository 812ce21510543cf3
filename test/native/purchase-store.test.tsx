import { createExpoPurchaseStore } from '@tracker/app/src/platform/expo-purchase-store';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { buildProduct, PURCHASE } from './support/store-kit.ts';

const ACCOUNT_TOKEN = '00000000-0000-4000-8000-000000000001';

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (error) => Iap.purchaseErrorListener.mock.lastCall[0](error);

let store;
beforeEach(() => {
  jest.clearAllMocks();
  store = createExpoPurchaseStore();
});

const requestPurchase = () => store.requestPurchase(PURCHASE.productId, ACCOUNT_TOKEN);

test('is available on iOS only', () => {
  expect(store.isAvailable).toBe(Platform.OS === 'ios');
});

test('opens one connection, after adding its listeners', async () => {
  await Promise.all([store.listUnfinishedTransactions(), store.fetchProducts(['a'])]);

  expect(Iap.initConnection).toHaveBeenCalledTimes(1);
  expect(Iap.purchaseUpdatedListener.mock.invocationCallOrder[0]).toBeLessThan(
    Iap.initConnection.mock.invocationCallOrder[0],
  );
});

test('connects again after a failed connection', async () => {
  Iap.initConnection.mockResolvedValueOnce(false);

  await expect(store.listUnfinishedTransactions()).rejects.toThrow('initConnection');
  await expect(store.listUnfinishedTransactions()).resolves.toEqual([]);
});

test('fetches subscriptions, and asks for trial eligibility by group id', async () => {
  Iap.fetchProducts.mockResolvedValueOnce([buildProduct('a', 2.99)]);

  const products = await store.fetchProducts(['a']);

  expect(products).toEqual([{ id: 'a', displayPrice: '€2.99', price: 2.99, trialDayCount: 7 }]);
  expect(Iap.fetchProducts).toHaveBeenCalledWith({ skus: ['a'], type: 'subs' });
  expect(Iap.isEligibleForIntroOfferIOS).toHaveBeenCalledWith('group-1');
});

test('reports no trial to an account that has used it', async () => {
  Iap.fetchProducts.mockResolvedValueOnce([buildProduct('a', 2.99)]);
  Iap.isEligibleForIntroOfferIOS.mockResolvedValueOnce(false);

  expect(await store.fetchProducts(['a'])).toMatchObject([{ trialDayCount: null }]);
});

test('does not report a paid introductory offer as a trial', async () => {
  const product = { ...buildProduct('a', 2.99), introductoryPricePaymentModeIOS: 'pay-up-front' };
  Iap.fetchProducts.mockResolvedValueOnce([product]);

  expect(await store.fetchProducts(['a'])).toMatchObject([{ trialDayCount: null }]);
});

test('buys with the account token, and leaves the transaction unfinished', async () => {
  Iap.requestPurchase.mockResolvedValueOnce(PURCHASE);

  const { transaction } = await requestPurchase();

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: PURCHASE.productId, appAccountToken: ACCOUNT_TOKEN } },
  });
  expect(transaction.signedTransaction).toBe(PURCHASE.purchaseToken);
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test('does not pass on a purchase that is both emitted and returned', async () => {
  const listener = jest.fn();
  store.subscribeToTransactions(listener);
  Iap.requestPurchase.mockResolvedValueOnce(PURCHASE);

  await requestPurchase();
  emitPurchase(PURCHASE);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['purchased', () => emitPurchase(PURCHASE)],
  ['cancelled', () => emitError({ code: 'user-cancelled' })],
])('reports the outcome %s when it is only emitted', async (outcome, emitResult) => {
  Iap.requestPurchase.mockImplementationOnce(async () => {
    setTimeout(emitResult);
    return [];
  });

  expect(await requestPurchase()).toMatchObject({ outcome });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'deferred'],
])('reports the error %s as the outcome %s', async (code, outcome) => {
  Iap.requestPurchase.mockRejectedValueOnce({ code });

  expect(await requestPurchase()).toEqual({ outcome });
});

test('a purchase that fails on a stale transaction succeeds on a retry', async () => {
  Iap.requestPurchase
    .mockRejectedValueOnce({ code: 'purchase-error' })
    .mockResolvedValueOnce(PURCHASE);

  await expect(requestPurchase()).rejects.toEqual({ code: 'purchase-error' });
  await expect(requestPurchase()).resolves.toMatchObject({ outcome: 'purchased' });
});

test('passes on the approval of a deferred purchase', async () => {
  const listener = jest.fn();
  store.subscribeToTransactions(listener);
  Iap.requestPurchase.mockRejectedValueOnce({ code: 'deferred-payment' });
  await requestPurchase();

  emitPurchase(PURCHASE);

  expect(listener.mock.calls).toMatchObject([[{ signedTransaction: PURCHASE.purchaseToken }]]);
});

test('lists an entitlement in its grace period, without a password prompt', async () => {
  Iap.getActiveSubscriptions.mockResolvedValueOnce([{ ...PURCHASE, expirationDateIOS: 1 }]);

  expect(await store.listEntitlements([PURCHASE.productId])).toEqual([PURCHASE.purchaseToken]);
  expect(Iap.restorePurchases).not.toHaveBeenCalled();
});

test('opens the App Store when the manage sheet fails', async () => {
  Iap.showManageSubscriptionsIOS.mockRejectedValueOnce(new Error('No window scene'));

  await store.showManageSubscriptions();

  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalled();
});
