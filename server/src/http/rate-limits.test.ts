import { createServer } from '@tracker/server/create-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReader } from '../../../test/support/reader.ts';
import { startTestStack } from '../../../test/support/stack.ts';

const SESSION_LIMIT = 120;
const USER_LIMIT = 1_000;
const PROXY_ADDRESS = '127.0.0.9';

let stack;
let secondServer;
beforeAll(async () => {
  stack = await startTestStack({ settings: { RATE_LIMITS: 'on', TRUSTED_PROXIES: PROXY_ADDRESS } });
  secondServer = await createServer(stack.context.config, stack.context.services);
});
afterAll(async () => {
  await secondServer.app.close();
  await stack.close();
});

/** The addresses are request metadata only: `inject` opens no socket. */
function requestSession(remoteAddress, forwardedFor, { app } = stack) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return app.inject({ method: 'POST', url: '/v1/sessions', body: {}, remoteAddress, headers });
}

async function countAllowed(requestCount, sendRequest) {
  let allowedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    if ((await sendRequest(index)).statusCode !== 429) allowedCount += 1;
  }
  return allowedCount;
}

test('two servers on one database share a route limit', async () => {
  const servers = [stack, secondServer];

  expect(
    await countAllowed(130, (index) => requestSession('127.0.1.1', undefined, servers[index % 2])),
  ).toBe(SESSION_LIMIT);
});

test('a refusal says when to retry', async () => {
  await countAllowed(SESSION_LIMIT, () => requestSession('127.0.1.2'));

  const response = await requestSession('127.0.1.2');

  expect(response.json().error.code).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('clients behind the trusted proxy have separate limits', async () => {
  expect(
    await countAllowed(130, (index) => requestSession(PROXY_ADDRESS, `127.0.2.${index}`)),
  ).toBe(130);
});

test('an address that a client adds before the proxy is ignored', async () => {
  expect(
    await countAllowed(130, (index) =>
      requestSession(PROXY_ADDRESS, `127.0.3.${index}, 127.0.1.3`),
    ),
  ).toBe(SESSION_LIMIT);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  expect(await countAllowed(130, (index) => requestSession('127.0.1.4', `127.0.4.${index}`))).toBe(
    SESSION_LIMIT,
  );
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  expect(
    await countAllowed(130, (index) => requestSession(PROXY_ADDRESS, `2001:db8::${index + 1}`)),
  ).toBe(SESSION_LIMIT);
});

test('two servers share the general limit of a user, to within one batch each', async () => {
  const { headers } = await createReader(stack);
  const servers = [stack, secondServer];

  const allowedCount = await countAllowed(1_300, (index) =>
    servers[index % 2].app.inject({ method: 'POST', url: '/v1/sync', headers }),
  );

  expect(allowedCount).toBeGreaterThanOrEqual(USER_LIMIT);
  expect(allowedCount).toBeLessThanOrEqual(USER_LIMIT + 100);
});
