import { updateProfile } from '@tracker/core/library/actions/profile';
import { signInModerator } from '../support/moderator.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';
import { openModeratorSite } from './support/moderator-site.ts';
import { setAirplaneMode } from './support/network.ts';
import { createReader } from '../support/reader.ts';

const NOTE = 'stopped after the tournament arc';
const REPORT_BUTTON = { name: 'Report return from hiatus' };
const RETURN_CARD = { name: /^Back since .* Crimson Ledger/ };

const test = base.extend({
  async series({ stack }, provide) {
    const seed = { title: 'Crimson Ledger', sourcePubStatus: 'hiatus' };
    await provide((await insertSeries(stack, [seed]))[0]);
  },

  /** The app on Continue, after the return of a series that the reader has on hold. */
  async pageAfterReturn({ stack, series, createAccount, openApp }, provide) {
    const account = await createAccount({ entries: [{ seriesId: series.id, status: 'on_hold' }] });
    await (await signInModerator(stack)).confirmReturn(series.id);
    await provide(await openApp({ account }));
  },
});

const listDevices = ({ db }) => db.selectFrom('pushDevices').selectAll().execute();

async function sendReport(page, evidenceUrl = '') {
  await page.getByRole('button', REPORT_BUTTON).click();
  await page.getByLabel('Evidence link (optional)').fill(evidenceUrl);
  await page.getByRole('button', { name: 'Send report' }).click();
}

async function registerDevice(stack, account) {
  const reader = await createReader(stack, account.secret);
  const token = `ExponentPushToken[${account.userId}]`;
  await reader.sendRequest('PUT', '/v1/push-device', {
    token,
    language: 'en',
    utcOffsetMinutes: 0,
  });
}

test('acceptance 7: a confirmed hiatus return is pushed to the waiting reader', async ({
  stack,
  series,
  createAccount,
  openApp,
}) => {
  const path = `/series/${series.id}`;
  const readingAccount = await createAccount({ entries: [{ seriesId: series.id }] });
  const mutedAccount = await createAccount({
    entries: [{ seriesId: series.id, status: 'on_hold' }],
    actions: [updateProfile({ notificationsOn: false })],
  });
  await registerDevice(stack, readingAccount);
  await registerDevice(stack, mutedAccount);

  const waitingPage = await openApp({ path });
  await waitingPage.getByRole('radio', { name: 'On hold' }).click();
  await waitingPage.getByLabel('Where did you stop?').fill(NOTE);
  await waitingPage.getByRole('button', { name: 'Save' }).click();
  await waitingPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => listDevices(stack)).toHaveLength(3);
  await expect.poll(() => stack.db.selectFrom('entries').selectAll().execute()).toHaveLength(3);

  const reporterPage = await openApp({ path });
  await sendReport(reporterPage, 'https://publisher.example/season-2');
  await expect(reporterPage.getByText('Your report is pending')).toBeVisible();

  const moderatorPage = await openModeratorSite({ openApp, stack });
  const report = moderatorPage.getByRole('article', { name: 'Crimson Ledger' });
  await expect(report.getByRole('link', { name: 'publisher.example' })).toBeVisible();
  await report.getByRole('button', { name: 'Confirm return' }).click();
  await expect(moderatorPage.getByRole('status')).toContainText(': 1 notification queued');

  await waitingPage.getByRole('button', { name: 'The hiatus is over' }).click();
  await expect(waitingPage.getByText('Ongoing', { exact: true })).toBeVisible();
  await expect(waitingPage.getByRole('status').filter({ hasText: NOTE })).toBeVisible();
  expect(stack.standIns.expoPush.deliveries).toHaveLength(1);

  await reporterPage.reload();
  await expect(reporterPage.getByText('Your report was confirmed')).toBeVisible();
  await expect(reporterPage.getByRole('button', REPORT_BUTTON)).toBeHidden();
});

test('a rejected report says so and can be sent again', async ({ stack, series, openApp }) => {
  const page = await openApp({ path: `/series/${series.id}` });
  await sendReport(page);
  await expect(page.getByText('Your report is pending')).toBeVisible();
  const moderatorPage = await openModeratorSite({ openApp, stack });

  await moderatorPage.getByRole('button', { name: 'Reject' }).click();
  await expect(moderatorPage.getByText('No reports waiting')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Your report was not confirmed')).toBeVisible();
  await expect(page.getByRole('button', REPORT_BUTTON)).toBeVisible();
});

test('an evidence link of another scheme gets an accessible error', async ({ series, openApp }) => {
  const page = await openApp({ path: `/series/${series.id}` });

  await sendReport(page, 'ftp://publisher.example');

  await expect(page.getByRole('alert')).toContainText('http:// or https://');
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a report that fails offline keeps the link', async ({ stack, series, openApp }) => {
  const page = await openApp({ path: `/series/${series.id}` });
  await page.getByRole('button', REPORT_BUTTON).waitFor();
  await setAirplaneMode(page, stack, true);

  await sendReport(page, 'publisher.example');

  await expect(page.getByText('You need a connection for this.')).toBeVisible();
  await expect(page.getByLabel('Evidence link (optional)')).toHaveValue('publisher.example');
});

test('Continue shows a return until the series is resumed', async ({ pageAfterReturn: page }) => {
  await expect(page.getByRole('heading', { name: 'Back from hiatus' })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', RETURN_CARD).click();
  await page.getByRole('radio', { name: 'Reading' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('group', { name: 'Crimson Ledger' })).toBeVisible();
  await expect(page.getByRole('button', RETURN_CARD)).toBeHidden();
});

test('a return that arrives between +1 taps waits for the next visit', async ({
  stack,
  series,
  createAccount,
  openApp,
}) => {
  const [readSeries] = await insertSeries(stack, [{ title: 'Iron Bloom' }]);
  const entries = [{ seriesId: series.id, status: 'on_hold' }, { seriesId: readSeries.id }];
  const page = await openApp({ account: await createAccount({ entries }) });
  await page.getByRole('button', { name: 'Add a chapter to Iron Bloom' }).click();
  await page.getByText('Ch. 1 / 120').waitFor();

  await (await signInModerator(stack)).confirmReturn(series.id);
  // The new chapter count shows when the device has the catalogue update.
  await stack.db.updateTable('series').set({ latestChapter: 121 }).execute();
  await setAirplaneMode(page, stack, false);
  await page.getByText('Ch. 1 / 121').waitFor();

  await expect(page.getByRole('button', RETURN_CARD)).toBeHidden();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: 'Continue' }).click();
  await expect(page.getByRole('button', RETURN_CARD)).toBeVisible();
});

test('a return can be dismissed from Continue', async ({ pageAfterReturn: page }) => {
  await page.getByRole('button', { name: 'Dismiss the return of Crimson Ledger' }).click();

  await expect(page.getByRole('heading', { name: 'Back from hiatus' })).toBeHidden();
});

test('Continue shows a return offline', async ({ stack, pageAfterReturn: page }) => {
  await page.getByRole('button', RETURN_CARD).waitFor();
  await setAirplaneMode(page, stack, true);

  await page.reload();

  await expect(page.getByRole('button', RETURN_CARD)).toBeVisible();
});

test('the control page lists what was pushed', async ({
  stack,
  series,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ entries: [{ seriesId: series.id, status: 'on_hold' }] });
  await registerDevice(stack, account);
  await (await signInModerator(stack)).confirmReturn(series.id);
  await expect.poll(() => stack.standIns.expoPush.deliveries).toHaveLength(1);

  const page = await openApp({ path: stack.standInUrl });

  await expect(page.getByRole('cell', { name: 'Crimson Ledger is back' })).toBeVisible();
});

test('Settings points to the system settings when push is blocked', async ({ stack, openApp }) => {
  const page = await openApp({ path: stack.standInUrl });
  await page.getByRole('button', { name: 'Block notifications' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).waitFor();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Enable in system settings' })).toBeVisible();
});
