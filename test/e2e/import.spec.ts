import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { getChapter, listEntries } from '@tracker/core/library/selectors';
import { buildMalXml, buildMihonBackup } from '../import/sample-files.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';

const SERIES_SEEDS = [
  { title: 'Crimson Ledger' },
  { title: 'Beast' },
  { title: 'Quiet Harbour', aliases: ['Beast'] },
];
const MAL_XML = buildMalXml([
  { title: 'Crimson Ledger', chapter: 12 },
  { title: 'Beast', chapter: 4 },
  { title: 'Hai to Shio', chapter: 30, status: 'Completed' },
  { title: 'Broken Row', chapter: 'twelve' },
]);

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function chooseFile(page, content, name = 'list.xml') {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function readServerState(account) {
  await account.sync.syncNow();
  return account.library.getState();
}

let seriesList;
test.beforeEach(async ({ stack }) => {
  seriesList = await insertSeries(stack, SERIES_SEEDS);
});

test('five taps lead from launch to a filled library', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('tab', { name: 'Library' }).click();
  await clickButton(page, 'Import a library');
  await chooseFile(page, gzipSync(MAL_XML), 'list.xml.gz');
  await clickButton(page, 'Import 3 series');
  await clickButton(page, 'Open my library');

  await expect(page.getByRole('tab', { name: 'All, 3' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Hai to Shio' })).toBeVisible();
});

test('the preview accounts for every row', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });

  await chooseFile(page, MAL_XML);
  await page.getByRole('tab', { name: 'Not imported' }).click();

  await expect(page.getByRole('tablist', { name: 'Rows of the file' }).getByRole('tab')).toHaveText(
    [/To review\s*1/, /Matched\s*1/, /Custom\s*1/, /Not imported\s*1/],
  );
  await expect(page.getByText('Line 49')).toBeVisible();
  await expect(page.getByText('“twelve” is not a chapter number.')).toBeVisible();
});

test('the cover chosen in the review is imported and synced', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const page = await openApp({ account, path: '/import' });
  await chooseFile(page, MAL_XML);

  await page.getByRole('radio', { name: 'Quiet Harbour' }).click();
  await clickButton(page, 'Import 3 series');

  await expect
    .poll(async () => getChapter(await readServerState(account), seriesList[2].id))
    .toBe(4);
});

test('the footer counts a row to review until it is answered', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });
  await chooseFile(page, MAL_XML);
  await expect(page.getByText('1 series left to review')).toBeInViewport();

  await page.getByRole('radio', { name: 'Quiet Harbour' }).click();

  await expect(page.getByText('left to review')).toBeHidden();
});

test('an unmatched row can be linked through a search', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });
  await chooseFile(page, MAL_XML);
  await page.getByRole('tab', { name: 'Custom' }).click();

  await clickButton(page, 'Find Hai to Shio in the catalogue');
  await page.getByRole('searchbox').fill('Quiet Harbour');
  await clickButton(page, 'Quiet Harbour');

  await expect(page.getByRole('tab', { name: 'Matched, 2' })).toBeVisible();
});

test('Undo empties the library again', async ({ openApp }) => {
  const page = await openApp({ path: '/library' });
  await clickButton(page, 'Import a library');
  await chooseFile(page, MAL_XML);
  await clickButton(page, 'Import 3 series');

  await clickButton(page, 'Undo the import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Import a library' })).toBeVisible();
});

test('French notes can be pasted', async ({ openApp }) => {
  const page = await openApp({ path: '/import', locale: 'fr-FR' });

  await clickButton(page, 'Coller des notes');
  await page.getByRole('textbox').fill('En pause :\n- Crimson Ledger, chapitre 12,5');
  await clickButton(page, 'Voir l’aperçu');

  await expect(page.getByText('En pause · Ch. 12,5')).toBeVisible();
});

test('leaving a preview with answers asks first', async ({ openApp }) => {
  const page = await openApp({ path: '/library' });
  await clickButton(page, 'Import a library');
  await chooseFile(page, MAL_XML);
  await page.getByRole('radio', { name: 'Quiet Harbour' }).click();

  await clickButton(page, 'Back');
  await clickButton(page.getByRole('dialog', { name: 'Leave without importing?' }), 'Leave');

  await expect(page.getByRole('button', { name: 'Import a library' })).toBeVisible();
});

test('a MangaUpdates list is imported only after the reader says which it is', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/import' });
  await chooseFile(
    page,
    'Series\tVolume\tChapter\tDate Changed\tRating\nCrimson Ledger\t1\t5\t2024-02-03\tN/A',
    'export.txt',
  );
  await expect(page.getByRole('button', { name: 'Choose which list this is' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Dropped' }).click();

  await expect(page.getByText('Dropped · Ch. 5')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 series' })).toBeEnabled();
});

test('after an upgrade one tap resumes what the free limit put on hold', async ({
  openApp,
  createAccount,
  stack,
}) => {
  const account = await createAccount();
  const page = await openApp({ account, path: '/import' });
  await chooseFile(
    page,
    buildMalXml(Array.from({ length: 33 }, (_, index) => ({ title: `Manga ${index}` }))),
  );
  await expect(page.getByText('3 series will go on hold')).toBeVisible();
  await clickButton(page, 'Import 33 series');
  await clickButton(page, 'Open my library');
  await expect(page.getByRole('tab', { name: 'Reading, 30' })).toBeVisible();

  await stack.db
    .updateTable('users')
    .set({ proExpiresAt: new Date('2100-01-01') })
    .execute();
  await page.goto('/library');
  await clickButton(page, 'Move back to Reading');

  await expect(page.getByRole('tab', { name: 'Reading, 33' })).toBeVisible();
});

test('a picture gets a message that says what it is', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });

  await chooseFile(page, Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), 'list.csv');

  await expect(page.getByRole('alert')).toContainText('This is a picture');
});

test('the password in a Mihon backup is in no request', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const page = await openApp({ account, path: '/import' });
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await chooseFile(
    page,
    buildMihonBackup({ 1: { 1: 1, 3: 'Hai to Shio' }, 105: { 1: 'hunter2' } }),
  );
  await clickButton(page, 'Import 1 series');

  await expect.poll(() => requests.join()).toContain('Hai to Shio');
  expect(requests.join()).not.toContain('hunter2');
});

test('a backup from Settings restores into a new account', async ({ openApp, createAccount }) => {
  const entries = [{ seriesId: seriesList[0].id, chapter: 100.2, rating: 4.5 }];
  const [oldAccount, newAccount] = [await createAccount({ entries }), await createAccount()];
  const oldPage = await openApp({ account: oldAccount });
  await expect(oldPage.getByText('Ch. 100.2')).toBeVisible();
  await oldPage.goto('/settings');
  const download = oldPage.waitForEvent('download');
  await clickButton(oldPage, 'Export a backup');

  const newPage = await openApp({ account: newAccount, path: '/import' });
  await chooseFile(newPage, await readFile(await (await download).path()));
  await clickButton(newPage, 'Restore this backup');

  await expect
    .poll(async () => getChapter(await readServerState(newAccount), seriesList[0].id))
    .toBe(100.2);
  expect(listEntries(newAccount.library.getState())).toEqual(
    listEntries(oldAccount.library.getState()),
  );
});

test('the steps have no serious accessibility violation', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });
  await clickButton(page, 'Paste notes');
  await page.getByRole('textbox').fill('Beast ch 4\nCrimson Ledger 12');
  expect(await listSeriousViolations(page)).toEqual([]);

  await clickButton(page, 'Preview');
  await expect(page.getByRole('radio', { name: 'Quiet Harbour' })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);

  await clickButton(page, 'Import 2 series');
  await expect(page.getByRole('heading', { name: '2 series imported' })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});
