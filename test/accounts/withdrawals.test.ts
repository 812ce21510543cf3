import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createRecoveryCode,
  deleteAccount,
} from '@tracker/app/src/features/account/account-requests.ts';
import {
  completeSignIn,
  signInWithRecoveryCode,
} from '@tracker/app/src/features/account/sign-in.ts';
import { completeRestore } from '@tracker/server/journal/replay';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import {
  getUserId,
  listSeriesIds,
  listTablesContaining,
  openPhoneWith,
  readAccountStatus,
  signInPhone,
} from './support.ts';

const ACCOUNT_TABLES = ['users', 'credentials', 'appleIdentities', 'recoveryCodes', 'entries'];

let stack;
let restoredStack;
beforeAll(async () => {
  stack = await startTestStack();
  restoredStack = await startTestStack();
});
afterAll(() => Promise.all([stack.close(), restoredStack.close()]));

/** Copies the accounts as they are now into the database of `restoredStack`. */
async function takeBackup() {
  for (const table of ACCOUNT_TABLES) {
    const rows = await stack.db.selectFrom(table).selectAll().execute();
    await restoredStack.db.deleteFrom(table).execute();
    if (rows.length > 0) await restoredStack.db.insertInto(table).values(rows).execute();
  }
}

function replayJournal() {
  return completeRestore(restoredStack.db, stack.settings.JOURNAL_DIRECTORY);
}

async function getRestoredSessionStatus(secret) {
  const request = { method: 'POST', url: '/v1/sessions', body: { secret } };
  return (await restoredStack.app.inject(request)).statusCode;
}

async function getRestoredRecoveryStatus(code) {
  const reader = await createReader(restoredStack);
  return (await reader.sendRequest('POST', '/v1/account/recover', { code })).statusCode;
}

async function createAccount(entries) {
  const phone = await openPhoneWith(stack, entries);
  return { phone, userId: getUserId(phone), secret: await phone.services.secretStore.readSecret() };
}

test('a deleted account stays deleted, also when the journal is replayed twice', async () => {
  const { phone, userId, secret } = await createAccount();
  await takeBackup();
  await deleteAccount(phone);

  await replayJournal();
  await replayJournal();

  expect(await listTablesContaining(restoredStack, [userId])).toEqual([]);
  expect(await getRestoredSessionStatus(secret)).toBe(410);
});

test('the secret of an account created and deleted after the backup answers 410', async () => {
  await takeBackup();
  const { phone, secret } = await createAccount();
  await deleteAccount(phone);

  await replayJournal();

  expect(await getRestoredSessionStatus(secret)).toBe(410);
});

test('a deletion also removes an account that was merged in after the backup', async () => {
  const [survivor, absorbed] = [await createAccount(), await createAccount()];
  await takeBackup();
  await signInWithRecoveryCode(absorbed.phone, await createRecoveryCode(survivor.phone));
  await deleteAccount(survivor.phone);

  await replayJournal();

  expect(await listTablesContaining(restoredStack, [survivor.userId, absorbed.userId])).toEqual([]);
});

test.each([
  ['both accounts', ['survivor', 'absorbed']],
  ['the surviving account', ['survivor']],
  ['the absorbed account', ['absorbed']],
  ['neither account', []],
])('a merge stands when the backup has %s', async (_, backedUpNames) => {
  const accounts = {};
  for (const name of backedUpNames) accounts[name] = await createAccount();
  await takeBackup();
  const { survivor = await createAccount(), absorbed = await createAccount() } = accounts;
  await signInWithRecoveryCode(absorbed.phone, await createRecoveryCode(survivor.phone));

  await replayJournal();
  await replayJournal();

  for (const { secret } of [survivor, absorbed]) {
    expect(await createReader(restoredStack, secret)).toMatchObject({ userId: survivor.userId });
  }
});

test('a replayed merge keeps the libraries of both accounts', async () => {
  const survivor = await createAccount([{ seriesId: '1' }]);
  const absorbed = await createAccount([{ seriesId: '2' }]);
  await takeBackup();
  const code = await createRecoveryCode(survivor.phone);
  const { pending } = await signInWithRecoveryCode(absorbed.phone, code);
  await completeSignIn(absorbed.phone, pending.ticket, 'merge');

  await replayJournal();

  const phone = await openPhoneWith(restoredStack, [], { secret: survivor.secret });
  expect(listSeriesIds(phone)).toEqual(['1', '2']);
});

test('a replaced recovery code stays refused', async () => {
  const { phone } = await createAccount();
  const code = await createRecoveryCode(phone);
  await takeBackup();
  await createRecoveryCode(phone);
  expect(await getRestoredRecoveryStatus(code)).toBe(200);

  await replayJournal();
  await replayJournal();

  expect(await getRestoredRecoveryStatus(code)).toBe(403);
});

test('a recovery code that is newer than the backup works', async () => {
  const { phone } = await createAccount();
  await createRecoveryCode(phone);
  await takeBackup();
  const code = await createRecoveryCode(phone);

  await replayJournal();

  expect(await getRestoredRecoveryStatus(code)).toBe(200);
});

test('an unlinked Apple ID stays unlinked, and its phones stay signed out', async () => {
  const subject = randomUUID();
  const [owner, second] = [await createAccount(), await createAccount()];
  await signInPhone(stack, owner.phone, subject);
  await signInPhone(stack, second.phone, subject);
  await takeBackup();
  await stack.standIns.appleSignIn.sendAccountEvent(subject, 'consent-revoked');

  await replayJournal();

  const reader = await createReader(restoredStack, owner.secret);
  expect(await readAccountStatus(reader)).toMatchObject({ isAppleLinked: false });
  expect(await getRestoredSessionStatus(second.secret)).toBe(403);
});

test('an old unlink leaves a later link in place', async () => {
  const subject = randomUUID();
  const { phone, secret } = await createAccount();
  await signInPhone(stack, phone, subject);
  await stack.standIns.appleSignIn.sendAccountEvent(subject, 'consent-revoked');
  await signInPhone(stack, phone, subject);
  await takeBackup();

  await replayJournal();

  const reader = await createReader(restoredStack, secret);
  expect(await readAccountStatus(reader)).toMatchObject({ isAppleLinked: true });
});

test('the journal holds no secret, recovery code or Apple ID', async () => {
  const subject = randomUUID();
  const { phone, userId, secret } = await createAccount();
  const code = await createRecoveryCode(phone);
  await createRecoveryCode(phone);
  await signInPhone(stack, phone, subject);
  await stack.standIns.appleSignIn.sendAccountEvent(subject, 'consent-revoked');
  await deleteAccount(phone);

  const directory = stack.settings.JOURNAL_DIRECTORY;
  const [fileName] = await readdir(directory);
  const journal = await readFile(path.join(directory, fileName), 'utf8');

  expect(journal).toContain(userId);
  expect([secret, code, subject].filter((value) => journal.includes(value))).toEqual([]);
});
