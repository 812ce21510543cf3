import { incrementChapter, setChapter } from '@tracker/core/library/actions/chapters';
import { removeEntry, setStatus, updateEntry } from '@tracker/core/library/actions/entries';
import { findEntry, getChapter, listEntries } from '@tracker/core/library/selectors';
import { beforeEach, describe, expect, test } from 'vitest';
import { addEntries, openTestPhone } from '../../../../test/support/phone.ts';
import { openRuntime } from '../runtime.ts';

let phone;
let library;
beforeEach(async () => {
  phone = await openTestPhone({ serverUrl: '' });
  library = phone.library;
  await library.runAction(addEntries([{ seriesId: '1', chapter: 12 }]));
});

const readStateAfterRelaunch = async () => (await openRuntime(phone.services)).library.getState();

test('twenty actions started at once each see the previous one', async () => {
  await Promise.all(Array.from({ length: 20 }, () => library.runAction(incrementChapter('1'))));

  expect(getChapter(await readStateAfterRelaunch(), '1')).toBe(32);
});

test('the state after a relaunch equals the state in memory', async () => {
  await library.runAction(setChapter('1', 100.2));
  await library.runAction(updateEntry('1', { displayTitle: '{"a": "나 혼자만 😀"}', rating: 4.5 }));
  await library.runAction(updateEntry('2', { displayTitle: '007' }));

  expect(await readStateAfterRelaunch()).toEqual(library.getState());
});

describe('a full disk', () => {
  const largeAction = addEntries(
    Array.from({ length: 500 }, (_, index) => ({
      seriesId: String(index + 1),
      status: 'plan',
      chapter: 99,
    })),
  );
  const setPageLimit = (pageCount) =>
    phone.services.databases.get('library.db').execAsync(`PRAGMA max_page_count = ${pageCount}`);

  test('rejects the action and changes neither memory nor disk', async () => {
    const stateBefore = library.getState();
    await setPageLimit(1);

    await expect(library.runAction(largeAction)).rejects.toThrow('disk is full');

    expect(library.getState()).toBe(stateBefore);
    expect(await readStateAfterRelaunch()).toEqual(stateBefore);
  });

  test('loses no acknowledged tap', async () => {
    await setPageLimit(1);

    const results = await Promise.allSettled(
      Array.from({ length: 100 }, () => library.runAction(incrementChapter('1'))),
    );

    const acknowledgedCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(acknowledgedCount).toBeLessThan(100);
    expect(getChapter(await readStateAfterRelaunch(), '1')).toBe(12 + acknowledgedCount);
  });

  test('accepts actions again once there is space', async () => {
    await setPageLimit(1);
    await library.runAction(largeAction).catch(() => {});
    await setPageLimit(100_000);

    await library.runAction(largeAction);

    expect(listEntries(await readStateAfterRelaunch())).toHaveLength(500);
  });
});

describe('undo', () => {
  test('restores a typed chapter', async () => {
    await (await library.runAction(setChapter('1', 99))).undo();

    expect(getChapter(library.getState(), '1')).toBe(12);
  });

  test('keeps a chapter that changed again since', async () => {
    const result = await library.runAction(setChapter('1', 99));
    await library.runAction(incrementChapter('1'));

    await result.undo();

    expect(getChapter(library.getState(), '1')).toBe(100);
  });

  test('restores a removed entry', async () => {
    await (await library.runAction(removeEntry('1'))).undo();

    expect(findEntry(library.getState(), '1').status).toBe('reading');
  });

  test('removes an entry that the action added', async () => {
    await (await library.runAction(setStatus('2', 'plan'))).undo();

    expect(findEntry(library.getState(), '2')).toBeUndefined();
  });
});
