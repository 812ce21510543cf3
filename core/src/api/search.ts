import { z } from 'zod';
import { seriesSchema } from '../catalogue/series.ts';

/** In UTF-16 code units. */
export const MAX_QUERY_LENGTH = 300;

export const searchRequestSchema = z.object({ q: z.string().max(MAX_QUERY_LENGTH) });

const searchResultSchema = z.object({
  series: seriesSchema,
  matched: z.string().describe('The name that matched, as written.'),
  ranges: z
    .array(z.tuple([z.int(), z.int()]))
    .describe('The [start, end) UTF-16 offsets in `matched` to highlight.'),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({ results: z.array(searchResultSchema) });
