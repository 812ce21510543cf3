import { z } from 'zod';
import { chapterSchema, randomIdSchema, seriesIdSchema, timestampSchema } from './values.ts';

/** Bounds the events of one series that are concurrent; each device contributes at most one. */
export const MAX_CONCURRENT_EVENTS = 500;

export const chapterEventSchema = z.object({
  id: randomIdSchema,
  seriesId: seriesIdSchema,
  from: chapterSchema,
  to: chapterSchema,
  source: z.enum(['tap', 'set', 'import']),
  at: timestampSchema,
  /** The reader's calendar day at `at`, fixed so that a time zone change does not move it. */
  localDay: z.iso.date(),
  /** Ids of the events that were current on the device that created this one. */
  replaces: z.array(randomIdSchema).max(MAX_CONCURRENT_EVENTS),
});
export type ChapterEvent = z.infer<typeof chapterEventSchema>;
