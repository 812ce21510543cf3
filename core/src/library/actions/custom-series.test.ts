import { expect, test } from 'vitest';
import { applyActions } from '../../../../test/support/library.ts';
import { addEntries } from '../../../../test/support/phone.ts';
import { findEntry, getChapter, listEntries, listNotes, listPinnedIds } from '../selectors.ts';
import { addCustomSeries, redirectCustomSeries } from './custom-series.ts';
import { removeEntry, setStatuses } from './entries.ts';
import { pauseSeries } from './notes.ts';
import { pinSeries } from './pins.ts';

const CUSTOM_ID = 'custom-a';
const TARGET_ID = '7';

/** Reads a custom series to chapter 12, runs `actions`, then redirects it. */
function redirectAfter(...actions) {
  return applyActions(
    addCustomSeries(CUSTOM_ID, { title: 'Mine', type: null, chapterCount: null }),
    addEntries([{ seriesId: CUSTOM_ID, chapter: 12, rating: 4.5 }]),
    ...actions,
    redirectCustomSeries(CUSTOM_ID, TARGET_ID),
  );
}

test('the target replaces the custom entry, with its status and rating', async () => {
  expect(listEntries(await redirectAfter())).toMatchObject([
    { id: TARGET_ID, status: 'reading', rating: 4.5 },
  ]);
});

test('the target takes the chapter', async () => {
  expect(getChapter(await redirectAfter(), TARGET_ID)).toBe(12);
});

test('the target takes the pin', async () => {
  expect(listPinnedIds(await redirectAfter(pinSeries(CUSTOM_ID)))).toEqual([TARGET_ID]);
});

test('the target takes the notes', async () => {
  const state = await redirectAfter(
    pauseSeries(CUSTOM_ID, { text: 'mid-arc', chapter: null, notifyAtChapter: null }),
  );

  expect(listNotes(state, TARGET_ID)).toMatchObject([{ text: 'mid-arc' }]);
});

test('a target that was removed later returns with the values of the custom entry', async () => {
  const state = await redirectAfter(
    addEntries([{ seriesId: TARGET_ID, status: 'dropped', rating: 1 }]),
    removeEntry(TARGET_ID),
  );

  expect(findEntry(state, TARGET_ID)).toMatchObject({ status: 'reading', rating: 4.5 });
});

test('redirecting a removed custom series adds the target', async () => {
  expect(findEntry(await redirectAfter(removeEntry(CUSTOM_ID)), TARGET_ID)).toBeDefined();
});

test('a target already in the library keeps the further chapter', async () => {
  const state = await redirectAfter(addEntries([{ seriesId: TARGET_ID, chapter: 40 }]));

  expect(getChapter(state, TARGET_ID)).toBe(40);
});

test('a custom series that was never started leaves the status of the target unchanged', async () => {
  const state = await applyActions(
    pauseSeries(TARGET_ID, { text: '', chapter: null, notifyAtChapter: 80 }),
    addCustomSeries(CUSTOM_ID, { title: 'Mine', type: null, chapterCount: null }),
    redirectCustomSeries(CUSTOM_ID, TARGET_ID),
  );

  expect(findEntry(state, TARGET_ID)).toMatchObject({ status: 'on_hold', notifyAtChapter: 80 });
});

test('the reading limit does not block a redirect', async () => {
  const otherIds = Array.from({ length: 29 }, (_, index) => String(100 + index));
  const state = await redirectAfter(setStatuses(otherIds, 'reading'));

  expect(state.readingIds).toContain(TARGET_ID);
});
