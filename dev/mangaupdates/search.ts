import { z } from 'zod';
import type { CatalogueLine } from './catalogue-file.ts';
import {
  buildRank,
  buildSearchRecord,
  getSourceType,
  listSourceCategories,
  listSourceGenres,
} from './records.ts';

const MAX_HITS = 10_000;
const MAX_PAGE_SIZE = 100;

const namesSchema = z.array(z.string()).default([]);

/** The fields of `POST /series/search` that the stand-in implements; it refuses any other. */
export const searchRequestSchema = z.strictObject({
  type: namesSchema,
  genre: namesSchema,
  exclude_genre: namesSchema,
  category: namesSchema,
  orderby: z.literal('list_reading').optional(),
  page: z.int().positive().default(1),
  perpage: z.int().positive().default(25),
  include_rank_metadata: z.boolean().default(false),
});
type SearchRequest = z.infer<typeof searchRequestSchema>;

function matchesFilter(line: CatalogueLine, request: SearchRequest): boolean {
  if (request.type.length > 0 && !request.type.includes(getSourceType(line))) return false;
  const genres = listSourceGenres(line);
  return (
    request.genre.every((genre) => genres.includes(genre)) &&
    !request.exclude_genre.some((genre) => genres.includes(genre)) &&
    request.category.every((category) => listSourceCategories(line).includes(category))
  );
}

function compareByPopularity(first: CatalogueLine, second: CatalogueLine): number {
  return (second.anilistPopularity ?? 0) - (first.anilistPopularity ?? 0);
}

export function searchLines(lines: CatalogueLine[], request: SearchRequest, standInUrl: string) {
  const hits = lines
    .filter((line) => matchesFilter(line, request))
    .sort(compareByPopularity)
    .slice(0, MAX_HITS);
  const pageSize = Math.min(request.perpage, MAX_PAGE_SIZE);
  const results = hits
    .slice((request.page - 1) * pageSize, request.page * pageSize)
    .map((line) => ({
      record: {
        ...buildSearchRecord(line, standInUrl),
        ...(request.include_rank_metadata && { rank: buildRank(line) }),
      },
    }));
  return { total_hits: hits.length, page: request.page, per_page: pageSize, results };
}
