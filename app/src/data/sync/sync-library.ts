import { syncResponseSchema } from '@tracker/core/api/sync';
import { estimateClockOffset } from '@tracker/core/sync/stamps';
import type { ApiClient } from '../api/client.ts';
import type { LibraryStorage } from '../library/storage.ts';
import { listKindsInState } from '../library/tables.ts';
import { applySyncResponse } from './apply-response.ts';
import { readDirtyBatch } from './outbox.ts';

const SYNC_TIMEOUT_MS = 45_000;

export interface SyncDependencies {
  storage: LibraryStorage;
  api: ApiClient;
  getTime: () => number;
}

type SyncOutcome = 'saved' | 'refused_rows';

/** Makes one request. Returns null if another is needed. */
async function runSyncRound({
  storage,
  api,
  getTime,
}: SyncDependencies): Promise<SyncOutcome | null> {
  const { database, enqueueTask, checkpointStore } = storage;
  const checkpoint = checkpointStore.getState();
  // Stamps are corrected before they are sent, so the first request only reads the server clock.
  const changes =
    checkpoint.clockOffset === null ? {} : await enqueueTask(() => readDirtyBatch(database));

  const sendTime = getTime();
  const response = await api.sendRequest({
    method: 'POST',
    path: '/v1/sync',
    body: { cursor: checkpoint.cursor, changes },
    schema: syncResponseSchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
  const clockOffset = estimateClockOffset(checkpoint.clockOffset ?? 0, {
    sendTime,
    serverTime: response.serverTime,
    receiveTime: getTime(),
  });

  return enqueueTask(async () => {
    const wasCleared = checkpointStore.getState() !== checkpoint;
    if (wasCleared) return null;
    await applySyncResponse(storage, changes, response, clockOffset);
    if (response.hasMore || (await listKindsInState(database, 'dirty')).length > 0) return null;
    return (await listKindsInState(database, 'refused')).length > 0 ? 'refused_rows' : 'saved';
  });
}

/** Exchanges rows until the device and the server agree. Calls must not overlap. */
export async function syncLibrary(dependencies: SyncDependencies): Promise<SyncOutcome> {
  let outcome: SyncOutcome | null = null;
  while (!outcome) outcome = await runSyncRound(dependencies);
  return outcome;
}
