import { expect, test } from 'vitest';
import { applyActions } from '../../../../test/support/library.ts';
import { listPinnedIds } from '../selectors.ts';
import { setStatus, setStatuses } from './entries.ts';
import { movePin, pinSeries, unpinSeries } from './pins.ts';

/** Starts from the pins 1, 2 and 3, with 4 unpinned. */
async function listPinsAfter(...actions) {
  const pinActions = ['1', '2', '3'].map(pinSeries);
  return listPinnedIds(
    await applyActions(setStatuses(['1', '2', '3', '4'], 'reading'), ...pinActions, ...actions),
  );
}

test('a new pin goes last', async () => {
  expect(await listPinsAfter(pinSeries('4'))).toEqual(['1', '2', '3', '4']);
});

test('pinning twice keeps the position', async () => {
  expect(await listPinsAfter(pinSeries('1'))).toEqual(['1', '2', '3']);
});

test('unpinning re-packs the order', async () => {
  expect(await listPinsAfter(unpinSeries('2'))).toEqual(['1', '3']);
});

test.each([
  ['1', 2, ['2', '3', '1']],
  ['3', 0, ['3', '1', '2']],
  ['4', 0, ['1', '2', '3']],
])('moving %s to index %d gives %j', async (seriesId, index, expected) => {
  expect(await listPinsAfter(movePin(seriesId, index))).toEqual(expected);
});

test('a series on hold is pinned again when resumed', async () => {
  const pins = await listPinsAfter(
    setStatus('1', 'on_hold'),
    unpinSeries('2'),
    setStatus('1', 'reading'),
  );

  expect(pins).toEqual(['3', '1']);
});
