import type { ReadingStatus } from '../sync/values.ts';
import { detectDateOrder, type DateOrder, type DateOrders } from './fields/date.ts';
import { COMMON_RATING_SCALES, listFittingScales } from './fields/rating.ts';
import { parseStatus } from './fields/status.ts';
import type { RawList } from './rows.ts';

/** The reader's answers to what a file leaves open. */
export interface ReadOptions {
  /** For the rows without a status. By default: reading with a chapter, else plan to read. */
  defaultStatus?: ReadingStatus;
  ratingScale?: number;
  dateOrder?: DateOrder;
}

/** What the file leaves open, each with the value in use. The preview asks about these. */
export interface OpenQuestions {
  status?: { rowCount: number };
  ratingScale?: { choices: number[]; value: number };
  dateOrder?: { example: string; value: DateOrder };
}

/** How to read the values of one file. */
export interface Conventions {
  defaultStatus: ReadingStatus | null;
  ratingScale: number;
  dateOrders: DateOrders;
  questions: OpenQuestions;
}

/** MangaUpdates exports one file per list, and only the file's name can say which. */
export function createInitialOptions(list: RawList, fileName: string | null): ReadOptions {
  if (list.format !== 'mangaupdates') return {};
  const listName = /(?:^|[^a-z])(read|wish|complete|unfinished|hold)/i.exec(fileName ?? '')?.[1];
  return {
    defaultStatus: listName?.toLowerCase() === 'read' ? 'reading' : parseStatus(listName ?? ''),
  };
}

function inferRatingScale(list: RawList, options: ReadOptions) {
  const scales = list.ratingScales ?? COMMON_RATING_SCALES;
  const ratings = list.rows.flatMap((row) => row.rating || []);
  const choices = listFittingScales(ratings, scales);
  const value = options.ratingScale ?? choices[0] ?? Math.max(...scales);
  return { value, question: choices.length > 1 ? { choices, value } : undefined };
}

function inferDateOrders(list: RawList, options: ReadOptions) {
  const texts = list.rows
    .flatMap((row) => [row.startedAt, row.lastReadAt])
    .filter((date) => typeof date === 'string');
  const distinctTexts = [...new Set(texts)];
  const beforeYear = detectDateOrder(distinctTexts, 'beforeYear');
  // Only Comick is known to write year-day-month.
  const afterYear: typeof beforeYear =
    list.format === 'comick'
      ? detectDateOrder(distinctTexts, 'afterYear')
      : { order: 'month_first' };

  const value = options.dateOrder ?? 'day_first';
  const example = beforeYear.ambiguousExample ?? afterYear.ambiguousExample;
  return {
    orders: { beforeYear: beforeYear.order ?? value, afterYear: afterYear.order ?? value },
    question: example === undefined ? undefined : { example, value },
  };
}

export function inferConventions(list: RawList, options: ReadOptions): Conventions {
  // The values of a refused row, such as a row of totals, say nothing about the others.
  const rows = list.rows.filter((row) => row.title && !row.refusal);
  const ratingScale = inferRatingScale({ ...list, rows }, options);
  const dateOrders = inferDateOrders({ ...list, rows }, options);
  const rowCount = rows.filter((row) => !row.status).length;
  return {
    defaultStatus: options.defaultStatus ?? null,
    ratingScale: ratingScale.value,
    dateOrders: dateOrders.orders,
    questions: {
      status: rowCount > 0 ? { rowCount } : undefined,
      ratingScale: ratingScale.question,
      dateOrder: dateOrders.question,
    },
  };
}
