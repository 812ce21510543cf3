import Papa from 'papaparse';
import { parseStatus } from '../fields/status.ts';
import { IMPORT_LIMITS } from '../limits.ts';
import { assertRowCount, ImportFileError } from '../problems.ts';
import type { ReportProgress } from '../../progress.ts';
import { findColumns, isAnimeTable } from './table-columns.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_HEADER_LINE = 30;
const MAX_HEADER_LENGTH = 5_000;
const RECORDS_PER_BATCH = 500;
/** A character that text does not contain, which turns quoting off. */
const NO_QUOTE_CHARACTER = '\uffff';
/** An empty cell, or a cell of the rule under a Markdown table's header. */
const BLANK_CELL = /^(:?-{3,}:?)?$/;

export interface TableRecord {
  line: number;
  cells: string[];
}

export interface TableHeader extends TableRecord {
  delimiter: string;
  /** The offset in the text of the line after the header. */
  bodyOffset: number;
}

/** Papa Parse recognises an opening quote only directly after a delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`([${delimiter}]) "(?!"[^"${delimiter}\n])`, 'g'), '$1"');
}

function splitHeaderLine(text: string) {
  const splits = DELIMITERS.map((delimiter) => {
    const [cells = []] = Papa.parse<string[]>(text.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
    return { delimiter, cells: cells.map((cell) => cell.trim()) };
  });
  return splits.reduce((best, split) => (split.cells.length > best.cells.length ? split : best));
}

/** True for lines of equal width in which a column has a word on top and numbers under it. */
function hasUnknownHeader([first, ...others]: readonly TableRecord[]): boolean {
  if (!first || others.length < 2) return false;
  if (others.some(({ cells }) => cells.length !== first.cells.length)) return false;
  return first.cells.some(
    (name, index) =>
      /^\D+$/.test(name) &&
      !parseStatus(name) &&
      others.every(({ cells }) => /^-?\d/.test(cells[index] ?? '')),
  );
}

/** The line near the top that names the most known columns. Returns undefined for other text. */
export function findTableHeader(text: string): TableHeader | undefined {
  let bodyOffset = 0;
  const candidates = text
    .split('\n', MAX_HEADER_LINE)
    .map((lineText, index) => {
      bodyOffset += lineText.length + 1;
      const { delimiter, cells } = splitHeaderLine(lineText);
      const columns = Object.keys(findColumns(cells));
      return { line: index + 1, cells, delimiter, bodyOffset, columns };
    })
    .filter(({ cells }) => cells.some(Boolean));
  if (candidates.length === 0) return undefined;

  const header = candidates.reduce((best, candidate) => {
    const difference =
      candidate.columns.length - best.columns.length || candidate.cells.length - best.cells.length;
    return difference > 0 ? candidate : best;
  });
  const hasTitleColumn = header.columns.includes('title');
  // One word above a list, such as "Webtoons", is a heading of notes and not a header.
  if (header.cells.length === 1)
    return /^(title|titre)$/i.test(header.cells.join()) ? header : undefined;
  if (!hasTitleColumn && header.columns.length < 2 && !hasUnknownHeader(candidates))
    return undefined;

  if (isAnimeTable(header.cells)) throw new ImportFileError('anime_list');
  if (!hasTitleColumn) throw new ImportFileError('no_title_column', header.line);
  return header;
}

async function parseRecords(
  body: string,
  header: TableHeader,
  quoteChar: string,
  reportProgress: ReportProgress,
) {
  const records: TableRecord[] = [];
  let brokenLine: number | undefined;
  let line = header.line + 1;
  let offset = 0;
  while (offset < body.length && brokenLine === undefined) {
    await reportProgress(offset / body.length);
    const { data, errors, meta } = Papa.parse<string[]>(body.slice(offset), {
      delimiter: header.delimiter,
      newline: '\n',
      quoteChar,
      preview: RECORDS_PER_BATCH,
      // Fast mode splits the whole remaining text on every call.
      fastMode: false,
    });
    for (const [index, untrimmedCells] of data.entries()) {
      if (index === errors[0]?.row) brokenLine = line;
      const cells = untrimmedCells.map((cell) => cell.trim());
      if (!cells.every((cell) => BLANK_CELL.test(cell))) records.push({ line, cells });
      line += untrimmedCells.join('').split('\n').length;
    }
    assertRowCount(records.length);
    if (line > IMPORT_LIMITS.lines) throw new ImportFileError('too_many_rows');
    offset = meta.truncated ? offset + meta.cursor : body.length;
  }
  return { records, brokenLine };
}

/** The records under `header` that are not blank, each with the line on which it starts. */
export async function readTableRecords(
  text: string,
  header: TableHeader,
  reportProgress: ReportProgress,
): Promise<TableRecord[]> {
  const body = removeSpaceBeforeQuotes(text.slice(header.bodyOffset), header.delimiter);
  const { records, brokenLine } = await parseRecords(body, header, '"', reportProgress);
  if (brokenLine === undefined) return records;
  if (header.delimiter === ',' || header.delimiter === ';') {
    throw new ImportFileError('broken_quotes', brokenLine);
  }
  // MangaUpdates lists and Markdown tables do not quote, and a title may start with a quote.
  return (await parseRecords(body, header, NO_QUOTE_CHARACTER, reportProgress)).records;
}
