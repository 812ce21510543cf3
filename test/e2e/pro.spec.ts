import { createNumberedLists } from '../support/lists.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, getButton, test } from './support/reading.ts';

const getPaywallHeading = (page) => page.getByRole('heading', { name: 'Go Pro', level: 1 });
const getReadingOption = (page) => page.getByRole('radio', { name: 'Reading', exact: true });

/** Presses a button in the App Store section of the stand-ins' control page. */
async function pressControl(controlPage, { standInUrl }, name) {
  await controlPage.goto(standInUrl);
  await getButton(controlPage, name).click();
  await controlPage.waitForURL(/#app-store$/);
}

async function subscribeAccount(stack, account) {
  await stack.standIns.appStore.buySubscription({ appAccountToken: account.userId });
  await account.sync.syncNow();
  return account;
}

test('a trial admits the 31st series; after it expires all 31 stay and a 32nd is blocked', async ({
  openWithSeries,
  stack,
  page: controlPage,
}) => {
  const seeds = Array.from({ length: 32 }, (_, index) => ({
    title: `Series ${index + 1}`,
    entry: { status: index < 30 ? 'reading' : 'plan' },
  }));
  const listReadingEntries = () =>
    stack.db.selectFrom('entries').select('id').where('status', '=', 'reading').execute();
  const { page, ids } = await openWithSeries(seeds, {
    getPath: (seriesIds) => `/series/${seriesIds[30]}`,
  });
  await expect(page.getByRole('radio', { name: 'Plan to read' })).toBeChecked();

  await getReadingOption(page).click();
  await expect(page.getByText('The free plan keeps 30 series in Reading')).toBeVisible();
  await getButton(page, 'Start free trial').click();
  await expect(getReadingOption(page)).toBeChecked();
  await expect.poll(listReadingEntries).toHaveLength(31);

  await pressControl(controlPage, stack, 'Expire');
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Go Pro' })).toBeVisible();
  await page.goto(`/series/${ids[31]}`);
  await getReadingOption(page).click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(getReadingOption(page)).not.toBeChecked();
  await page.goto('/library');
  await expect(page.getByRole('tab', { name: 'Reading, 31' })).toBeVisible();
});

test('the Paywall shows the prices, the trial and the renewal terms accessibly', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/pro/settings' });
  await expect(page.getByRole('radio', { name: '$19.99 a year' })).toBeChecked();

  await page.getByRole('radio', { name: 'Monthly' }).click();

  await expect(page.getByText('Free for 7 days, then $2.99 a month.')).toBeVisible();
  await expect(page.getByText('Renews automatically unless you cancel')).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('the Paywall opens the Terms and the Privacy Policy', async ({ openApp }) => {
  const page = await openApp({ path: '/pro/settings' });

  for (const name of ['Terms of Use', 'Privacy Policy']) {
    const [legalPage] = await Promise.all([
      page.context().waitForEvent('page'),
      page.getByRole('link', { name }).click(),
    ]);
    await expect(legalPage.getByRole('heading', { level: 1 })).toHaveText(name);
  }
});

test('a pending purchase survives a restart and completes once the server answers', async ({
  openApp,
  stack,
}) => {
  const page = await openApp({ path: '/pro/settings' });
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await page.route(`${stack.serverUrl}/**`, (route) => route.abort());
  await getButton(page, 'Start free trial').click();
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/v1/sync'));

  await page.goto('/settings');
  await expect(page.getByText('Purchase pending')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText('Free trial until')).toBeVisible();
  await expect.poll(() => stack.standIns.appStore.ledger.unfinishedTransactionIds).toEqual([]);
});

test('an approved Ask to Buy request lets the blocked action through', async ({
  createAccount,
  openApp,
  stack,
  page: controlPage,
}) => {
  await pressControl(controlPage, stack, 'Waits for Ask to Buy');
  const account = await createAccount({ actions: createNumberedLists(3) });
  const page = await openApp({ account, path: '/lists' });
  await expect(page.getByText('List 3')).toBeVisible();
  await getButton(page, 'New list').click();
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Purchase pending')).toBeVisible();

  await pressControl(controlPage, stack, 'Approve');

  await expect(page.getByRole('dialog', { name: 'New list' })).toBeVisible();
  await expect(getPaywallHeading(page)).toBeHidden();
});

test('a failed purchase says so and keeps the Paywall open', async ({ openApp, stack }) => {
  stack.standIns.appStore.saveLedger({ purchaseOutcome: 'failed' });
  const page = await openApp({ path: '/pro/settings' });

  await getButton(page, 'Start free trial').click();

  await expect(page.getByRole('alert')).toContainText('The purchase did not go through');
  await expect(getButton(page, 'Start free trial')).toBeEnabled();
});

test('Restore moves the subscription to this account', async ({
  createAccount,
  openApp,
  stack,
}) => {
  const previousOwner = await subscribeAccount(stack, await createAccount());
  const page = await openApp({ path: '/settings' });

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  await previousOwner.sync.syncNow();
  expect(previousOwner.library.getPlan()).toBe('free');
});

test('after a refund the fourth list can be deleted but not edited', async ({
  createAccount,
  openApp,
  stack,
}) => {
  const account = await subscribeAccount(stack, await createAccount());
  for (const action of createNumberedLists(4)) await account.library.runAction(action);
  await account.sync.syncNow();

  await stack.standIns.appStore.triggerEvent('refund');
  const page = await openApp({ account, path: '/list/list-4' });

  await expect(page.getByText('This list is read-only')).toBeVisible();
  await expect(getButton(page, 'Delete list')).toBeVisible();
  await expect(getButton(page, 'Edit list')).toBeHidden();
});
