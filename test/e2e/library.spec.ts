import { listSeriousViolations } from './support/accessibility.ts';
import { dragByTouch } from './support/gestures.ts';
import { setAirplaneMode } from './support/network.ts';
import {
  expect,
  getButton,
  getOpenButton,
  getStableCenter,
  listVisibleTitles,
  pressAndHold,
  test,
} from './support/reading.ts';

const SEEDS = [
  {
    title: 'Crimson Ledger',
    aliases: ['붉은 장부'],
    genres: ['Action', 'Drama'],
    entry: { chapter: 12 },
  },
  { title: 'Amber Gate', genres: ['Action'], entry: { rating: 3 } },
  { title: 'Blue Harbour', genres: ['Drama'], entry: { status: 'plan', rating: 5 } },
];
const [CRIMSON, AMBER, BLUE] = SEEDS.map(({ title }) => title);

async function openLibrary(openWithSeries) {
  const { page } = await openWithSeries(SEEDS, { getPath: () => '/library' });
  await expect.poll(() => listVisibleTitles(page)).toEqual([CRIMSON, AMBER, BLUE]);
  return page;
}

async function swipeRow(page, title) {
  const { x, y } = await getStableCenter(getOpenButton(page, title));
  await dragByTouch(page, { x: x + 100, y }, { x: x - 100, y }, { holdMs: 0 });
}

test('a status tab shows its count and its entries', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await page.getByRole('tab', { name: 'Reading, 2' }).tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([CRIMSON, AMBER]);
});

test('the chosen sort orders the entries', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await page.getByRole('button', { name: 'Sort by' }).tap();
  await page.getByRole('radio', { name: 'Title' }).tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([AMBER, BLUE, CRIMSON]);
});

test('the genre filter takes several genres', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await getButton(page, 'Genres').tap();
  await page.getByRole('checkbox', { name: 'Action' }).tap();
  await page.getByRole('checkbox', { name: 'Drama' }).tap();
  await getButton(page, 'Show 1 series').tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([CRIMSON]);
});

test('search matches an alias offline', async ({ openWithSeries, stack }) => {
  const page = await openLibrary(openWithSeries);
  await setAirplaneMode(page, stack, true);
  await page.reload();

  await page.getByRole('searchbox', { name: 'Search your library' }).fill('장부');

  await expect.poll(() => listVisibleTitles(page)).toEqual([CRIMSON]);
});

test('a search without a match continues in the catalogue', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([...SEEDS, { title: 'Quiet Orchard' }], {
    getPath: () => '/library',
  });

  await page.getByRole('searchbox', { name: 'Search your library' }).fill('quiet orchard');
  await getButton(page, 'Search the catalogue').tap();

  await expect(getButton(page, 'Add Quiet Orchard to your library')).toBeVisible();
});

test('a swipe removes nothing when the confirm step is cancelled', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await swipeRow(page, AMBER);
  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listVisibleTitles(page)).toEqual([CRIMSON, AMBER, BLUE]);
});

test('a confirmed swipe removes the entry until Undo', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await swipeRow(page, CRIMSON);
  await getButton(page, 'Remove').tap();
  await expect.poll(() => listVisibleTitles(page)).toEqual([AMBER, BLUE]);
  await getButton(page, 'Undo').tap();

  await expect(getOpenButton(page, CRIMSON)).toContainText('Ch. 12 / 120');
});

test('a long press starts a selection whose status can be changed', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);

  await pressAndHold(page, getOpenButton(page, AMBER));
  await page.getByRole('checkbox', { name: BLUE }).tap();
  await getButton(page, 'Change status').tap();
  await page.getByRole('radio', { name: 'On hold' }).tap();

  await expect(page.getByRole('tab', { name: 'On hold, 2' })).toBeVisible();
});

test('"Select all" and Remove apply only to the current tab', async ({ openWithSeries }) => {
  const page = await openLibrary(openWithSeries);
  await page.getByRole('tab', { name: 'Reading, 2' }).tap();

  await getButton(page, 'Select several').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Remove').tap();
  await getButton(page.getByRole('dialog'), 'Remove').tap();

  await expect(page.getByRole('tab', { name: 'All, 1' })).toBeVisible();
});

test('Library has no serious accessibility violation, also while selecting', async ({
  openWithSeries,
}) => {
  const page = await openLibrary(openWithSeries);
  expect(await listSeriousViolations(page)).toEqual([]);

  await getButton(page, 'Select several').tap();
  await page.getByRole('checkbox', { name: BLUE }).tap();
  expect(await listSeriousViolations(page)).toEqual([]);
});
