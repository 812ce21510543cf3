import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSeriesRecord } from './parse-record.ts';

const RECORD = { series_id: 78_000_000_001, title: 'Crimson Ledger', type: 'Manhwa' };

function parseGenres(...names: string[]) {
  return parseSeriesRecord({ ...RECORD, genres: names.map((genre) => ({ genre })) });
}

test('decodes HTML entities in names', () => {
  const record = {
    ...RECORD,
    title: 'Salt &amp; Iron',
    associated: [{ title: 'L&#039;&Eacute;pée' }],
  };

  expect(parseSeriesRecord(record)).toMatchObject({ title: 'Salt & Iron', aliases: ["L'Épée"] });
});

test('removes characters that PostgreSQL rejects', () => {
  expect(parseSeriesRecord({ ...RECORD, title: 'A\0B\ud800' })?.title).toBe('AB');
});

test('keeps the valid aliases once each', () => {
  const titles = ['Red Book', 'Red Book', '', 7, 'x'.repeat(5_000), RECORD.title];
  const associated = [null, ...titles.map((title) => ({ title }))];

  expect(parseSeriesRecord({ ...RECORD, associated })?.aliases).toEqual(['Red Book']);
});

test('normalizes genre spellings', () => {
  expect(parseGenres('Sci-fi', 'Shounen Ai', 'Yaoi', 'Yuri', 'Drama')?.genres).toEqual([
    'Sci-Fi',
    "Boys' Love",
    "Girls' Love",
    'Drama',
  ]);
});

test.each([
  ['Adult', true],
  ['Smut', true],
  ['Mature', false],
])('classifies the genre %s as adult: %s', (genre, isAdult) => {
  expect(parseGenres('Drama', genre)?.isAdult).toBe(isAdult);
});

test.each([
  ['Manhua', 'manhua'],
  ['OEL', 'webtoon'],
  ['Novel', null],
])('maps the type %s to %s', (type, expectedType) => {
  expect(parseSeriesRecord({ ...RECORD, type })?.type).toBe(expectedType);
});

test.each([null, {}, { ...RECORD, title: ' ' }, { ...RECORD, series_id: -1 }])(
  'rejects the malformed record %j',
  (record) => {
    expect(parseSeriesRecord(record)).toBeNull();
  },
);

test('accepts a record whatever its optional fields hold', async () => {
  const fieldName = fc.constantFrom(
    ...['associated', 'type', 'genres', 'year', 'authors', 'status', 'description'],
    ...['latest_chapter', 'image', 'bayesian_rating', 'rating_votes', 'rank'],
  );
  await fc.assert(
    fc.property(fc.dictionary(fieldName, fc.jsonValue()), (fields) => {
      expect(parseSeriesRecord({ ...RECORD, ...fields })?.id).toBe(RECORD.series_id);
    }),
    { seed: 1 },
  );
});
