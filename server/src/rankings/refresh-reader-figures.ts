import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';

/** Accounts cost nothing to create, so only one with this history counts in the figures. */
export const ESTABLISHED_READER = { minAgeDays: 7, minActiveDays: 3 };

/** Counts days on the server's clock, because a client chooses the timestamps that it syncs. */
async function recordReaderActivity(db: Database, now: Date): Promise<void> {
  await sql`
    insert into reader_activity as activity (user_id, sync_version, active_day_count, last_active_day)
    select users.id, users.sync_version, 1, (${now}::timestamptz at time zone 'UTC')::date
    from users left join reader_activity as previous on previous.user_id = users.id
    where users.sync_version <> coalesce(previous.sync_version, 0)
    for key share of users skip locked
    on conflict (user_id) do update
      set sync_version = excluded.sync_version, last_active_day = excluded.last_active_day,
        active_day_count = activity.active_day_count + 1
      where activity.last_active_day < excluded.last_active_day
  `.execute(db);
}

/** Writes only the rows that differ, and locks them in id order as the catalogue sync does. */
async function updateSeriesFigures(db: Database, now: Date): Promise<void> {
  const { minAgeDays, minActiveDays } = ESTABLISHED_READER;
  await sql`
    with totals as (
      select entries.id, count(*) filter (where status <> 'dropped') as follower_count,
        count(rating) as rating_count, sum(rating) as rating_sum
      from entries
      join reader_activity using (user_id)
      join users on users.id = entries.user_id
      where not removed and active_day_count >= ${minActiveDays}
        and users.created_at <= ${now}::timestamptz - make_interval(days => ${minAgeDays})
      group by entries.id
    ), changed as (
      select series.id, figures.*
      from series left join totals on totals.id = series.id::text,
        lateral (
          values (coalesce(follower_count, 0), coalesce(rating_count, 0), coalesce(rating_sum, 0))
        ) as figures (follower_count, rating_count, rating_sum)
      where (reader_followers, reader_rating_count, reader_rating_sum)
        <> (figures.follower_count, figures.rating_count, figures.rating_sum)
      order by series.id
      for no key update of series
    )
    update series
    set reader_followers = follower_count, reader_rating_count = rating_count,
      reader_rating_sum = rating_sum
    from changed where series.id = changed.id
  `.execute(db);
}

/** Recounts the followers and ratings that our readers give each series. */
export async function refreshReaderFigures({
  db,
  services,
}: Pick<ServerContext, 'db' | 'services'>): Promise<void> {
  const now = new Date(services.getTime());
  await recordReaderActivity(db, now);
  await updateSeriesFigures(db, now);
}
