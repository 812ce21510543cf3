import type { LibraryState } from '../library/state.ts';
import { READING_STATUSES, type ReadingStatus } from '../sync/values.ts';
import type { AssignedRow } from './assign-rows.ts';
import { changesEntry, planImport, type ImportRequest } from './plan-import.ts';

/** The counts are of library entries; several rows can belong to one. */
export interface ImportPreview {
  rows: AssignedRow[];
  seriesIds: string[];
  addedCount: number;
  updatedCount: number;
  heldCount: number;
  conflictCount: number;
  chapterSum: number;
  /** The statuses after the import. */
  statusCounts: { status: ReadingStatus; count: number }[];
}

/** What `importRows` would do. New custom series have provisional ids. */
export function previewImport(state: LibraryState, request: ImportRequest): ImportPreview {
  let idCount = 0;
  const { rows, entries } = planImport(state, request, () => `preview-${++idCount}`);
  const statuses = entries.map(({ fields, existing }) => fields.status ?? existing?.status);
  return {
    rows,
    seriesIds: entries.map((entry) => entry.seriesId),
    addedCount: entries.filter((entry) => !entry.existing).length,
    updatedCount: entries.filter((entry) => entry.existing && changesEntry(entry)).length,
    heldCount: entries.filter((entry) => entry.fields.heldByLimit).length,
    conflictCount: entries.filter((entry) => entry.hasConflict).length,
    chapterSum: Math.floor(entries.reduce((sum, { row }) => sum + row.chapter, 0)),
    statusCounts: READING_STATUSES.map((status) => ({
      status,
      count: statuses.filter((entryStatus) => entryStatus === status).length,
    })).filter(({ count }) => count > 0),
  };
}
