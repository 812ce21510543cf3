import type { HiatusReport } from '../api/hiatus.ts';
import type { Series } from '../catalogue/series.ts';
import type { Entry } from '../sync/records.ts';

const OUTCOME_VISIBILITY_MS = 30 * 86_400_000;

/** Whether `series` returned from hiatus after the reader last changed their on-hold `entry`. */
export function isBackFromHiatus(
  series: Pick<Series, 'pubStatus' | 'returnedAt'>,
  entry: Pick<Entry, 'status' | 'updatedAt'> | undefined,
): boolean {
  if (entry?.status !== 'on_hold' || !series.returnedAt) return false;
  return series.pubStatus !== 'hiatus' && Date.parse(series.returnedAt) > entry.updatedAt;
}

export function isReportVisible(
  report: HiatusReport,
  series: Pick<Series, 'pubStatus'>,
  now: number,
): boolean {
  if (!report.closedAt) return true;
  const isOfEarlierHiatus = report.state === 'confirmed' && series.pubStatus === 'hiatus';
  return !isOfEarlierHiatus && now - Date.parse(report.closedAt) < OUTCOME_VISIBILITY_MS;
}
