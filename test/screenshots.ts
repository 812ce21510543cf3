// Writes the README's picture from the web build and the built-in sample catalogue.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { listEarnedTitles, unlockTitles } from '@tracker/core/cosmetics/titles';
import { updateProfile } from '@tracker/core/library/actions/profile';
import sharp from 'sharp';
import exportWebBuild, { WEB_BUILD_DIRECTORY } from './e2e/support/global-setup.ts';
import { runCatalogueSync } from './support/catalogue.ts';
import { getChromiumLaunchOptions } from './support/chromium.ts';
import { addEntries, openTestPhone } from './support/phone.ts';
import { createSecret } from './support/reader.ts';
import { startTestStack } from './support/stack.ts';
import { ROOT_DIRECTORY, serveWebBuild } from './support/web-build.ts';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs/screenshots.webp');
const VIEWPORT = { width: 390, height: 844 };
const READING_COUNT = 18;
const LIBRARY_SIZE = 40;

function listScreens(seriesIds) {
  return [
    { path: '/', colorScheme: 'dark', layout: 'Mosaic' },
    { path: '/explore', colorScheme: 'light' },
    { path: `/series/${seriesIds[2]}`, colorScheme: 'dark' },
    { path: '/', colorScheme: 'light', layout: 'Cards' },
    { path: '/profile', colorScheme: 'dark' },
  ];
}

/** A Pro account that holds the most followed series. */
async function createSampleAccount(stack) {
  const rows = await stack.db
    .selectFrom('series')
    .select(['id', 'latestChapter'])
    .orderBy('sourceFollowers', 'desc')
    .limit(LIBRARY_SIZE)
    .execute();
  const entries = rows.map(({ id, latestChapter }, index) => ({
    seriesId: String(id),
    status: index < READING_COUNT ? 'reading' : 'completed',
    chapter: latestChapter - (index < READING_COUNT ? 1 + ((index * 7 + 20) % 23) : 0),
    rating: 4.5,
    updatedAt: Date.now() - index * 60_000,
  }));
  const seriesIds = entries.map(({ seriesId }) => seriesId);

  const secret = createSecret();
  const { library, sync } = await openTestPhone(stack, { secret });
  await library.runAction(addEntries(entries));
  await library.runAction(unlockTitles(listEarnedTitles(library.getState())));
  await library.runAction(
    updateProfile({
      displayName: 'Mina',
      bannerId: 'lantern-festival',
      frameId: 'laurel',
      titleId: 's-rank-reader',
      topFive: [2, 7, 1, 4, 0].map((index) => seriesIds[index]),
    }),
  );
  await sync.syncNow();
  await stack.db
    .updateTable('users')
    .set({ proExpiresAt: new Date('2100-01-01') })
    .execute();
  return { secret, seriesIds };
}

async function captureScreen(page, { path: screenPath, colorScheme, layout }) {
  await page.emulateMedia({ colorScheme });
  await page.goto(screenPath, { waitUntil: 'networkidle' });
  if (layout) await page.getByRole('radio', { name: layout }).tap();
  await page.waitForFunction(
    () => document.images.length > 0 && [...document.images].every((image) => image.complete),
  );
  return page.screenshot({ animations: 'disabled' });
}

async function composeStrip(browser, screenshots) {
  const page = await browser.newPage({ viewport: { width: 2200, height: 1000 } });
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: flex; align-items: center;
        justify-content: space-evenly; background: linear-gradient(115deg, #ff7a52, #c42a0b); }
      img { width: ${VIEWPORT.width}px; border-radius: 20px; translate: 0 -20px;
        box-shadow: 0 20px 48px #1a070380; }
      img:nth-of-type(even) { translate: 0 20px; }
    </style>
    ${images.join('')}`);
  return page.screenshot();
}

await exportWebBuild();
const webBuild = await serveWebBuild(WEB_BUILD_DIRECTORY);
const browser = await chromium.launch(getChromiumLaunchOptions());
const stack = await startTestStack({
  catalogue: { kind: 'sample', seriesCount: 200 },
  settings: { CORS_ORIGINS: webBuild.url },
});
try {
  await runCatalogueSync(stack);
  const { secret, seriesIds } = await createSampleAccount(stack);
  const page = await browser.newPage({
    baseURL: webBuild.url,
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    storageState: {
      cookies: [],
      origins: [
        { origin: webBuild.url, localStorage: [{ name: 'account-secret', value: secret }] },
      ],
    },
  });
  const { serverUrl, standInUrl } = stack;
  await page.addInitScript((urls) => (globalThis.devUrls = urls), { serverUrl, standInUrl });
  const screenshots = [];
  for (const screen of listScreens(seriesIds)) screenshots.push(await captureScreen(page, screen));

  const strip = await composeStrip(browser, screenshots);
  const { size } = await sharp(strip)
    .webp({ quality: 90, smartSubsample: true })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} kB)`);
} finally {
  await browser.close();
  await Promise.all([stack.close(), webBuild.close()]);
}
