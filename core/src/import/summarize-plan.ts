import { READING_STATUSES, type ReadingStatus } from '../sync/values.ts';
import { changesEntry, type ImportPlan } from './plan-import.ts';

/** Counts of library entries, not of rows. */
export interface ImportSummary {
  seriesCount: number;
  addedCount: number;
  updatedCount: number;
  heldCount: number;
  conflictCount: number;
  chapterSum: number;
  /** The statuses after the import. */
  statusCounts: { status: ReadingStatus; count: number }[];
}

export function summarizePlan({ entries }: ImportPlan): ImportSummary {
  const statuses = entries.map(({ fields, existing }) => fields.status ?? existing?.status);
  return {
    seriesCount: entries.length,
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
