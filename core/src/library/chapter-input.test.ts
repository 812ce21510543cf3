import { expect, test } from 'vitest';
import { chapterInputSchema, optionalChapterInputSchema } from './chapter-input.ts';

test.each([
  ['56.5', 56.5],
  ['56,5', 56.5],
  [' 56 ', 56],
  ['５６', 56],
  ['５６．５', 56.5],
  ['0', 0],
  ['007', 7],
  ['.5', 0.5],
  ['56.', 56],
  ['99999', 99_999],
])('parses %j as %d', (input, expected) => {
  expect(chapterInputSchema.parse(input)).toBe(expected);
});

test.each([
  '-3',
  'abc',
  '',
  '  ',
  '1e99',
  '1e2',
  '0x10',
  'Infinity',
  '5 6',
  '1.2.3',
  '.',
  '5²',
  '100000',
  '1.2345',
  '1,200',
])('rejects %j', (input) => {
  expect(chapterInputSchema.safeParse(input).success).toBe(false);
});

test('an optional field parses blank input as null', () => {
  expect(optionalChapterInputSchema.parse('  ')).toBeNull();
});

test('an optional field still rejects invalid input', () => {
  expect(optionalChapterInputSchema.safeParse('abc').success).toBe(false);
});
