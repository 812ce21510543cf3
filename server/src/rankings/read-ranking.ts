import { RANKING_PAGE_SIZE, type RankingName, type RankingQuery } from '@tracker/core/api/rankings';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SeriesRow } from '../catalogue/tables.ts';
import type { Database } from '../database/connection.ts';
import { HttpError } from '../http/errors.ts';

const SORT_EXPRESSIONS = {
  followers: sql`followers`,
  rating: sql`coalesce(avg_rating, 0)`,
  id: sql`id`,
};

/** Each order is descending, and is that of an index on `series`. */
const SORT_KEYS = {
  'most-followed': ['followers', 'rating', 'id'],
  'top-rated': ['rating', 'followers', 'id'],
  finished: ['followers', 'rating', 'id'],
} as const;

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([z.int32(), z.number(), z.int()]);

function formatCursor({ followers, avgRating, id }: SeriesRow): string {
  return [followers, avgRating ?? 0, id].join(CURSOR_SEPARATOR);
}

function parseCursor(cursor: string) {
  const { data } = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR).map(Number));
  if (!data) throw new HttpError(400, 'invalid_request', 'cursor must be the `next` of a page');
  const [followers, rating, id] = data;
  return { followers, rating, id };
}

/** Reads only `series`, so the cost does not depend on the number of readers or on the page. */
export async function readRankingPage(
  db: Database,
  name: RankingName,
  { genre, cursor }: RankingQuery,
) {
  const sortExpressions = SORT_KEYS[name].map((key) => SORT_EXPRESSIONS[key]);
  let query = db.selectFrom('series').selectAll().where('hidden', '=', false);
  if (name === 'top-rated') query = query.where(SORT_EXPRESSIONS.rating, '>', 0);
  if (name === 'finished') query = query.where('pubStatus', '=', 'finished');
  if (genre) query = query.where(sql<boolean>`genres @> array[${genre}]`);
  if (cursor) {
    const position = parseCursor(cursor);
    const values = SORT_KEYS[name].map((key) => position[key]);
    query = query.where(sql<boolean>`(${sql.join(sortExpressions)}) < (${sql.join(values)})`);
  }
  for (const expression of sortExpressions) query = query.orderBy(expression, 'desc');

  const fetchedRows = await query.limit(RANKING_PAGE_SIZE + 1).execute();
  const rows = fetchedRows.slice(0, RANKING_PAGE_SIZE);
  const lastRow = rows.at(-1);
  return { rows, next: lastRow && fetchedRows.length > rows.length ? formatCursor(lastRow) : null };
}
