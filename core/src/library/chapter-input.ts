import { z } from 'zod';
import { chapterSchema } from '../sync/values.ts';

const FULL_WIDTH_CHARACTERS = /[０-９．，]/g;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,200" is 1200 in English and 1.2 in French, so neither value is assumed.
const AMBIGUOUS_NUMBER = /^[1-9]\d?,\d{3}$/;

/** Parses a typed chapter number. It accepts a decimal comma and full-width digits. */
export const chapterInputSchema = z
  .string()
  .trim()
  .transform((text) => text.replace(FULL_WIDTH_CHARACTERS, (match) => match.normalize('NFKC')))
  .refine((text) => DECIMAL_NUMBER.test(text) && !AMBIGUOUS_NUMBER.test(text))
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(chapterSchema);

/** A blank field parses to null. */
export const optionalChapterInputSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(chapterInputSchema.nullable());
