import { updateProfile } from '@tracker/core/library/actions/profile';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';
import { getCenter } from './support/gestures.ts';
import { setAirplaneMode } from './support/network.ts';

const PRO_CHOICES = { bannerId: 'moon-duel', frameId: 'laurel', animationId: 'petals' };
const FUTURE_DATE = new Date('2100-01-01');

const setProExpiry = ({ db }, proExpiresAt) =>
  db.updateTable('users').set({ proExpiresAt }).execute();
const countAnimations = (page) => page.evaluate(() => document.getAnimations().length);
const getStatistic = (page, name) => page.getByRole('group', { name, exact: true });
const tapIncrement = (page) => page.getByRole('button', { name: 'Add a chapter to' }).click();

const test = base.extend({
  /** A reader at chapter 9 of one series: one chapter short of the first title. */
  async account({ stack, createAccount }, provide) {
    const [series] = await insertSeries(stack, [{ title: 'Crimson Ledger', genres: ['Drama'] }]);
    await provide(await createAccount({ entries: [{ seriesId: series.id, chapter: 9 }] }));
  },

  async proAccount({ stack, createAccount }, provide) {
    const account = await createAccount({ actions: [updateProfile(PRO_CHOICES)] });
    await setProExpiry(stack, FUTURE_DATE);
    await provide(account);
  },
});

test('a new profile has a neutral name and says how to fill it', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });

  await expect(page.getByRole('button', { name: 'Reader, change your name' })).toBeVisible();
  await expect(page.getByText('Tap +1 on a series')).toBeVisible();
  await expect(page.getByText('Start a few series')).toBeVisible();
});

test('the genre chart counts the series being read', async ({ openApp, account }) => {
  const page = await openApp({ account, path: '/profile' });

  await expect(page.getByRole('listitem')).toHaveText([/Drama\s*1 series/]);
});

test('the statistics include a +1 made since the last visit', async ({ openApp, account }) => {
  const page = await openApp({ account, path: '/profile' });
  await expect(getStatistic(page, 'Chapters read, 9')).toBeVisible();

  await page.getByRole('tab', { name: 'Continue' }).click();
  await tapIncrement(page);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(getStatistic(page, 'Chapters read, 10')).toBeVisible();
  await expect(getStatistic(page, 'Current streak, 1 day')).toBeVisible();
  await expect(page.getByRole('img', { name: '1 active day' })).toBeVisible();
});

test('an unlock is celebrated offline, in a card that takes no touch', async ({
  openApp,
  account,
  stack,
}) => {
  const page = await openApp({ account });
  await expect(page.getByText('Ch. 9 / 120')).toBeVisible();
  await setAirplaneMode(page, stack, true);

  await tapIncrement(page);

  const card = page.getByRole('status').filter({ hasText: /Title unlocked\s*Newly Awakened/ });
  const isTouchTarget = await card.evaluate(
    (element, { x, y }) => element.contains(document.elementFromPoint(x, y)),
    await getCenter(card),
  );
  expect(isTouchTarget).toBe(false);
});

test('a second phone receives an unlock without a celebration', async ({
  openApp,
  account,
  stack,
}) => {
  await tapIncrement(await openApp({ account }));
  await expect
    .poll(() => stack.db.selectFrom('unlocks').select('id').execute())
    .toEqual([{ id: 'awakened' }]);

  const secondPhone = await openApp({ account, path: '/titles' });

  await expect(secondPhone.getByRole('checkbox', { name: 'Newly Awakened' })).toBeVisible();
  expect(await secondPhone.getByText('Title unlocked').count()).toBe(0);
});

test('a locked title shows its condition and the progress', async ({ openApp, account }) => {
  const page = await openApp({ account, path: '/titles' });

  await expect(page.getByText('Read 10 chapters')).toBeVisible();
  await expect(page.getByText('9 / 10', { exact: true })).toBeVisible();
});

test('an equipped title shows on Profile', async ({ openApp, account }) => {
  const page = await openApp({ account });
  await tapIncrement(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Titles' }).click();

  await page.getByRole('checkbox', { name: 'Newly Awakened' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Title unlocked')).toBeHidden();
  await expect(page.getByText('Newly Awakened')).toBeVisible();
});

test('a free banner is equipped at once', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });
  await page.getByRole('button', { name: 'Banners' }).click();

  await page.getByRole('radio', { name: 'Rooftop at Dusk' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('banner-rooftop')).toBeVisible();
});

for (const [category, name] of [
  ['Banners', 'Moonlit Duel'],
  ['Frames', 'Top Ranker'],
  ['Animations', 'Falling Petals'],
]) {
  test(`a Pro item under ${category} opens the Paywall and stays unequipped`, async ({
    openApp,
  }) => {
    const page = await openApp({ path: '/banners' });
    await page.getByRole('tab', { name: category }).click();
    const option = page.getByRole('radio', { name: `${name}, Pro only` });

    await option.click();

    await expect(page.getByRole('heading', { name: 'Go Pro' })).toBeVisible();
    await page.getByRole('button', { name: 'Cancel', exact: true }).click();
    await expect(option).not.toBeChecked();
  });
}

test('the item that opened the Paywall is equipped after the upgrade', async ({
  openApp,
  account,
}) => {
  const page = await openApp({ account, path: '/banners' });
  await page.getByRole('radio', { name: 'Moonlit Duel' }).click();

  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByRole('radio', { name: 'Moonlit Duel' })).toBeChecked();
});

test('Pro cosmetics revert on a lapse and return with Pro', async ({
  openApp,
  proAccount,
  stack,
}) => {
  const page = await openApp({ account: proAccount, path: '/profile' });
  const proCosmetics = page.getByTestId(/banner-moon-duel|frame-laurel|animation-petals/);
  await expect(proCosmetics).toHaveCount(3);

  await setProExpiry(stack, new Date(0));
  await page.reload();
  await expect(page.getByTestId('banner-chapter-one')).toBeVisible();
  await expect(proCosmetics).toHaveCount(0);

  await setProExpiry(stack, FUTURE_DATE);
  await page.reload();
  await expect(proCosmetics).toHaveCount(3);
});

test('the animation stops while another tab is shown', async ({ openApp, proAccount }) => {
  const page = await openApp({ account: proAccount, path: '/profile' });
  await expect.poll(() => countAnimations(page)).toBeGreaterThan(10);

  await page.getByRole('tab', { name: 'Continue' }).click();

  await expect.poll(() => countAnimations(page)).toBe(0);
});

test('the animation stands still under reduced motion', async ({ openApp, proAccount }) => {
  const page = await openApp({ account: proAccount, path: '/profile', reducedMotion: 'reduce' });

  await expect(page.getByTestId('animation-petals')).toBeVisible();
  expect(await countAnimations(page)).toBe(0);
});

for (const colorScheme of ['dark', 'light']) {
  test(`Titles and Banners have no serious violation in the ${colorScheme} scheme`, async ({
    openApp,
    createAccount,
  }) => {
    const account = await createAccount({ entries: [{ seriesId: 'custom-a', chapter: 50 }] });
    const page = await openApp({ account, path: '/titles', colorScheme });
    await expect(page.getByRole('checkbox')).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);

    await page.goto('/banners');
    await expect(page.getByRole('radio')).toHaveCount(12);
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
