import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { readFieldValue, signInModerator } from '../support/moderator.ts';
import { createReader, createSecret } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';
import { createRequestArbitrary } from './request-arbitraries.ts';
import { listTestedRoutes, shareNewList } from './support.ts';

const REQUEST_COUNT = 10_000;
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const stack = await startTestStack({ settings: { LOG_LEVEL: 'error' } });
const routes = listTestedRoutes(stack);
afterAll(() => stack.close());

async function authenticateCaller({ url }, reader) {
  if (!url.startsWith('/admin')) return { headers: reader.headers };
  const { cookies, getPage } = await signInModerator(stack);
  const page = await getPage(url === '/admin/sign-in' ? url : '/admin');
  return { cookies, headers: { 'csrf-token': readFieldValue(page.body, '_csrf') } };
}

test.each(routes)('$method $url answers no malformed request with a 5xx', async (route) => {
  const [{ id }] = await insertSeries(stack, [
    { title: 'Crimson Tower', sourcePubStatus: 'hiatus' },
  ]);
  const reader = await createReader(stack);
  const parameters = {
    id,
    listId: 'list',
    slug: await shareNewList(reader, 'list', id),
    name: 'top-rated',
  };
  const validStrings = [
    id,
    'tower',
    'Action',
    'custom-1',
    '2027-01-01',
    'https://example.com',
    'ExpoPushToken[a]',
    createSecret(),
    reader.token,
  ];
  const { cookies, headers } = await authenticateCaller(route, reader);
  const requests = await fc.sample(createRequestArbitrary(route, parameters, validStrings), {
    seed: SEED,
    numRuns: Math.ceil(REQUEST_COUNT / routes.length),
  });

  const failures = [];
  for (const request of requests) {
    const { statusCode } = await stack.app.inject({
      ...request,
      cookies,
      headers: { ...request.headers, ...headers },
    });
    if (statusCode >= 500)
      failures.push(`${request.url.slice(0, 200)} ${request.body?.slice(0, 200)}`);
  }

  expect(failures).toEqual([]);
});
