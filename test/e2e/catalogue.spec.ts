import { generateSampleSeries } from '../../dev/mangaupdates/sample/generate-sample.ts';
import { runCatalogueSync } from '../support/catalogue.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';

const TITLE = 'Crimson Ledger';

function listLoadedImageUrls(page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.images].filter((image) => image.naturalWidth > 0).map((image) => image.src),
  );
}

test('logs a chapter of a synced series that was found by an alias', async ({ stack, openApp }) => {
  for (const line of generateSampleSeries(100)) stack.standIns.mangaUpdates.putSeries(line);
  await runCatalogueSync(stack);
  const page = await openApp({ path: '/search' });

  await page.getByRole('searchbox', { name: 'Search series' }).fill('only i level up');
  await page.getByRole('button', { name: /^Solo Leveling/ }).click();
  await page.getByRole('radio', { name: 'Reading' }).click();
  await page.getByRole('button', { name: 'Add a chapter to Solo Leveling' }).click();
  await expect(page.getByRole('button', { name: /^Ch\. 1 \/ 200/ })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Ch\. 1 \/ 200/ })).toBeVisible();
  await expect
    .poll(() => stack.db.selectFrom('chapterProgress').select('chapter').execute())
    .toEqual([{ chapter: 1 }]);
});

test('an open series shows its details when they arrive', async ({ stack, openApp }) => {
  const [series] = await insertSeries(stack, [
    { title: TITLE, detailedAt: null, sourcePubStatus: 'unknown' },
  ]);
  const page = await openApp({
    path: `/series/${series.id}`,
    beforeLoad: (page) => page.route(/\/v1\/catalogue/, (route) => route.abort()),
  });
  await page.getByRole('heading', { name: TITLE }).waitFor();

  stack.standIns.mangaUpdates.putSeries({
    muId: series.sourceId,
    title: TITLE,
    type: 'manhwa',
    status: 'hiatus',
  });
  await runCatalogueSync(stack);

  await expect(page.getByText('On hiatus', { exact: true })).toBeVisible();
});

test.describe('with a series in the library', () => {
  let series;
  let account;

  test.beforeEach(async ({ stack, createAccount }) => {
    [series] = await insertSeries(stack, [{ title: TITLE, latestChapter: 120 }]);
    account = await createAccount({ entries: [{ seriesId: series.id, chapter: 12 }] });
  });

  test('Continue shows a new chapter after a reconnection', async ({ stack, openApp }) => {
    const page = await openApp({ account });
    await page.getByText('Ch. 12 / 120').waitFor();

    await stack.db.updateTable('series').set({ latestChapter: 121 }).execute();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));

    await expect(page.getByText('Ch. 12 / 121')).toBeVisible();
  });

  test('the cover comes from the server', async ({ openApp }) => {
    const page = await openApp({ account });

    await expect
      .poll(() => listLoadedImageUrls(page))
      .toContainEqual(expect.stringContaining(series.coverUrl));
  });

  test('the cover falls back to the address at the source', async ({ stack, openApp }) => {
    const page = await openApp({
      account,
      beforeLoad: (page) => page.route(`${stack.serverUrl}/covers/*`, (route) => route.abort()),
    });

    await expect.poll(() => listLoadedImageUrls(page)).toContain(series.sourceCoverUrl);
  });

  test('the cover falls back to a tile with the initial', async ({ openApp }) => {
    const page = await openApp({
      account,
      beforeLoad: (page) => page.route('**/covers/*', (route) => route.abort()),
    });

    await expect(
      page.getByRole('group', { name: TITLE }).locator('svg', { hasText: /^C$/ }),
    ).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
});
