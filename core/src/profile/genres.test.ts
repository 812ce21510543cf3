import { expect, test } from 'vitest';
import { listTopGenres } from './genres.ts';

test('orders genres by series count, then by name', () => {
  expect(
    listTopGenres([{ genres: ['Romance', 'Drama'] }, { genres: ['Action', 'Romance'] }]),
  ).toEqual([
    { genre: 'Romance', seriesCount: 2 },
    { genre: 'Action', seriesCount: 1 },
    { genre: 'Drama', seriesCount: 1 },
  ]);
});

test('keeps six genres', () => {
  expect(listTopGenres([{ genres: [...'ABCDEFGH'] }])).toHaveLength(6);
});
