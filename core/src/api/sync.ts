import { z } from 'zod';
import { planSchema } from '../plan.ts';
import { changeSetSchema, ROW_KINDS } from '../sync/change-set.ts';

export const SYNC_MAX_REQUEST_ROWS = 1_000;
export const SYNC_MAX_REQUEST_BYTES = 2 * 1024 * 1024;

/** `version` is meaningful only for the account and the server epoch that issued it. */
const syncCursorSchema = z.object({
  userId: z.string().max(64),
  epoch: z.string().max(64),
  version: z.int().nonnegative(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const syncRequestSchema = z.object({
  cursor: syncCursorSchema.nullable().default(null),
  changes: z
    .partialRecord(z.enum(ROW_KINDS), z.array(z.unknown()))
    .refine((changes) => Object.values(changes).flat().length <= SYNC_MAX_REQUEST_ROWS, {
      error: `Expected at most ${SYNC_MAX_REQUEST_ROWS} rows`,
    })
    .default({})
    .describe('Rows shaped as in the response. Each row is validated and refused on its own.'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const refusedRowSchema = z.object({
  kind: z.enum(ROW_KINDS),
  id: z.string().nullable(),
  code: z.enum(['invalid_row', 'row_limit']),
  message: z.string(),
});
export type RefusedRow = z.infer<typeof refusedRowSchema>;

export const syncResponseSchema = z.object({
  cursor: syncCursorSchema,
  reset: z.boolean().describe('The request cursor was void: upload every row again.'),
  hasMore: z.boolean(),
  changes: changeSetSchema,
  refused: z.array(refusedRowSchema),
  plan: planSchema,
  proExpiresAt: z.int().nullable(),
  serverTime: z.int(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
