import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { foldName } from '../../search/fold.ts';
import { timestampSchema } from '../../sync/values.ts';
import { normalizeValue } from './text.ts';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The order of day and month in `2025-01-02` and in `01/02/2025`. */
export interface DateOrders {
  afterYear: DateOrder;
  beforeYear: DateOrder;
}

// A date without a time is stored at local noon, so that it keeps its day across time zones.
const NOON = 12;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30, NOON);
const MONTH_NAMES = 'jan,feb|fev,mar,apr|avr,may|mai,jun|juin,jul|juil,aug|aou,sep,oct,nov,dec'
  .split(',')
  .map((prefixes) => new RegExp(`\\b(${prefixes})`));

const UNSET_DATE = /^(0000-00-00|0|)$/;
const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?: .*)?$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?:,? .*)?$/;
const SPREADSHEET_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;

interface NumericDate {
  position: keyof DateOrders;
  year: number;
  first: number;
  second: number;
}

function splitNumericDate(text: string): NumericDate | undefined {
  const yearFirstMatch = YEAR_FIRST.exec(text);
  if (yearFirstMatch) {
    const [, year = 0, first = 0, second = 0] = yearFirstMatch.map(Number);
    return { position: 'afterYear', year, first, second };
  }
  const yearLastMatch = YEAR_LAST.exec(text);
  if (!yearLastMatch) return undefined;
  const [, first = 0, second = 0, year = 0] = yearLastMatch.map(Number);
  return { position: 'beforeYear', year: year < 100 ? year + 2000 : year, first, second };
}

/** What the dates of one file say about the order of day and month at `position`. */
export function detectDateOrder(texts: readonly string[], position: keyof DateOrders) {
  let ambiguousExample: string | undefined;
  for (const text of texts) {
    const value = normalizeValue(text);
    const date = ISO_TIMESTAMP.test(value) ? undefined : splitNumericDate(value);
    if (date?.position !== position) continue;
    if (date.first > 12) return { order: 'day_first' as const };
    if (date.second > 12) return { order: 'month_first' as const };
    if (date.first !== date.second) ambiguousExample ??= text;
  }
  return { ambiguousExample };
}

function createDayTimestamp(year: number, month: number, day: number): number {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day, NOON).getTime() : NaN;
}

/** Parses `14 Sep 2025`, `September 14th, 2025` or `1er août 2025`. */
function parseNamedMonthDate(text: string): number {
  const words = foldName(text).replace(/^mardi /, '');
  const month = MONTH_NAMES.findIndex((name) => name.test(words)) + 1;
  const day = /\b(\d\d?)(?:st|nd|rd|th|er)?\b/.exec(words)?.[1] ?? 1;
  return createDayTimestamp(Number(/\b\d{4}\b/.exec(words)?.[0]), month, Number(day));
}

function parseDateText(text: string, orders: DateOrders): number {
  if (UNSET_DATE.test(text)) return 0;
  if (ISO_TIMESTAMP.test(text)) {
    const isoText = text.toUpperCase().replace(/ ?UTC$/, 'Z');
    return parseISO(isoText.replace(/ (?=[+-])/, '')).getTime();
  }
  if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, parseInt(text)).getTime();

  const date = splitNumericDate(text);
  if (!date) return parseNamedMonthDate(text);
  const { year, first, second } = date;
  const [day, month] = orders[date.position] === 'day_first' ? [first, second] : [second, first];
  // MyAnimeList writes an unknown day or month as 00.
  return createDayTimestamp(year, month || 1, day || 1);
}

/** Returns a timestamp, null if the date is unset, or undefined if it is invalid. */
export function parseDate(value: string | number, orders: DateOrders): number | null | undefined {
  const time = typeof value === 'number' ? value : parseDateText(normalizeValue(value), orders);
  return time === 0 ? null : timestampSchema.safeParse(time).data;
}
