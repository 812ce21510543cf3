import { MAX_QUERY_LENGTH } from '@tracker/core/api/search';
import { indexSeriesNames } from '@tracker/server/search/index-names';
import { searchCatalogue } from '@tracker/server/search/search-catalogue';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

let stack, reader;

beforeAll(async () => {
  stack = await startTestStack();
  reader = await createReader(stack);
});
afterAll(() => stack.close());

function requestSearch(q: string) {
  return reader.sendRequest('GET', `/v1/search?${new URLSearchParams({ q })}`);
}

test('returns the series, the matched name and its ranges', async () => {
  const [series] = await insertSeries(stack, [{ title: 'Ascent', aliases: ['The Tower Climber'] }]);

  expect((await requestSearch('tower climb')).json()).toEqual({
    results: [{ series, matched: 'The Tower Climber', ranges: [[4, 15]] }],
  });
});

test('never returns a hidden series', async () => {
  await insertSeries(stack, [{ title: 'Withdrawn Saga', hidden: true }]);

  expect((await requestSearch('withdrawn saga')).json().results).toEqual([]);
});

test('includes hidden series in a search for moderators', async () => {
  await insertSeries(stack, [{ title: 'Concealed Epic', hidden: true }]);

  const matches = await searchCatalogue(stack.context, 'concealed', { includeHidden: true });

  expect(matches).toMatchObject([{ series: { title: 'Concealed Epic', hidden: true } }]);
});

test('replaces the names of a series that is indexed again', async () => {
  const [{ sourceId }] = await insertSeries(stack, [{ title: 'Draft', aliases: ['Brouillon'] }]);

  await indexSeriesNames(stack.db, [{ id: sourceId, title: 'Final Cut', aliases: [] }]);

  expect((await requestSearch('final cut')).json().results).toHaveLength(1);
  expect((await requestSearch('draft')).json().results).toEqual([]);
  expect((await requestSearch('brouillon')).json().results).toEqual([]);
});

test('indexes a series that has a name without letters', async () => {
  await insertSeries(stack, [{ title: '?!', aliases: ['Interrobang'] }]);

  expect((await requestSearch('interrobang')).json().results).toHaveLength(1);
});

test.each(['a', 'a ', '탑', 'ﷺ', '𐐀'])('accepts the longest query made of %j', async (unit) => {
  const response = await requestSearch(unit.repeat(MAX_QUERY_LENGTH / unit.length));

  expect(response.statusCode).toBe(200);
});

test('refuses a query that is too long', async () => {
  expect((await requestSearch('a'.repeat(MAX_QUERY_LENGTH + 1))).statusCode).toBe(400);
});

test('refuses a revoked credential', async () => {
  const { userId, sendRequest } = await createReader(stack);
  await stack.db
    .updateTable('credentials')
    .set({ revokedAt: new Date() })
    .where('userId', '=', userId)
    .execute();

  expect((await sendRequest('GET', '/v1/search?q=tower')).statusCode).toBe(401);
});

test('refuses a request without a query', async () => {
  expect((await reader.sendRequest('GET', '/v1/search')).statusCode).toBe(400);
});
