import { expect, test } from 'vitest';
import { applyActions } from '../../../../test/support/library.ts';
import { findCurrentNote } from '../pause-note.ts';
import { findEntry, listNotes } from '../selectors.ts';
import { setStatus } from './entries.ts';
import { editPauseDetails, pauseSeries } from './notes.ts';

const ID = '1';
const buildDetails = (text, overrides) => ({
  text,
  chapter: null,
  notifyAtChapter: null,
  ...overrides,
});
const listTexts = (state) => listNotes(state, ID).map(({ text }) => text);
const EARLIER_PAUSE = [pauseSeries(ID, buildDetails('first')), setStatus(ID, 'reading')];

test('pausing stores the status and the reminder', async () => {
  const state = await applyActions(pauseSeries(ID, buildDetails('', { notifyAtChapter: 80 })));

  expect(findEntry(state, ID)).toMatchObject({ status: 'on_hold', notifyAtChapter: 80 });
});

test('a blank form stores no note', async () => {
  expect(listTexts(await applyActions(pauseSeries(ID, buildDetails(''))))).toEqual([]);
});

test('a second pause keeps the first note as a past note', async () => {
  const state = await applyActions(...EARLIER_PAUSE, pauseSeries(ID, buildDetails('second')));

  expect(listTexts(state)).toEqual(['second', 'first']);
});

test('after a pause without a note, an earlier note is not current', async () => {
  const state = await applyActions(...EARLIER_PAUSE, pauseSeries(ID));

  expect(findCurrentNote(state, ID)).toBeUndefined();
});

test('editing replaces only the current note', async () => {
  const state = await applyActions(
    ...EARLIER_PAUSE,
    pauseSeries(ID, buildDetails('secnod')),
    editPauseDetails(ID, buildDetails('second')),
  );

  expect(listTexts(state)).toEqual(['second', 'first']);
});

test('a new note is current although an earlier note is dated in the future', async () => {
  const pauseInFuture = (state, context) =>
    pauseSeries(ID, buildDetails('first'))(state, { ...context, now: Date.UTC(2030, 0, 1) });

  const state = await applyActions(pauseInFuture, pauseSeries(ID, buildDetails('second')));

  expect(findCurrentNote(state, ID)?.text).toBe('second');
});
