import { syncResponseSchema } from '@tracker/core/api/sync';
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

/** Makes one request. Returns true if another is needed. */
async function runSyncRound({ storage, api, getTime }: SyncDependencies): Promise<boolean> {
  const { database, enqueueTask, checkpointStore } = storage;
  const checkpoint = checkpointStore.getState();
  // Stamps are corrected before they are sent, so the first request only reads the server clock.
  const changes =
    checkpoint.clockOffset === null ? {} : await enqueueTask(() => readDirtyBatch(database));

  const response = await api.sendRequest({
    method: 'POST',
    path: '/v1/sync',
    body: { cursor: checkpoint.cursor, changes },
    schema: syncResponseSchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
  const clockOffset = response.serverTime - getTime();

  return enqueueTask(async () => {
    const wasCleared = checkpointStore.getState() !== checkpoint;
    if (wasCleared) return true;
    await applySyncResponse(storage, changes, response, clockOffset);
    return response.hasMore || (await listKindsInState(database, 'dirty')).length > 0;
  });
}

/** Exchanges rows until the device and the server agree. Calls must not overlap. */
export async function syncLibrary(dependencies: SyncDependencies) {
  let needsAnotherRound = true;
  while (needsAnotherRound) needsAnotherRound = await runSyncRound(dependencies);

  const { database, enqueueTask } = dependencies.storage;
  const refusedKinds = await enqueueTask(() => listKindsInState(database, 'refused'));
  return { hasRefusedRows: refusedKinds.length > 0 };
}
