import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table moderators (
      username text primary key,
      password_hash text not null
    );

    create table moderator_sessions (
      token_hash text primary key,
      username text not null references moderators on delete cascade,
      expires_at timestamptz not null
    );

    create table moderation_log (
      id bigint generated always as identity primary key,
      created_at timestamptz not null,
      username text not null,
      action text not null,
      series_id bigint references series on delete set null,
      detail text,
      changes jsonb not null default '[]'
    );
    create index on moderation_log (series_id, id);
  `.execute(db);
}
