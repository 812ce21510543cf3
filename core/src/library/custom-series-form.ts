import { z } from 'zod';
import { SERIES_TYPES } from '../catalogue/series.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { createTextSchema, sanitizeText } from '../text.ts';
import { optionalChapterInputSchema } from './chapter-input.ts';

export const customSeriesFormSchema = z.object({
  title: z.string().transform(sanitizeText).pipe(createTextSchema(TEXT_LIMITS.title).min(1)),
  type: z.enum(SERIES_TYPES).nullable(),
  chapterCount: optionalChapterInputSchema,
});
export type CustomSeriesDetails = z.output<typeof customSeriesFormSchema>;
