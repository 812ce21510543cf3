import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@tracker/app/src/features/account/account-requests.ts';
import {
  signInWithApple,
  signInWithRecoveryCode,
  uploadLibrary,
} from '@tracker/app/src/features/account/sign-in.ts';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openTestPhone } from '../support/phone.ts';
import { startTestStack } from '../support/stack.ts';
import {
  createLossyFetch,
  describeLibrary,
  getUserId,
  listSeriesIds,
  MINUTE_MS,
  openPhoneWith,
  openRevokedPhone,
  openSecondPhone,
  signInPhone,
} from './support.ts';

const ENTRIES = [
  { seriesId: '1', chapter: 12, rating: 4 },
  { seriesId: '2', chapter: 40 },
];

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

async function countUsers() {
  return (await stack.db.selectFrom('users').select('id').execute()).length;
}

async function readServerLibrary(phone) {
  return describeLibrary(await openSecondPhone(stack, phone));
}

test('no request is made until the secret is stored', async () => {
  const secretStore = {
    readSecret: async () => null,
    writeSecret: () => Promise.reject(new Error('Keychain is full')),
  };
  const phone = await openTestPhone(stack, { secretStore, fetch: vi.fn() });

  await expect(phone.sync.syncNow()).rejects.toThrow('Keychain is full');
  expect(phone.services.fetch).not.toHaveBeenCalled();
});

test('a keychain read that throws creates no secret and no account', async () => {
  const secretStore = {
    readSecret: () => Promise.reject(new Error('Keychain is locked')),
    writeSecret: vi.fn(),
  };
  const phone = await openTestPhone(stack, { secretStore, fetch: vi.fn() });

  await expect(phone.sync.syncNow()).rejects.toThrow('Keychain is locked');
  expect(secretStore.writeSecret).not.toHaveBeenCalled();
  expect(phone.services.fetch).not.toHaveBeenCalled();
});

test('a lost response to the first request leaves one account', async () => {
  const previousCount = await countUsers();
  const phone = await openTestPhone(stack, { fetch: createLossyFetch('/v1/sessions') });

  await expect(phone.sync.syncNow()).rejects.toThrow('received no response');
  await phone.sync.syncNow();

  expect(await countUsers()).toBe(previousCount + 1);
});

test('concurrent first requests share one session', async () => {
  const phone = await openTestPhone(stack, { fetch: vi.fn(fetch) });

  await Promise.all([phone.session.getSession(), phone.session.getSession()]);

  expect(phone.services.fetch).toHaveBeenCalledTimes(1);
});

test.each([
  ['a timeout', () => Promise.reject(new DOMException('Aborted', 'AbortError'))],
  ['a 500', async () => new Response('', { status: 500 })],
  ["a proxy's 403", async () => new Response('Forbidden', { status: 403 })],
  ["a proxy's 410", async () => new Response('Gone', { status: 410 })],
])('%s during a session renewal keeps the account and the library', async (_, failRequest) => {
  const phone = await openPhoneWith(stack, ENTRIES, { fetch: vi.fn(fetch) });
  const expected = { userId: getUserId(phone), userCount: await countUsers() };
  stack.clock.offsetMs += 61 * MINUTE_MS;
  phone.services.fetch.mockImplementationOnce(fetch).mockImplementationOnce(failRequest);

  await expect(phone.sync.syncNow()).rejects.toThrow('/v1/sessions');
  expect(listSeriesIds(phone)).toEqual(['1', '2']);

  await phone.sync.syncNow();
  expect({ userId: getUserId(phone), userCount: await countUsers() }).toEqual(expected);
});

test('a reinstall that kept the secret of a deleted account keeps what was logged since', async () => {
  const otherPhone = await openPhoneWith(stack, ENTRIES);
  const secret = await otherPhone.services.secretStore.readSecret();
  await deleteAccount(otherPhone);
  const phone = await openTestPhone(stack, { secret });
  await phone.library.runAction(incrementChapter('3'));

  await expect(phone.sync.syncNow()).rejects.toMatchObject({ status: 410 });
  await phone.sync.syncNow();

  expect(listSeriesIds(await openSecondPhone(stack, phone))).toEqual(['3']);
});

test('a reinstall that kept the secret pulls the library', async () => {
  const phone = await openPhoneWith(stack, ENTRIES);

  expect(listSeriesIds(await openSecondPhone(stack, phone))).toEqual(['1', '2']);
});

describe('the whole library reaches a new account', () => {
  test('when the server has lost the account', async () => {
    const phone = await openPhoneWith(stack, ENTRIES);
    const expected = describeLibrary(phone);
    await stack.db.deleteFrom('credentials').where('userId', '=', getUserId(phone)).execute();
    await stack.db.deleteFrom('users').where('id', '=', getUserId(phone)).execute();

    await phone.sync.syncNow();

    expect(await readServerLibrary(phone)).toEqual(expected);
  });

  test('when a phone backup restores the database without the secret', async () => {
    const oldPhone = await openPhoneWith(stack, ENTRIES);

    const phone = await openPhoneWith(stack, [], { openDatabase: oldPhone.services.openDatabase });

    expect(getUserId(phone)).not.toBe(getUserId(oldPhone));
    expect(await readServerLibrary(phone)).toEqual(describeLibrary(oldPhone));
  });

  test.each([
    ['starts a new account', uploadLibrary],
    ['links an unused Apple ID', (phone) => signInPhone(stack, phone, randomUUID())],
  ])('when a revoked phone %s', async (_, moveToNewAccount) => {
    const owner = await openPhoneWith(stack, ENTRIES);
    const phone = await openRevokedPhone(stack, owner);
    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'secret_revoked' });
    await phone.library.runAction(incrementChapter('1'));
    const expected = describeLibrary(phone);

    await moveToNewAccount(phone);

    expect(getUserId(phone)).not.toBe(getUserId(owner));
    expect(await readServerLibrary(phone)).toEqual(expected);
  });
});

describe('a revoked phone stays as it was', () => {
  test('after a wrong recovery code', async () => {
    const phone = await openRevokedPhone(stack, await openPhoneWith(stack, ENTRIES));

    await expect(signInWithRecoveryCode(phone, 'A'.repeat(24))).rejects.toMatchObject({
      code: 'invalid_recovery_code',
    });

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'secret_revoked' });
  });

  test('after a cancelled Apple sign-in', async () => {
    const phone = await openRevokedPhone(stack, await openPhoneWith(stack, ENTRIES));

    await signInWithApple(phone, { requestCredential: async () => null });

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'secret_revoked' });
  });
});
