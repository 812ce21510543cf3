import { z } from 'zod';
import { catalogueSeriesIdSchema, seriesSchema } from '../catalogue/series.ts';

/** Small enough that parsing a response does not delay a tap. */
export const CATALOGUE_PAGE_SIZE = 250;

/** Versions are comparable only under one `feedId`, which a restore or another server changes. */
const feedCursorSchema = z.object({ feedId: z.string(), version: z.int() });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

export const feedQuerySchema = z.object({
  feedId: z.string().max(64).optional(),
  version: z.coerce.number().int().min(0).default(0),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = z.object({
  series: z.array(seriesSchema),
  cursor: feedCursorSchema,
  reset: z.boolean().describe('The cursor was not valid here, so this is the first page.'),
  hasMore: z.boolean(),
  isFilling: z.boolean().describe('The server has not finished its first catalogue sync.'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const seriesLookupRequestSchema = z.object({
  ids: z.array(catalogueSeriesIdSchema).min(1).max(CATALOGUE_PAGE_SIZE),
});
export const seriesLookupResponseSchema = z.object({ series: z.array(seriesSchema) });
