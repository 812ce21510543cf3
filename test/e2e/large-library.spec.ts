import { addEntries } from '../support/phone.ts';
import { insertSeries } from '../support/series.ts';
import { expect, test } from './support/fixtures.ts';

test('Continue stays virtualized after it changes behind another screen', async ({
  stack,
  createAccount,
  openApp,
}) => {
  const seeds = Array.from({ length: 200 }, (_, index) => ({
    title: `Series ${index}`,
    sourceCoverUrl: null,
  }));
  const seriesList = await insertSeries(stack, seeds);
  const account = await createAccount();
  await stack.db
    .updateTable('users')
    .set({ proExpiresAt: new Date(Date.UTC(2100, 0, 1)) })
    .execute();
  await account.sync.syncNow();
  await account.library.runAction(addEntries(seriesList.map(({ id }) => ({ seriesId: id }))));
  await account.sync.syncNow();
  const page = await openApp({ account });
  await page
    .getByRole('button', { name: /^Open Series \d/ })
    .first()
    .tap();
  await page.getByRole('radio', { name: 'Dropped' }).tap();
  await expect(page.getByRole('radio', { name: 'Dropped' })).toBeChecked();

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('group').first()).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(30);
});
