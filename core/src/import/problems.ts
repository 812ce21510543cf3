import { IMPORT_LIMITS } from './limits.ts';

export type FileProblemCode =
  | 'empty'
  | 'too_large'
  | 'too_large_unpacked'
  | 'too_many_rows'
  | 'account_full'
  | 'not_utf8'
  | 'damaged'
  | 'broken_quotes'
  | 'no_title_column'
  | 'anime_list'
  | 'anilist_without_titles'
  | 'picture'
  | 'document'
  | 'spreadsheet'
  | 'archive'
  | 'web_page'
  | 'unknown_format'
  | 'backup_too_new'
  | 'backup_too_large'
  | 'backup_invalid';

/** The whole file is refused. `detail` is the line number or the value that the message names. */
export class ImportFileError extends Error {
  readonly code: FileProblemCode;
  readonly detail: string;

  constructor(code: FileProblemCode, detail: string | number = '') {
    super(`Import refused with code ${code} ${detail}`.trim());
    this.code = code;
    this.detail = String(detail);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > IMPORT_LIMITS.rows) throw new ImportFileError('too_many_rows');
}

/** The row is not imported. */
export type RefusalCode =
  | 'no_title'
  | 'title_too_long'
  | 'line_too_long'
  | 'invalid_chapter'
  | 'ambiguous_chapter'
  | 'several_chapters'
  | 'unknown_status'
  | 'extra_cells'
  | 'totals_row'
  | 'heading'
  | 'malformed_entry'
  | 'anime_entry'
  | 'not_in_library';

/** The row is imported, but one of its values is left out, shortened or uncertain. */
export type WarningCode =
  'invalid_rating' | 'invalid_date' | 'note_truncated' | 'season_chapter' | 'uncertain_title';

export interface RowProblem<Code = RefusalCode | WarningCode> {
  /** See `RawRow.line`. */
  line: number;
  title: string;
  code: Code;
  /** The offending text. */
  value: string;
}
