import type { ReadingStatus } from '../sync/values.ts';
import type { RefusalCode, RowProblem, WarningCode } from './problems.ts';

export type ListFormat =
  'myanimelist' | 'anilist' | 'mihon' | 'comick' | 'kenmei' | 'mangaupdates' | 'csv' | 'notes';

/** A row as a format parser finds it. `interpretRows` turns its text into values. */
export interface RawRow {
  /** The 1-based line number; the entry number in JSON and protobuf. */
  line: number;
  title: string;
  otherNames?: string[];
  /** The title in the language of publication. */
  nativeTitle?: string;
  /** See `source-ids.ts`. */
  sourceIds?: string[];
  /** The file says that this is a novel or a Japanese manga. */
  isOutsideCatalogue?: boolean;
  status?: string;
  chapter?: string | number;
  chapterCount?: string | number;
  /** Either a number on the file's scale or a fraction such as `8/10`. */
  rating?: string;
  note?: string;
  readUrl?: string;
  /** A number is a timestamp in milliseconds. */
  startedAt?: string | number;
  lastReadAt?: string | number;
  refusal?: { code: RefusalCode; value?: string };
  warning?: { code: WarningCode; value: string };
  /** A second parse of a line of notes, in which a trailing number or word is part of the title. */
  alternative?: RawRow;
}

export interface RawList {
  format: ListFormat;
  rows: RawRow[];
  /** The scales that the ratings may be on, ascending. Defaults to the common ones. */
  ratingScales?: readonly number[];
  /** Headers of the reader's own table that name no known column. */
  ignoredColumns?: string[];
  isPasted?: boolean;
}

export interface ImportRow {
  line: number;
  title: string;
  /** `createNameKey(title)`, or the title itself if it has no letter or digit. */
  titleKey: string;
  otherNames: string[];
  nativeTitle: string | null;
  sourceIds: string[];
  isOutsideCatalogue: boolean;
  /** Null if the file states none. */
  status: ReadingStatus | null;
  chapter: number;
  chapterCount: number | null;
  rating: number | null;
  note: string | null;
  readUrl: string | null;
  startedAt: number | null;
  lastReadAt: number | null;
  warnings: RowProblem<WarningCode>[];
  alternative?: ImportRow;
}

export function getRowStatus(row: Pick<ImportRow, 'status' | 'chapter'>): ReadingStatus {
  return row.status ?? (row.chapter > 0 ? 'reading' : 'plan');
}

/** True for the formats that a reader types, as opposed to the export of another tracker. */
export function isTypedFormat(format: ListFormat): boolean {
  return format === 'csv' || format === 'notes';
}
