import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { setChapter } from '@tracker/core/library/actions/chapters';
import { getChapter, listActiveLists, listEntries } from '@tracker/core/library/selectors';
import { createServer } from '@tracker/server/create-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/stack/postgres.ts';
import { createBuyer, sendNotification } from '../subscriptions/support.ts';
import { signInModerator } from '../support/moderator.ts';
import { openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { createTestDatabase, startTestStack } from '../support/stack.ts';
import { ROOT_DIRECTORY } from '../support/web-build.ts';
import { shareNewList } from './support.ts';

const runProgram = promisify(execFile);

let stack;
let currentServer;
let restoredUrl;
let moderator;
const accounts = {};
const slugs = {};
const recoveryCodes = {};
const seriesIds = {};

async function fetchFromCurrentServer(url, { method, headers, body }) {
  const response = await currentServer.app.inject({ url, method, headers, body });
  return new Response(response.body, { status: response.statusCode });
}

const openPhone = (secret) =>
  openTestPhone({ serverUrl: '' }, { secret, fetch: fetchFromCurrentServer });

async function logChapter(phone, chapter) {
  await phone.library.runAction(setChapter('1', chapter));
  await phone.sync.syncNow();
}

async function createAccount() {
  const reader = await createReader(stack);
  const phone = await openPhone(reader.secret);
  await logChapter(phone, 10);
  return { ...reader, phone };
}

const createRecoveryCode = async (reader) =>
  (await reader.sendRequest('POST', '/v1/account/recovery-code')).json().code;

async function getRecoveryStatusCode(code) {
  const reader = await createReader(currentServer);
  return (await reader.sendRequest('POST', '/v1/account/recover', { code })).statusCode;
}

async function signInReader(reader, owner) {
  const code = await createRecoveryCode(owner);
  const { ticket } = (await reader.sendRequest('POST', '/v1/account/recover', { code })).json();
  await reader.sendRequest('POST', '/v1/account/merge', { ticket, choice: 'merge' });
}

const setListRemoved = (reader, id, removed, stamp) =>
  reader.sendRequest('POST', '/v1/sync', {
    changes: { lists: [{ id, removed, stamps: { removed: stamp } }] },
  });

async function setSeriesHidden(seriesId, isHidden) {
  const submitForm = await moderator.openSeriesForm(seriesId);
  await submitForm({ hidden: String(isHidden) });
}

async function createDataBeforeBackup() {
  moderator = await signInModerator(stack);
  accounts.kept = await createAccount();
  accounts.deleted = await createAccount();
  for (const listId of ['unshared', 'removed', 'takenDown'])
    slugs[listId] = await shareNewList(accounts.kept, listId);
  slugs.ofDeletedAccount = await shareNewList(accounts.deleted, 'list');
  recoveryCodes.replaced = await createRecoveryCode(accounts.kept);

  const unchangedReader = await createReader(stack);
  slugs.kept = await shareNewList(unchangedReader, 'list');
  recoveryCodes.kept = await createRecoveryCode(unchangedReader);

  accounts.mergedWithBanned = await createReader(stack);
  slugs.mergedWithBanned = await shareNewList(accounts.mergedWithBanned, 'list');

  accounts.withPrivateLists = await createReader(stack);
  await setListRemoved(accounts.withPrivateLists, 'deleted', false, 1);
  await setListRemoved(accounts.withPrivateLists, 'undeleted', true, 1);
  await setListRemoved(accounts.withPrivateLists, 'undeleted', false, 2);

  for (const name of ['refunded', 'refundReversed']) {
    accounts[name] = await createBuyer(stack);
    await sendNotification(stack, 'SUBSCRIBED', accounts[name].transaction);
  }

  for (const title of ['hidden', 'shownAgain']) {
    seriesIds[title] = (await insertSeries(stack, [{ title }]))[0].id;
  }
  await setSeriesHidden(seriesIds.shownAgain, true);
  await setSeriesHidden(seriesIds.shownAgain, false);
}

async function changeDataAfterBackup() {
  await logChapter(accounts.kept.phone, 25);
  accounts.new = await createAccount();
  accounts.newAndDeleted = await createAccount();
  await accounts.deleted.sendRequest('DELETE', '/v1/account');
  await accounts.newAndDeleted.sendRequest('DELETE', '/v1/account');
  await accounts.kept.sendRequest('DELETE', '/v1/lists/unshared/share');
  await setListRemoved(accounts.kept, 'removed', true, 2);
  await setListRemoved(accounts.withPrivateLists, 'deleted', true, 2);
  await moderator.submitForm(`/admin/lists/${slugs.takenDown}/take-down`);
  await createRecoveryCode(accounts.kept);
  await setSeriesHidden(seriesIds.hidden, true);

  const bannedReader = await createReader(stack);
  await moderator.submitForm(`/admin/lists/${await shareNewList(bannedReader, 'spam')}/ban-owner`);
  await signInReader(bannedReader, accounts.mergedWithBanned);

  for (const { transaction } of [accounts.refunded, accounts.refundReversed]) {
    await sendNotification(stack, 'REFUND', { ...transaction, revocationDate: Date.now() });
  }
  await sendNotification(stack, 'REFUND_REVERSED', accounts.refundReversed.transaction);
}

// The procedure of docs/operating.md.
beforeAll(async () => {
  stack = await startTestStack();
  currentServer = stack;
  const { config, services } = stack.context;
  const dumpPath = path.join(config.JOURNAL_DIRECTORY, '../backup.dump');
  await createDataBeforeBackup();
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, stack.databaseUrl]);
  await changeDataAfterBackup();

  restoredUrl = await createTestDatabase();
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restoredUrl}`,
    dumpPath,
  ]);
  await runProgram('npm', ['run', 'restore'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: restoredUrl, JOURNAL_DIRECTORY: config.JOURNAL_DIRECTORY },
  });
  currentServer = await createServer({ ...config, DATABASE_URL: restoredUrl }, services);
});

afterAll(async () => {
  await currentServer.app.close();
  await dropDatabase(restoredUrl);
  await stack.close();
});

test.each([
  ['kept', 25],
  ['new', 10],
])('the phone of the %s account refills what the backup lacked', async (name, expectedChapter) => {
  await accounts[name].phone.sync.syncNow();

  const secondPhone = await openPhone(accounts[name].secret);
  await secondPhone.sync.syncNow();
  expect(getChapter(secondPhone.library.getState(), '1')).toBe(expectedChapter);
});

test.each(['deleted', 'newAndDeleted'])('the %s account stays deleted', async (name) => {
  const { phone, userId } = accounts[name];

  await expect(phone.sync.syncNow()).rejects.toMatchObject({ status: 410 });

  expect(listEntries(phone.library.getState())).toEqual([]);
  expect(
    await currentServer.context.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .execute(),
  ).toEqual([]);
});

test.each([
  ['kept', 200],
  ['unshared', 404],
  ['removed', 404],
  ['takenDown', 404],
  ['ofDeletedAccount', 404],
  ['mergedWithBanned', 404],
])('the page of the list "%s" answers %i', async (name, expectedStatusCode) => {
  expect((await currentServer.app.inject(`/l/${slugs[name]}`)).statusCode).toBe(expectedStatusCode);
});

test('a new phone receives only the lists that are not deleted', async () => {
  const phone = await openPhone(accounts.withPrivateLists.secret);

  await phone.sync.syncNow();

  expect(listActiveLists(phone.library.getState())).toMatchObject([{ id: 'undeleted' }]);
});

test.each([
  ['refunded', 'free'],
  ['refundReversed', 'pro'],
])('the plan of the %s account is %s', async (name, expectedPlan) => {
  const phone = await openPhone(accounts[name].secret);

  await phone.sync.syncNow();

  expect(phone.library.getPlan()).toBe(expectedPlan);
});

test('rankings omit only the series that a moderator left hidden', async () => {
  const reader = await createReader(currentServer);

  const { results } = (await reader.sendRequest('GET', '/v1/rankings/most-followed')).json();

  expect(results).toMatchObject([{ id: seriesIds.shownAgain }]);
});

test('a replaced recovery code stays invalid', async () => {
  expect(await getRecoveryStatusCode(recoveryCodes.kept)).toBe(200);
  expect(await getRecoveryStatusCode(recoveryCodes.replaced)).toBe(403);
});

test('moderators must sign in again', async () => {
  const response = await currentServer.app.inject({ url: '/admin', cookies: moderator.cookies });

  expect(response.headers.location).toBe('/admin/sign-in');
});
