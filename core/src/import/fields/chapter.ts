import { MAX_CHAPTER } from '../../limits.ts';
import { roundChapter } from '../../sync/values.ts';
import { normalizeValue, parseDecimal } from './text.ts';

export const CHAPTER_WORD = '(?:chapters?|chapitres?|chapt|chap|chpt|chp|ch|[ée]pisodes?|[ée]ps?)';

const LABEL = new RegExp(`^(?:${CHAPTER_WORD}|c)?[ .:#]*(?=\\d)| ?${CHAPTER_WORD}\\.?$`, 'g');
const TOTAL = / ?(?:\/|of|sur) ?(?:\d+|\?+)$/;
const PLAIN_NUMBER = /^\d+([.,]\d+)?(e[+-]?\d+)?$/;
const GROUPED_NUMBER = /^(\d{1,2})([ ,.])(\d{3}(?:(?!\2)[.,]\d+)?)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d?[.,]\d{3}$/;

export type ChapterResult = number | 'invalid_chapter' | 'ambiguous_chapter';

function validateChapter(chapter: number): ChapterResult {
  return chapter >= 0 && chapter <= MAX_CHAPTER ? roundChapter(chapter) : 'invalid_chapter';
}

/** Parses `120`, `120,5`, `Ch. 120`, `120/200` or `1 234`. A missing value is chapter 0. */
export function parseChapter(value: string | number): ChapterResult {
  if (typeof value === 'number') return validateChapter(value);
  const normalized = normalizeValue(value).replace(/^[.,](?=\d)/, '0.');
  if (normalized === '') return 0;

  const text = normalized.replace(LABEL, '').replace(TOTAL, '');
  if (THOUSANDS_OR_DECIMAL.test(text)) return 'ambiguous_chapter';
  const digits = text.replace(GROUPED_NUMBER, '$1$3');
  return PLAIN_NUMBER.test(digits) ? validateChapter(parseDecimal(digits)) : 'invalid_chapter';
}
