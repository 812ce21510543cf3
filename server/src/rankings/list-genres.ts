import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';

/** Bounds the cost of the query on a large catalogue. */
const SAMPLE_SIZE = 3_000;

/** The genres of the most followed series, most frequent first. */
export async function listGenres(db: Database): Promise<string[]> {
  const { rows } = await sql<{ genre: string }>`
    select genre
    from (
      select genres from series where not hidden order by followers desc limit ${SAMPLE_SIZE}
    ) as sample, unnest(genres) as genre
    group by genre
    order by count(*) desc, genre
  `.execute(db);
  return rows.map(({ genre }) => genre);
}
