import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { NotificationTables } from './tables.ts';

const FIRST_LOCAL_HOUR = 18;
// After an outage that outlasts this hour, the chapters wait for the next digest.
const LAST_LOCAL_HOUR = 20;
const MIN_DIGEST_INTERVAL = '20 hours';
// A catalogue transaction that started within this time may not have committed yet.
const COMMIT_MARGIN = '10 minutes';
const RELEASE_RETENTION = '3 days';
const NAMED_SERIES_COUNT = 3;

export async function recordChapterReleases(
  db: Database,
  releases: Insertable<NotificationTables['chapterReleases']>[],
): Promise<void> {
  await db
    .insertInto('chapterReleases')
    .values(releases)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Queues one push a day for each device in its evening, about the chapters not yet read. */
export async function queueDigests(db: Database, now: Date): Promise<void> {
  const cutoff = sql`(${now}::timestamptz - ${COMMIT_MARGIN}::interval)`;
  const localTime = sql`
    (${now}::timestamptz at time zone 'UTC') + make_interval(mins => utc_offset_minutes)
  `;
  await sql`
    with due as (
      select recipient.id, user_id, coalesce(digested_until, ${cutoff} - interval '1 day') as since
      from push_recipients recipient join profiles using (user_id)
      where digest_on
        and extract(hour from ${localTime}) between ${FIRST_LOCAL_HOUR} and ${LAST_LOCAL_HOUR}
        and coalesce(digested_until < ${cutoff} - ${MIN_DIGEST_INTERVAL}::interval, true)
      for no key update of recipient skip locked
    ), advanced as (
      update push_devices set digested_until = ${cutoff} where id in (select id from due)
    ), unread as (
      select due.id as device_id, coalesce(display_title, series.title) as title,
        ceil(max(releases.chapter) - greatest(min(previous_chapter), progress.chapter)) as chapter_count
      from due
      join entries on entries.user_id = due.user_id and status = 'reading' and not removed
      join chapter_releases releases on releases.series_id::text = entries.id
        and found_at > since and found_at <= ${cutoff}
      join series on series.id = releases.series_id and not hidden
      left join chapter_progress progress on (progress.user_id, progress.id) = (due.user_id, entries.id)
      group by due.id, series.id, display_title, progress.chapter
    )
    insert into push_messages (device_id, notice, created_at, due_at)
    select device_id, jsonb_build_object(
      'kind', 'digest',
      'chapterCount', sum(chapter_count),
      'seriesCount', count(*),
      'titles', (array_agg(title order by chapter_count desc, title))[1:${NAMED_SERIES_COUNT}]
    ), ${now}, ${now}
    from unread where chapter_count > 0 group by device_id
  `.execute(db);
}

export async function deleteOldChapterReleases(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('chapterReleases')
    .where('foundAt', '<', sql<Date>`${now}::timestamptz - ${RELEASE_RETENTION}::interval`)
    .execute();
}
