import { replaceRows, type LibraryState } from '@tracker/core/library/state';
import { addRow, type ChangeSet } from '@tracker/core/sync/change-set';
import { RECORD_KINDS, type SyncRecord } from '@tracker/core/sync/records';
import { correctStamps, getHighestStamp } from '@tracker/core/sync/stamps';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { readValue, writeValue } from '../sqlite/key-values.ts';
import type { PendingMerge } from './storage.ts';

const RESTORED_STAMPS_KEY = 'restoredStamps';

/** `<kind>/<id>` to the highest stamp that a backup supplied for that record. */
type RestoredStamps = Record<string, number>;

async function readRestoredStamps(database: SqlDatabase): Promise<RestoredStamps> {
  return (await readValue<RestoredStamps>(database, 'sync_metadata', RESTORED_STAMPS_KEY)) ?? {};
}

/** Exempts the stamps of `backup` from the correction, since this device did not create them. */
export async function recordRestoredStamps(database: SqlDatabase, backup: ChangeSet) {
  const restoredStamps = await readRestoredStamps(database);
  for (const kind of RECORD_KINDS) {
    for (const record of backup[kind] ?? []) {
      const key = `${kind}/${record.id}`;
      restoredStamps[key] = Math.max(restoredStamps[key] ?? 0, getHighestStamp(record));
    }
  }
  await writeValue(database, 'sync_metadata', RESTORED_STAMPS_KEY, restoredStamps);
}

/** Runs once, on the first sync response; nothing has been sent or received before it. */
export async function computeClockCorrection(
  database: SqlDatabase,
  state: LibraryState,
  clockOffset: number,
): Promise<PendingMerge> {
  const restoredStamps = await readRestoredStamps(database);
  const changes: ChangeSet = {};
  for (const kind of RECORD_KINDS) {
    for (const record of state[kind].values() as Iterable<SyncRecord>) {
      const restoredStamp = restoredStamps[`${kind}/${record.id}`] ?? 0;
      addRow(changes, kind, correctStamps(record, clockOffset, restoredStamp));
    }
  }
  return { state: replaceRows(state, changes, []), changes, progress: [] };
}
