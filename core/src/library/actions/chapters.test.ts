import { expect, test } from 'vitest';
import { applyActions, openOfflinePhone } from '../../../../test/support/library.ts';
import { MAX_CHAPTER } from '../../limits.ts';
import { findEntry, getChapter } from '../selectors.ts';
import { decrementChapter, incrementChapter, logChapter, setChapter } from './chapters.ts';
import { setStatus } from './entries.ts';

const ID = '1';

test('+1 from a decimal goes to the next whole chapter', async () => {
  const state = await applyActions(setChapter(ID, 128.1), incrementChapter(ID));

  expect(getChapter(state, ID)).toBe(129);
});

test('−1 from a decimal goes to the whole chapter below', async () => {
  const state = await applyActions(setChapter(ID, 128.1), decrementChapter(ID));

  expect(getChapter(state, ID)).toBe(128);
});

test('−1 directly after +1 returns to the decimal', async () => {
  const state = await applyActions(
    setChapter(ID, 128.1),
    incrementChapter(ID),
    decrementChapter(ID),
  );

  expect(getChapter(state, ID)).toBe(128.1);
});

test('−1 at chapter 0 stores no event', async () => {
  const { library } = await openOfflinePhone(setStatus(ID, 'reading'), decrementChapter(ID));

  expect((await library.exportRows()).events).toEqual([]);
});

test('+1 stops at MAX_CHAPTER', async () => {
  const state = await applyActions(setChapter(ID, MAX_CHAPTER), incrementChapter(ID));

  expect(getChapter(state, ID)).toBe(MAX_CHAPTER);
});

test.each([
  ['plan', 'reading'],
  ['on_hold', 'on_hold'],
  ['completed', 'completed'],
  ['dropped', 'dropped'],
])('+1 on status %s gives %s', async (status, expected) => {
  const state = await applyActions(setStatus(ID, status), incrementChapter(ID));

  expect(findEntry(state, ID).status).toBe(expected);
});

test('logChapter starts a planned series when it advances', async () => {
  const state = await applyActions(setStatus(ID, 'plan'), logChapter(ID, 40));

  expect(findEntry(state, ID).status).toBe('reading');
});

test('logChapter leaves a planned series planned when it goes back', async () => {
  const state = await applyActions(setChapter(ID, 40), setStatus(ID, 'plan'), logChapter(ID, 0));

  expect(findEntry(state, ID).status).toBe('plan');
});
