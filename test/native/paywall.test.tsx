import { screen, waitFor } from '@testing-library/react-native';
import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import * as Iap from 'expo-iap';
import { http, HttpResponse } from 'msw';
import { Platform } from 'react-native';
import { createSyncResponse } from '../support/responses.ts';
import { SERVER_URL } from './support/api.ts';
import { pressButton } from './support/press-button.ts';
import { renderApp } from './support/render-app.tsx';
import { buildProduct, PURCHASE } from './support/store-kit.ts';

const PRO_PLAN = { plan: 'pro', proExpiresAt: Date.UTC(2100, 0) };

/** A server that grants Pro once it has received a transaction. */
function createHandlers({ arePurchasesEnabled = true } = {}) {
  let hasTransaction = false;
  return [
    http.get(`${SERVER_URL}/v1/subscription`, () =>
      HttpResponse.json({ arePurchasesEnabled, subscription: null }),
    ),
    http.post(`${SERVER_URL}/v1/subscription/transactions`, () => {
      hasTransaction = true;
      return new HttpResponse(null, { status: 204 });
    }),
    http.post(`${SERVER_URL}/v1/sync`, () => createSyncResponse(hasTransaction ? PRO_PLAN : {})),
  ];
}

beforeEach(() => {
  jest.clearAllMocks();
  Iap.fetchProducts.mockResolvedValue([
    buildProduct(PRO_PRODUCT_IDS.monthly, 2.5),
    buildProduct(PRO_PRODUCT_IDS.yearly, 15),
  ]);
});

test('Settings shows Pro that was bought on another device', async () => {
  const handlers = [http.post(`${SERVER_URL}/v1/sync`, () => createSyncResponse(PRO_PLAN))];
  await renderApp({ path: 'settings', handlers });

  expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the Paywall says that there is no store, and does not call one', async () => {
    await renderApp({ path: 'pro/settings', handlers: createHandlers() });

    expect(await screen.findByText('Pro can’t be bought on this device')).toBeOnTheScreen();
    expect(Iap.initConnection).not.toHaveBeenCalled();
  });
} else {
  test('the Paywall shows the price and the trial that the store reports', async () => {
    await renderApp({ path: 'pro/settings', handlers: createHandlers() });

    const name = 'Yearly, €15 a year, 7-day free trial, Save 50%';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  test('a purchase is finished and closes the Paywall', async () => {
    Iap.requestPurchase.mockResolvedValueOnce(PURCHASE);
    await renderApp({ path: 'pro/settings', handlers: createHandlers() });

    await pressButton('Start free trial');

    expect(await screen.findByRole('tab', { name: 'Continue' })).toBeOnTheScreen();
    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('a launch finishes a transaction for which the store raises no event', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValueOnce([PURCHASE]);

    await renderApp({ handlers: createHandlers() });

    await waitFor(() => expect(Iap.finishTransaction).toHaveBeenCalled());
  });

  test('the Paywall says that the server has purchases off', async () => {
    const handlers = createHandlers({ arePurchasesEnabled: false });
    await renderApp({ path: 'pro/settings', handlers });

    expect(await screen.findByText('Purchases are turned off')).toBeOnTheScreen();
  });

  test('the Paywall offers a retry when the store returns no product', async () => {
    Iap.fetchProducts.mockResolvedValueOnce([]);
    await renderApp({ path: 'pro/settings', handlers: createHandlers() });

    await pressButton('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });
}
