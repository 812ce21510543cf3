import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.ts';

/** The statement that queues each row of the CTE `notices (user_id, notice)` for each device. */
function buildQueueStatement(now: Date): RawBuilder<unknown> {
  // The lock skips a device whose account is being deleted, which would fail the foreign key.
  return sql`
    insert into push_messages (device_id, notice, created_at, due_at)
    select recipient.id, notice, ${now}, ${now}
    from notices join push_recipients recipient using (user_id)
    for key share of recipient
  `;
}

/** Queues a push for the readers who have `seriesId` on hold. Returns the number of pushes. */
export async function queueReturnNotices(
  db: Database,
  seriesId: number,
  now: Date,
): Promise<number> {
  const { numAffectedRows } = await sql`
    with notices as (
      select user_id, jsonb_build_object(
        'kind', 'return', 'seriesId', entries.id, 'title', coalesce(display_title, series.title)
      ) as notice
      from entries join series on series.id = ${seriesId}
      where entries.id = ${String(seriesId)} and status = 'on_hold' and not removed and not hidden
    )
    ${buildQueueStatement(now)}
  `.execute(db);
  return Number(numAffectedRows);
}

/**
 * Queues, once per reader, series and chapter, the reminders whose chapter is out.
 * Without `seriesIds` it checks every series.
 */
export async function queueChapterReminders(
  db: Database,
  now: Date,
  seriesIds?: readonly number[],
): Promise<void> {
  const seriesFilter = seriesIds ? sql`series.id = any(${seriesIds})` : sql`true`;
  await sql`
    with due as (
      select user_id, series.id as series_id, notify_at_chapter as chapter,
        coalesce(display_title, series.title) as title
      from entries
      join series on series.id::text = entries.id
      where ${seriesFilter} and notify_at_chapter is not null and notify_at_chapter <= latest_chapter
        and status = 'on_hold' and not removed and not hidden
    ), recorded as (
      insert into sent_reminders (user_id, series_id, chapter)
      select user_id, series_id, chapter from due join users on users.id = user_id
      where not exists (
        select from sent_reminders sent
        where (sent.user_id, sent.series_id, sent.chapter) = (due.user_id, due.series_id, due.chapter)
      )
      for key share of users
      on conflict do nothing
      returning *
    ), notices as (
      select user_id, jsonb_build_object(
        'kind', 'reminder', 'seriesId', series_id::text, 'title', title, 'chapter', chapter
      ) as notice
      from recorded join due using (user_id, series_id, chapter)
    )
    ${buildQueueStatement(now)}
  `.execute(db);
}
