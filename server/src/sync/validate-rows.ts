import type { RefusedRow, SyncRequest } from '@tracker/core/api/sync';
import { addRow, ROW_KINDS, ROW_SCHEMAS, type ChangeSet } from '@tracker/core/sync/change-set';
import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 300;
const identifiedRowSchema = z.object({ id: z.string().max(200) });

/** Validates each row separately, so that an invalid row blocks no other. */
export function validateRows(rowsByKind: SyncRequest['changes']) {
  const valid: ChangeSet = {};
  const refused: RefusedRow[] = [];
  for (const kind of ROW_KINDS) {
    for (const row of rowsByKind[kind] ?? []) {
      const result = ROW_SCHEMAS[kind].safeParse(row);
      if (result.success) {
        addRow(valid, kind, result.data);
        continue;
      }
      refused.push({
        kind,
        id: identifiedRowSchema.safeParse(row).data?.id ?? null,
        code: 'invalid_row',
        message: z.prettifyError(result.error).slice(0, MAX_MESSAGE_LENGTH),
      });
    }
  }
  return { valid, refused };
}
