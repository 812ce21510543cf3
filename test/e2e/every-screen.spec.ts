import * as strings from '@tracker/app/src/i18n/strings/index.ts';
import { createList } from '@tracker/core/lists/actions';
import { setTopFiveSlot } from '@tracker/core/profile/top-five';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/reading.ts';

const SERIES_ID = 80_000_000_001;
const TITLE = 'Crimson Ledger';
const LIST_NAME = 'Regression stories that are worth a second and a third read';
const SEEDS = [
  { id: SERIES_ID, title: TITLE, latestChapter: 1859, entry: { chapter: 1234.5, rating: 4.5 } },
  { title: 'The Retired Archivist Was Reborn as the Youngest Heir of a Ruined House', entry: {} },
  { title: '붉은 장부의 주인', latestChapter: null, sourceRating: null, entry: { chapter: 3 } },
];

const VARIANTS = {
  'French, light, 320 wide': {
    language: 'fr',
    options: { locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  },
  'English, dark, 1280 wide': {
    language: 'en',
    options: { locale: 'en-US', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
  },
};

/** Each screen's path, and a text that it shows once it has loaded. */
function listScreens(language) {
  return Object.entries({
    '/': TITLE,
    '/explore': TITLE,
    '/library': TITLE,
    '/profile': strings.genres[language].fantasy,
    '/search?query=crimson': TITLE,
    [`/series/${SERIES_ID}`]: strings.series[language].history.title,
    '/pro/reading_limit': strings.paywall[language].startTrial,
    '/settings': strings.account[language].protection.unprotected.title,
    '/credits': strings.settings[language].credits.thanks,
    '/titles': strings.cosmetics[language].titlesHint,
    '/banners': strings.cosmetics[language].names.rooftop,
    '/top-five': strings.topFive[language].shareImage,
    '/lists': LIST_NAME,
    '/list/favourites': TITLE,
    '/import': strings.importExport[language].start.chooseFile,
  });
}

/** i18next renders the key of a missing string, and leaves a placeholder that has no value. */
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(strings).join('|')})\\.\\w+|{{\\w+`,
  'g',
);

/** Runs in the page. A screen clips its content, so that overflow does not widen the body. */
function listTextsBeyondViewport() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
    .filter((text) => !isInHorizontalScroller(text))
    .map((text) => text.textContent);
}

async function inspectScreen(page) {
  const accessibleText = await page.locator('body').ariaSnapshot();
  return {
    violations: await listSeriousViolations(page),
    untranslatedKeys: accessibleText.match(UNTRANSLATED_PATTERN) ?? [],
    overflowWidth: await page.evaluate(() => document.body.scrollWidth - window.innerWidth),
    clippedTexts: await page.evaluate(listTextsBeyondViewport),
  };
}

for (const [name, { language, options }] of Object.entries(VARIANTS)) {
  test(`every screen is accessible, translated and fits: ${name}`, async ({ openWithSeries }) => {
    test.slow();
    const { page } = await openWithSeries(SEEDS, {
      ...options,
      getActions: (ids) => [
        setTopFiveSlot(0, ids[0]),
        createList('favourites', { name: LIST_NAME, description: '' }, ids),
      ],
    });

    for (const [path, loadedText] of listScreens(language)) {
      await page.goto(path);
      await expect(
        page.getByText(loadedText).filter({ visible: true }).first(),
        path,
      ).toBeVisible();

      expect
        .soft(await inspectScreen(page), path)
        .toEqual({ violations: [], untranslatedKeys: [], overflowWidth: 0, clippedTexts: [] });
    }
  });
}
