import {
  decrementChapter,
  incrementChapter,
  setChapter,
} from '@tracker/core/library/actions/chapters';
import { removeEntry, setStatus, updateEntry } from '@tracker/core/library/actions/entries';
import { findEntry, getChapter, listEntries } from '@tracker/core/library/selectors';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { createSecret } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';

const SERIES_ID = '15180124327';
const YEAR_MS = 365 * 24 * 3_600_000;
const increment = incrementChapter(SERIES_ID);
const decrement = decrementChapter(SERIES_ID);

let stack;
let time = Date.now();
beforeAll(async () => {
  stack = await startTestStack({ getTime: () => time });
});
afterAll(() => stack.close());

async function runActions(phone, actions) {
  for (const action of actions) {
    time += 1_000;
    await phone.library.runAction(action);
  }
}

async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.syncNow();
}

async function openSyncedPhones(initialAction) {
  const options = { secret: createSecret(), getTime: () => time };
  const phones = [await openTestPhone(stack, options), await openTestPhone(stack, options)];
  await runActions(phones[0], [initialAction]);
  await syncAll(phones);
  return phones;
}

/** Starts both phones at `chapter`, edits each offline, then syncs. Returns both states. */
async function editConcurrently(chapter, firstActions, secondActions) {
  const phones = await openSyncedPhones(addEntries([{ seriesId: SERIES_ID, chapter }]));
  await runActions(phones[0], firstActions);
  await runActions(phones[1], secondActions);
  await syncAll(phones);
  return phones.map((phone) => phone.library.getState());
}

test.each([
  ['each phone taps +1 three times', 12, Array(3).fill(increment), Array(3).fill(increment), 15],
  ['A types 40, later B taps +1', 12, [setChapter(SERIES_ID, 40)], [increment], 40],
  [
    'one reads to 40, later the other taps +1, −1',
    12,
    Array(28).fill(increment),
    [increment, decrement],
    40,
  ],
  ['A corrects to 10', 40, [setChapter(SERIES_ID, 10)], [], 10],
  ['each phone taps −1', 1, [decrement], [decrement], 0],
])('%s, from chapter %i', async (_, start, firstActions, secondActions, expected) => {
  const states = await editConcurrently(start, firstActions, secondActions);

  expect(states.map((state) => getChapter(state, SERIES_ID))).toEqual([expected, expected]);
});

test('a later rating on a stale phone keeps the progress', async () => {
  const states = await editConcurrently(50, Array(5).fill(increment), [
    updateEntry(SERIES_ID, { rating: 4.5 }),
  ]);

  for (const state of states) {
    expect([getChapter(state, SERIES_ID), findEntry(state, SERIES_ID).rating]).toEqual([55, 4.5]);
  }
});

test('an edit after a removal keeps the entry', async () => {
  const states = await editConcurrently(12, [removeEntry(SERIES_ID)], [increment]);

  expect(states.map((state) => listEntries(state).length)).toEqual([1, 1]);
});

test('a removal after an edit removes the entry', async () => {
  const states = await editConcurrently(12, [increment], [removeEntry(SERIES_ID)]);

  expect(states.map((state) => listEntries(state).length)).toEqual([0, 0]);
});

test('adding a removed series again brings its progress back', async () => {
  const states = await editConcurrently(
    12,
    [removeEntry(SERIES_ID), setStatus(SERIES_ID, 'reading')],
    [],
  );

  expect(states.map((state) => getChapter(state, SERIES_ID))).toEqual([12, 12]);
});

test('two offline phones that pass the reading limit together keep every entry', async () => {
  const entries = Array.from({ length: 29 }, (_, index) => ({ seriesId: String(index + 1) }));
  const phones = await openSyncedPhones(addEntries(entries));
  await runActions(phones[0], [setStatus('100', 'reading')]);
  await runActions(phones[1], [setStatus('200', 'reading')]);

  await syncAll(phones);

  expect(listEntries(phones[0].library.getState(), 'reading')).toHaveLength(31);
  expect(await phones[0].library.runAction(setStatus('300', 'reading'))).toEqual({
    outcome: 'blocked',
    limit: 'reading_limit',
  });
});

test('offline edits of a custom series follow its redirect', async () => {
  const customId = 'custom-1';
  const phones = await openSyncedPhones(addEntries([{ seriesId: customId, chapter: 7 }]));
  const redirect = () => ({
    patches: [{ kind: 'customSeries', id: customId, fields: { redirectTo: SERIES_ID } }],
  });
  await runActions(phones[0], [redirect]);
  await runActions(phones[1], [incrementChapter(customId), updateEntry(customId, { rating: 5 })]);

  await syncAll(phones);

  for (const state of phones.map((phone) => phone.library.getState())) {
    expect(listEntries(state)).toMatchObject([{ id: SERIES_ID, status: 'reading', rating: 5 }]);
    expect(getChapter(state, SERIES_ID)).toBe(8);
  }
});

test('an unsent edit from a clock a year ahead loses to a later edit', async () => {
  const secret = createSecret();
  const skewedPhone = await openTestPhone(stack, { secret, getTime: () => time + YEAR_MS });
  const accuratePhone = await openTestPhone(stack, { secret, getTime: () => time });
  await runActions(skewedPhone, [updateEntry(SERIES_ID, { rating: 1 })]);
  await runActions(accuratePhone, [updateEntry(SERIES_ID, { rating: 5 })]);

  await syncAll([skewedPhone, accuratePhone]);

  expect(findEntry(skewedPhone.library.getState(), SERIES_ID).rating).toBe(5);
});

test('the clock correction leaves the stamps of a restored backup unchanged', async () => {
  const [phone] = await openSyncedPhones(updateEntry(SERIES_ID, { rating: 2 }));
  const backup = await phone.library.exportRows();
  const skewedPhone = await openTestPhone(stack, { getTime: () => time - YEAR_MS });
  await skewedPhone.library.restoreBackup(backup);

  await skewedPhone.sync.syncNow();

  expect((await skewedPhone.library.exportRows()).entries).toEqual(backup.entries);
});

test('an edit made after a suspension during a sync beats an earlier edit', async () => {
  const options = { secret: createSecret(), getTime: () => time };
  const otherPhone = await openTestPhone(stack, options);
  const suspendedPhone = await openTestPhone(stack, { ...options, fetch: vi.fn(fetch) });
  await suspendedPhone.sync.syncNow();
  suspendedPhone.services.fetch.mockImplementationOnce(async (url, init) => {
    const response = await fetch(url, init);
    time += 3_600_000;
    await runActions(otherPhone, [updateEntry(SERIES_ID, { rating: 1 })]);
    return response;
  });
  await suspendedPhone.sync.syncNow();
  await runActions(suspendedPhone, [updateEntry(SERIES_ID, { rating: 5 })]);

  await syncAll([suspendedPhone, otherPhone]);

  expect(findEntry(otherPhone.library.getState(), SERIES_ID).rating).toBe(5);
});
