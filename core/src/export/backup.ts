import { getSeriesTitle, type Series } from '../catalogue/series.ts';
import type { ChangeSet } from '../sync/change-set.ts';

export const BACKUP_FORMAT = 'webtoon-reading-tracker-backup';
/** Every released version must stay restorable; see docs/import-formats.md. */
export const BACKUP_VERSION = 1;

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  /** Catalogue series id to title, so that the file can be read without the catalogue. */
  titles: Record<string, string>;
  rows: ChangeSet;
}

export function serializeBackup(
  rows: ChangeSet,
  seriesList: readonly Series[],
  now: number,
): string {
  // `format` comes first, because a large file is recognised by its first bytes.
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    titles: Object.fromEntries(seriesList.map((series) => [series.id, getSeriesTitle(series)])),
    rows,
  };
  return JSON.stringify(backup);
}
