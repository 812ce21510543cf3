import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table series
      add column followers integer not null
        generated always as (source_followers + reader_followers) stored,
      add column avg_rating double precision generated always as (source_rating / 2) stored;
  `.execute(db);
}
