import { readFile } from 'node:fs/promises';
import { LABEL_BOX, TILE_BOXES } from '@tracker/app/src/features/top-five/card/layout.ts';
import { getSizedCoverUrl } from '@tracker/core/catalogue/cover-sizes';
import { updateProfile } from '@tracker/core/library/actions/profile';
import sharp from 'sharp';
import { insertSeries } from '../support/series.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';
import { dragByTouch, getCenter } from './support/gestures.ts';
import { setAirplaneMode } from './support/network.ts';

const TITLES = ['Crimson Ledger', 'Salt and Ember', 'Night Bus'];
/** Mean difference per colour channel, out of 255, that resampling can cause. */
const COVER_TOLERANCE = 6;

const test = base.extend({
  async series({ stack }, provide) {
    await provide(
      await insertSeries(
        stack,
        TITLES.map((title) => ({ title })),
      ),
    );
  },

  /** Opens Profile with the three series in the library, and `filledCount` of them in the top 5. */
  async openProfile({ series, createAccount, openApp }, provide) {
    await provide(async ({ filledCount = 3, ...options } = {}) => {
      const seriesIds = series.map(({ id }) => id);
      const account = await createAccount({
        entries: seriesIds.map((seriesId) => ({ seriesId })),
        actions: [updateProfile({ topFive: seriesIds.slice(0, filledCount) })],
      });
      const page = await openApp({ account, path: '/profile', ...options });
      await expect(page.getByText('3 series').first()).toBeVisible();
      return page;
    });
  },
});

const getButton = (page, name) => page.getByRole('button', { name });
const getLabelField = (page) => page.getByRole('textbox', { name: 'Label' });

async function downloadCard(page) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Share image').click();
  return readFile(await (await download).path());
}

/** Gives the page the share sheet that headless Chromium lacks. Returns the files it receives. */
async function installShareSheet(page) {
  const sharedFiles = [];
  await page.exposeFunction('recordSharedFile', (type, base64) => {
    sharedFiles.push({ type, content: Buffer.from(base64, 'base64') });
  });
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const reader = new FileReader();
      reader.onload = () => globalThis.recordSharedFile(file.type, reader.result.split(',')[1]);
      reader.readAsDataURL(file);
    };
  });
  return sharedFiles;
}

/** An 8×8 thumbnail of the middle of `box`, clear of its corners and its rank badge. */
function sampleBox(image, { left, top, width, height }) {
  const region = { left: left + 20, top: top + 130, width: width - 40, height: height - 150 };
  return sharp(image).extract(region).resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** For each tile of the card: the title of the series whose cover it shows, `blank` or `other`. */
async function identifyTiles(card, series) {
  async function showsCover(box, { coverUrl }) {
    const response = await fetch(getSizedCoverUrl(coverUrl, 'large'));
    const cover = await sharp(await response.bytes())
      .resize(box.width, box.height)
      .png()
      .toBuffer();
    const expected = await sampleBox(cover, { ...box, left: 0, top: 0 });
    const actual = await sampleBox(card, box);
    const difference = actual.reduce(
      (sum, value, index) => sum + Math.abs(value - expected[index]),
      0,
    );
    return difference / actual.length < COVER_TOLERANCE;
  }

  async function identifyTile(box) {
    const pixels = await sampleBox(card, box);
    if (pixels.every((value, index) => value === pixels[index % 3])) return 'blank';
    for (const candidate of series)
      if (await showsCover(box, candidate)) return candidate.titles[0];
    return 'other';
  }
  return Promise.all(TILE_BOXES.map(identifyTile));
}

test('acceptance 11: sharing 3 slots gives a 1080×1350 image with 3 covers and 2 blank tiles', async ({
  openProfile,
  series,
}) => {
  const page = await openProfile();
  const sharedFiles = await installShareSheet(page);

  await getButton(page, 'Share top 5').click();
  await getLabelField(page).fill('Summer picks');
  await expect(page.getByRole('img', { name: 'Preview' })).toContainText('Summer picks');
  await getButton(page, 'Share image').click();

  await expect.poll(() => sharedFiles.map(({ type }) => type)).toEqual(['image/png']);
  const card = sharedFiles[0].content;
  expect(await sharp(card).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect(await identifyTiles(card, series)).toEqual([...TITLES, 'blank', 'blank']);
});

test('the label is drawn in the image', async ({ openProfile }) => {
  const page = await openProfile();
  await getButton(page, 'Share top 5').click();
  async function captureLabel(label) {
    await getLabelField(page).fill(label);
    return sharp(await downloadCard(page))
      .extract(LABEL_BOX)
      .raw()
      .toBuffer();
  }

  const summerPixels = await captureLabel('Summer picks');
  const winterPixels = await captureLabel('Winter picks');

  expect(summerPixels.equals(winterPixels)).toBe(false);
});

for (const deviceScaleFactor of [2.625, 3]) {
  test(`the image is the same at a screen density of ${deviceScaleFactor}`, async ({
    openProfile,
    series,
  }) => {
    const page = await openProfile({ deviceScaleFactor });
    await getButton(page, 'Share top 5').click();

    const card = await downloadCard(page);

    expect(await sharp(card).metadata()).toMatchObject({ width: 1080, height: 1350 });
    expect(await identifyTiles(card, series)).toEqual([...TITLES, 'blank', 'blank']);
  });
}

test('sharing waits for a slow cover', async ({ openProfile, series }) => {
  const page = await openProfile({ filledCount: 1 });
  const coverResponse = Promise.withResolvers();
  await page.route('**/covers/**', (route) => coverResponse.promise.then(() => route.continue()));

  await getButton(page, 'Share top 5').click();
  await expect(getButton(page, 'Loading covers')).toBeDisabled();
  coverResponse.resolve();

  expect(await identifyTiles(await downloadCard(page), series)).toContain(TITLES[0]);
});

test('offline, the image has the covers that Profile has shown', async ({
  openProfile,
  series,
}) => {
  const page = await openProfile({ filledCount: 1 });
  await expect(getButton(page, TITLES[0]).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await page.context().setOffline(true);

  await getButton(page, 'Share top 5').click();

  expect(await identifyTiles(await downloadCard(page), series)).toContain(TITLES[0]);
});

test('offline, a cover that is not cached becomes a placeholder', async ({
  openProfile,
  series,
  stack,
}) => {
  const page = await openProfile({ filledCount: 1 });
  // Intercepting requests also disables the browser's cache.
  await setAirplaneMode(page, stack, true);

  await getButton(page, 'Share top 5').click();

  await expect(page.getByText('Some covers could not be loaded')).toBeVisible();
  expect(await identifyTiles(await downloadCard(page), series)).toEqual([
    'other',
    'blank',
    'blank',
    'blank',
    'blank',
  ]);
});

test('a label over 40 characters is kept and explained, and cannot be shared', async ({
  openProfile,
}) => {
  const page = await openProfile();
  await getButton(page, 'Share top 5').click();

  await getLabelField(page).fill('x'.repeat(41));

  await expect(page.getByText('Keep it to 40 characters.')).toBeVisible();
  await expect(getButton(page, 'Share image')).toBeDisabled();
});

test('the label is saved on leaving the screen', async ({ openProfile }) => {
  const page = await openProfile();
  await getButton(page, 'Share top 5').click();
  await getLabelField(page).fill('인생 웹툰 🔥');

  await getButton(page, 'Back').click();
  await getButton(page, 'Share top 5').click();

  await expect(getLabelField(page)).toHaveValue('인생 웹툰 🔥');
});

test('filling the first slot from the picker enables sharing', async ({ openProfile }) => {
  const page = await openProfile({ filledCount: 0 });
  await expect(getButton(page, 'Share top 5')).toBeDisabled();

  await getButton(page, 'Choose your no. 1').click();
  await page.getByRole('checkbox', { name: 'Night Bus' }).click();

  await expect(getButton(page, 'No. 1: Night Bus')).toBeVisible();
  await expect(getButton(page, 'Share top 5')).toBeEnabled();
});

test('replacing with a series of the top 5 swaps the two', async ({ openProfile }) => {
  const page = await openProfile();

  await getButton(page, 'No. 1: Crimson Ledger').click();
  await getButton(page, 'Replace').click();
  await page.getByRole('checkbox', { name: 'Night Bus' }).click();

  await expect(getButton(page, 'No. 1: Night Bus')).toBeVisible();
  await expect(getButton(page, 'No. 3: Crimson Ledger')).toBeVisible();
});

test('dragging a slot reorders the top 5', async ({ openProfile }) => {
  const page = await openProfile();

  await dragByTouch(
    page,
    await getCenter(getButton(page, 'Crimson Ledger')),
    await getCenter(getButton(page, 'Night Bus')),
  );

  await expect(getButton(page, 'No. 3: Crimson Ledger')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a slot moves without dragging', async ({ openProfile }) => {
  const page = await openProfile();

  await getButton(page, 'No. 3: Night Bus').click();
  await getButton(page, 'Move up').click();

  await expect(getButton(page, 'No. 2: Night Bus')).toBeVisible();
});

test('Profile, the slot menu and the share screen have no serious violation', async ({
  openProfile,
}) => {
  const page = await openProfile();
  expect(await listSeriousViolations(page)).toEqual([]);

  await getButton(page, 'No. 2').click();
  await expect(getButton(page, 'Move up')).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);

  await getButton(page, 'Close').click();
  await getButton(page, 'Share top 5').click();
  await expect(getButton(page, 'Share image')).toBeEnabled();
  expect(await listSeriousViolations(page)).toEqual([]);
});
