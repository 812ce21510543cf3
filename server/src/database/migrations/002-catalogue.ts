import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table series (
      id bigint primary key,
      title text not null,
      aliases text[] not null default '{}',
      type text not null,
      genres text[] not null default '{}',
      year integer,
      authors text[] not null default '{}',
      latest_chapter double precision,
      source_pub_status text not null default 'unknown',
      source_cover_url text,
      source_official_url text,
      source_official_url_fr text,
      source_followers integer not null default 0,
      source_rating double precision,
      source_rating_votes integer not null default 0,
      detailed_at timestamptz,
      checked_at timestamptz,

      reader_followers integer not null default 0,
      reader_rating_count integer not null default 0,
      reader_rating_sum double precision not null default 0,

      summary_en text,
      summary_fr text,
      official_url_override text,
      pub_status_override text,
      return_confirmed boolean not null default false,
      returned_at timestamptz,
      hidden boolean not null default false,

      pub_status text not null generated always as (
        coalesce(
          pub_status_override,
          case when return_confirmed then 'ongoing' else source_pub_status end
        )
      ) stored,
      updated_at timestamptz not null default now()
    );
    create index series_without_details on series (id) where detailed_at is null;

    -- The inputs of the API's Series, except its follower count and rating.
    create function get_series_content(s series) returns text language sql stable as $$
      select row(
        s.title, s.aliases, s.type, s.genres, s.year, s.authors, s.latest_chapter,
        s.source_pub_status, s.source_cover_url, s.source_official_url, s.source_official_url_fr,
        s.summary_en, s.summary_fr, s.official_url_override, s.pub_status_override,
        s.return_confirmed, s.returned_at, s.hidden,
        coalesce(s.detailed_at, s.checked_at) is null,
        s.source_followers = 0, s.reader_followers = 0,
        s.source_rating_votes = 0, s.reader_rating_count = 0
      )::text
    $$;

    create function set_series_updated_at() returns trigger language plpgsql as $$
    begin
      if get_series_content(new) <> get_series_content(old) then
        new.updated_at = greatest(clock_timestamp(), old.updated_at + interval '1 millisecond');
      end if;
      return new;
    end $$;
    create trigger set_updated_at before update on series
      for each row execute function set_series_updated_at();

    -- A null version marks a change. The figures are those of the last change.
    create sequence series_feed_version;
    create table series_feed (
      series_id bigint primary key references series on delete cascade,
      version bigint unique,
      followers integer not null,
      avg_rating double precision not null
    );

    -- Figures count as a change once they have drifted by 10% and 10 followers, or by 0.05 stars.
    create function record_series_change() returns trigger language plpgsql as $$
    begin
      insert into series_feed as feed (series_id, followers, avg_rating)
      values (new.id, new.followers, coalesce(new.avg_rating, 0))
      on conflict (series_id) do update
      set version = null, followers = excluded.followers, avg_rating = excluded.avg_rating
      where new.updated_at <> old.updated_at
        or abs(excluded.followers - feed.followers) >= greatest(feed.followers * 0.1, 10)
        or abs(excluded.avg_rating - feed.avg_rating) >= 0.05;
      return null;
    end $$;
    create trigger record_change after insert or update on series
      for each row execute function record_series_change();

    create table series_detail_queue (
      series_id bigint primary key references series on delete cascade,
      priority smallint not null,
      popularity integer not null default 0,
      insertion_order bigint generated always as identity
    );
    create index on series_detail_queue (priority, popularity desc, insertion_order);

    create table catalogue_syncs (
      id integer primary key generated always as identity,
      kind text not null,
      started_at timestamptz not null,
      finished_at timestamptz,
      pending_searches jsonb not null,
      added_count integer not null default 0,
      refreshed_count integer not null default 0,
      skipped_count integer not null default 0,
      last_error text
    );
    create unique index one_unfinished_catalogue_sync on catalogue_syncs ((true))
      where finished_at is null;
  `.execute(db);
}
