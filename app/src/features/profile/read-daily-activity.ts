import type { DailyActivity } from '@tracker/core/profile/activity';
import type { SqlDatabase } from '../../platform/sql-database.ts';

// The first grouping follows the index taps_by_day; the second joins a custom series to its target.
// The span caps the net, so that a chapter tapped on two devices counts once.
const DAILY_ACTIVITY_QUERY = `
  WITH taps AS (
    SELECT local_day, series_id, SUM(SIGN("to" - "from")) AS net, MIN("from") AS low, MAX("to") AS high
    FROM chapter_events WHERE source = 'tap' GROUP BY local_day, series_id
  ), series_days AS (
    SELECT local_day, SUM(net) AS net, CAST(MAX(high) AS INTEGER) - CAST(MIN(low) AS INTEGER) AS span
    FROM taps LEFT JOIN custom_series ON custom_series.id = series_id
    GROUP BY local_day, COALESCE(redirect_to, series_id)
  )
  SELECT local_day AS day, SUM(MIN(net, span)) AS chapterCount
  FROM series_days WHERE net > 0 GROUP BY local_day`;

/** A day's count is the sum over series of its +1 taps less its −1 taps, each at least 0. */
export async function readDailyActivity(database: SqlDatabase): Promise<DailyActivity> {
  const rows = await database.getAllAsync<{ day: string; chapterCount: number }>(
    DAILY_ACTIVITY_QUERY,
    [],
  );
  return new Map(rows.map(({ day, chapterCount }) => [day, chapterCount]));
}
