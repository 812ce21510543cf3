import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Lower values are fetched first. */
export const PRIORITIES = { opened: 0, new: 1, followed: 2, rotation: 3 } as const;

/** Moves a series that a reader has opened to the front of the queue. */
export async function enqueueOpenedSeries(db: Database, seriesId: number): Promise<void> {
  await db
    .insertInto('seriesDetailQueue')
    .values({ seriesId, priority: PRIORITIES.opened })
    .onConflict((conflict) =>
      conflict.column('seriesId').doUpdateSet({ priority: PRIORITIES.opened }),
    )
    .execute();
}

export async function enqueueNewSeries(
  db: Database,
  seriesList: readonly { id: number; sourceFollowers: number }[],
): Promise<void> {
  const rows = seriesList.map(({ id, sourceFollowers }) => ({
    seriesId: id,
    priority: PRIORITIES.new,
    popularity: sourceFollowers,
  }));
  await db.insertInto('seriesDetailQueue').values(rows).execute();
}

/** Enqueues series without details, followed series, and the `rotationSize` least recent others. */
export async function enqueueStoredSeries(db: Database, rotationSize: number): Promise<void> {
  await sql`
    insert into series_detail_queue (series_id, priority, popularity)
    select id, ${PRIORITIES.new}, source_followers from series where detailed_at is null
    on conflict do nothing
  `.execute(db);
  // series.reader_followers leaves out new accounts, whose series must stay current too.
  await sql`
    insert into series_detail_queue (series_id, priority, popularity)
    select series.id, ${PRIORITIES.followed}, followed.reader_count
    from series join (
      select id, count(*) as reader_count from entries
      where not removed and status <> 'dropped' group by id
    ) as followed on followed.id = series.id::text
    on conflict do nothing
  `.execute(db);
  await sql`
    insert into series_detail_queue (series_id, priority)
    select id, ${PRIORITIES.rotation} from series
    where not hidden and not exists (select from series_detail_queue where series_id = series.id)
    order by checked_at nulls first limit ${rotationSize}
    on conflict do nothing
  `.execute(db);
}

export async function listQueuedSeriesIds(
  db: Database,
  { maxPriority, limit }: { maxPriority: number; limit: number },
): Promise<number[]> {
  const rows = await db
    .selectFrom('seriesDetailQueue')
    .select('seriesId')
    .where('priority', '<=', maxPriority)
    .orderBy('priority')
    .orderBy('popularity', 'desc')
    .orderBy('insertionOrder')
    .limit(limit)
    .execute();
  return rows.map(({ seriesId }) => seriesId);
}

export async function dequeueSeries(db: Database, seriesIds: readonly number[]): Promise<void> {
  await db.deleteFrom('seriesDetailQueue').where('seriesId', 'in', seriesIds).execute();
}
