import { TEXT_LIMITS } from '../../limits.ts';
import { foldName } from '../../search/fold.ts';
import { parseStatus } from '../fields/status.ts';
import { normalizeTitle } from '../fields/text.ts';
import { IMPORT_LIMITS } from '../limits.ts';
import { assertRowCount, ImportFileError } from '../problems.ts';
import type { ReportProgress } from '../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { parseNoteLine } from './note-line.ts';

const MAX_LINE_LENGTH = 1_500;
const LIST_MARKER = /^(?:(?:[-–—*+>]|\d{1,5}[.)]) |[-•◦▪·‣●○☐☑✓✔✅] ?|\[[ xX]?\] ?)+/u;
const MARKDOWN_HEADING = /^#{1,6} /;
const LINK = /\(?(https?:\/\/[^\s)]+)\)?/i;
const FULL_WIDTH_DIGIT = /[０-９]/g;
/** Folded headings such as `My webtoons` or `Ma liste de lecture`. */
const LIST_HEADING =
  /^((my|mes|ma|list|liste|de|des|of|reading|lectures?|series|webtoons?|manhwas?|manhuas?|mangas?|notes|titles|titres|name|nom)( |$))+$/;

function cleanLine(lineText: string): string {
  return normalizeTitle(
    lineText
      .trim()
      .replace(/\ufe0f|\*\*|~~/g, '')
      .replace(/(?<=..[^.)])\t/g, ' | '),
  )
    .replace(FULL_WIDTH_DIGIT, (digit) => digit.normalize('NFKC'))
    .replace(LIST_MARKER, '');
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
      const refusal = { code: 'title_too_long', value: String(TEXT_LIMITS.title) } as const;
      rows.push({ line, title: lineText, refusal });
      continue;
    }

    const text = cleanLine(lineText);
    const headingStatus = parseStatus(text.replace(/\(\d+\)/, ''));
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
