import { addCustomSeries, redirectCustomSeries } from '@tracker/core/library/actions/custom-series';
import { listActiveLists } from '@tracker/core/library/selectors';
import {
  addSeriesToList,
  createList,
  deleteList,
  moveSeriesInList,
  removeSeriesFromList,
  updateListDetails,
} from '@tracker/core/lists/actions';
import { resolveListSeriesIds } from '@tracker/core/lists/list-series';
import { afterAll, describe, expect, test } from 'vitest';
import { createNumberedLists } from '../support/lists.ts';
import { openTestPhone } from '../support/phone.ts';
import { startTestStack } from '../support/stack.ts';
import { commitActions, createLapsedOwner, createListOwner, syncActions } from './support.ts';

const stack = await startTestStack();
afterAll(() => stack.close());

const ADD_CUSTOM_SERIES = addCustomSeries('custom-a', {
  title: 'Mine',
  type: null,
  chapterCount: null,
});
const BLOCKED = { outcome: 'blocked', limit: 'list_limit' };

function readSeriesIds({ library }) {
  const state = library.getState();
  return resolveListSeriesIds(state, state.lists.get('list-1'));
}

/** Two phones edit the list `1, 2, custom-a` offline, the second one later, and then both sync. */
async function mergeOfflineEdits(earlierActions, laterActions) {
  const seriesIds = ['1', '2', 'custom-a'];
  const first = await createListOwner(stack, { seriesIds, actions: [ADD_CUSTOM_SERIES] });
  let clockOffsetMs = 0;
  const getTime = () => Date.now() + clockOffsetMs;
  const second = await openTestPhone(stack, { secret: first.secret, getTime });
  await second.sync.syncNow();

  await syncActions(first, earlierActions);
  clockOffsetMs = 60_000;
  await syncActions(second, laterActions);
  await first.sync.syncNow();
  return first;
}

describe('on one phone', () => {
  test('a series that is removed and added again goes to the end', async () => {
    const owner = await createListOwner(stack, { seriesIds: ['1', '2', '3'] });

    await commitActions(owner, [
      removeSeriesFromList('list-1', '1'),
      addSeriesToList('list-1', '1'),
    ]);

    expect(readSeriesIds(owner)).toEqual(['2', '3', '1']);
  });

  test('undoing a removal restores the position', async () => {
    const owner = await createListOwner(stack, { seriesIds: ['3', '2', '1'] });

    const { undo } = await owner.library.runAction(removeSeriesFromList('list-1', '2'));
    await undo();

    expect(readSeriesIds(owner)).toEqual(['3', '2', '1']);
  });

  test('a redirected custom series keeps its position and appears once', async () => {
    const seriesIds = ['custom-a', '2', '9'];
    const owner = await createListOwner(stack, { seriesIds, actions: [ADD_CUSTOM_SERIES] });

    await commitActions(owner, [redirectCustomSeries('custom-a', '9')]);

    expect(readSeriesIds(owner)).toEqual(['9', '2']);
  });

  test('a redirected custom series is removed by the id of its target', async () => {
    const actions = [ADD_CUSTOM_SERIES, redirectCustomSeries('custom-a', '9')];
    const owner = await createListOwner(stack, { seriesIds: ['custom-a', '2'], actions });

    await commitActions(owner, [removeSeriesFromList('list-1', '9')]);

    expect(readSeriesIds(owner)).toEqual(['2']);
  });
});

describe('on two phones', () => {
  test('both additions are kept', async () => {
    const phone = await mergeOfflineEdits(
      [addSeriesToList('list-1', '8')],
      [addSeriesToList('list-1', '7')],
    );

    expect(readSeriesIds(phone)).toEqual(['1', '2', 'custom-a', '8', '7']);
  });

  test('a later addition keeps the other phone’s order', async () => {
    const phone = await mergeOfflineEdits(
      [moveSeriesInList('list-1', 'custom-a', 0)],
      [addSeriesToList('list-1', '7')],
    );

    expect(readSeriesIds(phone)).toEqual(['custom-a', '1', '2', '7']);
  });

  test('a later reorder does not restore a removed series', async () => {
    const phone = await mergeOfflineEdits(
      [removeSeriesFromList('list-1', '2')],
      [moveSeriesInList('list-1', '1', 2)],
    );

    expect(readSeriesIds(phone)).toEqual(['custom-a', '1']);
  });

  test('a removal follows a redirect that its phone had not seen', async () => {
    const phone = await mergeOfflineEdits(
      [redirectCustomSeries('custom-a', '9')],
      [removeSeriesFromList('list-1', 'custom-a')],
    );

    expect(readSeriesIds(phone)).toEqual(['1', '2']);
  });

  test('an edit after a deletion keeps the list', async () => {
    const phone = await mergeOfflineEdits([deleteList('list-1')], [addSeriesToList('list-1', '7')]);

    expect(listActiveLists(phone.library.getState())).toMatchObject([{ name: 'List 1' }]);
  });
});

describe('on the free plan', () => {
  test('a fourth list is blocked even when the clock was set back', async () => {
    let now = Date.now();
    const phone = await openTestPhone(stack, { getTime: () => now });
    await commitActions(phone, createNumberedLists(3));

    now -= 3_600_000;
    const result = await phone.library.runAction(createList('a', { name: 'A', description: '' }));

    expect(result).toEqual(BLOCKED);
  });

  test('after a lapse only the three oldest lists are editable', async () => {
    const { owner } = await createLapsedOwner(stack);

    const results = await Promise.all(
      ['list-3', 'list-4'].map((id) => owner.library.runAction(addSeriesToList(id, '1'))),
    );

    expect(results).toMatchObject([{ outcome: 'committed' }, BLOCKED]);
  });

  test('after a lapse a read-only list can be deleted', async () => {
    const { owner } = await createLapsedOwner(stack);

    await owner.library.runAction(deleteList('list-5'));

    expect(listActiveLists(owner.library.getState())).toHaveLength(4);
  });

  test('deleting an editable list makes the next oldest editable', async () => {
    const { owner } = await createLapsedOwner(stack);

    await owner.library.runAction(deleteList('list-1'));
    const result = await owner.library.runAction(updateListDetails('list-4', { name: 'Renamed' }));

    expect(result.outcome).toBe('committed');
  });
});
