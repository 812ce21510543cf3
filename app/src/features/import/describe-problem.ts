import { IMPORT_LIMITS, MEGABYTE } from '@tracker/core/import/limits';
import { ImportFileError, type RowProblem } from '@tracker/core/import/problems';
import type { TFunction } from 'i18next';

/** Says what a refused file is and what to bring instead. */
export function describeFileError(t: TFunction, error: unknown) {
  const { code, detail } =
    error instanceof ImportFileError ? error : { code: 'unreadable' as const, detail: '' };
  const values = {
    detail,
    maxRows: IMPORT_LIMITS.rows,
    maxSize: IMPORT_LIMITS.fileBytes / MEGABYTE,
    maxUnpackedSize: IMPORT_LIMITS.unpackedBytes / MEGABYTE,
  };
  return {
    title: t(`importExport.problems.file.${code}.title`),
    message: t(`importExport.problems.file.${code}.message`, values),
  };
}

export function describeRowProblem(t: TFunction, { code, value }: RowProblem): string {
  return t(`importExport.problems.row.${code}`, { value });
}
