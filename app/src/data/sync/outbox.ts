import { SYNC_MAX_REQUEST_BYTES, SYNC_MAX_REQUEST_ROWS } from '@tracker/core/api/sync';
import { addRow, type ChangeSet } from '@tracker/core/sync/change-set';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { buildUnsyncedFilter, listKindsInState, readRows } from '../library/tables.ts';

// A UTF-16 code unit takes at most 3 bytes of UTF-8; a fourth is left for the envelope.
const MAX_BATCH_LENGTH = SYNC_MAX_REQUEST_BYTES / 4;

/** Reads as many dirty rows as one request may hold, oldest first. */
export async function readDirtyBatch(database: SqlDatabase): Promise<ChangeSet> {
  const batch: ChangeSet = {};
  let remainingRows = SYNC_MAX_REQUEST_ROWS;
  let remainingLength = MAX_BATCH_LENGTH;
  for (const kind of await listKindsInState(database, 'dirty')) {
    const clauses = `${buildUnsyncedFilter('dirty')} ORDER BY rowid LIMIT ?`;
    for (const row of await readRows(database, kind, clauses, [remainingRows])) {
      remainingLength -= JSON.stringify(row).length;
      if (remainingLength < 0) return batch;
      addRow(batch, kind, row);
      remainingRows -= 1;
    }
  }
  return batch;
}
