import type { RawRow } from '../rows.ts';
import {
  CHAPTER,
  findDetailsOffset,
  findLabelledChapter,
  NUMBER,
  parseDetails,
  type NoteDetails,
} from './note-details.ts';

/** The status names that are rare in titles, so that they count without a separator. */
export const COMMON_STATUS =
  '(reading|completed|finished|done|dropped|paused|on[ -]hold|plan to read|caught up|en cours|en pause|termin[ée]e?s?|finie?s?|abandonn[ée]e?s?|[àa] lire|[àa] jour)';

const LEADING_CHAPTER = new RegExp(`^${CHAPTER}(?: of | de |[ :,–—-]+)(.+)`, 'i');
/** `S2E12` and `S2 12`. */
const SEASON_BEFORE_NUMBER = /\b(s\d+)(?: ?ep?| )(?=\d)/i;
const QUOTED_TITLE = /^["“«] ?([^"“”«»]+?) ?["”»]$/;
const TRAILING_PUNCTUATION = /(?:[ ,;:|=→–—([/-]|[-=]>)+$/;
const TRAILING_VOLUME = /[ ,(]((?:vol(?:ume)?\.? ?|tome |[vt]\.?)\d+)\)?$/i;
const TRAILING_SEASON = /[ ,(]((?:season|saison|s)\.? ?\d+)$/i;
const TRAILING_FILLER =
  / (?:(?:i['’]?m |currently |stopped |left off )?(?:at|on)|(?:read )?(?:up to|until)|around|vers|@|(?:j['’]en suis |lu )?(?:jusqu['’])?(?:au|à))$/i;
const TRAILING_STATUS = new RegExp(` ${COMMON_STATUS}$`, 'i');
const TRAILING_NUMBER = new RegExp(
  String.raw`(?: [#~]?|(?<=\D)[#-])(${NUMBER})(?:/(?:\d+|\?+))?[+?.]?$`,
);
/** A number after one of these words more likely belongs to the title: `Kaiju No. 8`. */
const NUMBERING_WORD = /\b(no\.?|n°|number|part|partie|season|saison|level|lv\.?|class)$/i;

interface NoteFields extends NoteDetails, Pick<RawRow, 'title' | 'warning'> {}

function trimTitle(text: string): string {
  return text.replace(TRAILING_PUNCTUATION, '').replace(QUOTED_TITLE, '$1');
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

  const volume = takeSuffix(TRAILING_VOLUME);
  const season = fields.chapter ? takeSuffix(TRAILING_SEASON) : undefined;
  if (fields.chapter) takeSuffix(TRAILING_FILLER);
  result.status ??= takeSuffix(TRAILING_STATUS);
  result.chapter ??= takeSuffix(TRAILING_NUMBER);
  result.note = [season, !fields.chapter && volume, fields.note].filter(Boolean).join(', ');

  if (season) {
    result.warning = { code: 'season_chapter', value: season };
  } else if (!fields.chapter && (result.chapter || result.status !== fields.status)) {
    result.warning = { code: 'uncertain_title', value: String(result.chapter ?? result.status) };
  }
  return result;
}

/**
 * Parses one line of notes. Where the end of the title could also be a chapter or a status, as in
 * `Romance 101`, `alternative` is the less likely parse, and matching decides between the two.
 */
export function parseNoteLine(lineText: string): NoteFields & { alternative?: NoteFields } {
  const text = lineText
    .replace(LEADING_CHAPTER, '$2 - ch $1')
    .replace(SEASON_BEFORE_NUMBER, '$1 ep ');
  const detailsOffset = findDetailsOffset(text);
  const fields = {
    title: trimTitle(text.slice(0, detailsOffset)),
    ...parseDetails(text.slice(detailsOffset)),
  };
  const wholeLine = { title: lineText };
  const unsplit = (fields.chapter ?? fields.status ?? fields.rating) ? fields : wholeLine;

  const split = splitTitleSuffixes(fields);
  if (split.title === fields.title) {
    const isUnambiguous = unsplit === wholeLine || findLabelledChapter(text);
    return isUnambiguous ? unsplit : { ...unsplit, alternative: wholeLine };
  }
  const isNumberedTitle = split.chapter !== fields.chapter && NUMBERING_WORD.test(split.title);
  return isNumberedTitle ? { ...unsplit, alternative: split } : { ...split, alternative: unsplit };
}
