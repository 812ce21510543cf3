import { insertSeries } from '../../support/series.ts';
import { expect, test as base } from './fixtures.ts';
import { dragByTouch, getCenter } from './gestures.ts';

export const test = base.extend({
  /**
   * Opens the app on a catalogue of `seeds`. A seed's `entry` puts it in the library, the first
   * seed being the last updated. `getPath` and `getActions` receive the series ids.
   */
  async openWithSeries({ stack, createAccount, openApp }, provide) {
    await provide(
      async (seeds, { getPath = () => '/', getActions = () => [], ...options } = {}) => {
        const series = await insertSeries(
          stack,
          seeds.map((seed) => ({ ...seed, entry: undefined })),
        );
        const ids = series.map(({ id }) => id);
        const entries = seeds.flatMap(({ entry }, index) =>
          entry ? [{ seriesId: ids[index], updatedAt: seeds.length - index, ...entry }] : [],
        );
        const account = await createAccount({ entries, actions: getActions(ids) });
        return { page: await openApp({ account, path: getPath(ids), ...options }), account, ids };
      },
    );
  },
});

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getIncrementButton = (page, title) => getButton(page, `Add a chapter to ${title}`);
export const getDecrementButton = (page, title) =>
  getButton(page, `Remove a chapter from ${title}`);
export const getOpenButton = (page, title) => page.getByRole('button', { name: `Open ${title}` });

/** The titles on Continue or Library by position, since a recycled list has no document order. */
export function listVisibleTitles(page) {
  return page.getByRole('button', { name: /^Open / }).evaluateAll((buttons) =>
    buttons
      .map((button) => ({ label: button.ariaLabel, box: button.getBoundingClientRect() }))
      .sort((first, second) => Math.round(first.box.y - second.box.y) || first.box.x - second.box.x)
      .map(({ label }) => label.replace('Open ', '').split(',')[0]),
  );
}

/** Waits for `locator` to be stable and uncovered. */
export async function getStableCenter(locator) {
  await locator.tap({ trial: true });
  return getCenter(locator);
}

export async function pressAndHold(page, locator) {
  const center = await getStableCenter(locator);
  await dragByTouch(page, center, center);
}

export async function readStoredChapter({ db }, seriesId) {
  const row = await db
    .selectFrom('chapterProgress')
    .select('chapter')
    .where('id', '=', seriesId)
    .executeTakeFirst();
  return row?.chapter;
}

export function readStoredEntry({ db }, seriesId) {
  return db.selectFrom('entries').selectAll().where('id', '=', seriesId).executeTakeFirst();
}

export { expect };
