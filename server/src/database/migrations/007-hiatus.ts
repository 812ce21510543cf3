import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table hiatus_reports (
      id bigint generated always as identity primary key,
      series_id bigint not null references series on delete cascade,
      user_id uuid not null references users on delete cascade,
      evidence_url text,
      state text not null default 'pending' check (state in ('pending', 'confirmed', 'rejected')),
      created_at timestamptz not null,
      closed_at timestamptz
    );
    create unique index hiatus_reports_one_pending on hiatus_reports (series_id, user_id)
      where state = 'pending';
    create index on hiatus_reports (user_id, series_id);

    create index entries_on_hold on entries (id) where status = 'on_hold' and not removed;
  `.execute(db);
}
