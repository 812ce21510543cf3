import { addCustomSeries } from '@tracker/core/library/actions/custom-series';
import { logChapter } from '@tracker/core/library/actions/chapters';
import { setStatus, setStatuses } from '@tracker/core/library/actions/entries';
import { pauseSeries } from '@tracker/core/library/actions/notes';
import { listSeriousViolations } from './support/accessibility.ts';
import { setAirplaneMode } from './support/network.ts';
import {
  expect,
  getButton,
  getIncrementButton,
  readStoredChapter,
  readStoredEntry,
  test,
} from './support/reading.ts';

const TITLE = 'Crimson Ledger';
const ALIAS = 'Red Account Book';
const NOTE = 'stopped after the tournament arc';
const SERIES = { title: TITLE, aliases: [ALIAS], latestChapter: 65 };
const READING = { ...SERIES, entry: { chapter: 12 } };

const getPath = ([id]) => `/series/${id}`;
const getStatusOption = (page, name) => page.getByRole('radio', { name });
const getChapterButton = (page) => page.getByRole('button', { name: 'Type a chapter number' });
const pauseWithNote = ([id]) => [
  pauseSeries(id, { text: NOTE, chapter: 12, notifyAtChapter: null }),
];
const fillReadingLimit = () => [
  setStatuses(
    Array.from({ length: 30 }, (_, index) => `custom-${index}`),
    'reading',
  ),
];

async function submitChapter(page, text) {
  await page.getByRole('textbox', { name: 'Last chapter read' }).fill(text);
  await getButton(page, 'Save').tap();
}

async function submitPauseField(page, name, text) {
  await getStatusOption(page, 'On hold').tap();
  await page.getByRole('textbox', { name }).fill(text);
  await getButton(page, 'Save').tap();
}

test('acceptance 4: a 31st reading series opens the Paywall and keeps its status', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries([{ ...SERIES, entry: { status: 'plan' } }], {
    getPath,
    getActions: fillReadingLimit,
  });
  await expect(getStatusOption(page, 'Plan to read')).toBeChecked();

  await getStatusOption(page, 'Reading').tap();

  await expect(page.getByRole('heading', { name: 'Go Pro' })).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await expect(getStatusOption(page, 'Plan to read')).toBeChecked();
});

test('acceptance 5: a reader at the limit can still plan a series', async ({
  openWithSeries,
  stack,
}) => {
  const { page, ids } = await openWithSeries([SERIES], {
    getPath: () => '/library',
    getActions: fillReadingLimit,
  });
  await expect(page.getByRole('tab', { name: 'Reading, 30' })).toBeVisible();
  await page.goto(getPath(ids));

  await getStatusOption(page, 'Plan to read').tap();

  await expect(getStatusOption(page, 'Plan to read')).toBeChecked();
  await expect.poll(() => readStoredEntry(stack, ids[0])).toMatchObject({ status: 'plan' });
});

test('acceptance 6: a pause note shows in a banner on resuming', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([READING], { getPath });
  const banner = page.getByRole('status').filter({ hasText: 'Where you left off' });
  await expect(getStatusOption(page, 'Reading')).toBeChecked();

  await submitPauseField(page, 'Where did you stop?', NOTE);
  await expect(getStatusOption(page, 'On hold')).toBeChecked();
  await expect(banner).toBeHidden();
  await getStatusOption(page, 'Reading').tap();

  await expect(banner).toContainText(NOTE);
});

for (const character of ['😀', '한']) {
  test(`a note of 500 × ${character} reaches the server`, async ({ openWithSeries, stack }) => {
    const { page } = await openWithSeries([SERIES], { getPath });
    const text = character.repeat(500);

    await submitPauseField(page, 'Where did you stop?', text);

    await expect
      .poll(() => stack.db.selectFrom('notes').select('text').execute())
      .toEqual([{ text }]);
  });
}

test('"Tell me at chapter" reaches the server', async ({ openWithSeries, stack }) => {
  const { page, ids } = await openWithSeries([SERIES], { getPath });

  await submitPauseField(page, 'Tell me at chapter', '80');

  await expect
    .poll(() => readStoredEntry(stack, ids[0]))
    .toMatchObject({ status: 'on_hold', notifyAtChapter: 80 });
});

test('a chapter typed past the latest survives a catalogue update', async ({
  openWithSeries,
  stack,
}) => {
  const { page, ids } = await openWithSeries([READING], { getPath });
  await expect(getChapterButton(page)).toContainText('Ch. 12 / 65');
  await getChapterButton(page).tap();
  await submitChapter(page, '99');
  await expect.poll(() => readStoredChapter(stack, ids[0])).toBe(99);

  await stack.db.updateTable('series').set({ latestChapter: 66 }).execute();
  await page.reload();
  await expect(page.getByText('66 chapters', { exact: true })).toBeVisible();
  await getButton(page, 'Back').tap();

  const item = page.getByRole('group', { name: TITLE });
  await expect(item.getByText('Ch. 99', { exact: true })).toBeVisible();
  await expect(item).not.toContainText('unread');
});

test('direct entry accepts decimals, spaces and full-width digits', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([SERIES], { getPath });

  for (const [text, expected] of [
    ['56.5', 56.5],
    [' 56 ', 56],
    ['56,5', 56.5],
    ['５６', 56],
  ]) {
    await getChapterButton(page).tap();
    await submitChapter(page, text);
    await expect(getChapterButton(page)).toContainText(`Ch. ${expected} / 65`);
  }
});

test('direct entry explains invalid input and keeps the chapter', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([READING], { getPath });

  for (const text of ['-3', 'abc', '', '1e99']) {
    await getChapterButton(page).tap();
    await submitChapter(page, text);
    await expect(page.getByRole('alert')).toContainText('Enter a number from 0 to 99999');
    await getButton(page, 'Close').tap();
    await expect(getChapterButton(page)).toContainText('Ch. 12 / 65');
  }
});

test('the first +1 on a planned series starts it', async ({ openWithSeries }) => {
  const { page } = await openWithSeries([{ ...SERIES, entry: { status: 'plan' } }], { getPath });
  await expect(getStatusOption(page, 'Plan to read')).toBeChecked();

  await getIncrementButton(page, TITLE).tap();

  await expect(getStatusOption(page, 'Reading')).toBeChecked();
});

test('a custom series is created from Library and opened', async ({ openApp, stack }) => {
  const page = await openApp({ path: '/library' });

  await getButton(page, 'Add a series').tap();
  await getButton(page, 'Add a custom series').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Night</b> {{title}} Bus');
  await page.getByRole('radio', { name: 'Webtoon' }).tap();
  await page.getByRole('textbox', { name: 'Number of chapters' }).fill('40');
  await getButton(page, 'Add to library').tap();

  await expect(getIncrementButton(page, '<b>Night</b> {{title}} Bus')).toBeVisible();
  await expect
    .poll(() => stack.db.selectFrom('customSeries').selectAll().execute())
    .toMatchObject([{ title: '<b>Night</b> {{title}} Bus', type: 'webtoon', chapterCount: 40 }]);
});

test('a removed custom series that is added again has its progress', async ({
  createAccount,
  openApp,
}) => {
  const seriesId = 'custom-a';
  const account = await createAccount({
    actions: [
      addCustomSeries(seriesId, { title: 'Night Bus', type: null, chapterCount: null }),
      logChapter(seriesId, 17),
    ],
  });
  const page = await openApp({ account, path: `/series/${seriesId}` });
  await getButton(page, 'Remove from library').tap();
  await getButton(page, 'Remove').tap();
  await expect(page.getByText('Removed Night Bus')).toBeVisible();
  await page.goto('/search?query=night bus');

  await getButton(page, 'Add a custom series').tap();
  await getButton(page, 'Add to library').tap();

  await expect(page.getByRole('button', { name: 'Ch. 17,' })).toBeVisible();
});

test('matching a custom series shows the catalogue series with the same progress', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries([SERIES], {
    getPath: () => '/series/custom-a',
    getActions: () => [
      addCustomSeries('custom-a', { title: 'crimson', type: null, chapterCount: null }),
      logChapter('custom-a', 12),
    ],
  });

  await page.getByRole('button', { name: 'Match to the catalogue' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: TITLE }).tap();
  await getButton(page, 'Match').tap();

  await expect(page.getByRole('heading', { name: TITLE, exact: true })).toBeVisible();
  await expect(getChapterButton(page)).toContainText('Ch. 12 / 65');
  await expect(getStatusOption(page, 'Reading')).toBeChecked();
});

test('a series that is not on the device loads after a reconnect', async ({
  openWithSeries,
  stack,
}) => {
  const { page } = await openWithSeries([SERIES], {
    getPath,
    beforeLoad: (newPage) => setAirplaneMode(newPage, stack, true),
  });
  await expect(page.getByText('This series isn’t on your device yet')).toBeVisible();

  await setAirplaneMode(page, stack, false);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('a malformed series id shows "Series not found"', async ({ openApp }) => {
  const page = await openApp({ path: '/series/not-an-id' });

  await expect(page.getByRole('heading', { name: 'Series not found' })).toBeVisible();
});

test('Series Detail and the Pause Note sheet have no serious accessibility violation', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries([READING], {
    getPath,
    getActions: (ids) => [...pauseWithNote(ids), setStatus(ids[0], 'reading')],
    viewport: { width: 1280, height: 1400 },
    colorScheme: 'light',
  });
  await expect(page.getByText(NOTE)).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);

  await getStatusOption(page, 'On hold').tap();
  await expect(getButton(page, 'Skip')).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});
