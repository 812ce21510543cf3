import { createNameKey } from '../../search/fold.ts';
import { sanitizeText } from '../../text.ts';

const MAX_VALUE_LENGTH = 60;
const MISSING_VALUE = /^([-–—?/]*|n\/?a|none|null|aucune?|unrated)$/;

/** Puts `text` on one line, with single spaces and composed accents. */
export function normalizeTitle(text: string): string {
  return sanitizeText(text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '));
}

export function createTitleKey(title: string): string {
  return createNameKey(title) || title;
}

/** Prepares a number or a date for parsing. A placeholder such as `N/A` becomes empty. */
export function normalizeValue(text: string): string {
  const value = sanitizeText(text).slice(0, MAX_VALUE_LENGTH).normalize('NFKC').toLowerCase();
  return MISSING_VALUE.test(value) ? '' : value;
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
