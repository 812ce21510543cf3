import { describe, expect, test } from 'vitest';
import { parseChapter } from './chapter.ts';
import { parseDate } from './date.ts';
import { listFittingScales, parseRating } from './rating.ts';
import { parseStatus } from './status.ts';

describe('parseChapter', () => {
  test.each([
    ['120', 120],
    ['118.0', 118],
    ['100,2', 100.2],
    ['１２０', 120],
    ['Ch. 12', 12],
    ['12 chapitres', 12],
    ['120 / 200', 120],
    ['1\u202f234', 1234],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1.205E+02', 120.5],
    ['100.125', 100.125],
    ['', 0],
    ['N/A', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseChapter(text)).toBe(expected);
  });

  test.each(['-3', 'abc', '1e99', 'NaN', '#REF!', '100000', '12-15', '1.2.3', '12/05/2024', 'ch'])(
    'rejects %j',
    (text) => {
      expect(parseChapter(text)).toBe('invalid_chapter');
    },
  );

  test.each(['1,234', '1.234'])('does not guess what the separator in %j means', (text) => {
    expect(parseChapter(text)).toBe('ambiguous_chapter');
  });
});

describe('parseStatus', () => {
  test.each([
    ['On-Hold', 'on_hold'],
    ['on hold', 'on_hold'],
    ['En pause', 'on_hold'],
    ['plan_to_read', 'plan'],
    ['a lire', 'plan'],
    ['Terminées', 'completed'],
    ['REPEATING', 'reading'],
    ['Abandonnée', 'dropped'],
    ['Favourite', undefined],
  ])('reads %j as %s', (text, expected) => {
    expect(parseStatus(text)).toBe(expected);
  });
});

describe('parseRating on a scale of 10', () => {
  test.each([
    ['9', 4.5],
    ['7,4', 3.5],
    ['1', 1],
    ['4/5', 4],
    ['16 sur 20', 4],
    ['90%', 4.5],
    ['★★★½', 3.5],
    ['⭐️⭐️', 2],
    ['0', null],
    ['N/A', null],
    ['11', undefined],
    ['5/0', undefined],
    ['great', undefined],
  ])('reads %j as %s', (text, expected) => {
    expect(parseRating(text, 10)).toBe(expected);
  });
});

test('one outlier does not change the scale of a long list', () => {
  const ratings = [...Array.from({ length: 40 }, () => '4'), '45'];

  expect(listFittingScales(ratings, [5, 10, 100])[0]).toBe(5);
});

describe('parseDate', () => {
  const orders = { afterYear: 'month_first', beforeYear: 'day_first' } as const;

  test.each([
    '2025-09-14',
    '2025/9/14',
    '14/09/2025',
    '14.09.25',
    '14 Sep 2025',
    'September 14th, 2025',
    '14 septembre 2025',
    '45914',
  ])('reads %j', (text) => {
    expect(parseDate(text, orders)).toBe(new Date(2025, 8, 14, 12).getTime());
  });

  test('keeps the time and the zone of a timestamp', () => {
    expect(parseDate('2021-11-01 13:11:30 UTC', orders)).toBe(Date.UTC(2021, 10, 1, 13, 11, 30));
  });

  test('reads 0000-00-00 as unset', () => {
    expect(parseDate('0000-00-00', orders)).toBeNull();
  });

  test.each(['2025-02-30', 'yesterday', '1950-01-01'])('rejects %j', (text) => {
    expect(parseDate(text, orders)).toBeUndefined();
  });
});
