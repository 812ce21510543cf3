import { foldName } from '../../search/fold.ts';
import { parseStatus } from '../fields/status.ts';
import { normalizeTitle } from '../fields/text.ts';
import { IMPORT_LIMITS } from '../limits.ts';
import { assertRowCount, ImportFileError } from '../problems.ts';
import type { ReportProgress } from '../../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { COMMON_STATUS, parseNoteLine } from './note-line.ts';

const MAX_LINE_LENGTH = 1_000;
const LIST_MARKER = /^(?:(?:[–—*+>]|\d{1,5}[.)])\s+|[-•◦▪·‣●○☐☑✓✔✅]\s*|\[[ xX]?\]\s*)+/;
const EMPHASIS = /\ufe0f|\*\*|~~/g;
const TRAILING_EMOJI = / [ ✅✔✓❌❤\u{1f300}-\u{1faff}]+$/u;
const COMMON_STATUS_LINE = new RegExp(`^${COMMON_STATUS}$`, 'i');
const MARKDOWN_HEADING = /^#{1,6} /;
const LINK = /\(?(https?:\/\/[^\s)]+)\)?/i;
const FULL_WIDTH_DIGIT = /[０-９]/g;
/** Folded headings such as `My webtoons` or `Ma liste de lecture`. */
const LIST_HEADING =
  /^((my|mes|ma|list|liste|de|des|of|reading|lectures?|series|webtoons?|manhwas?|manhuas?|mangas?|notes|titles|titres|name|nom)( |$))+$/;

function cleanLine(lineText: string): string {
  const plainText = lineText.replace(EMPHASIS, '').trim().replace(LIST_MARKER, '');
  return normalizeTitle(plainText.trim().replaceAll('\t', ' | '))
    .replace(FULL_WIDTH_DIGIT, (digit) => digit.normalize('NFKC'))
    .replace(TRAILING_EMOJI, '');
}

/** In the middle of a list, a bare word such as "Abandoned" is a title. */
function parseStatusHeading(text: string, startsParagraph: boolean) {
  const isDecorated = /^[#=*[-]|[:)]$/.test(text) || text === text.toUpperCase();
  const canBeHeading =
    isDecorated || startsParagraph || text.includes(' ') || COMMON_STATUS_LINE.test(text);
  return canBeHeading ? parseStatus(text.replace(/\(\d+\)/, '')) : undefined;
}

function parseSeriesLine(text: string, line: number, sectionStatus?: string): RawRow {
  const readUrl = LINK.exec(text)?.[1];
  const { alternative, ...fields } = parseNoteLine(text.replace(LINK, '').trim());
  const completeRow = (row: typeof fields) => ({
    ...row,
    line,
    readUrl,
    status: row.status ?? sectionStatus,
  });
  return { ...completeRow(fields), alternative: alternative && completeRow(alternative) };
}

function isHeading(text: string, row: RawRow): boolean {
  if (row.chapter && !row.alternative) return false;
  return MARKDOWN_HEADING.test(text) || text.endsWith(':') || LIST_HEADING.test(foldName(text));
}

/** One series per line. A line that names a status, such as `Dropped:`, applies to those below. */
export async function parseNotes(notes: string, reportProgress: ReportProgress): Promise<RawList> {
  const lines = notes.split(/[\n\u2028\u2029]/, IMPORT_LIMITS.lines + 1);
  if (lines.length > IMPORT_LIMITS.lines) throw new ImportFileError('too_many_rows');
  assertRowCount(lines.filter((lineText) => lineText.trim()).length);

  const rows: RawRow[] = [];
  let sectionStatus: string | undefined;
  for (const [index, lineText] of lines.entries()) {
    await reportProgress(index / lines.length);
    const line = index + 1;
    if (!/[\p{L}\p{N}]/u.test(lineText)) continue;
    if (lineText.length > MAX_LINE_LENGTH) {
      const refusal = { code: 'line_too_long', value: String(MAX_LINE_LENGTH) } as const;
      rows.push({ line, title: lineText, refusal });
      continue;
    }

    const text = cleanLine(lineText);
    const headingStatus = parseStatusHeading(text, !lines[index - 1]?.trim());
    if (headingStatus) {
      sectionStatus = headingStatus;
      continue;
    }

    const row = parseSeriesLine(text, line, sectionStatus);
    if (isHeading(text, row)) {
      sectionStatus = undefined;
      rows.push({ line, title: text, refusal: { code: 'heading' } });
    } else {
      rows.push(row);
    }
  }
  return { format: 'notes', rows };
}
