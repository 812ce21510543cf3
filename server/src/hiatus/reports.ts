import { ALREADY_REPORTED, NOT_ON_HIATUS, type HiatusReport } from '@tracker/core/api/hiatus';
import type { Database } from '../database/connection.ts';
import { HttpError } from '../http/errors.ts';

interface ReportKey {
  seriesId: number;
  userId: string;
}

export async function findLatestReport(
  db: Database,
  { seriesId, userId }: ReportKey,
): Promise<HiatusReport | null> {
  const row = await db
    .selectFrom('hiatusReports')
    .select(['state', 'evidenceUrl', 'createdAt', 'closedAt'])
    .where('seriesId', '=', seriesId)
    .where('userId', '=', userId)
    .orderBy('closedAt', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export async function createReport(
  db: Database,
  report: ReportKey & { evidenceUrl: string | null; createdAt: Date },
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // The lock orders the report and a concurrent confirmation, which would leave it pending.
    const series = await transaction
      .selectFrom('series')
      .select('pubStatus')
      .where('id', '=', report.seriesId)
      .where('hidden', '=', false)
      .forShare()
      .executeTakeFirst();
    if (!series) throw new HttpError(404, 'not_found', `No series has id ${report.seriesId}`);
    if (series.pubStatus !== 'hiatus') {
      throw new HttpError(409, NOT_ON_HIATUS, `pubStatus is ${series.pubStatus}; expected hiatus`);
    }

    const inserted = await transaction
      .insertInto('hiatusReports')
      .values(report)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      throw new HttpError(409, ALREADY_REPORTED, 'The caller has a pending report on this series');
    }
  });
}

/** Closes the pending reports, up to `maxReportId` if it is given. Returns their number. */
export async function closePendingReports(
  db: Database,
  { seriesId, maxReportId }: { seriesId: number; maxReportId?: number },
  state: 'confirmed' | 'rejected',
  now: Date,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('hiatusReports')
    .set({ state, closedAt: now })
    .where('seriesId', '=', seriesId)
    .where('state', '=', 'pending')
    .where('id', '<=', maxReportId ?? Number.MAX_SAFE_INTEGER)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
