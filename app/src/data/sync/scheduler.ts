import { SECRET_REVOKED } from '@tracker/core/api/session';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ApiError, NetworkError } from '../api/errors.ts';
import { requeueRows } from '../library/tables.ts';
import { syncLibrary, type SyncDependencies } from './sync-library.ts';

const EDIT_DEBOUNCE_MS = 600;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 120_000;

export type SyncStatus =
  | { state: 'saved' }
  | { state: 'waiting'; reason: 'pending' | 'offline' | 'server_error' }
  | { state: 'attention'; reason: 'revoked' | 'refused_rows' | 'local_error' };

function classifyFailure(error: unknown): SyncStatus {
  if (error instanceof NetworkError) return { state: 'waiting', reason: 'offline' };
  if (!(error instanceof ApiError)) return { state: 'attention', reason: 'local_error' };
  if (error.code === SECRET_REVOKED) return { state: 'attention', reason: 'revoked' };
  return { state: 'waiting', reason: 'server_error' };
}

/** Exponential backoff with jitter, so that devices do not retry together after an outage. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

export function createSyncScheduler(dependencies: SyncDependencies) {
  const statusStore = createStore<SyncStatus>(() => ({ state: 'waiting', reason: 'pending' }));
  const runExclusive = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let isSyncQueued = false;
  let failureCount = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(requestSync, delayMs);
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    clearTimeout(timer);
    try {
      const outcome = await syncLibrary(dependencies);
      failureCount = 0;
      statusStore.setState(
        outcome === 'saved' ? { state: 'saved' } : { state: 'attention', reason: outcome },
        true,
      );
    } catch (error) {
      failureCount += 1;
      statusStore.setState(classifyFailure(error), true);
      scheduleSync(getRetryDelay(failureCount));
      throw error;
    }
  }

  function requestSync(): void {
    // Each queued sync can take a full timeout, and would delay `syncNow` by as much.
    if (isSyncQueued) return;
    isSyncQueued = true;
    // A failure is reported through statusStore and retried by the timer.
    runExclusive(runSync).catch(() => {});
  }

  return {
    statusStore,
    /** Syncs in the background. */
    requestSync,
    /** Resolves when the device and the server agree; rejects on failure. */
    syncNow: () => runExclusive(runSync),
    /** Runs `task` while no sync is in flight. `task` must not await `syncNow`. */
    runWithoutSync: <Result>(task: () => Promise<Result>) => runExclusive(task),

    handleCommit(): void {
      if (statusStore.getState().state === 'saved') {
        statusStore.setState({ state: 'waiting', reason: 'pending' }, true);
      }
      scheduleSync(EDIT_DEBOUNCE_MS);
    },

    /** Also sends again the rows that the server refused. */
    async retrySync(): Promise<void> {
      const { database, enqueueTask } = dependencies.storage;
      await enqueueTask(() => requeueRows(database, 'refused'));
      await runExclusive(runSync);
    },

    startScheduling(): void {
      isStarted = true;
      requestSync();
    },

    stopScheduling(): void {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
