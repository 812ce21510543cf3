import { randomUUID } from 'node:crypto';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { afterAll, beforeAll, vi } from 'vitest';
import { signInModerator } from '../support/moderator.ts';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A stack and a signed-in moderator that the tests of one file share. */
export function setUpStack(options) {
  const stack = {};
  const moderator = {};
  beforeAll(async () => {
    Object.assign(stack, await startTestStack(options));
    Object.assign(moderator, await signInModerator(stack));
  });
  afterAll(() => stack.close());
  return { stack, moderator };
}

export async function insertHiatusSeries(stack, seed = {}) {
  const [series] = await insertSeries(stack, [
    { title: 'Crimson Ledger', sourcePubStatus: 'hiatus', ...seed },
  ]);
  return series;
}

export function readSeriesRow({ db }, series) {
  return db.selectFrom('series').selectAll().where('id', '=', series.sourceId).executeTakeFirst();
}

/** Returns the token. */
export async function registerDevice(reader, device = {}) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  const body = { token, language: 'en', utcOffsetMinutes: 0, ...device };
  const { statusCode } = await reader.sendRequest('PUT', '/v1/push-device', body);
  if (statusCode !== 204) throw new Error(`PUT /v1/push-device answered ${statusCode}`);
  return body.token;
}

/** A reader with a synced library and one registered device. */
export async function createPushReader(stack, { entries = [], profile, device } = {}) {
  const reader = await createReader(stack);
  const phone = await openTestPhone(stack, { secret: reader.secret });
  async function syncAction(action) {
    await phone.library.runAction(action);
    await phone.sync.syncNow();
  }
  await syncAction(addEntries(entries));
  if (profile) await syncAction(updateProfile(profile));
  return { ...reader, syncAction, pushToken: await registerDevice(reader, device) };
}

export function createWaitingReader(stack, series, options = {}) {
  return createPushReader(stack, {
    entries: [{ seriesId: series.id, status: 'on_hold', ...options.entry }],
    ...options,
  });
}

export function sendReport(reader, series, body = {}) {
  return reader.sendRequest('POST', `/v1/series/${series.id}/hiatus-report`, body);
}

export async function getReport(reader, series) {
  return (await reader.sendRequest('GET', `/v1/series/${series.id}/hiatus-report`)).json().report;
}

export async function waitForEmptyQueue({ db }) {
  const queued = db.selectFrom('pushMessages').select('id').where('state', '=', 'queued').limit(1);
  await vi.waitUntil(async () => !(await queued.executeTakeFirst()), { timeout: 120_000 });
}

/** What the device with `token` has received once nothing is queued. */
export async function waitForPushes(stack, token) {
  await waitForEmptyQueue(stack);
  return stack.standIns.expoPush.deliveries.filter(({ to }) => to === token);
}
