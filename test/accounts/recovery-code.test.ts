import { splitRecoveryCode } from '@tracker/core/account/recovery-code';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import { listTablesContaining, MINUTE_MS, readAccountStatus } from './support.ts';

const UNKNOWN_CODE = 'A'.repeat(24);

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterEach(() => {
  stack.clock.offsetMs = 0;
});
afterAll(() => stack.close());

async function createCode(reader) {
  return (await reader.sendRequest('POST', '/v1/account/recovery-code')).json().code;
}

function submitCode(reader, code) {
  return reader.sendRequest('POST', '/v1/account/recover', { code });
}

async function requestTicket(reader, owner) {
  return (await submitCode(reader, await createCode(owner))).json().ticket;
}

async function submitTicket(reader, ticket) {
  const body = { ticket, choice: 'merge' };
  return (await reader.sendRequest('POST', '/v1/account/merge', body)).json();
}

function createReaders(count, server = stack) {
  return Promise.all(Array.from({ length: count }, () => createReader(server)));
}

test('an account has no code until it asks for one', async () => {
  const reader = await createReader(stack);
  expect(await readAccountStatus(reader)).toMatchObject({ recoveryCodeCreatedAt: null });

  await createCode(reader);

  expect((await readAccountStatus(reader)).recoveryCodeCreatedAt).toEqual(expect.any(Number));
});

test('a code is accepted in lower case, with spaces and dashes', async () => {
  const [owner, reader] = await createReaders(2);
  const groups = splitRecoveryCode(await createCode(owner));

  const response = await submitCode(reader, ` ${groups.join(' - ').toLowerCase()}\n`);

  expect(response.json().outcome).toBe('other_account');
});

test('a code is stored only as a hash', async () => {
  const code = await createCode(await createReader(stack));

  expect(await listTablesContaining(stack, [code])).toEqual([]);
});

test('a replaced code is refused and its replacement works', async () => {
  const [owner, reader] = await createReaders(2);
  const oldCode = await createCode(owner);
  const newCode = await createCode(owner);

  expect((await submitCode(reader, oldCode)).statusCode).toBe(403);
  expect((await submitCode(reader, newCode)).statusCode).toBe(200);
});

test('the code of an absorbed account opens the surviving one', async () => {
  const [owner, reader] = await createReaders(2);
  const code = await createCode(reader);
  await submitTicket(reader, await requestTicket(reader, owner));

  expect((await submitCode(owner, code)).json().outcome).toBe('same_account');
});

test('two accounts that sign in to each other at once end as one', async () => {
  const [first, second] = await createReaders(2);
  const tickets = [await requestTicket(first, second), await requestTicket(second, first)];

  await Promise.all([submitTicket(first, tickets[0]), submitTicket(second, tickets[1])]);

  const { userId } = await createReader(stack, first.secret);
  expect([first.userId, second.userId]).toContain(userId);
  expect(await createReader(stack, second.secret)).toMatchObject({ userId });
});

describe('a ticket is refused', () => {
  const REFUSAL = { error: { code: 'invalid_ticket' } };

  test('from another device', async () => {
    const [owner, reader, otherReader] = await createReaders(3);
    const ticket = await requestTicket(reader, owner);

    expect(await submitTicket(otherReader, ticket)).toMatchObject(REFUSAL);
  });

  test('after its code is replaced', async () => {
    const [owner, reader] = await createReaders(2);
    const ticket = await requestTicket(reader, owner);
    await createCode(owner);

    expect(await submitTicket(reader, ticket)).toMatchObject(REFUSAL);
  });

  test('after 30 minutes', async () => {
    const [owner, reader] = await createReaders(2);
    const ticket = await requestTicket(reader, owner);
    stack.clock.offsetMs = 31 * MINUTE_MS;

    expect(await submitTicket(reader, ticket)).toMatchObject(REFUSAL);
  });

  test('when it is a session token', async () => {
    const [owner, reader] = await createReaders(2);

    expect(await submitTicket(reader, owner.token)).toMatchObject(REFUSAL);
  });
});

test.each([
  { caller: 'one account', readerCount: 1, allowedCount: 10 },
  { caller: 'one address', readerCount: 5, allowedCount: 30 },
])('$caller may try $allowedCount codes', async ({ readerCount, allowedCount }) => {
  const limitedStack = await startTestStack({ settings: { RATE_LIMITS: 'on' } });
  onTestFinished(() => limitedStack.close());
  const readers = await createReaders(readerCount, limitedStack);

  const statusCodes = [];
  for (let index = 0; index <= allowedCount; index++) {
    statusCodes.push((await submitCode(readers[index % readerCount], UNKNOWN_CODE)).statusCode);
  }

  expect(statusCodes).toEqual([...Array(allowedCount).fill(403), 429]);
});
