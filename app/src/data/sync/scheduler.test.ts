import { SECRET_REVOKED } from '@tracker/core/api/session';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone.ts';
import { createSessionResponse, createSyncResponse } from '../../../../test/support/responses.ts';

const SERIES_ID = '1';

let phone;
let handleSyncRequest;

function createErrorResponse(status, code) {
  return Response.json({ error: { code, message: code } }, { status });
}

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

const commitEdit = () => phone.library.runAction(incrementChapter(SERIES_ID));
const getStatus = () => phone.sync.statusStore.getState();

/** The time from each failure to the next attempt. */
async function measureRetryDelays(retryCount) {
  const delays = [];
  while (delays.length < retryCount) {
    const failureTime = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - failureTime);
  }
  return delays;
}

async function failSync() {
  handleSyncRequest.mockImplementation(throwNetworkError);
  await expect(phone.sync.syncNow()).rejects.toThrow('received no response');
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  // Without jitter, each delay is the shortest possible.
  vi.spyOn(Math, 'random').mockReturnValue(0);
  handleSyncRequest = vi.fn(() => createSyncResponse());
  const fetch = async (url) => (url === '/v1/sync' ? handleSyncRequest() : createSessionResponse());
  phone = await openTestPhone({ serverUrl: '' }, { fetch });
  phone.sync.startScheduling();
  await phone.sync.syncNow();
  handleSyncRequest.mockClear();
});

afterEach(() => {
  phone.sync.stopScheduling();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a burst of edits is sent in one request', async () => {
  for (let editCount = 0; editCount < 5; editCount += 1) {
    await commitEdit();
    await vi.advanceTimersByTimeAsync(300);
  }

  await vi.advanceTimersByTimeAsync(300);
  await phone.sync.runWithoutSync(async () => {});

  expect(handleSyncRequest).toHaveBeenCalledTimes(1);
  expect(getStatus()).toEqual({ state: 'saved' });
});

test('an unsent edit is reported as pending', async () => {
  await commitEdit();

  expect(getStatus()).toEqual({ state: 'waiting', reason: 'pending' });
});

test('an edit made while the last response is stored is reported as pending', async () => {
  let pendingEdit;
  phone.library.checkpointStore.subscribe(() => (pendingEdit ??= commitEdit()));

  await phone.sync.syncNow();
  await pendingEdit;

  expect(getStatus()).toEqual({ state: 'waiting', reason: 'pending' });
});

test('syncs that are requested while one is queued share it', async () => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) phone.sync.requestSync();

  await phone.sync.runWithoutSync(async () => {});

  expect(handleSyncRequest).toHaveBeenCalledTimes(1);
});

test('the retry delay doubles up to a maximum', async () => {
  await failSync();

  expect(await measureRetryDelays(8)).toEqual([
    1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

test('a success resets the retry delay', async () => {
  await failSync();
  await measureRetryDelays(3);
  handleSyncRequest.mockImplementation(createSyncResponse);
  await phone.sync.syncNow();

  await failSync();

  expect(await measureRetryDelays(1)).toEqual([1_000]);
});

test('a stopped scheduler does not retry', async () => {
  await failSync();

  phone.sync.stopScheduling();

  expect(vi.getTimerCount()).toBe(0);
});

test.each([
  ['no connection', throwNetworkError, 'waiting', 'offline'],
  ['a captive portal', () => new Response('<html>'), 'waiting', 'offline'],
  ['a body that is cut before its first byte', () => new Response(''), 'waiting', 'offline'],
  ['a 503', () => createErrorResponse(503, 'unavailable'), 'waiting', 'server_error'],
  ['a body of another shape', () => Response.json({}), 'waiting', 'server_error'],
  ['a revoked secret', () => createErrorResponse(403, SECRET_REVOKED), 'attention', 'revoked'],
])('reports %s', async (_, createResponse, state, reason) => {
  handleSyncRequest.mockImplementation(createResponse);

  await expect(phone.sync.syncNow()).rejects.toThrow();

  expect(getStatus()).toEqual({ state, reason });
});

test('a refused row needs attention until retrySync sends it again', async () => {
  const refused = [{ kind: 'entries', id: SERIES_ID, code: 'row_limit', message: '' }];
  handleSyncRequest.mockImplementationOnce(() => createSyncResponse({ refused }));
  await commitEdit();
  await phone.sync.syncNow();
  await phone.sync.syncNow();
  expect(getStatus()).toEqual({ state: 'attention', reason: 'refused_rows' });

  await phone.sync.retrySync();

  expect(getStatus()).toEqual({ state: 'saved' });
});
