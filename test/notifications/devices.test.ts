import { MAX_DEVICES_PER_USER } from '@tracker/server/notifications/register-device';
import { transferPushDevices } from '@tracker/server/notifications/transfer-devices';
import { beforeEach, expect, test } from 'vitest';
import {
  createWaitingReader,
  DAY_MS,
  insertHiatusSeries,
  registerDevice,
  setUpStack,
  waitForPushes,
} from '../hiatus/support.ts';
import { createReader } from '../support/reader.ts';

const { stack, moderator } = setUpStack();
let series;
let reader;

beforeEach(async () => {
  series = await insertHiatusSeries(stack);
  reader = await createWaitingReader(stack, series);
});

function listDevices({ userId }) {
  return stack.db.selectFrom('pushDevices').selectAll().where('userId', '=', userId).execute();
}

test('registering a token again updates its device', async () => {
  await registerDevice(reader, { token: reader.pushToken, language: 'fr', utcOffsetMinutes: 60 });

  expect(await listDevices(reader)).toMatchObject([{ language: 'fr', utcOffsetMinutes: 60 }]);
});

test('a token that another account registered gets no push of the first', async () => {
  await registerDevice(await createReader(stack), { token: reader.pushToken });

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, reader.pushToken)).toEqual([]);
});

test('a token that moves to another account loses its queued pushes', async () => {
  const [{ id: deviceId }] = await listDevices(reader);
  const notice = { kind: 'return', seriesId: series.id, title: 'Private' };
  const dueAt = new Date(Date.now() + DAY_MS);
  await stack.db
    .insertInto('pushMessages')
    .values({ deviceId, notice, createdAt: new Date(), dueAt })
    .execute();

  await registerDevice(await createReader(stack), { token: reader.pushToken });

  const messages = stack.db.selectFrom('pushMessages').selectAll().where('dueAt', '=', dueAt);
  expect(await messages.execute()).toEqual([]);
});

test('a device whose credential is revoked gets no push', async () => {
  await stack.db
    .updateTable('credentials')
    .set({ revokedAt: new Date() })
    .where('userId', '=', reader.userId)
    .execute();

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, reader.pushToken)).toEqual([]);
});

test('the device of an absorbed account gets the pushes of the surviving one', async () => {
  const absorbedReader = await createReader(stack);
  const token = await registerDevice(absorbedReader);
  await transferPushDevices(stack.db, absorbedReader.userId, reader.userId);

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, token)).toHaveLength(1);
});

test('a device beyond the limit replaces the least recently registered', async () => {
  for (let index = 0; index < MAX_DEVICES_PER_USER; index++) await registerDevice(reader);

  const tokens = (await listDevices(reader)).map(({ token }) => token);
  expect(tokens).toHaveLength(MAX_DEVICES_PER_USER);
  expect(tokens).not.toContain(reader.pushToken);
});

test.each([
  { token: 'a-native-token' },
  { token: 'ExponentPushToken[\0]' },
  { language: 'system' },
  { utcOffsetMinutes: 1e12 },
])('refuses the device %j', async (override) => {
  const body = { token: reader.pushToken, language: 'en', utcOffsetMinutes: 0, ...override };

  expect((await reader.sendRequest('PUT', '/v1/push-device', body)).statusCode).toBe(400);
});
