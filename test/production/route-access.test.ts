import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInModerator } from '../support/moderator.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';
import { fillPathParameters, listTestedRoutes, shareNewList } from './support.ts';

const PUBLIC_URL_PATTERN =
  /^\/(health|v1\/sessions|covers\/:id|terms|privacy|admin\/sign-in|assets\/.+|l\/.+)$/;

const stack = await startTestStack();
const listRoutes = (access) => listTestedRoutes(stack).filter((route) => route.access === access);

let callers;
beforeAll(async () => {
  const [reader, revoked, deleted] = await Promise.all([1, 2, 3].map(() => createReader(stack)));
  await stack.db
    .updateTable('credentials')
    .set({ revokedAt: new Date() })
    .where('userId', '=', revoked.userId)
    .execute();
  await deleted.sendRequest('DELETE', '/v1/account');
  callers = { anonymous: {}, reader, revoked, deleted, moderator: await signInModerator(stack) };
});
afterAll(() => stack.close());

function callRoute({ method, url }, { headers, cookies }, { body = {}, parameters = {} } = {}) {
  return stack.app.inject({
    method,
    url: fillPathParameters(url, (name) => parameters[name] ?? '1'),
    // Search checks the credential in its handler, which an invalid query does not reach.
    query: { q: 'tower' },
    headers,
    cookies,
    body,
  });
}

async function readUserRows(userId) {
  const tables = await stack.db.introspection.getTables();
  const userTables = tables.filter(({ columns }) => columns.some(({ name }) => name === 'user_id'));
  return Promise.all(
    userTables.map(({ name }) =>
      stack.db.selectFrom(name).selectAll().where('userId', '=', userId).execute(),
    ),
  );
}

test('only the expected routes are public', () => {
  expect(listRoutes('public').filter(({ url }) => !PUBLIC_URL_PATTERN.test(url))).toEqual([]);
});

test.each(listRoutes('reader'))('$method $url needs an active reader', async (route) => {
  for (const name of ['anonymous', 'revoked', 'deleted', 'moderator']) {
    expect((await callRoute(route, callers[name])).statusCode, name).toBe(401);
  }
});

test.each(listRoutes('moderator'))('$method $url needs a moderator', async (route) => {
  const expected = route.method === 'GET' ? [303, '/admin/sign-in'] : [401, undefined];
  for (const name of ['anonymous', 'reader']) {
    const { statusCode, headers } = await callRoute(route, callers[name]);
    expect([statusCode, headers.location], name).toEqual(expected);
  }
});

test.each(listRoutes('signed'))('$method $url needs a signature of Apple', async (route) => {
  const { token } = callers.reader;

  const response = await callRoute(route, callers.reader, {
    body: { payload: token, signedPayload: token },
  });

  expect(response.statusCode).toBeOneOf([400, 401, 403, 422]);
});

test('no reader route reads or changes the rows of another user', async () => {
  const [series] = await insertSeries(stack, [{ title: 'Paused', sourcePubStatus: 'hiatus' }]);
  const owner = await createReader(stack);
  const slug = await shareNewList(owner, 'private-list', series.id);
  await owner.sendRequest('POST', `/v1/series/${series.id}/hiatus-report`, {
    evidenceUrl: 'https://example.com/private-evidence',
  });
  await owner.sendRequest('POST', '/v1/account/recovery-code');
  const rowsBefore = await readUserRows(owner.userId);

  for (const route of listRoutes('reader')) {
    const response = await callRoute(route, await createReader(stack), {
      parameters: { id: series.id, listId: 'private-list' },
      body: { userId: owner.userId },
    });
    expect(response.body).not.toMatch(
      new RegExp(`${owner.userId}|${slug}|Favourites|private-evidence`),
    );
  }

  expect(await readUserRows(owner.userId)).toEqual(rowsBefore);
});
