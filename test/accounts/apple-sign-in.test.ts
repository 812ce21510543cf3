import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import {
  authorizeReader,
  listTablesContaining,
  MINUTE_MS,
  readAccountStatus,
  requestNonce,
} from './support.ts';

let stack;
let provider;
beforeAll(async () => {
  stack = await startTestStack();
  provider = stack.standIns.appleSignIn.provider;
});
afterEach(() => {
  stack.clock.offsetMs = 0;
});
afterAll(() => stack.close());

async function submitCredential(reader, credential) {
  const response = await reader.sendRequest('POST', '/v1/account/apple', credential);
  return { statusCode: response.statusCode, ...response.json() };
}

const REFUSAL = { statusCode: 403, error: { code: 'invalid_apple_token' } };

test('a new Apple ID is linked to the caller', async () => {
  const reader = await createReader(stack);

  const response = await submitCredential(reader, await authorizeReader(stack, reader));

  expect(response).toMatchObject({ outcome: 'same_account' });
  expect(await readAccountStatus(reader)).toMatchObject({ isAppleLinked: true });
});

test('two accounts that link one Apple ID at once give it a single owner', async () => {
  const subject = randomUUID();
  const readers = [await createReader(stack), await createReader(stack)];

  const responses = await Promise.all(
    readers.map(async (reader) =>
      submitCredential(reader, await authorizeReader(stack, reader, subject)),
    ),
  );

  expect(responses.map(({ outcome }) => outcome).sort()).toEqual(['other_account', 'same_account']);
});

test('neither the Apple ID nor its refresh token is stored in the clear', async () => {
  const subject = randomUUID();
  const reader = await createReader(stack);
  await submitCredential(reader, await authorizeReader(stack, reader, subject));

  const refreshTokens = provider.listRefreshTokens(subject);

  expect(refreshTokens).toHaveLength(1);
  expect(await listTablesContaining(stack, [subject, ...refreshTokens])).toEqual([]);
});

describe('an identity token is refused', () => {
  const changeClaims = (changes) => (token) =>
    provider.signToken({ ...decodeJwt(token), ...changes });
  const signAgain = (token, header, key) =>
    new SignJWT(decodeJwt(token))
      .setProtectedHeader({ ...decodeProtectedHeader(token), ...header })
      .sign(key);
  const otherKey = generateKeyPair('RS256').then(({ privateKey }) => privateKey);

  test.each([
    ['signed by another key', async (token) => signAgain(token, {}, await otherKey)],
    ['with an unknown kid', async (token) => signAgain(token, { kid: 'other' }, await otherKey)],
    ['signed with HS256', (token) => signAgain(token, { alg: 'HS256' }, Buffer.alloc(32))],
    ['with no signature', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['that is not a JWT', () => 'not\u0000a token'],
    ['that has expired', changeClaims({ exp: Math.floor(Date.now() / 1000) - 1 })],
    ['with no expiry', changeClaims({ exp: undefined })],
    ['for another audience', changeClaims({ aud: 'com.example.other' })],
    ['from another issuer', changeClaims({ iss: 'https://example.com' })],
    ['with no nonce', changeClaims({ nonce: undefined })],
    ['with a nonce that was never issued', changeClaims({ nonce: 'invented' })],
  ])('%s', async (_, alterToken) => {
    const reader = await createReader(stack);
    const credential = await authorizeReader(stack, reader);
    const identityToken = await alterToken(credential.identityToken);

    const response = await submitCredential(reader, { ...credential, identityToken });

    expect(response).toMatchObject(REFUSAL);
    expect(await readAccountStatus(reader)).toMatchObject({ isAppleLinked: false });
  });

  test('when it is replayed with a fresh authorization code', async () => {
    const subject = randomUUID();
    const reader = await createReader(stack);
    const credential = await authorizeReader(stack, reader, subject);
    await submitCredential(reader, credential);
    const { authorizationCode } = await provider.authorizeApp(subject, 'unused');

    const response = await submitCredential(reader, { ...credential, authorizationCode });

    expect(response).toMatchObject(REFUSAL);
  });

  test('when its nonce belongs to another session', async () => {
    const credential = await authorizeReader(stack, await createReader(stack));

    expect(await submitCredential(await createReader(stack), credential)).toMatchObject(REFUSAL);
  });

  test('when its nonce is over ten minutes old', async () => {
    const reader = await createReader(stack);
    const nonce = await requestNonce(reader);
    stack.clock.offsetMs = 11 * MINUTE_MS;

    const credential = await provider.authorizeApp(randomUUID(), nonce);

    expect(await submitCredential(reader, credential)).toMatchObject(REFUSAL);
  });
});

describe('an authorization code is refused', () => {
  test('when it belongs to another Apple ID', async () => {
    const reader = await createReader(stack);
    const { authorizationCode } = await authorizeReader(stack, reader);
    const { identityToken } = await authorizeReader(stack, reader);

    const response = await submitCredential(reader, { identityToken, authorizationCode });

    expect(response).toMatchObject(REFUSAL);
  });

  test('when it is over five minutes old', async () => {
    const reader = await createReader(stack);
    const credential = await authorizeReader(stack, reader);
    stack.clock.offsetMs = 6 * MINUTE_MS;

    expect(await submitCredential(reader, credential)).toMatchObject(REFUSAL);
  });
});

test('an Apple outage is reported as such, not as a refused token', async () => {
  // A new server has not cached Apple's keys.
  const newStack = await startTestStack({ settings: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => newStack.close());
  const reader = await createReader(newStack);
  const credential = await authorizeReader(newStack, reader);
  newStack.standIns.appleSignIn.state.isUnavailable = true;

  expect(await submitCredential(reader, credential)).toMatchObject({
    statusCode: 503,
    error: { code: 'apple_unavailable' },
  });
});

test('a server without Apple settings starts and says that the feature is off', async () => {
  const settings = Object.fromEntries(Object.keys(provider.settings).map((name) => [name, '']));
  const newStack = await startTestStack({ settings: { ...settings, LOG_LEVEL: 'silent' } });
  onTestFinished(() => newStack.close());
  const reader = await createReader(newStack);

  const response = await reader.sendRequest('POST', '/v1/account/apple/nonce');

  expect(response.json().error.code).toBe('apple_sign_in_disabled');
  expect(await readAccountStatus(reader)).toMatchObject({ isAppleSignInEnabled: false });
});
