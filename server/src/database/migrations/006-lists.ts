import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Reports name the list and not its slug, so that sharing it again does not discard them.
  await sql`
    create table list_shares (
      slug text primary key,
      slug_hash text not null unique generated always as (encode(sha256(slug::bytea), 'hex')) stored,
      user_id uuid not null references users on delete cascade,
      list_id text collate "C" not null,
      created_at timestamptz not null
    );
    create index on list_shares (user_id, list_id);

    create table list_reports (
      id bigint primary key generated always as identity,
      user_id uuid not null references users on delete cascade,
      list_id text collate "C" not null,
      reason text not null,
      details text not null,
      created_at timestamptz not null
    );
    create index on list_reports (user_id, list_id);

    create table list_takedowns (
      user_id uuid not null references users on delete cascade,
      list_id text collate "C" not null,
      primary key (user_id, list_id)
    );

    create table sharing_bans (
      user_id uuid primary key references users on delete cascade
    );
  `.execute(db);
}
