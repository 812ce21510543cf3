import { updateProfile } from '@tracker/core/library/actions/profile';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/network.ts';

async function saveDisplayName(page, name) {
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

function listDisplayNames({ db }) {
  return db.selectFrom('profiles').select('displayName').execute();
}

test('the chosen language applies at once and survives a reload', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});

test('a display name is trimmed and synced', async ({ openApp, stack }) => {
  const page = await openApp({ path: '/settings' });

  await saveDisplayName(page, '  밤의 독자 ');

  await expect.poll(() => listDisplayNames(stack)).toEqual([{ displayName: '밤의 독자' }]);
});

test('a blank display name returns to the neutral one', async ({ openApp, createAccount }) => {
  const account = await createAccount({ actions: [updateProfile({ displayName: 'Mina' })] });
  const page = await openApp({ account, path: '/settings' });
  await expect(page.getByRole('button', { name: 'Display name' })).toContainText('Mina');

  await saveDisplayName(page, '  ');

  await expect(page.getByRole('button', { name: 'Display name' })).toContainText('Reader');
});

test('a display name over 40 characters is refused and kept in the field', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });

  await saveDisplayName(page, 'a'.repeat(41));

  await expect(page.getByRole('alert')).toHaveText('Keep it to 40 characters.');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('a'.repeat(41));
});

test('the account card recovers when the connection returns', async ({ openApp, stack }) => {
  const beforeLoad = (newPage) => setAirplaneMode(newPage, stack, true);
  const page = await openApp({ path: '/settings', beforeLoad });
  await expect(page.getByText('We can’t reach your account')).toBeVisible();

  await setAirplaneMode(page, stack, false);

  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
});

for (const name of ['Terms of Use', 'Privacy Policy']) {
  test(`"${name}" opens the server's page`, async ({ openApp }) => {
    const page = await openApp({ path: '/settings' });
    const newPage = page.context().waitForEvent('page');

    await page.getByRole('button', { name }).click();

    await expect((await newPage).getByRole('heading', { name })).toBeVisible();
  });
}

for (const colorScheme of ['dark', 'light']) {
  test(`Settings and Credits are accessible in ${colorScheme} mode`, async ({ openApp }) => {
    const page = await openApp({ path: '/settings', colorScheme });
    await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);

    await page.getByRole('button', { name: 'Credits' }).click();

    await expect(page.getByRole('button', { name: 'MangaUpdates' })).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
