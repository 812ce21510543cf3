import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { updateCustomSeries } from '@tracker/core/library/actions/custom-series';
import { setStatus } from '@tracker/core/library/actions/entries';
import { pinSeries } from '@tracker/core/library/actions/pins';
import { afterEach, expect, test, vi } from 'vitest';
import { openOfflinePhone } from '../../../../test/support/library.ts';
import { addEntries } from '../../../../test/support/phone.ts';
import { createContinueOrder, TAP_LOCK_MS } from './continue-order.ts';

const [NEWEST, MIDDLE, OLDEST] = ['custom-newest', 'custom-middle', 'custom-oldest'];

/** Only `OLDEST` has an unread chapter. */
async function openOrder(sort = 'updated') {
  const phone = await openOfflinePhone(
    updateCustomSeries(OLDEST, { chapterCount: 1 }),
    addEntries([OLDEST, MIDDLE, NEWEST].map((seriesId, updatedAt) => ({ seriesId, updatedAt }))),
  );
  const order = createContinueOrder(phone, sort);
  order.subscribeToChanges();
  return { order, runAction: phone.library.runAction, getIds: order.idsStore.getState };
}

afterEach(() => vi.useRealTimers());

test('sorts by last update', async () => {
  const { getIds } = await openOrder();

  expect(getIds().unpinnedIds).toEqual([NEWEST, MIDDLE, OLDEST]);
});

test('the unread sort puts series with new chapters first', async () => {
  const { getIds } = await openOrder('unread');

  expect(getIds().unpinnedIds).toEqual([OLDEST, NEWEST, MIDDLE]);
});

test.each(['updated', 'unread'])('a +1 publishes nothing under the %s sort', async (sort) => {
  const { runAction, getIds } = await openOrder(sort);
  const idsBefore = getIds();

  await runAction(incrementChapter(OLDEST));

  expect(getIds()).toBe(idsBefore);
});

test('sortAgain applies earlier taps', async () => {
  const { order, runAction, getIds } = await openOrder();
  await runAction(incrementChapter(OLDEST));

  order.sortAgain('updated');

  expect(getIds().unpinnedIds).toEqual([OLDEST, NEWEST, MIDDLE]);
});

test('a change of membership does not reorder the other entries', async () => {
  const { runAction, getIds } = await openOrder();
  await runAction(incrementChapter(OLDEST));

  await runAction(setStatus('1', 'reading'));

  expect(getIds().unpinnedIds).toEqual(['1', NEWEST, MIDDLE, OLDEST]);
});

test('a new pin shows at once', async () => {
  const { runAction, getIds } = await openOrder();

  await runAction(pinSeries(MIDDLE));

  expect(getIds()).toEqual({ pinnedIds: [MIDDLE], unpinnedIds: [NEWEST, OLDEST] });
});

test('a change of membership waits for the end of a run of taps', async () => {
  const { order, runAction, getIds } = await openOrder();
  vi.useFakeTimers();
  order.lockOrder();
  await runAction(setStatus(NEWEST, 'dropped'));

  vi.advanceTimersByTime(TAP_LOCK_MS - 1);
  order.lockOrder();
  vi.advanceTimersByTime(TAP_LOCK_MS - 1);
  expect(getIds().unpinnedIds).toContain(NEWEST);

  vi.advanceTimersByTime(1);
  expect(getIds().unpinnedIds).not.toContain(NEWEST);
});
