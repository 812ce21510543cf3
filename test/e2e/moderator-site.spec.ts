import { storeReport } from '@tracker/server/lists/reports';
import { createSlug } from '@tracker/server/lists/slug';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';
import { openModeratorSite } from './support/moderator-site.ts';

const LIST_NAME = '<b>Cheap coins</b>';

const test = base.extend({
  /** The public URLs of two lists of one owner; the first is reported. */
  async listUrls({ stack, createAccount }, provide) {
    const listIds = ['reported', 'other'];
    const fields = { name: LIST_NAME, removed: false };
    const createLists = () => ({ patches: listIds.map((id) => ({ kind: 'lists', id, fields })) });
    const { userId } = await createAccount({ actions: [createLists] });
    const createdAt = new Date();
    const shares = listIds.map((listId) => ({ slug: createSlug(), userId, listId, createdAt }));
    await stack.db.insertInto('listShares').values(shares).execute();
    const report = { reason: 'spam', details: 'It advertises a shop.', createdAt };
    await storeReport(stack.db, { userId, listId: 'reported' }, report);
    await provide(shares.map(({ slug }) => `${stack.serverUrl}/l/${slug}`));
  },
});

const LIST_DECISIONS = [
  { buttons: ['Dismiss'], expectedAvailability: [true, true], logText: 'dismissed the reports' },
  {
    buttons: ['Take down…', 'Take the list down'],
    expectedAvailability: [false, true],
    logText: 'took down a list',
  },
  {
    buttons: ['Bar owner', 'Bar from sharing'],
    expectedAvailability: [false, false],
    logText: 'barred a list’s owner',
  },
];

for (const { buttons, expectedAvailability, logText } of LIST_DECISIONS) {
  test(`"${buttons[0]}" settles a reported list`, async ({ stack, openApp, listUrls }) => {
    const page = await openModeratorSite({ openApp, stack });
    await page.getByRole('link', { name: 'Lists 1' }).click();
    const list = page.getByRole('article', { name: LIST_NAME });

    for (const name of buttons) await list.getByRole('button', { name }).click();

    await expect(page.getByText('No lists reported')).toBeVisible();
    const responses = await Promise.all(listUrls.map((url) => fetch(url)));
    expect(responses.map(({ ok }) => ok)).toEqual(expectedAvailability);
    await page.getByRole('link', { name: 'Log' }).click();
    await expect(page.getByRole('listitem')).toContainText(`moderator ${logText}`);
  });
}

test('a summary written on the site shows in the app', async ({ stack, openApp }) => {
  const [series] = await insertSeries(stack, [
    { title: 'Crimson Ledger', aliases: ['Red Account Book'] },
  ]);
  const page = await openModeratorSite({ openApp, stack });
  await page.getByRole('link', { name: 'Series' }).click();
  await page.getByRole('searchbox').fill('red account');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('link', { name: 'Crimson Ledger' }).click();

  await page.getByLabel('English summary').fill('An auditor inherits a debt of blood.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('status')).toHaveText('Saved.');

  await page.goto(`/series/${series.id}`);
  await expect(page.getByText('An auditor inherits a debt of blood.')).toBeVisible();
});

for (const colorScheme of ['dark', 'light']) {
  test(`every ${colorScheme} page is accessible and fits 320 points`, async ({
    stack,
    openApp,
    listUrls,
  }) => {
    const [series] = await insertSeries(stack, [
      { title: 'Iron Bloom', sourcePubStatus: 'hiatus' },
    ]);
    const reader = await createReader(stack);
    const report = { evidenceUrl: listUrls[0] };
    await reader.sendRequest('POST', `/v1/series/${series.id}/hiatus-report`, report);
    const viewport = { width: 320, height: 640 };
    const page = await openModeratorSite({ openApp, stack }, { colorScheme, viewport });
    const paths = ['', 'lists', 'summaries', 'series', `series/${series.id}`, 'status', 'log'];

    for (const path of [...paths, 'sign-in']) {
      await page.goto(`${stack.serverUrl}/admin/${path}`);
      expect(await listSeriousViolations(page), path).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
    }
  });
}
