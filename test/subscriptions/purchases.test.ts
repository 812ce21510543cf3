import path from 'node:path';
import { openRuntime } from '@tracker/app/src/data/runtime.ts';
import {
  createPurchaseManager,
  PENDING_PURCHASE,
} from '@tracker/app/src/features/paywall/purchases.ts';
import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createStandInPurchaseStore } from '../../dev/app-store/device-adapter.ts';
import { DAY_MS } from '../../dev/app-store/ledger.ts';
import { startStack } from '../../dev/stack/start-stack.ts';
import { createTestDevice } from '../support/device.ts';
import { startTestStack } from '../support/stack.ts';

const stack = await startTestStack();
const { appStore } = stack.standIns;
afterAll(() => stack.close());
beforeEach(() => appStore.clearHistory());

/** Calling it again with the same `device` is a restart of the app. */
async function launchApp(device = createTestDevice()) {
  const purchaseStore = createStandInPurchaseStore(stack.standInUrl);
  const services = { ...device, serverUrl: stack.serverUrl, purchaseStore };
  const runtime = await openRuntime(services);
  return {
    ...createPurchaseManager({ ...runtime, services }),
    sync: runtime.sync,
    getState: () => ({
      plan: runtime.library.getPlan(),
      awaiting: runtime.preferences.getValue(PENDING_PURCHASE)?.awaiting ?? null,
    }),
  };
}

/** While `server.isDown`, everything but opening a session answers 503. */
function createDeviceWithOutage() {
  const server = { isDown: true };
  const device = createTestDevice({
    fetch: async (url, init) =>
      server.isDown && !url.endsWith('/v1/sessions')
        ? new Response(null, { status: 503 })
        : fetch(url, init),
  });
  return { server, device };
}

const FREE = { plan: 'free', awaiting: null };
const PRO = { plan: 'pro', awaiting: null };

describe('a purchase', () => {
  test('grants Pro and finishes its transaction', async () => {
    const app = await launchApp();

    await app.buyProduct(PRO_PRODUCT_IDS.yearly);

    expect(app.getState()).toEqual(PRO);
    expect(appStore.ledger.unfinishedTransactionIds).toEqual([]);
  });

  test('that the reader cancels leaves nothing pending', async () => {
    appStore.saveLedger({ purchaseOutcome: 'cancelled' });
    const app = await launchApp();

    await app.buyProduct(PRO_PRODUCT_IDS.yearly);

    expect(app.getState()).toEqual(FREE);
  });

  test('that the server does not receive stays pending and unfinished across a restart', async () => {
    const { device } = createDeviceWithOutage();
    await (await launchApp(device)).buyProduct(PRO_PRODUCT_IDS.yearly);

    const restartedApp = await launchApp(device);
    await restartedApp.reconcilePurchases();

    expect(restartedApp.getState()).toEqual({ plan: 'free', awaiting: 'verification' });
    expect(appStore.ledger.unfinishedTransactionIds).toHaveLength(1);
  });

  test('that is pending completes once the server answers', async () => {
    const { device, server } = createDeviceWithOutage();
    const app = await launchApp(device);
    await app.buyProduct(PRO_PRODUCT_IDS.yearly);

    server.isDown = false;
    await app.reconcilePurchases();

    expect(app.getState()).toEqual(PRO);
  });

  test('stops being pending when the store drops its expired transaction', async () => {
    const { device, server } = createDeviceWithOutage();
    const app = await launchApp(device);
    await app.buyProduct(PRO_PRODUCT_IDS.yearly);
    await appStore.clearHistory();

    server.isDown = false;
    await app.reconcilePurchases();

    expect(app.getState()).toEqual(FREE);
  });

  test('that a restored database lacks is uploaded again without a tap', async () => {
    const app = await launchApp();
    await app.buyProduct(PRO_PRODUCT_IDS.yearly);
    await stack.db.deleteFrom('subscriptions').execute();
    await stack.db.updateTable('users').set({ proExpiresAt: null }).execute();
    await app.sync.syncNow();

    await app.reconcilePurchases();

    expect(app.getState()).toEqual(PRO);
  });
});

describe('Ask to Buy', () => {
  beforeEach(() => appStore.saveLedger({ purchaseOutcome: 'deferred' }));

  test('keeps free limits until the approval', async () => {
    const app = await launchApp();
    await app.buyProduct(PRO_PRODUCT_IDS.monthly);
    await app.reconcilePurchases();
    expect(app.getState()).toEqual({ plan: 'free', awaiting: 'approval' });

    await appStore.approveDeferredRequest();
    await app.reconcilePurchases();

    expect(app.getState()).toEqual(PRO);
  });

  test('stops being pending after a day without an answer', async () => {
    let now = Date.now();
    const app = await launchApp(createTestDevice({ getTime: () => now }));
    await app.buyProduct(PRO_PRODUCT_IDS.monthly);

    now += DAY_MS + 1;
    await app.reconcilePurchases();

    expect(app.getState()).toEqual(FREE);
  });
});

describe('Restore', () => {
  test('reports that the Apple Account has no subscription', async () => {
    expect(await (await launchApp()).restorePurchases()).toBe(false);
  });

  test('is the only way that a second account takes the subscription', async () => {
    await (await launchApp()).buyProduct(PRO_PRODUCT_IDS.monthly);
    const secondApp = await launchApp();
    await secondApp.reconcilePurchases();
    expect(secondApp.getState()).toEqual(FREE);

    await secondApp.restorePurchases();

    expect(secondApp.getState()).toEqual(PRO);
  });

  test('works during a grace period', async () => {
    await appStore.buySubscription();
    await appStore.triggerEvent('startGracePeriod');

    expect(await (await launchApp()).restorePurchases()).toBe(true);
  });
});

test.each([
  [['renew'], 'pro'],
  [['disableAutoRenew'], 'pro'],
  [['renew', 'expire'], 'free'],
  [['renew', 'refund'], 'free'],
  [['refund', 'reverseRefund'], 'pro'],
  [['renew', 'startGracePeriod'], 'pro'],
  [['startGracePeriod', 'endGracePeriod'], 'free'],
  [['endGracePeriod', 'renew'], 'pro'],
])('the stand-in events %j leave the plan at %s', async (eventNames, expectedPlan) => {
  const app = await launchApp();
  await app.buyProduct(PRO_PRODUCT_IDS.monthly);

  for (const name of eventNames) await appStore.triggerEvent(name);
  await app.sync.syncNow();

  expect(app.getState().plan).toBe(expectedPlan);
});

test('the stand-in keeps its subscription across a restart of the stack', async () => {
  const app = await launchApp();
  await app.buyProduct(PRO_PRODUCT_IDS.monthly);
  const restartedStack = await startStack({
    databaseUrl: stack.databaseUrl,
    dataDirectory: path.dirname(stack.settings.JOURNAL_DIRECTORY),
    signingKey: stack.settings.SESSION_SIGNING_KEY,
    catalogue: { kind: 'empty' },
  });
  onTestFinished(() => restartedStack.close());

  await restartedStack.standIns.appStore.triggerEvent('refund');
  await app.sync.syncNow();

  expect(app.getState()).toEqual(FREE);
});
