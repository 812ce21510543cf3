import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

const SEEDS = [
  { title: 'Popular', sourceFollowers: 900, sourceRating: 7, genres: ['Action'] },
  {
    title: 'Acclaimed',
    sourceFollowers: 200,
    sourceRating: 9,
    genres: ['Drama'],
    sourcePubStatus: 'finished',
  },
  {
    title: 'Classic',
    sourceFollowers: 500,
    sourceRating: 8,
    genres: ['Action', 'Drama'],
    sourcePubStatus: 'finished',
  },
  { title: 'Unrated', sourceFollowers: 0, sourceRating: null, genres: ['Drama'] },
  {
    title: 'Hidden',
    sourceFollowers: 999,
    sourceRating: 10,
    genres: ['Horror'],
    sourcePubStatus: 'finished',
    hidden: true,
  },
];

let stack, reader;

beforeAll(async () => {
  stack = await startTestStack();
  reader = await createReader(stack);
});
afterAll(() => stack.close());
beforeEach(async () => {
  await stack.db.deleteFrom('series').execute();
});

async function requestJson(path: string) {
  return (await reader.sendRequest('GET', path)).json();
}

test.each([
  ['most-followed', ['Popular', 'Classic', 'Acclaimed', 'Unrated']],
  ['top-rated', ['Acclaimed', 'Classic', 'Popular']],
  ['finished', ['Classic', 'Acclaimed']],
  ['top-rated?genre=Action', ['Classic', 'Popular']],
  ['most-followed?genre=%25', []],
])('ranks %s by the figures of the source on day one', async (path, expectedTitles) => {
  await insertSeries(stack, SEEDS);

  const { results, next } = await requestJson(`/v1/rankings/${path}`);

  expect(results.map(({ titles }) => titles[0])).toEqual(expectedTitles);
  expect(next).toBeNull();
});

test.each(['most-followed', 'top-rated', 'finished'])(
  'pages through ties in %s without a gap or a repeat',
  async (name) => {
    const seeds = Array.from({ length: 90 }, (_, index) => ({
      title: `Series ${index}`,
      sourceFollowers: index % 4,
      sourceRating: 7.1 + (index % 7) / 3,
      sourcePubStatus: 'finished',
    }));
    const seriesList = await insertSeries(stack, seeds);

    const pages = [await requestJson(`/v1/rankings/${name}`)];
    while (pages.at(-1).next) {
      pages.push(await requestJson(`/v1/rankings/${name}?cursor=${pages.at(-1).next}`));
    }

    const ids = pages.flatMap(({ results }) => results.map(({ id }) => id));
    expect(pages).toHaveLength(3);
    expect(ids.toSorted()).toEqual(seriesList.map(({ id }) => id));
  },
);

test.each([
  'newest',
  'top-rated?cursor=abc',
  'top-rated?cursor=1e99_1_1',
  'top-rated?cursor=1_1_1.5',
  'top-rated?genre=%00',
])('refuses /v1/rankings/%s', async (path) => {
  expect((await reader.sendRequest('GET', `/v1/rankings/${path}`)).statusCode).toBe(400);
});

test('lists the genres of visible series, most frequent first', async () => {
  await insertSeries(stack, SEEDS);

  expect(await requestJson('/v1/genres')).toEqual({ genres: ['Drama', 'Action'] });
});
