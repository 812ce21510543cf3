import { CHAPTER_WORD } from '../fields/chapter.ts';
import { parseStatus } from '../fields/status.ts';
import type { RawRow } from '../rows.ts';

// The details are what follows the title in `Solo Leveling - ch 120, on hold, 9/10, great art`.
// The input has single spaces and a bounded length, which keeps these expressions fast.

export const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const TOTAL = String.raw`(?: ?(?:/|of|sur) ?(?:\d+|\?+))?`;
const WORD_START = String.raw`(?:^|[ ,;:|(\[_–—-])`;
const WORD_END = String.raw`(?![a-zà-ÿ\d]|[.,]\d+[a-z])`;
const CHAPTER_LABEL = String.raw`(?:${CHAPTER_WORD}[ .:#~]*(?:n[°o]\.? ?)?|[ce]\.?)`;
/** Captures the number, or the end of a range such as `ch 1-120`. */
export const CHAPTER = String.raw`${CHAPTER_LABEL}(?:\d+-)?(\d \d{3}|${NUMBER})${TOTAL}${WORD_END}`;

/** In order of precedence: `ch 120`, `120 chapters`, and `- ch abc`, which is refused later. */
const CHAPTER_PATTERNS = [
  new RegExp(WORD_START + CHAPTER, 'i'),
  new RegExp(
    `${WORD_START}(${NUMBER})${TOTAL} ?(?:${CHAPTER_WORD}|[화话話])(?: read| lus?)?${WORD_END}`,
    'i',
  ),
  /(?: [-–—] |[,;:] ?)(?:ch|chap|chapter|chapitre)[ .:]+(\S+)$/i,
];
const WHOLE_CHAPTER = new RegExp(`^${CHAPTER}$`, 'i');
/** Captures the number and any words after it. */
const BARE_CHAPTER = new RegExp(
  `^(?:[#~]|(?:around|about|vers|environ) )?(${NUMBER})${TOTAL}[+?]?(?: (.+))?$`,
  'i',
);
const RATING = new RegExp(
  String.raw`${WORD_START}((?:10|\d)(?:[.,]\d)? ?/ ?(?:5|10)(?![\d/])|[★⭐]{2,5}½?☆*|[1-5](?:[.,]5)? ?[★⭐])`,
);
/** After a chapter, a fraction of 20 or 100 cannot be progress. */
const SECONDARY_RATING = new RegExp(`^${NUMBER} ?(/ ?(20|100)|stars?|étoiles?)$`, 'i');
const FIELD_LABEL = /^(status|statut|rating|score|note)$/i;

/** A comma or a colon between two digits is part of a number or of a title. */
const SEPARATOR = / [-/] ?|- |[–—|;→=([\])]|->|(?:\.\.+|…)(?= ?\d)|(?<!\d)[,:]|[,:](?!\d)/g;
const OUTER_PUNCTUATION = /^[ .>-]+|[ /-]+$/g;
/** A remark after an unlabelled chapter: `Solo Leveling 120 (great art)`. */
const REMARK_AFTER_NUMBER = /(?<= \d{1,4}(?:[.,]\d)?)(?: \(| [-–—] |, )(?!.* \d+$)/;
const YEAR = /^(19|20)\d\d$/;

export type NoteDetails = Pick<RawRow, 'chapter' | 'status' | 'rating' | 'note' | 'refusal'>;

export function findLabelledChapter(text: string): RegExpExecArray | undefined {
  return CHAPTER_PATTERNS.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

/** True for `120`, `on hold` and `120 on hold`. */
function isDetail(segment: string, canBeChapter: boolean): boolean {
  const [, chapter, rest] = BARE_CHAPTER.exec(segment) ?? [];
  if (!chapter) return parseStatus(segment) !== undefined;
  return canBeChapter && (!rest || parseStatus(rest) !== undefined || RATING.test(rest));
}

/** The offset in a line at which the title ends and the details start. */
export function findDetailsOffset(text: string): number {
  const chapterMatch = findLabelledChapter(text);
  const separators = [...text.matchAll(SEPARATOR)];
  const detailSeparator = separators.find((separator, separatorIndex) => {
    const segment = text
      .slice(separator.index + separator[0].length, separators[separatorIndex + 1]?.index)
      .replace(OUTER_PUNCTUATION, '');
    const isYear = separator[0] === '(' && YEAR.test(segment);
    return separator.index > 0 && isDetail(segment, !chapterMatch && !isYear);
  });
  const remarkMatch = chapterMatch || detailSeparator ? null : REMARK_AFTER_NUMBER.exec(text);
  const matches = [chapterMatch, RATING.exec(text), detailSeparator, remarkMatch];
  return Math.min(...matches.map((match) => match?.index || text.length));
}

/** Words that are no chapter, status or rating become the note. */
export function parseDetails(text: string): NoteDetails {
  const chapterMatch = findLabelledChapter(text);
  const textWithoutChapter = chapterMatch ? text.replace(chapterMatch[0], ';') : text;
  const details: NoteDetails = {
    chapter: chapterMatch?.[1],
    rating: RATING.exec(textWithoutChapter)?.[1],
  };
  const remarks: string[] = [];
  const addWords = (words: string) => {
    if (!details.status && parseStatus(words)) details.status = words;
    else if (/[\p{L}\d]/u.test(words) && !FIELD_LABEL.test(words)) remarks.push(words);
  };

  for (const part of textWithoutChapter.replace(RATING, ';').split(SEPARATOR)) {
    const segment = part.replace(OUTER_PUNCTUATION, '');
    const [, number, rest] = (chapterMatch ? WHOLE_CHAPTER : BARE_CHAPTER).exec(segment) ?? [];
    if (details.chapter && SECONDARY_RATING.test(segment)) {
      details.rating = segment;
    } else if (number && !details.chapter) {
      details.chapter = number;
      addWords(rest ?? '');
    } else if (number && !rest) {
      details.refusal = { code: 'several_chapters', value: `${details.chapter}, ${number}` };
    } else {
      addWords(segment);
    }
  }
  return { ...details, note: remarks.join(', ') };
}
