import { expect, test } from 'vitest';
import { applyActions, openOfflinePhone } from '../../../../test/support/library.ts';
import { addEntries } from '../../../../test/support/phone.ts';
import { findEntry, getChapter } from '../selectors.ts';
import { incrementChapter, logChapter } from './chapters.ts';
import { chooseDisplayTitle, removeEntry, setStatus, setStatuses } from './entries.ts';

const ID = '1';
const SERIES = { id: ID, names: ['Crimson Ledger', 'Red Account Book'] };
const listIds = (count) => Array.from({ length: count }, (_, index) => String(100 + index));

test('adding a removed series again restores its chapter and rating', async () => {
  const state = await applyActions(
    addEntries([{ seriesId: ID, chapter: 12, rating: 4 }]),
    removeEntry(ID),
    setStatus(ID, 'plan'),
  );

  expect([getChapter(state, ID), findEntry(state, ID).rating]).toEqual([12, 4]);
});

test('leaving on_hold clears the reminder', async () => {
  const state = await applyActions(
    addEntries([{ seriesId: ID, status: 'on_hold', notifyAtChapter: 80 }]),
    setStatus(ID, 'reading'),
  );

  expect(findEntry(state, ID).notifyAtChapter).toBeNull();
});

test('setStatuses does not touch an entry that already has the status', async () => {
  const state = await applyActions(
    addEntries([{ seriesId: ID, updatedAt: 5 }]),
    setStatuses([ID], 'reading'),
  );

  expect(findEntry(state, ID).updatedAt).toBe(5);
});

test('choosing the main title clears the chosen name', async () => {
  const state = await applyActions(
    chooseDisplayTitle(SERIES, 'Red Account Book'),
    chooseDisplayTitle(SERIES, 'Crimson Ledger'),
  );

  expect(findEntry(state, ID).displayTitle).toBeNull();
});

test.each([
  ['a status change', setStatus(ID, 'reading')],
  ['the first +1', incrementChapter(ID)],
  ['a typed chapter', logChapter(ID, 5)],
])('%s is blocked when it would make a 31st reading entry', async (_, action) => {
  const { library } = await openOfflinePhone(
    setStatuses(listIds(30), 'reading'),
    setStatus(ID, 'plan'),
  );

  expect(await library.runAction(action)).toEqual({ outcome: 'blocked', limit: 'reading_limit' });
});

test('a change of several statuses that passes the limit changes none', async () => {
  const state = await applyActions(setStatuses(listIds(31), 'reading'));

  expect(state.readingIds.size).toBe(0);
});
