import { sql, type Kysely } from 'kysely';

const SYNCED_TABLE_COLUMNS = {
  custom_series: `
    stamps jsonb not null,
    title text not null,
    type text,
    chapter_count double precision,
    redirect_to text,
    import_key text`,
  entries: `
    stamps jsonb not null,
    status text not null,
    rating double precision,
    display_title text,
    read_url text,
    notify_at_chapter double precision,
    held_by_limit boolean not null,
    added_at bigint not null,
    updated_at bigint not null,
    removed boolean not null`,
  notes: `
    stamps jsonb not null,
    series_id text,
    text text not null,
    chapter double precision,
    created_at bigint not null,
    dismissed boolean not null,
    removed boolean not null`,
  lists: `
    stamps jsonb not null,
    name text not null,
    description text not null,
    series_order jsonb not null,
    created_at bigint not null,
    removed boolean not null`,
  list_items: `
    stamps jsonb not null,
    added_at bigint not null,
    removed boolean not null`,
  profiles: `
    stamps jsonb not null,
    display_name text,
    locale text not null,
    notifications_on boolean not null,
    digest_on boolean not null,
    banner_id text,
    frame_id text,
    animation_id text,
    title_id text,
    pins jsonb not null,
    top_five jsonb not null,
    top_five_label text not null`,
  unlocks: `
    stamps jsonb not null,
    unlocked_at bigint not null`,
  chapter_events: `
    series_id text not null,
    "from" double precision not null,
    "to" double precision not null,
    source text not null,
    at bigint not null,
    local_day text not null,
    replaces jsonb not null`,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table server_state (
      is_singleton boolean primary key default true check (is_singleton),
      epoch uuid not null default gen_random_uuid()
    );
    insert into server_state default values;

    create table users (
      id uuid primary key default gen_random_uuid(),
      created_at timestamptz not null default now(),
      sync_version bigint not null default 0,
      row_counts jsonb not null default '{}',
      pro_expires_at timestamptz
    );

    create table credentials (
      id uuid primary key default gen_random_uuid(),
      secret_hash text not null unique,
      user_id uuid references users on delete set null,
      revoked_at timestamptz
    );
    create index on credentials (user_id);

    create table chapter_progress (
      user_id uuid not null references users on delete cascade,
      id text collate "C" not null,
      chapter double precision not null,
      heads jsonb not null,
      dangling_ids jsonb not null,
      primary key (user_id, id)
    );

    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);

  for (const [table, columns] of Object.entries(SYNCED_TABLE_COLUMNS)) {
    // The index is partial so that the planner never prefers it to the primary key for a lookup.
    await sql`
      create table ${sql.table(table)} (
        user_id uuid not null references users on delete cascade,
        id text collate "C" not null,
        version bigint not null,
        ${sql.raw(columns)},
        primary key (user_id, id)
      );
      create index on ${sql.table(table)} (user_id, version) where version > 0;
    `.execute(db);
  }
}
