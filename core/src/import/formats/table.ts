import { decodeHTMLStrict } from 'entities/decode';
import { unescapeFormula } from '../../export/formula-escape.ts';
import { parseScore } from '../fields/rating.ts';
import { forEachBatch, scaleProgress, type ReportProgress } from '../../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { createSourceIds, parseImportKey, parseMangaUpdatesId } from '../source-ids.ts';
import {
  detectTableFormat,
  findColumns,
  findDeclaredScale,
  type ColumnIndexes,
  type ColumnName,
} from './table-columns.ts';
import { findTableHeader, readTableRecords, type TableRecord } from './table-records.ts';

const SAMPLE_SIZE = 200;
const TOTALS_LABEL = /^(grand total|totals?|totaux|sum|somme) ?:?$/i;
/** Comick joins names with a bare comma; a comma inside a name is followed by a space. */
const SYNONYM_SEPARATOR = /,(?! )/;
const TRACKER_RATING_SCALES = [10];

function doMostCellsMatch(
  records: readonly TableRecord[],
  columnIndex: number,
  isMatch: (cell: string) => boolean,
): boolean {
  const cells = records.flatMap((record) => record.cells[columnIndex] || []).slice(0, SAMPLE_SIZE);
  return cells.filter(isMatch).length > cells.length / 2;
}

/** Settles the headers that have two meanings by the values under them. */
function resolveColumns(columns: ColumnIndexes, records: readonly TableRecord[]): ColumnIndexes {
  const resolved = { ...columns };
  const { noteOrRating, lastReadAt } = columns;
  if (noteOrRating !== undefined) {
    const isRating =
      columns.rating === undefined &&
      doMostCellsMatch(records, noteOrRating, (cell) => parseScore(cell) !== undefined);
    resolved[isRating ? 'rating' : 'note'] ??= noteOrRating;
  }
  // "Last read" holds a date in most files and a chapter in some.
  if (
    columns.chapter === undefined &&
    lastReadAt !== undefined &&
    doMostCellsMatch(records, lastReadAt, (cell) => /^((ch|ep)\D*)?\d{1,4}([.,]\d+)?$/i.test(cell))
  ) {
    return { ...resolved, chapter: lastReadAt, lastReadAt: undefined };
  }
  return resolved;
}

/** Accepts a bare id or a link such as `https://anilist.co/manga/105398`. */
function parseLinkedId(text: string): string | undefined {
  return /(?:^|\/manga\/)(\d+)/.exec(text)?.[1];
}

function convertRecord(
  { line, cells }: TableRecord,
  columns: ColumnIndexes,
  columnCount: number,
): RawRow {
  const getCell = (column: ColumnName) => {
    const index = columns[column];
    return index === undefined ? '' : unescapeFormula(cells[index] ?? '');
  };
  const link = getCell('readUrl');
  const isMangaUpdatesLink = link.includes('mangaupdates.com/');
  const mangaUpdatesId = parseMangaUpdatesId(
    getCell('mangaUpdatesId') || (isMangaUpdatesLink ? link : ''),
  );
  const linkedIds = [
    ...createSourceIds('mangaupdates', mangaUpdatesId),
    ...createSourceIds('mal', parseLinkedId(getCell('malId'))),
    ...createSourceIds('anilist', parseLinkedId(getCell('aniListId'))),
    ...createSourceIds('comick', getCell('comickId')),
  ];
  return {
    line,
    title: decodeHTMLStrict(getCell('title')),
    otherNames: getCell('synonyms').split(SYNONYM_SEPARATOR).filter(Boolean),
    sourceIds: linkedIds.length > 0 ? linkedIds : parseImportKey(getCell('importKey')),
    isOutsideCatalogue: /^(jp|manga)$/i.test(getCell('origin')),
    status: getCell('status'),
    chapter: getCell('chapter'),
    chapterCount: getCell('chapterCount'),
    rating: getCell('rating'),
    note: getCell('note'),
    readUrl: isMangaUpdatesLink ? undefined : link,
    startedAt: getCell('startedAt'),
    lastReadAt: getCell('lastReadAt'),
    // An unquoted delimiter inside a value has shifted the cells after it.
    refusal: cells.slice(columnCount).some(Boolean) ? { code: 'extra_cells' } : undefined,
  };
}

/** Returns undefined if `text` has no header line. */
export async function parseTable(
  text: string,
  reportProgress: ReportProgress,
): Promise<RawList | undefined> {
  const header = findTableHeader(text);
  if (!header) return undefined;
  const records = await readTableRecords(text, header, scaleProgress(reportProgress, 0, 0.5));
  const columns = resolveColumns(findColumns(header.cells), records);

  const rows: RawRow[] = [];
  await forEachBatch(records, scaleProgress(reportProgress, 0.5, 1), (batch) => {
    for (const record of batch) rows.push(convertRecord(record, columns, header.cells.length));
  });
  const lastRow = rows.at(-1);
  if (lastRow && TOTALS_LABEL.test(lastRow.title)) lastRow.refusal = { code: 'totals_row' };

  const format = detectTableFormat(header.cells);
  if (format !== 'csv') return { format, rows, ratingScales: TRACKER_RATING_SCALES };

  const declaredScale = findDeclaredScale(header.cells[columns.rating ?? -1] ?? '');
  const usedIndexes = new Set(Object.values(columns));
  return {
    format,
    rows,
    ratingScales: declaredScale ? [declaredScale] : undefined,
    ignoredColumns: header.cells.filter((name, index) => name && !usedIndexes.has(index)),
  };
}
