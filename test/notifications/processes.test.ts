import { confirmReturn } from '@tracker/server/hiatus/returns';
import { connectDatabase } from '@tracker/server/database/connection';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { insertHiatusSeries, waitForEmptyQueue } from '../hiatus/support.ts';
import { startProductionServer } from '../support/production-server.ts';
import { startTestStack } from '../support/stack.ts';

const BATCH_SIZE = 100;
const TEST_TIMEOUT_MS = 240_000;

let stack;
let db;
let series;
let expo;
let servers;

// Only child processes send: the stack supplies the database and the stand-in.
beforeEach(async () => {
  stack = await startTestStack();
  expo = stack.standIns.expoPush;
  series = await insertHiatusSeries(stack);
  await stack.app.close();
  ({ db } = connectDatabase(stack.settings, () => {}));
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await db.destroy();
  await stack.close();
});

async function startServer() {
  const server = await startProductionServer(stack);
  servers.push(server);
  return server;
}

async function confirmReturnForReaders(readerCount) {
  await sql`
    with new_users as (
      insert into users select from generate_series(1, ${readerCount}) returning id
    ), new_credentials as (
      insert into credentials (secret_hash, user_id) select id, id from new_users returning *
    ), new_devices as (
      insert into push_devices (token, user_id, credential_id, language, utc_offset_minutes, registered_at)
      select 'ExponentPushToken[' || id || ']', user_id, id, 'en', 0, now() from new_credentials
    )
    insert into entries (user_id, id, version, stamps, status, held_by_limit, added_at, updated_at, removed)
    select id, ${series.id}, 1, '{}', 'on_hold', false, 0, 0, false from new_users
  `.execute(db);
  await db
    .transaction()
    .execute((transaction) => confirmReturn(transaction, series.sourceId, new Date()));
}

/** Stops `server` after Expo accepted a batch and before the server has its tickets. */
function stopDuringSend(server, signal, minDeliveryCount) {
  return new Promise((resolve) => {
    expo.api.beforeTickets = () => {
      if (expo.deliveries.length < minDeliveryCount) return;
      expo.api.beforeTickets = undefined;
      resolve(server.stop(signal));
    };
  });
}

const countRecipients = () => new Set(expo.deliveries.map(({ to }) => to)).size;

test(
  'after a kill mid-send, 10,000 readers are all told and at most one batch repeats',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const exit = stopDuringSend(await startServer(), 'SIGKILL', 4_000);
    await confirmReturnForReaders(10_000);
    await exit;
    expect(countRecipients()).toBe(4_000);

    await startServer();
    await waitForEmptyQueue({ db });

    expect(countRecipients()).toBe(10_000);
    expect(expo.deliveries.length).toBeLessThanOrEqual(10_000 + BATCH_SIZE);
  },
);

test('a clean shutdown mid-send repeats nothing', { timeout: TEST_TIMEOUT_MS }, async () => {
  const exit = stopDuringSend(await startServer(), 'SIGTERM', BATCH_SIZE);
  await confirmReturnForReaders(500);
  await exit;

  await startServer();
  await waitForEmptyQueue({ db });

  expect([countRecipients(), expo.deliveries.length]).toEqual([500, 500]);
});

test(
  'two processes send each push once and stay under the rate limit together',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await Promise.all([startServer(), startServer()]);

    await confirmReturnForReaders(2_000);
    await waitForEmptyQueue({ db });

    expect([countRecipients(), expo.deliveries.length]).toEqual([2_000, 2_000]);
    expect(new Set(expo.api.responseStatuses)).toEqual(new Set([200]));
  },
);
