import { addRow, type ChangeSet, type RowKind } from './change-set.ts';
import { MAX_CONCURRENT_EVENTS, type ChapterEvent } from './chapter-event.ts';
import { advanceProgress, createEmptyProgress, type ChapterProgress } from './chapter-progress.ts';
import { mergeRecords } from './merge.ts';
import { createEmptyRecord, RECORD_KINDS, type RecordKind, type SyncRecord } from './records.ts';

/** The stored rows that a change set refers to. */
export type StoredRows = Partial<Record<RecordKind, ReadonlyMap<string, SyncRecord>>> & {
  progress: ReadonlyMap<string, ChapterProgress>;
  seriesIdByEventId: ReadonlyMap<string, string>;
};

export interface MergeResult {
  /** The rows to write: changed records and new events. */
  changes: ChangeSet;
  progress: ChapterProgress[];
  insertedCounts: Partial<Record<RowKind, number>>;
  /** Rows left out because they exceed a size cap. */
  excessRows: { kind: RowKind; id: string }[];
}

/** The number of rows that may still be inserted; an absent kind is unlimited. */
type Capacity = Partial<Record<RowKind, number>>;

function reserveRow(result: MergeResult, capacity: Capacity, kind: RowKind, id: string): boolean {
  const insertedCount = result.insertedCounts[kind] ?? 0;
  if (insertedCount >= (capacity[kind] ?? Infinity)) {
    result.excessRows.push({ kind, id });
    return false;
  }
  result.insertedCounts[kind] = insertedCount + 1;
  return true;
}

function mergeRecordsOfKind(
  stored: StoredRows,
  kind: RecordKind,
  records: readonly SyncRecord[],
  capacity: Capacity,
  result: MergeResult,
): void {
  const changedById = new Map<string, SyncRecord>();
  for (const record of records) {
    const current = changedById.get(record.id) ?? stored[kind]?.get(record.id);
    if (!current && !reserveRow(result, capacity, kind, record.id)) continue;
    const merged = mergeRecords(current ?? createEmptyRecord(kind, record.id), record);
    if (merged !== current) changedById.set(record.id, merged);
  }
  for (const record of changedById.values()) addRow(result.changes, kind, record);
}

function mergeEvents(
  stored: StoredRows,
  events: readonly ChapterEvent[],
  capacity: Capacity,
  result: MergeResult,
): void {
  const seriesIdByEventId = new Map(stored.seriesIdByEventId);
  const changedProgress = new Map<string, ChapterProgress>();
  for (const event of events) {
    const { id, seriesId } = event;
    if (seriesIdByEventId.has(id)) continue;

    const current = changedProgress.get(seriesId) ?? stored.progress.get(seriesId);
    const next = advanceProgress(
      current ?? createEmptyProgress(seriesId),
      event,
      seriesIdByEventId,
    );
    if (Math.max(next.heads.length, next.danglingIds.length) > MAX_CONCURRENT_EVENTS) {
      result.excessRows.push({ kind: 'events', id });
    } else if (reserveRow(result, capacity, 'events', id)) {
      seriesIdByEventId.set(id, seriesId);
      changedProgress.set(seriesId, next);
      addRow(result.changes, 'events', event);
    }
  }
  result.progress = [...changedProgress.values()];
}

/** The merge that the phone and the server both run. */
export function mergeChanges(
  stored: StoredRows,
  incoming: ChangeSet,
  capacity: Capacity = {},
): MergeResult {
  const result: MergeResult = { changes: {}, progress: [], insertedCounts: {}, excessRows: [] };
  for (const kind of RECORD_KINDS) {
    const records = incoming[kind];
    if (records) mergeRecordsOfKind(stored, kind, records, capacity, result);
  }
  mergeEvents(stored, incoming.events ?? [], capacity, result);
  return result;
}
