import { pinSeries } from '@tracker/core/library/actions/pins';
import { listSeriousViolations } from './support/accessibility.ts';
import { dragByTouch } from './support/gestures.ts';
import { setAirplaneMode } from './support/network.ts';
import {
  expect,
  getButton,
  getDecrementButton,
  getIncrementButton,
  getOpenButton,
  getStableCenter,
  listVisibleTitles,
  pressAndHold,
  readStoredChapter,
  readStoredEntry,
  test,
} from './support/reading.ts';

const TITLES = ['Amber Gate', 'Blue Harbour', 'Crimson Ledger'];
const [FIRST, SECOND, THIRD] = TITLES;
const THREE_READING = TITLES.map((title) => ({ title, entry: { chapter: 12 } }));

// A sortable grid ignores touches until it has measured its items, so a gesture on it is retried.
const GESTURE_ATTEMPT = { timeout: 5_000 };

const getItem = (page, title) => page.getByRole('group', { name: title });
const selectLayout = (page, name) => page.getByRole('radio', { name }).tap();

test('acceptance 1: a fresh install opens an empty Continue without a sign-in prompt', async ({
  openApp,
}) => {
  const page = await openApp();

  await expect(page.getByRole('heading', { name: 'Nothing in progress' })).toBeVisible();
  await expect(getButton(page, 'Sync: saved')).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
  await getButton(page, 'Explore').tap();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
});

test('acceptance 2: +1 twice and −1 from chapter 12 shows 13 and stores 3 events', async ({
  openWithSeries,
  stack,
}) => {
  const { page } = await openWithSeries(THREE_READING);

  await getIncrementButton(page, FIRST).tap();
  await getIncrementButton(page, FIRST).tap();
  await getDecrementButton(page, FIRST).tap();

  const tapEvents = stack.db.selectFrom('chapterEvents').select('to').where('source', '=', 'tap');
  await expect
    .poll(() => tapEvents.orderBy('at').execute())
    .toEqual([{ to: 13 }, { to: 14 }, { to: 13 }]);
  await expect(getItem(page, FIRST)).toContainText('Ch. 13 / 120');
});

test('acceptance 3: −1 is disabled at chapter 0', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([{ title: FIRST, entry: {} }]);

  await expect(getDecrementButton(page, FIRST)).toBeDisabled();
});

test('acceptance 12: a +1 in airplane mode reaches the server on reconnect', async ({
  openWithSeries,
  stack,
}) => {
  const { page, ids } = await openWithSeries(THREE_READING);
  await expect(getItem(page, FIRST)).toContainText('Ch. 12 / 120');
  await setAirplaneMode(page, stack, true);

  await getIncrementButton(page, FIRST).tap();
  await expect(getButton(page, 'Sync: waiting')).toBeVisible();
  expect(await readStoredChapter(stack, ids[0])).toBe(12);
  await setAirplaneMode(page, stack, false);

  await expect.poll(() => readStoredChapter(stack, ids[0])).toBe(13);
});

test('a series found by search, started and advanced is still there after a reload', async ({
  openWithSeries,
  stack,
}) => {
  const { page, ids } = await openWithSeries([{ title: THIRD, aliases: ['Red Account Book'] }], {
    getPath: () => '/search',
  });

  await page.getByRole('searchbox').fill('red account');
  await page.getByRole('button', { name: `${THIRD}, Red Account Book` }).tap();
  await page.getByRole('radio', { name: 'Reading' }).tap();
  await getIncrementButton(page, THIRD).tap();
  await expect(page.getByRole('button', { name: 'Ch. 1 / 120' })).toBeVisible();
  await page.goto('/');

  await expect(getItem(page, THIRD)).toContainText('Ch. 1 / 120');
  await expect.poll(() => readStoredChapter(stack, ids[0])).toBe(1);
  expect(await readStoredEntry(stack, ids[0])).toMatchObject({ status: 'reading' });
});

test('a number on screen survives an immediate offline reload', async ({
  openWithSeries,
  stack,
}) => {
  const { page } = await openWithSeries(THREE_READING);
  await expect(getItem(page, FIRST)).toContainText('Ch. 12 / 120');
  await setAirplaneMode(page, stack, true);

  await getIncrementButton(page, FIRST).tap();
  await expect(getItem(page, FIRST)).toContainText('Ch. 13 / 120');
  await page.reload();

  await expect(getItem(page, FIRST)).toContainText('Ch. 13 / 120');
});

for (const layout of ['Mosaic', 'Cards', 'Shelf']) {
  test(`${layout}: twenty fast taps on one spot all count, past the end of a finished series`, async ({
    openWithSeries,
  }) => {
    const { page } = await openWithSeries(
      THREE_READING.map((seed) => ({ ...seed, latestChapter: 20, sourcePubStatus: 'finished' })),
    );
    await selectLayout(page, layout);
    const center = await getStableCenter(getIncrementButton(page, SECOND));

    for (let tapCount = 0; tapCount < 20; tapCount++)
      await page.touchscreen.tap(center.x, center.y);

    await expect(getItem(page, SECOND)).toContainText('Ch. 32');
    expect(await listVisibleTitles(page)).toEqual(TITLES);
    expect(await getStableCenter(getIncrementButton(page, SECOND))).toEqual(center);
  });

  test(`${layout}: a long press pins and unpins`, async ({ openWithSeries }) => {
    const { page } = await openWithSeries(THREE_READING);
    await selectLayout(page, layout);

    await pressAndHold(page, getOpenButton(page, SECOND));
    await getButton(page, 'Pin to the top of Continue').tap();
    await expect.poll(() => listVisibleTitles(page)).toEqual([SECOND, FIRST, THIRD]);

    await expect(async () => {
      await pressAndHold(page, getOpenButton(page, SECOND));
      await expect(getButton(page, 'Unpin')).toBeVisible(GESTURE_ATTEMPT);
    }).toPass();
    await getButton(page, 'Unpin').tap();
    await expect.poll(() => listVisibleTitles(page)).toEqual(TITLES);
  });

  test(`${layout}: dragging a pin reorders it`, async ({ openWithSeries, stack }) => {
    const { page, ids } = await openWithSeries(THREE_READING, {
      getActions: (seriesIds) => seriesIds.map(pinSeries),
    });
    await selectLayout(page, layout);

    await expect(async () => {
      await dragByTouch(
        page,
        await getStableCenter(getOpenButton(page, FIRST)),
        await getStableCenter(getOpenButton(page, SECOND)),
      );
      await expect
        .poll(() => listVisibleTitles(page), GESTURE_ATTEMPT)
        .toEqual([SECOND, FIRST, THIRD]);
    }).toPass();

    await expect
      .poll(() => stack.db.selectFrom('profiles').select('pins').execute())
      .toEqual([{ pins: [ids[1], ids[0], ids[2]] }]);
  });

  test(`${layout}: has no serious accessibility violation`, async ({ openWithSeries }) => {
    const { page } = await openWithSeries(THREE_READING, { getActions: ([id]) => [pinSeries(id)] });
    await selectLayout(page, layout);
    await expect(getItem(page, SECOND).getByRole('img', { name: '108 unread' })).toContainText(
      '108',
    );

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test('in the mosaic, no chapter button overlaps the cover', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(THREE_READING);
  await selectLayout(page, 'Mosaic');
  await getStableCenter(getIncrementButton(page, FIRST));

  const cover = await getOpenButton(page, FIRST).boundingBox();
  const increment = await getIncrementButton(page, FIRST).boundingBox();
  const decrement = await getDecrementButton(page, FIRST).boundingBox();

  expect(Math.min(increment.y, decrement.y)).toBeGreaterThanOrEqual(cover.y + cover.height);
});

test('the chapter field opened from the menu has the focus', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(THREE_READING);

  await getButton(page, `Options for ${FIRST}`).tap();
  await getButton(page, 'Type a chapter number').tap();

  await expect(page.getByRole('textbox', { name: 'Last chapter read' })).toBeFocused();
});

test('a pin moves without a drag', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(THREE_READING, { getActions: (ids) => ids.map(pinSeries) });

  await getButton(page, `Options for ${THIRD}`).tap();
  await getButton(page, 'Move earlier').tap();
  await expect(page.getByText('Pin 2 of 3')).toBeVisible();
  await getButton(page, 'Close').tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([FIRST, THIRD, SECOND]);
});

test('the order follows a tap on the next visit', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(THREE_READING);
  await getIncrementButton(page, THIRD).tap();
  await expect(getItem(page, THIRD)).toContainText('Ch. 13');

  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('tab', { name: 'Continue' }).tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([THIRD, FIRST, SECOND]);
});

test('"New chapters first" puts a series that is up to date last', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(
    THREE_READING.with(0, { title: FIRST, entry: { chapter: 120 } }),
  );

  await page.getByRole('button', { name: 'Sort by' }).tap();
  await page.getByRole('radio', { name: 'New chapters first' }).tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual([SECOND, THIRD, FIRST]);
});

test('an ongoing series that is caught up stays, without "Mark completed?"', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries(THREE_READING);

  await getButton(page, `Options for ${FIRST}`).tap();
  await page.getByRole('button', { name: 'Caught up' }).tap();

  await expect(getItem(page, FIRST)).toContainText('Ch. 120 / 120');
  await expect(getItem(page, FIRST)).not.toContainText(/unread|Mark completed/);
});

test('the last chapter of a finished series offers "Mark completed?"', async ({
  openWithSeries,
  stack,
}) => {
  const { page, ids } = await openWithSeries([
    { title: FIRST, sourcePubStatus: 'finished', entry: { chapter: 119 } },
  ]);

  await getIncrementButton(page, FIRST).tap();
  await getButton(page, 'Mark completed?').tap();

  await expect(page.getByRole('heading', { name: 'Nothing in progress' })).toBeVisible();
  await expect.poll(() => readStoredEntry(stack, ids[0])).toMatchObject({ status: 'completed' });
});

test('the sync sheet explains an offline state and reports a failed retry', async ({
  openApp,
  stack,
}) => {
  const page = await openApp({ beforeLoad: (newPage) => setAirplaneMode(newPage, stack, true) });

  await getButton(page, 'Sync: waiting').tap();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await getButton(page, 'Sync now').tap();

  await expect(page.getByRole('alert')).toContainText('That didn’t work');
});
