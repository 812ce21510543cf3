import { readOutboxStatus } from '@tracker/server/notifications/outbox-status';
import { runNotificationJob } from '@tracker/server/notifications/plugin';
import { queueReturnNotices } from '@tracker/server/notifications/queue-notices';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import {
  createWaitingReader,
  DAY_MS,
  insertHiatusSeries,
  MINUTE_MS,
  registerDevice,
  setUpStack,
  waitForPushes,
} from '../hiatus/support.ts';

const { stack, moderator } = setUpStack({
  settings: { LOG_LEVEL: 'silent', PUSH_TIMEOUT_MS: '3000' },
});
let expo;
let series;
let reader;

beforeEach(async () => {
  stack.clock.offsetMs = 0;
  await stack.db.deleteFrom('pushDevices').execute();
  expo = stack.standIns.expoPush;
  series = await insertHiatusSeries(stack);
  reader = await createWaitingReader(stack, series);
});

const queuePushes = () => queueReturnNotices(stack.db, series.sourceId, new Date());
const readMessage = () => stack.db.selectFrom('pushMessages').selectAll().executeTakeFirst();
const listDevices = () => stack.db.selectFrom('pushDevices').select('token').execute();

async function sendPushes() {
  await queuePushes();
  return waitForPushes(stack, reader.pushToken);
}

async function runJobAfter(delayMs) {
  stack.clock.offsetMs += delayMs;
  await runNotificationJob(stack.context);
}

test.each([
  ['a 503', [503]],
  ['a dropped connection', ['disconnect']],
  ['a request that gets no response', ['hang']],
  ['more 429s than the SDK retries', [429, 429, 429]],
])('a push is retried after %s', async (_, faults) => {
  expo.api.faults.push(...faults);
  await queuePushes();
  await expect.poll(readMessage).toMatchObject({ state: 'queued', attemptCount: 1 });

  stack.clock.offsetMs += MINUTE_MS;

  expect(await waitForPushes(stack, reader.pushToken)).toHaveLength(1);
});

test('a push is retried after the database connection drops mid-send', async () => {
  expo.api.faults.push('hang');
  await queuePushes();
  await expect.poll(() => expo.api.faults).toEqual([]);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'
  `.execute(stack.db);

  expect(await waitForPushes(stack, reader.pushToken)).toHaveLength(1);
});

test('a token of another Expo project does not fail the rest of its batch', async () => {
  expo.tokenBehaviors.set(await registerDevice(reader), { project: '@other/app' });

  expect(await sendPushes()).toHaveLength(1);
});

test('a DeviceNotRegistered ticket deletes that token only', async () => {
  expo.tokenBehaviors.set(await registerDevice(reader), { ticketError: 'DeviceNotRegistered' });

  await sendPushes();

  expect(await listDevices()).toEqual([{ token: reader.pushToken }]);
});

test('a DeviceNotRegistered receipt deletes the token', async () => {
  expo.tokenBehaviors.set(reader.pushToken, { receiptError: 'DeviceNotRegistered' });
  await sendPushes();

  await runJobAfter(16 * MINUTE_MS);

  expect(await listDevices()).toEqual([]);
});

test('a push counts as delivered once its receipt is read, after 15 minutes', async () => {
  await sendPushes();
  await runJobAfter(10 * MINUTE_MS);
  expect(await readMessage()).toMatchObject({ state: 'sent' });

  await runJobAfter(6 * MINUTE_MS);

  expect(await readMessage()).toMatchObject({ state: 'delivered' });
});

test('a receipt that is not ready is requested again', async () => {
  await sendPushes();
  const { ticketId } = await readMessage();
  const receipt = expo.receipts.get(ticketId);
  expo.receipts.delete(ticketId);
  await runJobAfter(16 * MINUTE_MS);
  expect(await readMessage()).toMatchObject({ state: 'sent' });

  expo.receipts.set(ticketId, receipt);
  await runJobAfter(16 * MINUTE_MS);

  expect(await readMessage()).toMatchObject({ state: 'delivered' });
});

test('more receipts than fit in one request are all read', async () => {
  await sendPushes();
  await sql`
    insert into push_messages (device_id, notice, state, created_at, due_at, ticket_id)
    select device_id, notice, state, created_at, due_at, ticket_id
    from push_messages, generate_series(1, 1000)
  `.execute(stack.db);

  await runJobAfter(16 * MINUTE_MS);

  expect(await readOutboxStatus(stack.db)).toMatchObject({ sentCount: 0, deliveredCount: 1_001 });
});

test('a failed receipt request is repeated by the next run', async () => {
  await sendPushes();
  expo.api.faults.push(503);
  await expect(runJobAfter(16 * MINUTE_MS)).rejects.toThrow();

  await runJobAfter(10 * MINUTE_MS);

  expect(await readMessage()).toMatchObject({ state: 'delivered' });
});

test('a MessageRateExceeded receipt sends the push again', async () => {
  expo.tokenBehaviors.set(reader.pushToken, { receiptError: 'MessageRateExceeded' });
  await sendPushes();
  expo.tokenBehaviors.clear();

  await runJobAfter(16 * MINUTE_MS);
  stack.clock.offsetMs += MINUTE_MS;

  expect(await waitForPushes(stack, reader.pushToken)).toHaveLength(1);
});

test('an InvalidCredentials receipt keeps the token and shows on the status page', async () => {
  expo.tokenBehaviors.set(reader.pushToken, { receiptError: 'InvalidCredentials' });
  await sendPushes();

  await runJobAfter(16 * MINUTE_MS);

  expect(await listDevices()).toHaveLength(1);
  expect((await moderator.getPage('/admin/status')).body).toContain('InvalidCredentials');
});

test('a push about a series with the longest possible name fits the size limit', async () => {
  reader = await createWaitingReader(stack, series, { entry: { displayTitle: '👩‍👩‍👧‍👦'.repeat(300) } });

  expect(await sendPushes()).toHaveLength(1);
});

test('a message is deleted after three days', async () => {
  await sendPushes();

  await runJobAfter(3 * DAY_MS + MINUTE_MS);

  expect(await readMessage()).toBeUndefined();
});
