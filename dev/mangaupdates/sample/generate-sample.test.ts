import { genres } from '@tracker/app/src/i18n/strings/genres.ts';
import { createNameKey } from '@tracker/core/search/fold';
import { expect, test } from 'vitest';
import { generateSampleSeries } from './generate-sample.ts';

const sample = generateSampleSeries();

test('has over 9,000 distinct titles', () => {
  expect(new Set(sample.map(({ title }) => title)).size).toBeGreaterThan(9_000);
});

test('a shorter sample is a prefix of the full one', () => {
  expect(generateSampleSeries(200)).toEqual(sample.slice(0, 200));
});

test('has a series with the alias "The Tower Climber"', () => {
  const aliasTitles = sample.flatMap(({ aliases }) => aliases.map(({ title }) => title));

  expect(aliasTitles).toContain('The Tower Climber');
});

test('uses only genres that the app translates', () => {
  const genreKeys = [...new Set(sample.flatMap((line) => line.genres))].map(createNameKey);

  expect(Object.keys(genres.fr)).toEqual(expect.arrayContaining(genreKeys));
});
