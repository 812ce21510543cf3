import { expect, onTestFinished, test } from 'vitest';
import { createDevModerator } from '../../dev/moderator.ts';
import { HOUR_MS, insertHiatusSeries, readSeriesRow, setUpStack } from '../hiatus/support.ts';
import { createAdminClient, readFieldValue, signInModerator } from '../support/moderator.ts';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';

const { stack, moderator } = setUpStack({
  settings: { PUBLIC_URL: 'https://localhost', LOG_LEVEL: 'silent' },
});

function listAdminUrls(method) {
  return stack.routeTable
    .filter((route) => route.method === method && /^\/admin(?!\/sign-in)/.test(route.url))
    .map(({ url }) => url.replace(':id', '1').replace(':slug', 'a'.repeat(22)));
}

test('a new database has no moderator', async () => {
  const newStack = await startTestStack();
  onTestFinished(() => newStack.close());

  expect(await newStack.db.selectFrom('moderators').selectAll().execute()).toEqual([]);
});

test('every page redirects a reader to the sign-in page', async () => {
  const reader = await createReader(stack);

  for (const url of listAdminUrls('GET')) {
    expect((await reader.sendRequest('GET', url)).headers.location, url).toBe('/admin/sign-in');
  }
});

test('every form is refused without a session', async () => {
  const visitor = createAdminClient(stack);
  await visitor.getPage('/admin/sign-in');

  for (const url of listAdminUrls('POST')) {
    expect((await visitor.submitForm(url)).statusCode, url).toBe(401);
  }
});

test('every form is refused without a CSRF token', async () => {
  for (const url of ['/admin/sign-in', ...listAdminUrls('POST')]) {
    expect((await moderator.submitForm(url, { _csrf: '' })).statusCode, url).toBe(403);
  }
});

test('a CSRF cookie and token taken from the public sign-in page are refused', async () => {
  const series = await insertHiatusSeries(stack);
  const visitor = createAdminClient(stack);
  const _csrf = readFieldValue((await visitor.getPage('/admin/sign-in')).body, '_csrf');
  const client = await signInModerator(stack, 'csrf');
  client.cookies._csrf = visitor.cookies._csrf;

  await client.submitForm(`/admin/returns/${series.id}/confirm`, { _csrf });

  expect(await readSeriesRow(stack, series)).toMatchObject({ pubStatus: 'hiatus' });
});

test('the session cookie is HttpOnly, Secure and SameSite', async () => {
  const response = await createAdminClient(stack).signIn(await createDevModerator(stack.db));

  expect(response.cookies).toMatchObject([
    { name: 'moderator_session', httpOnly: true, secure: true, sameSite: 'Lax', path: '/admin' },
  ]);
});

test('the database holds neither the password nor the session token', async () => {
  const { password } = await createDevModerator(stack.db);

  const rows = await stack.db.selectFrom(['moderators', 'moderatorSessions']).selectAll().execute();

  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(password);
  expect(JSON.stringify(rows)).not.toContain(moderator.cookies.moderator_session);
});

test.each(['moderator', 'nobody'])(
  'a wrong password for %s gets the same error',
  async (username) => {
    const response = await createAdminClient(stack).signIn({ username, password: 'wrong' });

    expect(response.statusCode).toBe(401);
    expect(response.body).toContain('Wrong username or password.');
  },
);

test('the eleventh sign-in attempt for a username is refused, even if it is right', async () => {
  const credentials = await createDevModerator(stack.db, 'throttled');
  const client = createAdminClient(stack);
  for (let attempt = 1; attempt <= 10; attempt++) {
    await client.signIn({ username: ' Throttled', password: 'wrong' });
  }

  expect((await client.signIn(credentials)).statusCode).toBe(429);
});

test('a copy of the session cookie is useless after signing out', async () => {
  const client = await signInModerator(stack, 'leaver');
  const cookies = { ...client.cookies };

  await client.submitForm('/admin/sign-out');

  expect((await stack.app.inject({ url: '/admin', cookies })).statusCode).toBe(303);
});

test('a session ends after 12 hours', async () => {
  stack.clock.offsetMs = 12 * HOUR_MS;
  onTestFinished(() => {
    stack.clock.offsetMs = 0;
  });

  expect((await moderator.getPage('/admin')).statusCode).toBe(303);
});

test.each([
  '/admin/series/99999999999999999999',
  '/admin/series/404',
  '/admin/series?q=%00%00',
  '/admin/series?q=a&q=b',
  '/admin/log?before=1e99',
])('GET %s is not a server error', async (url) => {
  const response = await moderator.getPage(url);

  expect(response.statusCode).toBeLessThan(500);
  expect(response.headers['content-type']).toContain('text/html');
});
