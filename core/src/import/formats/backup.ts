import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../export/backup.ts';
import { ACCOUNT_ROW_LIMITS } from '../../limits.ts';
import { addRow, changeSetSchema, ROW_KINDS, type ChangeSet } from '../../sync/change-set.ts';
import { ImportFileError } from '../problems.ts';
import { forEachBatch, scaleProgress, type ReportProgress } from '../../progress.ts';

/** Two offline devices can together pass an account's limits, and their backups must restore. */
const ROW_LIMIT_FACTOR = 2;

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });
const envelopeSchema = identitySchema.extend({
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime(),
  titles: z.record(z.string(), z.string()),
  rows: z.record(z.string(), z.array(z.unknown())),
});

export function isBackupDocument(json: unknown): boolean {
  return identitySchema.safeParse(json).success;
}

/** Validates every row as the server would. One invalid row refuses the whole backup. */
export async function parseBackup(json: unknown, reportProgress: ReportProgress): Promise<Backup> {
  if (newerVersionSchema.safeParse(json).success) throw new ImportFileError('backup_too_new');
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    throw new ImportFileError('backup_invalid', envelope.error.issues[0]?.path.join('.'));
  }

  const rows: ChangeSet = {};
  for (const [kindIndex, kind] of ROW_KINDS.entries()) {
    const uncheckedRows = envelope.data.rows[kind] ?? [];
    if (uncheckedRows.length > ACCOUNT_ROW_LIMITS[kind] * ROW_LIMIT_FACTOR) {
      throw new ImportFileError('backup_too_large');
    }
    const share = 1 / ROW_KINDS.length;
    const reportKindProgress = scaleProgress(
      reportProgress,
      kindIndex * share,
      (kindIndex + 1) * share,
    );
    await forEachBatch(uncheckedRows, reportKindProgress, (batch, startIndex) => {
      const result = changeSetSchema.safeParse({ [kind]: batch });
      if (!result.success) {
        const [, batchIndex, ...fieldPath] = result.error.issues[0]?.path ?? [];
        const path = [kind, startIndex + Number(batchIndex), ...fieldPath];
        throw new ImportFileError('backup_invalid', path.join('.'));
      }
      for (const row of result.data[kind] ?? []) addRow(rows, kind, row);
    });
  }
  return { ...envelope.data, rows };
}
