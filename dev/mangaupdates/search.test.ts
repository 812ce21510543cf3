import { expect, test } from 'vitest';
import { catalogueLineSchema } from './catalogue-file.ts';
import { searchLines, searchRequestSchema } from './search.ts';

const lines = Array.from({ length: 10_001 }, (_, index) =>
  catalogueLineSchema.parse({ muId: index + 1, title: 'A', type: 'manhwa', status: 'hiatus' }),
);

function searchPage(page: number) {
  return searchLines(lines, searchRequestSchema.parse({ page, perpage: 100 }), 'http://127.0.0.1');
}

test('serves nothing past the 10,000th hit', () => {
  expect(searchPage(101)).toMatchObject({ total_hits: 10_000, results: [] });
});

test.each(['associated', 'status'])('omits %s from a search record', (field) => {
  expect(searchPage(1).results[0].record).not.toHaveProperty(field);
});
