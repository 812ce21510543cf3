import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/network.ts';

const listUsers = (stack) => stack.db.selectFrom('users').select('id').execute();

test('a first launch offline creates the account on reconnect', async ({ openApp, stack }) => {
  const page = await openApp({ beforeLoad: (newPage) => setAirplaneMode(newPage, stack, true) });
  await expect(page.getByRole('tab', { name: 'Continue' })).toBeVisible();
  expect(await listUsers(stack)).toHaveLength(0);

  await setAirplaneMode(page, stack, false);

  await expect.poll(() => listUsers(stack)).toHaveLength(1);
});

test('a second browser tab shows a message, and opens once the first is closed', async ({
  openApp,
}) => {
  const firstTab = await openApp();
  await expect(firstTab.getByRole('tab', { name: 'Continue' })).toBeVisible();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Already open in another tab')).toBeVisible();

  await firstTab.close();
  await secondTab.getByRole('button', { name: 'Try again' }).click();
  await expect(secondTab.getByRole('tab', { name: 'Continue' })).toBeVisible();
});

test('a French device opens in French', async ({ openApp }) => {
  const page = await openApp({ locale: 'fr-FR' });

  await expect(page.getByRole('tab', { name: 'Bibliothèque' })).toBeVisible();
});

test('a reload during a long SQLite statement opens the library', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('tab', { name: 'Continue' })).toBeVisible();
  await page.workers()[0].evaluate(() => {
    setTimeout(() => {
      const endTime = Date.now() + 10_000;
      while (Date.now() < endTime);
    });
  });

  await page.reload({ waitUntil: 'commit' });

  await expect(page.getByRole('tab', { name: 'Continue' })).toBeVisible();
});
