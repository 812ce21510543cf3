import { expect, test } from 'vitest';
import { applyActions } from '../../../test/support/library.ts';
import { logChapter } from './actions/chapters.ts';
import { setStatus } from './actions/entries.ts';
import { pauseSeries } from './actions/notes.ts';
import { createPauseFormSchema, getInitialPauseDetails } from './pause-note.ts';

const DETAILS = { text: 'mid-arc', chapter: 10, notifyAtChapter: 80 };

function parseForm(fields) {
  return createPauseFormSchema(65).safeParse({
    text: '',
    chapter: '',
    notifyAtChapter: '',
    ...fields,
  });
}

test.each(['😀', '👨‍👩‍👧‍👦', '한'])('accepts a note of 500 × %s', (character) => {
  expect(parseForm({ text: character.repeat(500) }).success).toBe(true);
});

test('rejects a note of 501 characters', () => {
  expect(parseForm({ text: '한'.repeat(501) }).success).toBe(false);
});

test('rejects a reminder for a chapter that is already out', () => {
  expect(parseForm({ notifyAtChapter: '65' }).success).toBe(false);
});

test('a new pause starts blank at the current chapter', async () => {
  const state = await applyActions(
    pauseSeries('1', DETAILS),
    setStatus('1', 'reading'),
    logChapter('1', 12),
  );

  expect(getInitialPauseDetails(state, { id: '1', latestChapter: 65 })).toEqual({
    text: '',
    chapter: 12,
    notifyAtChapter: null,
  });
});

test('a series on hold starts from its saved details', async () => {
  const state = await applyActions(pauseSeries('1', DETAILS));

  expect(getInitialPauseDetails(state, { id: '1', latestChapter: 65 })).toEqual(DETAILS);
});

test('a reminder that was reached is not offered again', async () => {
  const state = await applyActions(pauseSeries('1', DETAILS));

  expect(getInitialPauseDetails(state, { id: '1', latestChapter: 80 }).notifyAtChapter).toBeNull();
});
