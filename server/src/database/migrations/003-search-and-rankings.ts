import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The source's rating counts as 100 of our readers' ratings. Without it, a series is unrated
    -- until its fifth rating, and 20 ratings of 3.5 take the source's place.
    alter table series
      add column followers integer not null
        generated always as (source_followers + reader_followers) stored,
      add column avg_rating double precision generated always as (
        case
          when reader_rating_count = 0 then source_rating / 2
          when source_rating is not null
            then (100 * source_rating / 2 + reader_rating_sum) / (100 + reader_rating_count)
          when reader_rating_count >= 5
            then (20 * 3.5 + reader_rating_sum) / (20 + reader_rating_count)
        end
      ) stored;

    create index series_by_followers on series (followers, coalesce(avg_rating, 0), id)
      where not hidden;
    create index series_by_rating on series (avg_rating, followers, id)
      where not hidden and avg_rating is not null;

    create table series_names (
      series_id bigint not null references series on delete cascade,
      name_index integer not null,
      article_length integer not null,
      name text not null,
      key text collate "C" not null,
      terms tsvector not null,
      primary key (series_id, name_index)
    );
    create index on series_names using hash (key);
    -- With fastupdate, every search would scan the list of pending entries.
    create index on series_names using gin (terms) with (fastupdate = off);
  `.execute(db);
}
