import { expect, test } from 'vitest';
import {
  countUnreadChapters,
  getChapterTotal,
  shouldSuggestCompletion,
} from './reading-progress.ts';

test.each([
  [12, 65, 53],
  [65, 65, 0],
  [99, 65, 0],
  [128.1, 130, 2],
  [56, 56.5, 1],
  [12, null, 0],
])('chapter %d of %s leaves %d unread', (chapter, latestChapter, expected) => {
  expect(countUnreadChapters(chapter, latestChapter)).toBe(expected);
});

test.each([
  [65, 65, 65],
  [66, 65, null],
  [3, null, null],
  [0, 0, null],
])('chapter %d of %s shows the total %s', (chapter, latestChapter, expected) => {
  expect(getChapterTotal(chapter, latestChapter)).toBe(expected);
});

test.each([
  ['finished', 65, 65, 'reading', true],
  ['finished', 65, 66, 'reading', true],
  ['finished', 65, 64, 'reading', false],
  ['finished', 65, 65, 'completed', false],
  ['finished', null, 65, 'reading', false],
  ['ongoing', 65, 65, 'reading', false],
  ['hiatus', 65, 65, 'reading', false],
])(
  '%s with %s chapters, at %d and %s: suggests completion is %s',
  (pubStatus, latestChapter, chapter, status, expected) => {
    expect(shouldSuggestCompletion({ pubStatus, latestChapter }, chapter, status)).toBe(expected);
  },
);
