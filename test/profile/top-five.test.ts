import { removeEntry } from '@tracker/core/library/actions/entries';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getTopFive, moveTopFiveSlot, setTopFiveSlot } from '@tracker/core/profile/top-five';
import { expect, test } from 'vitest';
import { openOfflinePhone, redirectSeries, runActions } from './support.ts';

/** The slots after `action`, starting from series 1, series 2 and a custom series. */
async function getSlotsAfter(action) {
  const phone = await openOfflinePhone(
    ['1', '2', '3', 'custom-a'].map((seriesId) => ({ seriesId })),
  );
  return getTopFive(
    await runActions(phone, [updateProfile({ topFive: ['1', '2', 'custom-a'] }), action]),
  );
}

test('filling the last slot leaves the gap before it', async () => {
  expect(await getSlotsAfter(setTopFiveSlot(4, '3'))).toEqual(['1', '2', 'custom-a', null, '3']);
});

test('choosing a series that is in another slot swaps the two', async () => {
  expect(await getSlotsAfter(setTopFiveSlot(0, '2'))).toEqual(['2', '1', 'custom-a', null, null]);
});

test('clearing a slot moves no other', async () => {
  expect(await getSlotsAfter(setTopFiveSlot(0, null))).toEqual([null, '2', 'custom-a', null, null]);
});

test('moving a slot shifts those that it passes', async () => {
  expect(await getSlotsAfter(moveTopFiveSlot(0, 3))).toEqual(['2', 'custom-a', null, '1', null]);
});

test('a series removed from the library leaves its slot empty', async () => {
  expect(await getSlotsAfter(removeEntry('2'))).toEqual(['1', null, 'custom-a', null, null]);
});

test('a slot follows the redirect of a custom series', async () => {
  expect(await getSlotsAfter(redirectSeries('custom-a', '9'))).toEqual(['1', '2', '9', null, null]);
});

test('a redirect to a series of the top 5 does not repeat it', async () => {
  expect(await getSlotsAfter(redirectSeries('custom-a', '1'))).toEqual([
    '1',
    '2',
    null,
    null,
    null,
  ]);
});
