import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_devices (
      id bigint generated always as identity primary key,
      token text not null unique,
      user_id uuid not null references users on delete cascade,
      credential_id uuid not null references credentials on delete cascade,
      language text not null,
      utc_offset_minutes integer not null,
      registered_at timestamptz not null,
      digested_until timestamptz
    );
    create index on push_devices (user_id);
    create index on push_devices (credential_id);

    create view push_recipients as
      select id, user_id, utc_offset_minutes, digested_until from push_devices device
      where exists (select from credentials where id = device.credential_id and revoked_at is null)
        and not exists (select from profiles where user_id = device.user_id and not notifications_on);

    create table push_messages (
      id bigint generated always as identity primary key,
      device_id bigint not null references push_devices on delete cascade,
      notice jsonb not null,
      state text not null default 'queued'
        check (state in ('queued', 'sent', 'delivered', 'failed')),
      created_at timestamptz not null,
      due_at timestamptz not null,
      attempt_count integer not null default 0,
      ticket_id text,
      error_code text
    );
    create index on push_messages (device_id);
    create index on push_messages (state, due_at, id);

    create table push_pacing (
      is_singleton boolean primary key default true check (is_singleton),
      next_send_at timestamptz not null default now()
    );
    insert into push_pacing default values;

    create table chapter_releases (
      series_id bigint not null references series on delete cascade,
      chapter double precision not null,
      previous_chapter double precision not null,
      found_at timestamptz not null,
      primary key (series_id, chapter)
    );

    create table sent_reminders (
      user_id uuid not null references users on delete cascade,
      series_id bigint not null,
      chapter double precision not null,
      primary key (user_id, series_id, chapter)
    );

    create index entries_with_reminder on entries (id) where notify_at_chapter is not null;
    create index profiles_with_digest on profiles (digest_on) where digest_on;
  `.execute(db);
}
