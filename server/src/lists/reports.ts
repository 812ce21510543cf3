import { createTextSchema } from '@tracker/core/text';
import { z } from 'zod';
import type { Database } from '../database/connection.ts';
import type { ListKey } from './tables.ts';

const REPORT_REASONS = ['hate', 'sexual', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_OPEN_REPORTS_PER_LIST = 50;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH),
});
export type ListReport = z.infer<typeof reportSchema> & { createdAt: Date };

/** A report beyond MAX_OPEN_REPORTS_PER_LIST is dropped: the list is already in the queue. */
export async function storeReport(db: Database, key: ListKey, report: ListReport): Promise<void> {
  const openReports = await db
    .selectFrom('listReports')
    .select('id')
    .where((eb) => eb.and(key))
    .execute();
  if (openReports.length >= MAX_OPEN_REPORTS_PER_LIST) return;
  await db
    .insertInto('listReports')
    .values({ ...key, ...report })
    .execute();
}
