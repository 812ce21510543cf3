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
  `.execute(db);
}
