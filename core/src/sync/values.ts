import { z } from 'zod';
import { MAX_CHAPTER } from '../limits.ts';

const CUSTOM_SERIES_ID_PREFIX = 'custom-';
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

export const randomIdSchema = z.string().regex(/^[\w-]{1,64}$/);
export const customSeriesIdSchema = z.string().regex(/^custom-[\w-]{1,64}$/);
/** A catalogue series id or a custom series id. */
export const seriesIdSchema = z.string().regex(/^([1-9]\d{0,14}|custom-[\w-]{1,64})$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const chapterSchema = z
  .number()
  .min(0)
  .max(MAX_CHAPTER)
  .refine((chapter) => chapter === roundChapter(chapter), 'Expected at most 3 decimal places');
export const ratingSchema = z.number().min(1).max(5).multipleOf(0.5);

export const READING_STATUSES = ['reading', 'on_hold', 'plan', 'completed', 'dropped'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export function roundChapter(chapter: number): number {
  return Math.round(chapter * 1000) / 1000;
}

export function createCustomSeriesId(randomId: string): string {
  return CUSTOM_SERIES_ID_PREFIX + randomId;
}

export function isCustomSeriesId(seriesId: string): boolean {
  return seriesId.startsWith(CUSTOM_SERIES_ID_PREFIX);
}
