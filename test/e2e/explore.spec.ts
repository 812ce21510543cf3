import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/network.ts';

const SEEDS = [
  { title: 'Iron Orchard', sourceFollowers: 900, sourceRating: 7, genres: ['Action'] },
  { title: 'Salt and Silk', sourceFollowers: 200, sourceRating: 9, genres: ['Romance'] },
  {
    title: 'Last Lantern',
    sourceFollowers: 500,
    sourceRating: 8,
    genres: ['Action'],
    sourcePubStatus: 'finished',
  },
];

function getRankedSeries(page, title: string, rank: number) {
  return page.getByRole('button', { name: new RegExp(`^${rank}, ${title},`) });
}

function selectSegment(page, name: string) {
  return page.getByRole('tab', { name }).click();
}

for (const [segment, expectedLabel] of [
  ['Most followed', '1, Iron Orchard, Action, 900, Followers on MangaUpdates'],
  ['Top rated', '1, Salt and Silk, Romance, 4.5, Rating on MangaUpdates'],
  ['Finished', '1, Last Lantern, Action, 500, Followers on MangaUpdates'],
]) {
  test(`${segment} leads with its best series and says whose figure it shows`, async ({
    openApp,
    stack,
  }) => {
    await insertSeries(stack, SEEDS);
    const page = await openApp({ path: '/explore' });

    await selectSegment(page, segment);

    await expect(page.getByRole('button', { name: expectedLabel })).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test('By genre ranks the genre that the reader picks', async ({ openApp, stack }) => {
  await insertSeries(stack, SEEDS);
  const page = await openApp({ path: '/explore' });
  await selectSegment(page, 'By genre');
  await expect(getRankedSeries(page, 'Last Lantern', 1)).toBeVisible();

  await page.getByRole('button', { name: 'Genre: Action' }).click();
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Romance' }).click();

  await expect(getRankedSeries(page, 'Salt and Silk', 1)).toBeVisible();
  await expect(page.getByText('Last Lantern')).toBeHidden();
});

test('scrolling loads the following pages', async ({ openApp, stack }) => {
  const seeds = Array.from({ length: 70 }, (_, index) => ({
    title: `Saga ${index + 1}`,
    sourceFollowers: 100 - index,
    sourceCoverUrl: null,
  }));
  await insertSeries(stack, seeds);
  const page = await openApp({ path: '/explore' });
  await getRankedSeries(page, 'Saga 1', 1).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getRankedSeries(page, 'Saga 70', 70)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('one tap adds a series as plan to read and marks it', async ({ openApp, stack }) => {
  const [series] = await insertSeries(stack, SEEDS);
  const page = await openApp({ path: '/explore' });

  await page.getByRole('button', { name: 'Add Iron Orchard to your library' }).click();

  await expect(page.getByRole('button', { name: 'In your library: Iron Orchard' })).toBeVisible();
  await expect
    .poll(() => stack.db.selectFrom('entries').select(['id', 'status']).execute())
    .toEqual([{ id: series.id, status: 'plan' }]);
});

test('offline, it shows the last rankings under a banner', async ({ openApp, stack }) => {
  await insertSeries(stack, SEEDS);
  const page = await openApp({ path: '/explore' });
  // Writes are queued in order, so once this one has committed, the rankings are stored too.
  await page.getByRole('button', { name: 'Add Iron Orchard to your library' }).click();
  await page.getByRole('button', { name: 'In your library: Iron Orchard' }).waitFor();

  await setAirplaneMode(page, stack, true);
  await page.reload();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getRankedSeries(page, 'Last Lantern', 2)).toBeVisible();
});

test('says that the catalogue is empty, and recovers by itself', async ({ openApp, stack }) => {
  const page = await openApp({ path: '/explore' });
  await expect(page.getByRole('heading', { name: 'The catalogue is on its way' })).toBeVisible();

  await insertSeries(stack, SEEDS);

  await expect(getRankedSeries(page, 'Iron Orchard', 1)).toBeVisible({ timeout: 20_000 });
});

test.describe('For You', () => {
  async function openForYou({ openApp, createAccount, stack }, ratings: number[]) {
    await insertSeries(stack, SEEDS);
    const ratedSeries = await insertSeries(
      stack,
      ratings.map((_, index) => ({ title: `Duel ${'ABC'[index]}`, genres: ['Action'] })),
    );
    const entries = ratedSeries.map(({ id }, index) => ({ seriesId: id, rating: ratings[index] }));
    const page = await openApp({ account: await createAccount({ entries }), path: '/explore' });
    await selectSegment(page, 'For You');
    return page;
  }

  test('falls back to Top rated with fewer than three ratings', async ({
    openApp,
    createAccount,
    stack,
  }) => {
    const page = await openForYou({ openApp, createAccount, stack }, [5, 4]);

    await expect(page.getByText('Rate 1 more series to get your own picks')).toBeVisible();
    await expect(getRankedSeries(page, 'Salt and Silk', 1)).toBeVisible();
  });

  test('suggests unowned series of liked genres and says why', async ({
    openApp,
    createAccount,
    stack,
  }) => {
    const page = await openForYou({ openApp, createAccount, stack }, [4, 5, 3]);

    await expect(page.getByRole('button', { name: 'Because you rated Duel B 5' })).toContainText([
      'Last Lantern',
      'Iron Orchard',
    ]);
    await expect(page.getByText('Salt and Silk')).toBeHidden();
  });

  test('keeps a suggestion in place once it is added', async ({
    openApp,
    createAccount,
    stack,
  }) => {
    const page = await openForYou({ openApp, createAccount, stack }, [4, 5, 3]);
    const suggestions = page.getByRole('button', { name: 'Because you rated' });
    await expect(suggestions).toHaveCount(2);

    await page.getByRole('button', { name: 'Add Last Lantern to your library' }).click();

    await expect(page.getByRole('button', { name: 'In your library: Last Lantern' })).toBeVisible();
    await expect(suggestions).toHaveCount(2);
  });
});
