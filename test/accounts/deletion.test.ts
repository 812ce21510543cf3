import { hash } from 'node:crypto';
import { deleteAccount } from '@tracker/app/src/features/account/account-requests.ts';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { createGrantCipher } from '@tracker/server/accounts/apple/grant-cipher';
import { REVOCATION_QUEUE } from '@tracker/server/accounts/apple/revocation-job';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestStack } from '../support/stack.ts';
import { createFullAccount } from './full-account.ts';
import {
  createLossyFetch,
  getUserId,
  listSeriesIds,
  listTablesContaining,
  openPhoneWith,
  requestNonce,
  signInPhone,
} from './support.ts';

let stack;
let apple;
beforeAll(async () => {
  stack = await startTestStack({ settings: { LOG_LEVEL: 'error' } });
  apple = stack.standIns.appleSignIn;
});
afterAll(() => stack.close());

function listIdentifiers({ reader, marker, appleSubject, recoveryCode, pushToken, shareUrl }) {
  const values = [reader.userId, marker, appleSubject, recoveryCode, pushToken];
  return [
    ...values.flatMap((value) => [value, hash('sha256', value)]),
    ...apple.provider.listRefreshTokens(appleSubject),
    shareUrl.split('/').at(-1),
  ];
}

function listRevocationJobs() {
  return stack.context.jobs.findJobs(REVOCATION_QUEUE);
}

/** Leaves the account's revocation job waiting for its retry. */
async function deleteDuringAppleOutage({ phone }) {
  await expect.poll(listRevocationJobs).toEqual([]);
  apple.state.isUnavailable = true;
  await deleteAccount(phone);
  await expect.poll(listRevocationJobs).toMatchObject([{ state: 'retry' }]);
  apple.state.isUnavailable = false;
}

async function runRetryNow() {
  const { jobs } = stack.context;
  const [{ id }] = await listRevocationJobs();
  await jobs.update(REVOCATION_QUEUE, undefined, { id, startAfter: new Date(0) });
  jobs.notifyWorker(jobs.getWipData().find(({ name }) => name === REVOCATION_QUEUE).id);
  await expect.poll(listRevocationJobs).toEqual([]);
}

test('no table, job queues included, holds anything of a deleted user', async () => {
  const account = await createFullAccount(stack);
  await signInPhone(stack, await openPhoneWith(stack), account.appleSubject);
  await requestNonce(account.reader);
  const identifiers = listIdentifiers(account);
  expect((await listTablesContaining(stack, identifiers)).length).toBeGreaterThanOrEqual(19);

  await deleteDuringAppleOutage(account);

  expect(await listTablesContaining(stack, identifiers)).toEqual([]);
  expect(await listTablesContaining(stack, ['encryptedGrant'])).toContain('pgboss.job');
  await runRetryNow();
});

describe('after a deletion', () => {
  let account;
  let otherPhone;
  beforeAll(async () => {
    account = await createFullAccount(stack);
    otherPhone = await openPhoneWith(stack, [{ seriesId: account.series.id }]);
    await deleteAccount(account.phone);
  });

  test.each([
    ['GET', '/v1/account', undefined],
    ['POST', '/v1/sync', {}],
  ])('the token is refused by %s %s', async (method, url, body) => {
    expect((await account.reader.sendRequest(method, url, body)).statusCode).toBe(401);
  });

  test('the secret answers 410', async () => {
    const body = { secret: account.reader.secret };

    const response = await stack.app.inject({ method: 'POST', url: '/v1/sessions', body });

    expect(response.statusCode).toBe(410);
  });

  test('the shared link is unavailable', async () => {
    expect(await (await fetch(account.shareUrl)).text()).toContain('List unavailable');
  });

  test('the Apple authorization is revoked', async () => {
    await expect.poll(() => apple.provider.listRefreshTokens(account.appleSubject)).toEqual([]);
  });

  test('the phone is in a fresh, empty account', async () => {
    await account.phone.sync.syncNow();

    expect(getUserId(account.phone)).not.toBe(account.reader.userId);
    expect(listSeriesIds(account.phone)).toEqual([]);
  });

  test('another account keeps its rows', async () => {
    expect(await listTablesContaining(stack, [getUserId(otherPhone)])).toContain('public.entries');
  });
});

test('a second phone with unsent edits wipes itself and brings nothing back', async () => {
  const account = await createFullAccount(stack);
  const secondPhone = await openPhoneWith(stack);
  await signInPhone(stack, secondPhone, account.appleSubject);
  await secondPhone.library.runAction(incrementChapter(account.series.id));
  await deleteAccount(account.phone);

  await expect(secondPhone.sync.syncNow()).rejects.toMatchObject({ status: 410 });
  await secondPhone.sync.syncNow();

  expect(Object.values(await secondPhone.library.exportRows()).flat()).toEqual([]);
  expect(await listTablesContaining(stack, listIdentifiers(account))).toEqual([]);
});

test('a deletion whose response is lost can be retried', async () => {
  const options = { fetch: createLossyFetch('/v1/account') };
  const phone = await openPhoneWith(stack, [{ seriesId: '1' }], options);
  await expect(deleteAccount(phone)).rejects.toThrow('received no response');

  await deleteAccount(phone);

  expect(listSeriesIds(phone)).toEqual([]);
});

test('a deletion that does not reach the server erases nothing', async () => {
  const phone = await openPhoneWith(stack, [{ seriesId: '1' }], { fetch: vi.fn(fetch) });
  phone.services.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await expect(deleteAccount(phone)).rejects.toThrow('received no response');

  expect(listSeriesIds(phone)).toEqual(['1']);
});

test('a revocation that fails is retried', async () => {
  const account = await createFullAccount(stack);
  await deleteDuringAppleOutage(account);
  expect(apple.provider.listRefreshTokens(account.appleSubject)).toHaveLength(1);

  await runRetryNow();

  expect(apple.provider.listRefreshTokens(account.appleSubject)).toEqual([]);
});

test('a pending revocation is dropped when the Apple ID is linked again', async () => {
  const account = await createFullAccount(stack);
  await deleteDuringAppleOutage(account);
  await signInPhone(stack, account.phone, account.appleSubject);

  await runRetryNow();

  expect(apple.provider.listRefreshTokens(account.appleSubject)).toHaveLength(2);
});

test('a deletion goes ahead when the Apple token was encrypted with another key', async () => {
  const { phone, reader } = await createFullAccount(stack);
  const otherCipher = createGrantCipher(hash('sha256', 'other key', 'base64'));
  await stack.db
    .updateTable('appleIdentities')
    .set({ encryptedGrant: await otherCipher.encryptGrant({ identityHash: '', refreshToken: '' }) })
    .where('userId', '=', reader.userId)
    .execute();

  expect(await deleteAccount(phone)).toEqual({ needsManualAppleRevocation: true });
  expect(await listTablesContaining(stack, [reader.userId])).toEqual([]);
});
