import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// PostgreSQL rejects NUL and unpaired surrogates. With the u flag, valid pairs do not match.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

// The longest emoji sequence has 15 UTF-16 code units; the bound stops endless combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters, so that a flag or a family emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLength(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  if (text.length > maxCharacters * MAX_CODE_UNITS_PER_CHARACTER) return false;
  return countCharacters(text) <= maxCharacters;
}

/** Trims `text` and removes the code points that a database cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function truncateText(text: string, maxCharacters: number): string {
  if (isWithinLength(text, maxCharacters)) return text;
  const boundedText = sanitizeText(text.slice(0, maxCharacters * MAX_CODE_UNITS_PER_CHARACTER));
  return [...splitGraphemes(boundedText)].slice(0, maxCharacters).join('');
}

export function createTextSchema(maxCharacters: number) {
  return z
    .string()
    .refine((text) => isWithinLength(text, maxCharacters), {
      error: `Expected at most ${maxCharacters} characters`,
    })
    .refine((text) => text.search(UNSTORABLE_CHARACTERS) === -1, {
      error: 'Expected no NUL character and no unpaired surrogate',
    });
}
