import { CHAPTER_WORD } from '../fields/chapter.ts';
import { parseStatus } from '../fields/status.ts';
import type { RawRow } from '../rows.ts';

// A line is a title followed by details: `Solo Leveling - ch 120, on hold, 9/10, great art`.
// The input has single spaces and a bounded length, which keeps these expressions fast.

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const TOTAL = String.raw`(?: ?(?:/|of|sur) ?(?:\d+|\?+))?`;
const WORD_START = String.raw`(?:^|[ ,;:|(\[_–—-])`;
const WORD_END = String.raw`(?![\p{L}\d])`;
const CHAPTER = String.raw`(?:${CHAPTER_WORD}[ .:#]*(?:n[°o]\.? ?)?|c\.?)(?:\d+-)?(${NUMBER})${TOTAL}${WORD_END}`;

const LABELLED_CHAPTER = new RegExp(WORD_START + CHAPTER, 'iu');
const COUNTED_CHAPTER = new RegExp(
  `${WORD_START}(${NUMBER})${TOTAL} ?${CHAPTER_WORD}(?: read| lus?)?${WORD_END}`,
  'iu',
);
const LEADING_CHAPTER = new RegExp(`^${CHAPTER}(?: of | de |[ :,–—-]+)(.+)`, 'iu');
const BARE_CHAPTER = new RegExp(`^#?(${NUMBER})${TOTAL}[+?]?(?: (.+))?$`, 'iu');
const TRAILING_NUMBER = new RegExp(
  `(?: #?|(?<=\\D)[#-])(${NUMBER})(?:/(?:\\d+|\\?+))?[+?.]?$`,
  'u',
);
const RATING = new RegExp(
  String.raw`${WORD_START}((?:10|\d)(?:[.,]\d)? ?/ ?(?:5|10)(?!\d)|[★⭐]{2,5}½?☆*|[1-5](?:[.,]5)? ?[★⭐])`,
  'u',
);
/** After a chapter, a fraction of 20 or 100 cannot be progress. */
const SECONDARY_RATING = new RegExp(`^${NUMBER} ?(/ ?(20|100)|stars?|étoiles?)$`, 'iu');

const SEPARATOR = / [-/] ?|- |[–—|;→=([\])]|->|=>|(?<!\d)[,:]|[,:](?!\d)/gu;
const OUTER_PUNCTUATION = /^[ ,;:|=>→–—.)\]-]+|[ ,;:|=>→–—([/-]+$/gu;
const TRAILING_PUNCTUATION = /(?:[ ,;:|=→–—([/-]|[-=]>)+$/u;
const TRAILING_VOLUME = /[ ,(](?:vol(?:ume)?|tome|[vt])\.? ?\d+$/i;
const TRAILING_SEASON = /[ ,(]((?:season|saison|s)\.? ?\d+)$/i;
const TRAILING_FILLER =
  / (?:(?:i['’]?m |currently |stopped |left off )?(?:at|on)|(?:read )?(?:up to|until)|@|(?:j['’]en suis |lu )?(?:jusqu['’])?(?:au|à|à l['’]))$/iu;
const TRAILING_STATUS =
  / (reading|completed|finished|done|dropped|paused|on[ -]hold|plan to read|caught up|en cours|en pause|termin[ée]e?|finie?|abandonn[ée]e?|[àa] lire|[àa] jour)$/iu;
/** A number after one of these words belongs to the title: `Kaiju No. 8`, `Lessa Part 2`. */
const NUMBERED_TITLE =
  /\b(no\.?|n°|number|part|partie|season|saison|level|lv\.?|class|vol\.?|volume|tome) \d+$/i;
/** A remark after an unlabelled chapter: `Solo Leveling 120 (great art)`. */
const REMARK_AFTER_NUMBER = /(?<= \d{1,4}(?:[.,]\d)?)(?: \(| [-–—] |, )/;
const YEAR = /^(19|20)\d\d$/;

type NoteFields = Omit<RawRow, 'line' | 'alternative'>;
export type ParsedNoteLine = NoteFields & { alternative?: NoteFields };

function trimTitle(text: string): string {
  return text.replace(TRAILING_PUNCTUATION, '');
}

/** True for `120`, `on hold` and `120 on hold`. */
function isDetail(segment: string, canBeChapter: boolean): boolean {
  const [, chapter, rest] = BARE_CHAPTER.exec(segment) ?? [];
  if (!chapter) return parseStatus(segment) !== undefined;
  return canBeChapter && (!rest || parseStatus(rest) !== undefined || RATING.test(rest));
}

/** The offset at which the title ends and the details start. */
function findDetailsOffset(text: string): number {
  const chapterMatch = LABELLED_CHAPTER.exec(text) ?? COUNTED_CHAPTER.exec(text);
  const separators = [...text.matchAll(SEPARATOR)];
  const detailSeparator = separators.find(({ index, 0: separator }, separatorIndex) => {
    const segment = text
      .slice(index + separator.length, separators[separatorIndex + 1]?.index)
      .trim();
    const isYear = separator === '(' && YEAR.test(segment);
    return index > 0 && isDetail(segment, !chapterMatch && !isYear);
  });
  const remarkMatch = chapterMatch || detailSeparator ? null : REMARK_AFTER_NUMBER.exec(text);
  const offsets = [chapterMatch, RATING.exec(text), detailSeparator, remarkMatch].map(
    (match) => match?.index || text.length,
  );
  return Math.min(...offsets);
}

function parseDetails(text: string): Omit<NoteFields, 'title'> {
  const chapterMatch = LABELLED_CHAPTER.exec(text) ?? COUNTED_CHAPTER.exec(text);
  const textWithoutChapter = chapterMatch ? text.replace(chapterMatch[0], ';') : text;
  const details: Omit<NoteFields, 'title'> = {
    chapter: chapterMatch?.[1],
    rating: RATING.exec(textWithoutChapter)?.[1],
  };
  const remarks: string[] = [];
  const addWords = (words: string) => {
    if (!details.status && parseStatus(words)) details.status = words;
    else if (/[\p{L}\d]/u.test(words)) remarks.push(words);
  };

  for (const part of textWithoutChapter.replace(RATING, ';').split(SEPARATOR)) {
    const segment = part.replace(OUTER_PUNCTUATION, '');
    const [, number, rest] = BARE_CHAPTER.exec(segment) ?? [];
    if (details.chapter && SECONDARY_RATING.test(segment)) {
      details.rating = segment;
    } else if (number && !details.chapter) {
      details.chapter = number;
      addWords(rest ?? '');
    } else if (number && !rest && !chapterMatch) {
      details.refusal = { code: 'several_chapters', value: `${details.chapter}, ${number}` };
    } else {
      addWords(segment);
    }
  }
  return { ...details, note: remarks.join(', ') };
}

/** Takes from the end of the title what no separator set apart: `Solo Leveling 120 dropped`. */
function splitTitleSuffixes(fields: NoteFields): NoteFields {
  const result = { ...fields };
  const takeSuffix = (pattern: RegExp) => {
    const match = pattern.exec(result.title);
    if (!match?.index) return undefined;
    result.title = trimTitle(result.title.slice(0, match.index));
    return match[1];
  };

  if (fields.chapter) {
    takeSuffix(TRAILING_VOLUME);
    const season = takeSuffix(TRAILING_SEASON);
    takeSuffix(TRAILING_FILLER);
    if (season) {
      result.note = [`${season}, ${fields.chapter}`, fields.note].filter(Boolean).join(', ');
      result.warning = { code: 'season_chapter', value: season };
    }
  }
  result.status ??= takeSuffix(TRAILING_STATUS);
  if (!NUMBERED_TITLE.test(result.title)) result.chapter ??= takeSuffix(TRAILING_NUMBER);
  if (!fields.chapter && result.title !== fields.title) {
    result.warning = { code: 'uncertain_title', value: fields.title.slice(result.title.length) };
  }
  return result;
}

/**
 * Parses one line of notes. Where the end of the title could also be a chapter or a status, as in
 * `Romance 101`, `alternative` keeps it in the title, and matching decides between the two.
 */
export function parseNoteLine(lineText: string): ParsedNoteLine {
  const text = lineText
    .replace(LEADING_CHAPTER, '$2 - ch $1')
    .replace(/\b(s\d+) ?e(?=p?\d)p?/i, '$1 ep ');
  const detailsOffset = findDetailsOffset(text);
  const fields = {
    title: trimTitle(text.slice(0, detailsOffset)),
    ...parseDetails(text.slice(detailsOffset)),
  };
  const splitFields = splitTitleSuffixes(fields);
  const hasDetails = Boolean(fields.chapter ?? fields.status ?? fields.rating);
  const wholeLine = { title: text };
  if (splitFields.title !== fields.title) {
    return { ...splitFields, alternative: hasDetails ? fields : wholeLine };
  }
  if (!hasDetails) return wholeLine;
  return LABELLED_CHAPTER.test(text) ? fields : { ...fields, alternative: wholeLine };
}
