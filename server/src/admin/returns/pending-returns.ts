import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

const MAX_EVIDENCE_LINKS = 10;

/** The number of readers who have the row of `series` on hold. */
export const waitingReaderCount = sql<number>`(
  select count(*) from entries
  where entries.id = series.id::text and status = 'on_hold' and not removed
)`.as('waitingCount');

const evidenceUrls = sql<string[]>`array(
  select evidence_url from hiatus_reports
  where series_id = series.id and state = 'pending' and evidence_url is not null
  group by evidence_url order by count(*) desc, min(id) limit ${MAX_EVIDENCE_LINKS}
)`.as('evidenceUrls');

export async function countPendingReturns(db: Database): Promise<number> {
  const { seriesCount } = await db
    .selectFrom('hiatusReports')
    .select(({ fn }) => fn.count<number>('seriesId').distinct().as('seriesCount'))
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  return seriesCount;
}

/** The series with pending reports; those that most readers wait for come first. */
export function listPendingReturns(db: Database, limit: number) {
  return db
    .selectFrom('hiatusReports as report')
    .innerJoin('series', 'series.id', 'report.seriesId')
    .selectAll('series')
    .select(({ fn }) => [
      waitingReaderCount,
      evidenceUrls,
      fn.countAll<number>().as('reportCount'),
      fn.max('report.id').as('maxReportId'),
      fn.min('report.createdAt').as('firstReportedAt'),
    ])
    .where('report.state', '=', 'pending')
    .groupBy('series.id')
    .orderBy('waitingCount', 'desc')
    .orderBy('firstReportedAt')
    .limit(limit)
    .execute();
}
