import type { SyncResponse } from '@tracker/core/api/sync';
import type { LibraryState } from '@tracker/core/library/state';
import { ROW_KINDS, type ChangeSet, type RowKind } from '@tracker/core/sync/change-set';
import { includesRecord } from '@tracker/core/sync/merge';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { computeClockCorrection } from '../library/clock-correction.ts';
import {
  computeMerge,
  writeCheckpoint,
  writeMerge,
  type LibraryStorage,
} from '../library/storage.ts';
import { requeueRows, setSyncState } from '../library/tables.ts';
import { runTransaction } from '../sqlite/connection.ts';

/** Ids of the rows in `changes` to which the local copy has nothing to add. */
function listUpToDateIds(state: LibraryState, changes: ChangeSet, kind: RowKind): string[] {
  if (kind === 'events') return (changes.events ?? []).map(({ id }) => id);
  return (changes[kind] ?? [])
    .filter((record) => includesRecord(record, state[kind].get(record.id) ?? record))
    .map(({ id }) => id);
}

async function updateSyncStates(
  database: SqlDatabase,
  state: LibraryState,
  sent: ChangeSet,
  response: SyncResponse,
): Promise<void> {
  if (response.reset) {
    await requeueRows(database, 'clean');
    await requeueRows(database, 'refused');
  }
  for (const kind of ROW_KINDS) {
    const sentIds = listUpToDateIds(state, sent, kind);
    const receivedIds = listUpToDateIds(state, response.changes, kind);
    await setSyncState(database, kind, [...sentIds, ...receivedIds], 'clean');

    const refusedIds = new Set(
      response.refused.filter((row) => row.kind === kind).map(({ id }) => id),
    );
    await setSyncState(
      database,
      kind,
      sentIds.filter((id) => refusedIds.has(id)),
      'refused',
    );
  }
}

/** Stores the response and its cursor in one transaction. Call it from inside `enqueueTask`. */
export async function applySyncResponse(
  { database, stateStore, checkpointStore }: LibraryStorage,
  sent: ChangeSet,
  response: SyncResponse,
  clockOffset: number,
): Promise<void> {
  const checkpoint = { cursor: response.cursor, clockOffset, proExpiresAt: response.proExpiresAt };
  const state = stateStore.getState();
  const isFirstResponse = checkpointStore.getState().clockOffset === null;
  const correction = isFirstResponse
    ? await computeClockCorrection(database, state, clockOffset)
    : null;
  const merge = await computeMerge(database, correction?.state ?? state, response.changes);

  await runTransaction(database, async () => {
    if (correction) await writeMerge(database, correction);
    await writeMerge(database, merge);
    await updateSyncStates(database, merge.state, sent, response);
    await writeCheckpoint(database, checkpoint);
  });
  stateStore.setState(merge.state, true);
  checkpointStore.setState(checkpoint, true);
}
