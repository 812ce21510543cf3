import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { getChapter } from '@tracker/core/library/selectors';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/stack/ports.ts';
import { dropDatabase, replaceDatabaseName, runSql } from '../../dev/stack/postgres.ts';
import { openTestPhone } from '../support/phone.ts';
import { startProductionServer } from '../support/production-server.ts';
import { createReader, createSecret } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import { ROOT_DIRECTORY } from '../support/web-build.ts';

const ALLOWED_ORIGIN = 'https://app.example.com';

let stack;
let server;
beforeAll(async () => {
  stack = await startTestStack();
  server = await startProductionServer(stack, { settings: { CORS_ORIGINS: ALLOWED_ORIGIN } });
});
afterAll(async () => {
  await server.stop();
  await stack.close();
});

function runToFailure(script, env) {
  const { status, stderr } = spawnSync(process.execPath, [script], {
    cwd: ROOT_DIRECTORY,
    env,
    encoding: 'utf8',
    timeout: 50_000,
  });
  expect(status).toBe(1);
  return stderr.trim();
}

test('the server names each missing setting', () => {
  const message = runToFailure('server/src/main.ts', {});

  expect(message.match(/\w+(?=: Missing)/g)).toEqual([
    'DATABASE_URL',
    'SESSION_SIGNING_KEY',
    'PUBLIC_URL',
    'JOURNAL_DIRECTORY',
  ]);
});

test.each(['short-key', '0123456789abcdef'.repeat(4)])(
  'the server refuses the weak signing key %s without printing it',
  (key) => {
    const message = runToFailure('server/src/main.ts', { SESSION_SIGNING_KEY: key });

    expect(message).toContain('SESSION_SIGNING_KEY: Expected 32 random bytes');
    expect(message).not.toContain(key);
  },
);

function runServerToFailure(settings) {
  const { DATABASE_URL, SESSION_SIGNING_KEY, PUBLIC_URL, JOURNAL_DIRECTORY } = stack.settings;
  const requiredSettings = { DATABASE_URL, SESSION_SIGNING_KEY, PUBLIC_URL, JOURNAL_DIRECTORY };
  return runToFailure('server/src/main.ts', {
    ...requiredSettings,
    ...stack.standIns.mangaUpdates.settings,
    ...stack.standIns.expoPush.settings,
    PORT: '0',
    ...settings,
  });
}

test.each([
  [{ PUBLIC_URL: 'https://localhost' }, 'TRUSTED_PROXIES: Missing'],
  [{ TRUSTED_PROXIES: 'nginx' }, 'Expected an IP address'],
  [{ JOURNAL_DIRECTORY: 'package.json' }, 'JOURNAL_DIRECTORY: Expected a writable directory'],
])('the server refuses the setting %j', (settings, expectedMessage) => {
  expect(runServerToFailure(settings)).toContain(expectedMessage);
});

test('the server explains a missing database in one line', () => {
  const DATABASE_URL = replaceDatabaseName(stack.databaseUrl, 'tracker_missing');

  expect(runServerToFailure({ DATABASE_URL })).toMatch(/^PostgreSQL at .*tracker_missing.*$/);
});

test('the server refuses a database whose encoding is not UTF8', async () => {
  const name = `tracker_test_latin1_${process.pid}`;
  const DATABASE_URL = replaceDatabaseName(stack.databaseUrl, name);
  await runSql(
    stack.databaseUrl,
    `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
  );
  onTestFinished(() => dropDatabase(DATABASE_URL));

  expect(runServerToFailure({ DATABASE_URL })).toContain('encoding LATIN1; expected UTF8');
});

test('npm run dev explains a port that is in use in one line', () => {
  const message = runToFailure('dev/start.ts', { PORT: String(server.port) });

  expect(message).toBe(
    `Port ${server.port} is in use. Stop what uses it, or run: PORT=${server.port + 1} npm run dev`,
  );
});

test('npm run dev explains a missing PostgreSQL in two lines', async () => {
  const [PORT, APP_PORT, STAND_IN_PORT, closedPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );

  const message = runToFailure('dev/start.ts', {
    PORT,
    APP_PORT,
    STAND_IN_PORT,
    DATABASE_URL: `postgres://user@127.0.0.1:${closedPort}/name`,
  });

  expect(message.split('\n')).toEqual([
    expect.stringContaining('Start PostgreSQL 15 or later'),
    expect.stringContaining('DATABASE_URL='),
  ]);
});

test('SIGTERM shuts the server down cleanly', async () => {
  expect(await (await startProductionServer(stack)).stop('SIGTERM')).toBe(0);
});

test('an open connection does not prevent a clean shutdown', async () => {
  const { port, stop } = await startProductionServer(stack);
  const socket = connect(port, '127.0.0.1');
  socket.write(
    'POST /v1/sessions HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n',
  );
  await once(socket, 'data');

  expect(await stop('SIGTERM')).toBe(0);
});

test('a token of one process is accepted by another', async () => {
  const { headers } = await createReader(stack);

  const response = await fetch(`${server.serverUrl}/v1/sync`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: '{}',
  });

  expect(response.status).toBe(200);
});

test('phones that sync concurrently through two processes agree', async () => {
  const secret = createSecret();
  const phones = [await openTestPhone(stack, { secret }), await openTestPhone(server, { secret })];

  await Promise.all(
    phones.map(async ({ library, sync }, index) => {
      for (let tap = 0; tap < 30; tap++) {
        await library.runAction(incrementChapter(String(index + 1)));
        await sync.syncNow();
      }
    }),
  );

  for (const { library, sync } of phones) {
    await sync.syncNow();
    expect(['1', '2'].map((id) => getChapter(library.getState(), id))).toEqual([30, 30]);
  }
});

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['https://other.example.com', null],
])('CORS answers origin %s with %s', async (origin, expected) => {
  const { headers } = await fetch(`${server.serverUrl}/health`, { headers: { origin } });

  expect(headers.get('access-control-allow-origin')).toBe(expected);
});

test('responses carry security headers', async () => {
  const { headers } = await fetch(`${server.serverUrl}/health`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('a body over the limit is refused', async () => {
  const reader = await createReader(stack);

  expect(
    (await reader.sendRequest('POST', '/v1/sync', { padding: 'x'.repeat(3_000_000) })).statusCode,
  ).toBe(413);
});

test('the OpenAPI document describes requests from their schemas', async () => {
  const { paths } = await (await fetch(`${server.serverUrl}/openapi.json`)).json();

  expect(
    paths['/v1/sessions'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['secret']);
  expect(paths['/v1/sync'].post.security).toEqual([{ session: [] }]);
});
