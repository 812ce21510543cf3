import { getChapter, findEntry, listEntries, resolveSeriesId } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { FREE_PLAN_LIMITS } from '../limits.ts';
import type { Plan } from '../plan.ts';
import type { Entry, FieldsOf } from '../sync/records.ts';
import { assignRows, type AssignedRow, type SeriesChoices } from './assign-rows.ts';
import { groupBy } from '../group-by.ts';
import type { RowMatch } from './match-rows.ts';
import { getRowStatus, type ImportRow } from './rows.ts';

export interface ImportRequest {
  matches: readonly RowMatch[];
  choices: SeriesChoices;
  /** The file's status and rating replace those that are already set in the library. */
  prefersFile: boolean;
  plan: Plan;
}

/** What the import does to one library entry. */
export interface EntryPlan {
  seriesId: string;
  /** The entry's rows, merged into one. */
  row: ImportRow;
  existing: Entry | undefined;
  /** Only the fields that change. */
  fields: Partial<FieldsOf<'entries'>>;
  raisesChapter: boolean;
  newNotes: string[];
  /** The file and the library disagree on the status or the rating. */
  hasConflict: boolean;
}

export interface ImportPlan {
  rows: AssignedRow[];
  entries: EntryPlan[];
}

function getRecency(row: ImportRow): number {
  return row.lastReadAt ?? row.startedAt ?? 0;
}

/** The row that is further, or else more recent, wins; the other one fills its gaps. */
function mergeRows(first: ImportRow, second: ImportRow): ImportRow {
  const difference = second.chapter - first.chapter || getRecency(second) - getRecency(first);
  const [primary, secondary] = difference > 0 ? [second, first] : [first, second];
  return {
    ...primary,
    status: primary.status ?? secondary.status,
    rating: primary.rating ?? secondary.rating,
    readUrl: primary.readUrl ?? secondary.readUrl,
    startedAt: primary.startedAt ?? secondary.startedAt,
    lastReadAt: primary.lastReadAt ?? secondary.lastReadAt,
  };
}

function planFields(row: ImportRow, existing: Entry | undefined, prefersFile: boolean) {
  const fields: EntryPlan['fields'] = {};
  // An entry that the free limit put on hold is one that the reader is reading.
  const currentStatus = existing?.heldByLimit ? 'reading' : existing?.status;
  const hasStatus = existing?.stamps.status !== undefined;
  const hasStatusConflict = hasStatus && row.status !== null && row.status !== currentStatus;
  if (!hasStatus || (hasStatusConflict && prefersFile)) {
    fields.status = getRowStatus(row);
    fields.heldByLimit = false;
  }

  const currentRating = existing?.rating ?? null;
  const hasOtherRating = row.rating !== null && row.rating !== currentRating;
  if (hasOtherRating && (currentRating === null || prefersFile)) fields.rating = row.rating;
  if (row.readUrl && !existing?.readUrl) fields.readUrl = row.readUrl;
  return { fields, hasConflict: hasStatusConflict || (hasOtherRating && currentRating !== null) };
}

/** Puts on hold the least recently read entries for which the free plan has no capacity. */
function applyReadingLimit(state: LibraryState, entries: readonly EntryPlan[]): void {
  const leavingCount = entries.filter(
    ({ existing, fields }) => existing?.status === 'reading' && fields.status,
  ).length;
  const readingCount = listEntries(state, 'reading').length - leavingCount;
  const excessEntries = entries
    .filter(({ fields }) => fields.status === 'reading')
    .sort((first, second) => getRecency(second.row) - getRecency(first.row))
    .slice(Math.max(0, FREE_PLAN_LIMITS.readingEntries - readingCount));
  for (const { fields } of excessEntries) {
    fields.status = 'on_hold';
    fields.heldByLimit = true;
  }
}

function createNoteKey(seriesId: string, text: string): string {
  return `${seriesId} ${text}`;
}

/** Computes what importing `request` into `state` changes. The preview and the commit both use it. */
export function planImport(
  state: LibraryState,
  request: ImportRequest,
  createId: () => string,
): ImportPlan {
  const rows = assignRows(state, request.matches, request.choices, createId);
  const storedNoteKeys = new Set(
    [...state.notes.values()]
      .filter((note) => !note.removed)
      .map((note) => createNoteKey(resolveSeriesId(state, note.seriesId ?? ''), note.text)),
  );

  const entries = [...groupBy(rows, ({ seriesId }) => seriesId)].map(([seriesId, group]) => {
    const row = group.map((assigned) => assigned.row).reduce(mergeRows);
    const existing = findEntry(state, seriesId);
    const { fields, hasConflict } = planFields(row, existing, request.prefersFile);
    const notes = new Set(group.flatMap((assigned) => assigned.row.note ?? []));
    const newNotes = [...notes].filter(
      (text) => !storedNoteKeys.has(createNoteKey(seriesId, text)),
    );
    const raisesChapter = row.chapter > getChapter(state, seriesId);
    return { seriesId, row, existing, fields, hasConflict, newNotes, raisesChapter };
  });
  if (request.plan === 'free') applyReadingLimit(state, entries);
  return { rows, entries };
}

export function changesEntry({ fields, raisesChapter, newNotes }: EntryPlan): boolean {
  return raisesChapter || newNotes.length > 0 || Object.keys(fields).length > 0;
}
