import {
  createRecoveryCode,
  deleteAccount,
} from '@tracker/app/src/features/account/account-requests.ts';
import { APPLE_IDS } from '../../dev/apple-sign-in/apple-ids.ts';
import { describeLibrary, signInPhone } from '../accounts/support.ts';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/network.ts';

const SERIES_IDS = { 'Crimson Ledger': '1', 'Paper Moon': '2', 'Iron Lotus': '3' };
const THAT_CHAPTERS = { 'Crimson Ledger': 80, 'Paper Moon': 5 };
const THIS_CHAPTERS = { 'Crimson Ledger': 12, 'Iron Lotus': 7 };
const RECOVERY_CODE_PATTERN = /^([0-9A-Z]{4}\s?){6}$/;

test.beforeEach(async ({ stack }) => {
  const seeds = Object.entries(SERIES_IDS).map(([title, id]) => ({ id: Number(id), title }));
  await insertSeries(stack, seeds);
});

function buildLibrary(chapterByTitle) {
  const entries = Object.entries(chapterByTitle);
  return { entries: entries.map(([title, chapter]) => ({ seriesId: SERIES_IDS[title], chapter })) };
}

function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

async function enterRecoveryCode(page, code) {
  await clickButton(page, 'Use a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await clickButton(page, 'Open my library');
}

async function expectChapters(page, chapterByTitle) {
  const entries = Object.entries(chapterByTitle);
  await expect(page.getByRole('button', { name: 'Add a chapter to' })).toHaveCount(entries.length);
  for (const [title, chapter] of entries) {
    await expect(page.getByRole('group', { name: title })).toContainText(`Ch. ${chapter} /`);
  }
}

async function expectSignedInWith(page, chapterByTitle) {
  await expect(page.getByText('You’re signed in.')).toBeVisible();
  await clickButton(page, /^Back$/);
  await expectChapters(page, chapterByTitle);
}

async function listUserIds({ db }, table) {
  const rows = await db
    .selectFrom(table)
    .select('userId')
    .where('userId', 'is not', null)
    .execute();
  return rows.map(({ userId }) => userId);
}

test('a second phone restores the library by Apple sign-in', async ({ openApp, createAccount }) => {
  const account = await createAccount(buildLibrary(THAT_CHAPTERS));
  const firstPage = await openApp({ account, path: '/settings' });
  await clickButton(firstPage, 'Sign in with Apple');
  await expect(firstPage.getByText('Linked to your Apple Account')).toBeVisible();

  const secondPage = await openApp({ path: '/settings' });
  await clickButton(secondPage, 'Sign in with Apple');

  await expectSignedInWith(secondPage, THAT_CHAPTERS);
});

test('a second phone restores the library by recovery code', async ({ openApp, createAccount }) => {
  const account = await createAccount(buildLibrary(THAT_CHAPTERS));
  const firstPage = await openApp({ account, path: '/settings' });
  await clickButton(firstPage, /^Recovery code/);
  await clickButton(firstPage, 'Create my code');
  const code = await firstPage.getByText(RECOVERY_CODE_PATTERN).textContent();
  expect(await listSeriousViolations(firstPage)).toEqual([]);

  const secondPage = await openApp({ path: '/settings' });
  await enterRecoveryCode(secondPage, code.toLowerCase());

  await expectSignedInWith(secondPage, THAT_CHAPTERS);
});

for (const [choice, confirmation, expectedChapters] of [
  ['Merge them', 'Merge libraries', { ...THIS_CHAPTERS, ...THAT_CHAPTERS }],
  ['Keep this phone’s', 'Replace the account’s library', THIS_CHAPTERS],
  ['Keep the account’s', 'Replace this phone’s library', THAT_CHAPTERS],
]) {
  test(`with two libraries, "${choice}" applies to both phones`, async ({
    openApp,
    createAccount,
  }) => {
    const firstAccount = await createAccount(buildLibrary(THAT_CHAPTERS));
    const firstPage = await openApp({ account: firstAccount, path: '/settings' });
    await clickButton(firstPage, 'Sign in with Apple');
    await expect(firstPage.getByText('Linked to your Apple Account')).toBeVisible();
    const secondAccount = await createAccount(buildLibrary(THIS_CHAPTERS));
    const secondPage = await openApp({ account: secondAccount, path: '/settings' });

    await clickButton(secondPage, 'Sign in with Apple');
    await secondPage.getByRole('radio', { name: choice }).click();
    await clickButton(secondPage, confirmation);

    await expectSignedInWith(secondPage, expectedChapters);
    await firstPage.goto('/');
    await expectChapters(firstPage, expectedChapters);
  });
}

test('the choice shows the counts of both libraries', async ({ openApp, createAccount }) => {
  const code = await createRecoveryCode(await createAccount(buildLibrary(THAT_CHAPTERS)));
  const account = await createAccount(buildLibrary(THIS_CHAPTERS));
  const page = await openApp({ account, path: '/settings' });

  await enterRecoveryCode(page, code);

  await expect(page.getByRole('group', { name: 'On this phone' })).toContainText('19 chapters');
  await expect(page.getByRole('group', { name: 'In the account' })).toContainText('85 chapters');
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a wrong recovery code is explained and stays in the field', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });

  await enterRecoveryCode(page, 'A'.repeat(24));

  await expect(page.getByRole('alert')).toContainText('No library has that code');
  await expect(page.getByRole('textbox', { name: 'Recovery code' })).toHaveValue('A'.repeat(24));
});

test('the control page selects another Apple ID', async ({ openApp, createAccount, stack }) => {
  await signInPhone(stack, await createAccount(buildLibrary(THAT_CHAPTERS)), APPLE_IDS[0].subject);
  const controlPage = await openApp({ path: stack.standInUrl });
  await clickButton(controlPage, 'Sign in as Théo');
  await expect(controlPage.getByRole('row', { name: 'Théo' })).toContainText('Selected');

  const page = await openApp({ path: '/settings' });
  await clickButton(page, 'Sign in with Apple');

  await expect(page.getByText('Your Apple Account is now linked.')).toBeVisible();
  expect(new Set(await listUserIds(stack, 'appleIdentities')).size).toBe(2);
});

test.describe('a phone that Apple signed out', () => {
  let account;
  let page;

  test.beforeEach(async ({ openApp, createAccount, stack }) => {
    account = await createAccount(buildLibrary(THAT_CHAPTERS));
    await signInPhone(stack, account, APPLE_IDS[0].subject);
    page = await openApp({ path: '/settings' });
    await clickButton(page, 'Sign in with Apple');
    await expectSignedInWith(page, THAT_CHAPTERS);

    const controlPage = await openApp({ path: stack.standInUrl });
    await clickButton(controlPage.getByRole('row', { name: 'Mina' }), 'Revoke consent');
    await expect.poll(() => listUserIds(stack, 'appleIdentities')).toEqual([]);
    await clickButton(page, 'Add a chapter to Paper Moon');
    await expect(page.getByRole('group', { name: 'Paper Moon' })).toContainText('Ch. 6');
    // The notice returns at each launch.
    await page.reload();
    await clickButton(page, /^Sign in$/);
  });

  test('signs in again and keeps its offline chapter', async () => {
    await enterRecoveryCode(page, await createRecoveryCode(account));
    await clickButton(page, 'Merge libraries');

    await expectSignedInWith(page, { ...THAT_CHAPTERS, 'Paper Moon': 6 });
    await account.sync.syncNow();
    expect(describeLibrary(account).entries[SERIES_IDS['Paper Moon']].chapter).toBe(6);
  });

  test('uploads its whole library to a new account', async ({ stack }) => {
    await clickButton(page, 'Start a new account');
    await clickButton(page, 'Create the account');

    await expect(page.getByText('Your library is saved to a new account.')).toBeVisible();
    const entryOwnerIds = await listUserIds(stack, 'entries');
    expect(entryOwnerIds.filter((userId) => userId !== account.userId)).toHaveLength(2);
  });
});

test.describe('deleting the account', () => {
  async function confirmDeletion(page, word) {
    await clickButton(page, 'Delete account');
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(word);
    await clickButton(page, 'Delete everything');
    await expect(page.getByRole('heading', { name: 'Nothing in progress' })).toBeVisible();
  }

  for (const word of ['DELETE', ' supprimer ']) {
    test(`with "${word}" ends in a fresh account`, async ({ openApp, createAccount, stack }) => {
      const account = await createAccount(buildLibrary(THAT_CHAPTERS));

      await confirmDeletion(await openApp({ account, path: '/settings' }), word);

      await expect
        .poll(() => listUserIds(stack, 'credentials'))
        .toEqual([expect.not.stringMatching(account.userId)]);
    });
  }

  test('is disabled until the word is typed', async ({ openApp }) => {
    const page = await openApp({ path: '/settings' });
    await clickButton(page, 'Delete account');

    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELET');

    await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('warns a subscriber that billing goes on', async ({ openApp, createAccount, stack }) => {
    const account = await createAccount();
    await stack.standIns.appStore.buySubscription({ appAccountToken: account.userId });
    const page = await openApp({ account, path: '/settings' });

    await clickButton(page, 'Delete account');

    const dialog = page.getByRole('dialog');
    await expect(dialog.getByText('Apple will keep billing you')).toBeVisible();
    await expect(dialog.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });

  test('leaves no cached response of it on screen', async ({ openApp, createAccount, stack }) => {
    const account = await createAccount();
    await createRecoveryCode(account);
    const page = await openApp({ account, path: '/settings' });
    await expect(page.getByText('Your library is protected')).toBeVisible();
    await confirmDeletion(page, 'DELETE');
    await setAirplaneMode(page, stack, true);

    await page.getByRole('tab', { name: 'Profile' }).click();
    await clickButton(page, 'Settings');

    await expect(page.getByRole('button', { name: 'Use a recovery code' })).toBeVisible();
    await expect(page.getByText('Your library is protected')).toBeHidden();
  });

  test('on another phone empties this one and says why', async ({ openApp, createAccount }) => {
    const account = await createAccount(buildLibrary(THAT_CHAPTERS));
    const page = await openApp({ account });
    await expectChapters(page, THAT_CHAPTERS);

    await deleteAccount(account);
    await page.reload();

    await expect(page.getByText('Your account was deleted.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Nothing in progress' })).toBeVisible();
  });
});
