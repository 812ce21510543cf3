import { addCustomSeries } from '@tracker/core/library/actions/custom-series';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { updateListDetails } from '@tracker/core/lists/actions';
import { listReportedLists } from '@tracker/server/lists/moderation';
import { createNumberedLists, sendShareRequest } from '../support/lists.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';

const MARKUP = {
  name: '</title><script>alert("name")</script>',
  description: '"><img src=x onerror=alert(1)> &amp; <%= 1 %>',
  displayName: "<b onclick='x'>Mina</b>",
  customTitle: '<iframe src="/terms"></iframe>',
};

const test = base.extend({
  /** A shared list in which every text of the reader is markup. */
  async listUrl({ stack, createAccount }, provide) {
    const { name, description, displayName, customTitle } = MARKUP;
    const [series] = await insertSeries(stack, [
      { title: 'Crimson Ledger', sourceOfficialUrl: 'https://comics.example/ledger' },
    ]);
    const account = await createAccount({
      actions: [
        ...createNumberedLists(1, [series.id, 'custom-a']),
        updateListDetails('list-1', { name, description }),
        updateProfile({ displayName }),
        addCustomSeries('custom-a', { title: customTitle, type: null, chapterCount: null }),
      ],
    });
    await provide((await sendShareRequest(account, 'PUT')).url);
  },
});

test('markup shows as text on the page', async ({ page, listUrl }) => {
  await page.goto(listUrl);

  for (const text of Object.values(MARKUP)) await expect(page.getByText(text)).toBeVisible();
  await expect(page.locator('script, iframe, b, [onerror]')).toHaveCount(0);
});

test('markup stays text in the title and the meta tags', async ({ page, listUrl }) => {
  await page.goto(listUrl);

  const readMetaTag = (property) =>
    page.locator(`meta[property="${property}"]`).getAttribute('content');
  expect(await page.title()).toContain(MARKUP.name);
  expect(await readMetaTag('og:title')).toBe(MARKUP.name);
  expect(await readMetaTag('og:description')).toBe(MARKUP.description);
});

test('the page loads nothing from another host', async ({ page, listUrl, stack }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(listUrl);

  expect([...origins]).toEqual([stack.serverUrl]);
});

for (const colorScheme of ['dark', 'light']) {
  test(`the page fits 320 points and is accessible in ${colorScheme}`, async ({
    page,
    listUrl,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });

    await page.goto(listUrl);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test.describe('in French without JavaScript', () => {
  test.use({ javaScriptEnabled: false, locale: 'fr-FR' });

  test('a visitor’s report reaches the moderators’ queue', async ({ page, listUrl, stack }) => {
    await page.goto(listUrl);

    await page.getByRole('link', { name: 'Signaler cette liste' }).click();
    await page.getByRole('radio', { name: 'Spam ou arnaque' }).check();
    await page.getByRole('textbox').fill('Lien douteux');
    await page.getByRole('button', { name: 'Envoyer le signalement' }).click();

    await expect(page.getByRole('heading')).toHaveText('Signalement envoyé');
    expect(await listReportedLists(stack.db, 10)).toMatchObject([
      { name: MARKUP.name, reports: [{ reason: 'spam', details: 'Lien douteux' }] },
    ]);
  });
});
