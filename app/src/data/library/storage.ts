import type { SyncCursor } from '@tracker/core/api/sync';
import { mergeRedirectedEntries } from '@tracker/core/library/redirects';
import { EMPTY_LIBRARY, replaceRows, type LibraryState } from '@tracker/core/library/state';
import type { ReportProgress } from '@tracker/core/progress';
import { countRows, ROW_KINDS, type ChangeSet } from '@tracker/core/sync/change-set';
import type { ChapterEvent } from '@tracker/core/sync/chapter-event';
import { listReferencedEventIds, type ChapterProgress } from '@tracker/core/sync/chapter-progress';
import { mergeChanges } from '@tracker/core/sync/merge-changes';
import { RECORD_KINDS } from '@tracker/core/sync/records';
import { appendChanges, splitChangeSet } from '@tracker/core/sync/split-change-set';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { openConnection, runTransaction, type Connection } from '../sqlite/connection.ts';
import { readValue, writeValue } from '../sqlite/key-values.ts';
import { LIBRARY_MIGRATIONS } from './migrations.ts';
import {
  deleteAllRows,
  readAllRows,
  readRows,
  readSeriesIdsOfEvents,
  upsertRows,
} from './tables.ts';

/** What the last sync response said. */
export interface SyncCheckpoint {
  cursor: SyncCursor | null;
  /** Server time minus device time; null until the first response. */
  clockOffset: number | null;
  proExpiresAt: number | null;
}

/** SQLite and its in-memory copy. The stores change only after a commit. */
export interface LibraryStorage extends Connection {
  stateStore: StoreApi<LibraryState>;
  checkpointStore: StoreApi<SyncCheckpoint>;
}

/** A merge that is computed and not yet written. */
export interface PendingMerge {
  state: LibraryState;
  changes: ChangeSet;
  progress: ChapterProgress[];
}

const WRITE_BATCH_SIZE = 1_000;
const CHECKPOINT_KEY = 'checkpoint';
const EMPTY_CHECKPOINT: SyncCheckpoint = { cursor: null, clockOffset: null, proExpiresAt: null };

export async function openLibraryStorage(database: SqlDatabase): Promise<LibraryStorage> {
  const connection = await openConnection(database, LIBRARY_MIGRATIONS);
  const [records, progress, checkpoint] = await Promise.all([
    readAllRows(database, RECORD_KINDS),
    readRows(database, 'progress'),
    readValue<SyncCheckpoint>(database, 'sync_metadata', CHECKPOINT_KEY),
  ]);
  return {
    ...connection,
    stateStore: createStore(() => replaceRows(EMPTY_LIBRARY, records, progress)),
    checkpointStore: createStore(() => checkpoint ?? EMPTY_CHECKPOINT),
  };
}

/** With `reportProgress` it works in batches; without, in as few statements as possible. */
/** Resolves to the series id of each stored event that `events` are or replace, by event id. */
type EventLookup = (events: readonly ChapterEvent[]) => Promise<ReadonlyMap<string, string>>;

async function mergeIntoState(
  lookUpEvents: EventLookup,
  state: LibraryState,
  incoming: ChangeSet,
  reportProgress?: ReportProgress,
): Promise<PendingMerge> {
  const changes: ChangeSet = {};
  const progress: ChapterProgress[] = [];
  const parts = reportProgress ? splitChangeSet(incoming) : [incoming];
  for (const [partIndex, part] of parts.entries()) {
    await reportProgress?.(partIndex / parts.length);
    const seriesIdByEventId = await lookUpEvents(part.events ?? []);
    const merged = mergeChanges({ ...state, seriesIdByEventId }, part);
    appendChanges(changes, merged.changes);
    progress.push(...merged.progress);
  }
  const mergedState = replaceRows(state, changes, progress);

  const redirectTargets = mergeRedirectedEntries(mergedState);
  if (redirectTargets.length === 0) return { state: mergedState, changes, progress };
  return {
    state: replaceRows(mergedState, { entries: redirectTargets }, []),
    changes: { ...changes, entries: [...(changes.entries ?? []), ...redirectTargets] },
    progress,
  };
}

/** Merges rows from a sync or a backup, some of which may be stored already. */
export function computeMerge(
  database: SqlDatabase,
  state: LibraryState,
  incoming: ChangeSet,
  reportProgress?: ReportProgress,
): Promise<PendingMerge> {
  const lookUpEvents: EventLookup = (events) =>
    readSeriesIdsOfEvents(database, listReferencedEventIds(events));
  return mergeIntoState(lookUpEvents, state, incoming, reportProgress);
}

/** Needs no query: the events of an action are new, and replace only heads, which are in memory. */
export function computeActionMerge(
  state: LibraryState,
  changes: ChangeSet,
  reportProgress: ReportProgress,
): Promise<PendingMerge> {
  const listHeads = (seriesId: string) => state.progress.get(seriesId)?.heads ?? [];
  const lookUpEvents: EventLookup = async (events) =>
    new Map(events.flatMap(({ seriesId }) => listHeads(seriesId).map(({ id }) => [id, seriesId])));
  return mergeIntoState(lookUpEvents, state, changes, reportProgress);
}

/** With `reportProgress` it writes in batches; without, in one statement per table. */
export async function writeMerge(
  database: SqlDatabase,
  merge: PendingMerge,
  reportProgress?: ReportProgress,
): Promise<void> {
  const rowsByKind = { ...merge.changes, progress: merge.progress };
  const totalCount = countRows(merge.changes) + merge.progress.length;
  const batchSize = reportProgress ? WRITE_BATCH_SIZE : totalCount;
  let writtenCount = 0;
  for (const kind of [...ROW_KINDS, 'progress'] as const) {
    const rows = rowsByKind[kind] ?? [];
    for (let offset = 0; offset < rows.length; offset += batchSize) {
      await reportProgress?.((writtenCount + offset) / totalCount);
      await upsertRows(database, kind, rows.slice(offset, offset + batchSize));
    }
    writtenCount += rows.length;
  }
}

export function writeCheckpoint(database: SqlDatabase, checkpoint: SyncCheckpoint): Promise<void> {
  return writeValue(database, 'sync_metadata', CHECKPOINT_KEY, checkpoint);
}

export function clearLibraryStorage(storage: LibraryStorage): Promise<void> {
  return storage.enqueueTask(async () => {
    await runTransaction(storage.database, () => deleteAllRows(storage.database));
    storage.stateStore.setState(EMPTY_LIBRARY, true);
    // A new object, so that a sync response in flight is recognised as stale.
    storage.checkpointStore.setState({ ...EMPTY_CHECKPOINT }, true);
  });
}
