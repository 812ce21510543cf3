import { expect, test } from 'vitest';
import { countMissingRatings, suggestSeries, type TasteEntry } from './for-you.ts';

function buildEntry(id: string, rating: number | null, status = 'reading'): TasteEntry {
  return { id, rating, status } as TasteEntry;
}

function buildFigures(id: string, genres: string[], avgRating: number | null = 4) {
  return { id, genres, avgRating, followers: 0 };
}

const OWNED_SERIES = [buildFigures('action', ['Action']), buildFigures('drama', ['Drama'])];

test('needs three rated entries', () => {
  const entries = [buildEntry('a', 5), buildEntry('b', 1), buildEntry('c', null)];

  expect(countMissingRatings(entries)).toBe(1);
  expect(countMissingRatings([...entries, buildEntry('d', 3)])).toBe(0);
});

test('ranks unowned series by genre overlap times rating', () => {
  // Action scores 2.5 and Drama 1.5.
  const entries = [buildEntry('action', 5), buildEntry('drama', 4)];
  const catalogue = [
    ...OWNED_SERIES,
    buildFigures('scores 5', ['Action'], 2),
    buildFigures('scores 7.5', ['Drama'], 5),
    buildFigures('scores 10', ['Action'], 4),
    buildFigures('scores 12', ['Action', 'Drama'], 3),
    buildFigures('no overlap', ['Sports'], 5),
    buildFigures('unrated', ['Action'], null),
  ];

  expect(suggestSeries(entries, catalogue).seriesIds).toEqual([
    'scores 12',
    'scores 10',
    'scores 7.5',
    'scores 5',
  ]);
});

test('counts an unrated entry for its genres', () => {
  const catalogue = [...OWNED_SERIES, buildFigures('similar', ['Drama'])];

  expect(suggestSeries([buildEntry('drama', null)], catalogue).seriesIds).toEqual(['similar']);
});

test('counts a low rating against its genres', () => {
  const entries = [buildEntry('action', 5), buildEntry('drama', 1)];
  const catalogue = [
    ...OWNED_SERIES,
    buildFigures('with drama', ['Action', 'Drama'], 5),
    buildFigures('without drama', ['Action'], 3),
  ];

  expect(suggestSeries(entries, catalogue).seriesIds).toEqual(['without drama', 'with drama']);
});

test('counts no dropped series as liked, whatever its rating', () => {
  const catalogue = [...OWNED_SERIES, buildFigures('similar', ['Drama'])];

  expect(suggestSeries([buildEntry('drama', 5, 'dropped')], catalogue).seriesIds).toEqual([]);
});

test('explains a suggestion by a liked entry that shares its genres', () => {
  const entries = [buildEntry('action', 5), buildEntry('drama', 4)];

  expect(suggestSeries(entries, OWNED_SERIES).findReason(['Drama', 'Sports'])).toBe(entries[1]);
});

test('never gives a dropped series as the reason', () => {
  const entries = [buildEntry('action', 5, 'dropped'), buildEntry('drama', null)];

  expect(suggestSeries(entries, OWNED_SERIES).findReason(['Action', 'Drama'])).toBe(entries[1]);
});
