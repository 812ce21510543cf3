import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/network.ts';

const SEEDS = [
  { title: 'Ascent of Ash', aliases: ['The Tower Climber'] },
  { title: 'Crimson Ledger' },
];

test.beforeEach(async ({ stack }) => {
  await insertSeries(stack, SEEDS);
});

function getSearchField(page) {
  return page.getByRole('searchbox', { name: 'Search series' });
}

function getResult(page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

test('acceptance 8: "tower climb" lists the series with its alias highlighted', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/explore' });

  await page.getByRole('button', { name: 'Search series' }).click();
  await getSearchField(page).fill('tower climb');

  const result = getResult(page, 'Ascent of Ash');
  await expect(result).toContainText('The Tower Climber');
  await expect(result.getByTestId('highlight')).toHaveText('Tower Climb');
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('requests only a query of two characters that has stood for 250 ms', async ({ openApp }) => {
  const page = await openApp({ path: '/search', beforeLoad: (page) => page.clock.install() });
  const queries = [];
  await page.route('**/v1/search?*', (route) => {
    queries.push(new URL(route.request().url()).searchParams.get('q'));
    return route.continue();
  });
  await getSearchField(page).waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const [text, pauseMs] of [
    ['c', 1_000],
    ['cri', 249],
    ['cr', 250],
  ]) {
    await getSearchField(page).fill(text);
    await page.clock.runFor(pauseMs);
  }

  await expect.poll(() => queries).toEqual(['cr']);
});

test('a slow old reply does not replace a newer one', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  const slowRoute = Promise.withResolvers();
  await page.route('**/v1/search?q=tower', slowRoute.resolve);
  await getSearchField(page).fill('tower');
  const route = await slowRoute.promise;
  await getSearchField(page).fill('ledger');
  await expect(getResult(page, 'Crimson Ledger')).toBeVisible();

  await route.continue();
  await (await route.request().response())?.finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  await expect(getResult(page, 'Crimson Ledger')).toBeVisible();
  await expect(getResult(page, 'Ascent of Ash')).toBeHidden();
});

test('shows limited results from the device while offline', async ({ openApp, stack }) => {
  let download;
  const page = await openApp({
    path: '/search',
    beforeLoad: (page) => {
      download = page.waitForResponse(/\/v1\/catalogue/);
    },
  });
  await (await download).finished();
  await setAirplaneMode(page, stack, true);

  await getSearchField(page).fill('tower clmber');

  await expect(page.getByText('Limited results')).toBeVisible();
  await expect(getResult(page, 'Ascent of Ash').getByTestId('highlight')).toHaveText(
    'Tower Climber',
  );
});

test('a result opens offline, before the catalogue has downloaded', async ({ openApp, stack }) => {
  const page = await openApp({
    path: '/search',
    beforeLoad: (page) => page.route(/\/v1\/catalogue/, (route) => route.abort()),
  });
  await getSearchField(page).fill('ledger');
  await getResult(page, 'Crimson Ledger').waitFor();
  await setAirplaneMode(page, stack, true);

  await getResult(page, 'Crimson Ledger').click();

  await expect(page.getByRole('heading', { name: 'Crimson Ledger' })).toBeVisible();
});

test('offers a custom series when nothing is found', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });

  await getSearchField(page).fill('Zephyr Quarterly');
  await expect(page.getByRole('heading', { name: 'No series found' })).toBeVisible();
  await page.getByRole('button', { name: 'Add a custom series' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Zephyr Quarterly');
});

test('offers a custom series under the results too', async ({ openApp }) => {
  const page = await openApp({ path: '/search?query=Crimson' });
  await expect(getResult(page, 'Crimson Ledger')).toBeVisible();

  await page.getByRole('button', { name: 'Add a custom series' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Crimson');
});
