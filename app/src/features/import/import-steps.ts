import type { Backup } from '@tracker/core/export/backup';
import type { ListAnalysis } from '@tracker/core/import/analyze-list';
import type { SeriesChoices } from '@tracker/core/import/assign-rows';
import type { ReadOptions } from '@tracker/core/import/conventions';
import type { RawList } from '@tracker/core/import/rows';
import type { ReportProgress } from '@tracker/core/progress';

/** `error` is why the previous file was refused. */
interface StartStep {
  name: 'start';
  error?: unknown;
}

export interface ProgressStep {
  name: 'progress';
  stage: 'reading' | 'matching' | 'saving' | 'undoing';
  fraction: number;
}

export interface ListSource {
  /** Null for pasted text. */
  fileName: string | null;
  list: RawList;
}

/** The device does not have the whole catalogue yet. */
export interface CatalogueStep extends ListSource {
  name: 'catalogue';
  isDownloading: boolean;
}

export interface ListStep extends ListSource {
  name: 'list';
  options: ReadOptions;
  analysis: ListAnalysis;
  /** `analysis` does not reflect `options` yet. */
  isStale: boolean;
  choices: SeriesChoices;
  prefersFile: boolean;
}

export interface BackupStep {
  name: 'backup';
  backup: Backup;
}

export interface DoneStep {
  name: 'done';
  /** The entries that were added or changed. */
  seriesIds: string[];
  /** Absent after a restore, which is a merge and has no inverse. */
  undo?: (reportProgress: ReportProgress) => Promise<unknown>;
}

export type ImportStep =
  StartStep | ProgressStep | CatalogueStep | ListStep | BackupStep | DoneStep;
