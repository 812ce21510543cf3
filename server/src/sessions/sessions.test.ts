import { SignJWT } from 'jose';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createReader, createSecret } from '../../../test/support/reader.ts';
import { startTestStack } from '../../../test/support/stack.ts';

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

async function getSyncStatusCode(token) {
  const headers = { authorization: `Bearer ${token}` };
  return (await stack.app.inject({ method: 'POST', url: '/v1/sync', body: {}, headers }))
    .statusCode;
}

function signWithKey(token, key, overrides = {}) {
  const claims = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  return new SignJWT({ ...claims, ...overrides })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(key));
}

test('concurrent first requests with one secret open one account', async () => {
  const secret = createSecret();

  const readers = await Promise.all(Array.from({ length: 12 }, () => createReader(stack, secret)));

  expect(new Set(readers.map(({ userId }) => userId))).toEqual(new Set([expect.any(String)]));
});

test('the secret is stored only as a hash', async () => {
  const { secret } = await createReader(stack);

  expect(
    JSON.stringify(await stack.db.selectFrom('credentials').selectAll().execute()),
  ).not.toContain(secret);
});

test('a token signed with another key is refused', async () => {
  const { token } = await createReader(stack);

  expect(
    await getSyncStatusCode(await signWithKey(token, stack.settings.SESSION_SIGNING_KEY)),
  ).toBe(200);
  expect(await getSyncStatusCode(await signWithKey(token, createSecret()))).toBe(401);
});

test('a token for another audience is refused', async () => {
  const { token } = await createReader(stack);

  expect(
    await getSyncStatusCode(
      await signWithKey(token, stack.settings.SESSION_SIGNING_KEY, { aud: 'other' }),
    ),
  ).toBe(401);
});

test('an expired token is refused', async () => {
  const { token } = await createReader(stack);
  expect(await getSyncStatusCode(token)).toBe(200);
  stack.clock.offsetMs = 2 * 3_600_000;
  onTestFinished(() => void (stack.clock.offsetMs = 0));

  expect(await getSyncStatusCode(token)).toBe(401);
});
