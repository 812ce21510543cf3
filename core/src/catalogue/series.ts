import { z } from 'zod';
import type { Language } from '../language.ts';

export const SERIES_TYPES = ['manhwa', 'manhua', 'webtoon'] as const;
export type SeriesType = (typeof SERIES_TYPES)[number];

export const PUB_STATUSES = ['ongoing', 'hiatus', 'finished', 'cancelled', 'unknown'] as const;
export type PubStatus = (typeof PUB_STATUSES)[number];

/** Whose data a figure reflects: MangaUpdates', this app's readers', or both. */
const FIGURE_ORIGINS = ['source', 'readers', 'blended'] as const;
export type FigureOrigin = (typeof FIGURE_ORIGINS)[number];

/** The MangaUpdates id in decimal. */
export const catalogueSeriesIdSchema = z.string().regex(/^[1-9]\d{0,14}$/);

export const seriesSchema = z.object({
  id: catalogueSeriesIdSchema,
  sourceId: z.int(),
  titles: z.array(z.string()).min(1),
  aliases: z.array(z.string()),
  type: z.enum(SERIES_TYPES),
  genres: z.array(z.string()),
  year: z.int().nullable(),
  authors: z.array(z.string()),
  pubStatus: z.enum(PUB_STATUSES),
  returnedAt: z.string().nullable().describe('ISO time of the latest return from hiatus.'),
  latestChapter: z.number().nullable(),
  coverUrl: z.string().nullable(),
  sourceCoverUrl: z.string().nullable(),
  summaryEn: z.string().nullable(),
  summaryFr: z.string().nullable(),
  officialUrl: z.string().nullable(),
  officialUrlFr: z.string().nullable(),
  followers: z.int(),
  followersOrigin: z.enum(FIGURE_ORIGINS),
  avgRating: z.number().nullable().describe('Out of 5.'),
  ratingOrigin: z.enum(FIGURE_ORIGINS),
  updatedAt: z.string(),
  hidden: z.boolean().optional().describe('Excluded from search and rankings.'),
  detailsPending: z.boolean().optional().describe('Aliases and status are not fetched yet.'),
});
export type Series = z.infer<typeof seriesSchema>;

export function getSeriesTitle(series: Pick<Series, 'titles'>): string {
  return series.titles[0] ?? '';
}

/** Every name of the series, main title first. */
export function listSeriesNames(series: Pick<Series, 'titles' | 'aliases'>): string[] {
  return [...series.titles, ...series.aliases];
}

export function getSummary(series: Series, language: Language): string | null {
  return language === 'fr' ? (series.summaryFr ?? series.summaryEn) : series.summaryEn;
}

export function getOfficialUrl(series: Series, language: Language): string | null {
  return language === 'fr' ? (series.officialUrlFr ?? series.officialUrl) : series.officialUrl;
}
