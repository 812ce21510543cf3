import { z } from 'zod';
import { seriesSchema } from '../catalogue/series.ts';
import { createTextSchema } from '../text.ts';

export const RANKING_PAGE_SIZE = 30;
const MAX_GENRE_LENGTH = 100;
const MAX_CURSOR_LENGTH = 100;

export const rankingNameSchema = z.enum(['most-followed', 'top-rated', 'finished']);
export type RankingName = z.infer<typeof rankingNameSchema>;

export const rankingQuerySchema = z.object({
  genre: createTextSchema(MAX_GENRE_LENGTH).optional().describe('A name from /v1/genres.'),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional().describe('`next` of the previous page.'),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const rankingPageSchema = z.object({
  results: z.array(seriesSchema),
  next: z.string().nullable().describe('The cursor of the next page; null on the last one.'),
  isFilling: z.boolean().describe('The server has not finished its first catalogue download.'),
});
export type RankingPage = z.infer<typeof rankingPageSchema>;

export const genresResponseSchema = z.object({ genres: z.array(z.string()) });
