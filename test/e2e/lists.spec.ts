import { addCustomSeries } from '@tracker/core/library/actions/custom-series';
import { createNumberedLists, sendShareRequest } from '../support/lists.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { dragByTouch } from './support/gestures.ts';
import { setAirplaneMode } from './support/network.ts';
import { expect, getButton, getStableCenter, test } from './support/reading.ts';

const TITLES = ['Crimson Ledger', 'The Tower Climber', 'Paper Moon'];
const LIBRARY = TITLES.map((title) => ({ title, entry: {} }));
const LIST_EDITOR = {
  getPath: () => '/list/list-1',
  getActions: (ids) => createNumberedLists(1, ids),
};

async function submitListForm(page, name, submitLabel = 'Create list') {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, submitLabel).click();
}

test('acceptance 9: a fourth list opens the Paywall', async ({ createAccount, openApp }) => {
  const account = await createAccount({ actions: createNumberedLists(3) });
  const page = await openApp({ account, path: '/lists' });
  await expect(page.getByText('3 of 3 free lists used')).toBeVisible();

  await getButton(page, 'New list').click();

  await expect(page.getByRole('heading', { name: 'Go Pro' })).toBeVisible();
  await expect(page.getByText('The free plan has 3 editable lists')).toBeVisible();
});

test('acceptance 10: a shared link shows covers and titles until it is unshared', async ({
  openWithSeries,
  page: visitorPage,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page } = await openWithSeries(LIBRARY, { ...LIST_EDITOR, permissions });
  await getButton(page, 'Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await visitorPage.setViewportSize({ width: 1280, height: 800 });
  await visitorPage.goto(await page.evaluate(() => navigator.clipboard.readText()));

  const items = visitorPage.getByRole('listitem');
  await expect(items.getByRole('heading')).toHaveText(TITLES);
  const listLoadStates = (images) => images.map((image) => image.naturalWidth > 0);
  await expect
    .poll(() => items.locator('img').evaluateAll(listLoadStates))
    .toEqual([true, true, true]);

  await getButton(page, 'Stop sharing').click();
  await getButton(page.getByRole('dialog'), 'Stop sharing').click();
  await expect(getButton(page, 'Share link')).toBeVisible();
  await visitorPage.reload();

  await expect(visitorPage.getByRole('heading')).toHaveText('List unavailable');
});

test('a list made offline survives a reload and then syncs', async ({ openWithSeries, stack }) => {
  const { page, ids } = await openWithSeries(LIBRARY);
  await expect(page.getByText('Paper Moon')).toBeVisible();
  await setAirplaneMode(page, stack, true);

  await page.goto('/lists');
  await getButton(page, 'New list').click();
  await submitListForm(page, 'Summer picks');
  await getButton(page, 'Add from library').click();
  await page.getByRole('checkbox', { name: 'Paper Moon' }).click();
  await expect(page.getByRole('checkbox', { name: 'Paper Moon' })).toBeChecked();
  await page.reload();
  await expect(getButton(page, '1. Paper Moon')).toBeVisible();

  await setAirplaneMode(page, stack, false);
  await expect
    .poll(() => stack.db.selectFrom('listItems').select('id').execute())
    .toEqual([{ id: expect.stringContaining(ids[2]) }]);
});

test('a series outside the library is added from the catalogue', async ({ openWithSeries }) => {
  const options = { ...LIST_EDITOR, getActions: () => createNumberedLists(1) };
  const { page } = await openWithSeries([{ title: 'Paper Moon' }], options);

  await getButton(page, 'Search all series').click();
  await page.getByRole('searchbox').fill('paper');
  await page.getByRole('button', { name: 'Paper Moon' }).click();

  await expect(getButton(page, '1. Paper Moon')).toBeVisible();
});

test('dragging a series reorders the list', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(LIBRARY, {
    ...LIST_EDITOR,
    viewport: { width: 390, height: 1100 },
  });
  const handles = page.getByTestId('drag-handle');
  await expect(getButton(page, '3. Paper Moon')).toBeVisible();

  await dragByTouch(
    page,
    await getStableCenter(handles.last()),
    await getStableCenter(handles.first()),
  );

  await expect(getButton(page, '1. Paper Moon')).toBeVisible();
});

test('a list without a name is refused beside the field', async ({ openApp }) => {
  const page = await openApp({ path: '/lists' });

  await getButton(page, 'New list').click();
  await submitListForm(page, '   ');

  await expect(page.getByRole('alert')).toHaveText('Give your list a name.');
});

test('deleting a shared list revokes its link', async ({ openWithSeries }) => {
  const { page, account } = await openWithSeries(LIBRARY, LIST_EDITOR);
  const { url } = await sendShareRequest(account, 'PUT');

  await getButton(page, 'Delete list').click();
  await getButton(page, 'Delete').click();

  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

test('the editor says which edit paused the link', async ({ openWithSeries }) => {
  const { page } = await openWithSeries(LIBRARY, LIST_EDITOR);
  await getButton(page, 'Share link').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();

  await getButton(page, 'Edit list').click();
  await submitListForm(page, 'Free porn', 'Save');

  await expect(page.getByText('The link is paused')).toBeVisible();
  await expect(page.getByText('The list’s name has a word')).toBeVisible();
});

test('the editor warns that sharing shows the title of a custom series', async ({
  createAccount,
  openApp,
}) => {
  const details = { title: 'Fan comic', type: null, chapterCount: null };
  const actions = [addCustomSeries('custom-a', details), ...createNumberedLists(1, ['custom-a'])];

  const page = await openApp({ account: await createAccount({ actions }), path: '/list/list-1' });

  await expect(page.getByText('The title of a custom series shows')).toBeVisible();
});

test('Series Detail adds a series to an existing list and to a new one', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries(LIBRARY, {
    getPath: ([id]) => `/series/${id}`,
    getActions: () => createNumberedLists(1),
  });

  await getButton(page, 'Add to list').click();
  await page.getByRole('checkbox', { name: 'List 1' }).click();
  await getButton(page, 'New list').click();
  await submitListForm(page, 'Summer picks');

  await expect(page.getByRole('button', { name: 'Add to list' })).toContainText(
    'List 1 · Summer picks',
  );
});

test('Lists, the editor and its form have no serious accessibility violation', async ({
  openWithSeries,
}) => {
  const { page } = await openWithSeries(LIBRARY, { ...LIST_EDITOR, getPath: () => '/lists' });

  for (const name of ['List 1, 3 series', 'Edit list', 'Save']) {
    await expect(getButton(page, name)).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
    await getButton(page, name).click();
  }
});
