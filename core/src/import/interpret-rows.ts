import { parseHttpUrl } from '../http-url.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { isWithinLength, sanitizeText, truncateText } from '../text.ts';
import type { Conventions } from './conventions.ts';
import { parseChapter } from './fields/chapter.ts';
import { parseDate } from './fields/date.ts';
import { parseRating } from './fields/rating.ts';
import { parseStatus } from './fields/status.ts';
import { createTitleKey, normalizeTitle, normalizeValue } from './fields/text.ts';
import type { RefusalCode, RowProblem, WarningCode } from './problems.ts';
import { forEachBatch, type ReportProgress } from '../progress.ts';
import type { ImportRow, RawRow } from './rows.ts';

const MAX_EXCERPT_LENGTH = 80;
const MAX_OTHER_NAMES = 50;

function createProblem<Code extends RefusalCode | WarningCode>(
  raw: RawRow,
  code: Code,
  value: string | number = '',
): RowProblem<Code> {
  const createExcerpt = (text: string) => normalizeTitle(truncateText(text, MAX_EXCERPT_LENGTH));
  return {
    line: raw.line,
    title: createExcerpt(raw.title),
    code,
    value: createExcerpt(String(value)),
  };
}

/** The values whose failure gives a warning and leaves the row importable. */
function interpretOptionalValues(raw: RawRow, { ratingScale, dateOrders }: Conventions) {
  const rating = parseRating(raw.rating ?? '', ratingScale);
  const startedAt = parseDate(raw.startedAt ?? 0, dateOrders);
  const lastReadAt = parseDate(raw.lastReadAt ?? 0, dateOrders);
  const fullNote = sanitizeText(raw.note ?? '');
  const note = truncateText(fullNote, TEXT_LIMITS.note);

  const warnings: RowProblem<WarningCode>[] = [];
  if (raw.warning) warnings.push(createProblem(raw, raw.warning.code, raw.warning.value));
  if (rating === undefined) warnings.push(createProblem(raw, 'invalid_rating', raw.rating));
  if (startedAt === undefined) warnings.push(createProblem(raw, 'invalid_date', raw.startedAt));
  if (lastReadAt === undefined) warnings.push(createProblem(raw, 'invalid_date', raw.lastReadAt));
  if (note !== fullNote) warnings.push(createProblem(raw, 'note_truncated', TEXT_LIMITS.note));
  return {
    rating: rating ?? null,
    startedAt: startedAt ?? null,
    lastReadAt: lastReadAt ?? null,
    note: note || null,
    warnings,
  };
}

function interpretRow(raw: RawRow, conventions: Conventions): ImportRow | RowProblem<RefusalCode> {
  if (raw.refusal) return createProblem(raw, raw.refusal.code, raw.refusal.value);

  const title = normalizeTitle(raw.title);
  if (title === '') return createProblem(raw, 'no_title');
  if (!isWithinLength(title, TEXT_LIMITS.title)) {
    return createProblem(raw, 'title_too_long', TEXT_LIMITS.title);
  }

  const statusText = normalizeValue(raw.status ?? '');
  const status = statusText ? parseStatus(statusText) : conventions.defaultStatus;
  if (status === undefined) return createProblem(raw, 'unknown_status', raw.status);

  const chapter = parseChapter(raw.chapter ?? 0);
  if (typeof chapter === 'string') return createProblem(raw, chapter, raw.chapter);

  const chapterCount = parseChapter(raw.chapterCount ?? 0);
  const alternative = raw.alternative && interpretRow(raw.alternative, conventions);
  return {
    line: raw.line,
    title,
    titleKey: createTitleKey(title),
    otherNames: (raw.otherNames ?? [])
      .slice(0, MAX_OTHER_NAMES)
      .filter((name) => name.length <= TEXT_LIMITS.title),
    nativeTitle: raw.nativeTitle || null,
    sourceIds: raw.sourceIds ?? [],
    isOutsideCatalogue: raw.isOutsideCatalogue ?? false,
    status,
    chapter,
    chapterCount: typeof chapterCount === 'number' && chapterCount > 0 ? chapterCount : null,
    readUrl: raw.readUrl ? parseHttpUrl(raw.readUrl) : null,
    alternative: alternative && 'titleKey' in alternative ? alternative : undefined,
    ...interpretOptionalValues(raw, conventions),
  };
}

/** The only place where the text of a row becomes values. Each row is returned or refused. */
export async function interpretRows(
  rawRows: readonly RawRow[],
  conventions: Conventions,
  reportProgress: ReportProgress,
) {
  const rows: ImportRow[] = [];
  const refused: RowProblem<RefusalCode>[] = [];
  await forEachBatch(rawRows, reportProgress, (batch) => {
    for (const raw of batch) {
      const result = interpretRow(raw, conventions);
      if ('code' in result) refused.push(result);
      else rows.push(result);
    }
  });
  return { rows, refused };
}
