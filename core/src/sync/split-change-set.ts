import { groupBy } from '../group-by.ts';
import { BATCH_SIZE } from '../progress.ts';
import { addRow, ROW_KINDS, type ChangeSet } from './change-set.ts';

export function appendChanges(target: ChangeSet, changes: ChangeSet): void {
  for (const kind of ROW_KINDS) {
    for (const row of changes[kind] ?? []) addRow(target, kind, row);
  }
}

/**
 * Splits `changes` into parts that merge independently of each other: the rows with one id, and
 * the events of one series, stay in one part.
 */
export function splitChangeSet(changes: ChangeSet): ChangeSet[] {
  const parts: ChangeSet[] = [];
  let part: ChangeSet = {};
  let rowCount = BATCH_SIZE;
  for (const kind of ROW_KINDS) {
    const groups =
      kind === 'events'
        ? groupBy(changes.events ?? [], (event) => event.seriesId)
        : groupBy<{ id: string }, string>(changes[kind] ?? [], (record) => record.id);
    for (const rows of groups.values()) {
      if (rowCount >= BATCH_SIZE) {
        part = {};
        rowCount = 0;
        parts.push(part);
      }
      for (const row of rows) addRow(part, kind, row);
      rowCount += rows.length;
    }
  }
  return parts;
}
