import type { ChapterChange, EditContext, LibraryAction, RecordPatch } from '../library/edit.ts';
import type { LibraryState } from '../library/state.ts';
import { ACCOUNT_ROW_LIMITS } from '../limits.ts';
import { RECORD_KINDS } from '../sync/records.ts';
import type { AssignedRow } from './assign-rows.ts';
import { groupBy } from '../group-by.ts';
import { changesEntry, planImport, type EntryPlan, type ImportRequest } from './plan-import.ts';
import { ImportFileError } from './problems.ts';
import { formatImportKey } from './source-ids.ts';

function createCustomSeriesPatches(rows: readonly AssignedRow[]): RecordPatch[] {
  const patches: RecordPatch[] = [];
  for (const [target, [{ row, seriesId }]] of groupBy(rows, (assigned) => assigned.customTarget)) {
    if (!target) continue;
    const { id, stored } = target;
    const importKey = formatImportKey(target.sourceIds);
    if (!stored) {
      // The redirect remembers the reader's answer, so that a second import changes nothing.
      const identity =
        seriesId === id ? { chapterCount: row.chapterCount } : { redirectTo: seriesId };
      patches.push({
        kind: 'customSeries',
        id,
        fields: { title: row.title, importKey, ...identity },
      });
    } else if (importKey !== stored.importKey) {
      patches.push({ kind: 'customSeries', id, fields: { importKey } });
    }
  }
  return patches;
}

/** When the row was last read. A date in the future would pin the entry to the top of a sort. */
function getReadTime({ row }: EntryPlan, now: number): number {
  return Math.min(row.lastReadAt ?? row.startedAt ?? now, now);
}

/** A new entry without a date gets `oldestReadTime`, so that it sorts after the dated ones. */
function createEntryPatch(entry: EntryPlan, now: number, oldestReadTime: number): RecordPatch {
  const { seriesId, row, existing, raisesChapter } = entry;
  const fields = { ...entry.fields, removed: false };
  const readTime = getReadTime(entry, now);
  if (!existing) {
    fields.addedAt = Math.min(row.startedAt ?? readTime, readTime);
    fields.updatedAt = row.lastReadAt || row.startedAt ? readTime : oldestReadTime;
  } else if (raisesChapter) {
    fields.updatedAt = Math.max(readTime, existing.updatedAt);
  }
  if (existing?.notifyAtChapter && fields.status) fields.notifyAtChapter = null;
  return { kind: 'entries', id: seriesId, fields };
}

function createNotePatches(entry: EntryPlan, { now, createId }: EditContext): RecordPatch[] {
  return entry.newNotes.map((text) => ({
    kind: 'notes',
    id: createId(),
    fields: {
      seriesId: entry.seriesId,
      text,
      chapter: entry.row.chapter || null,
      createdAt: getReadTime(entry, now),
      // Only the note of a paused series is shown in a banner on resuming.
      dismissed: entry.row.status !== 'on_hold',
    },
  }));
}

function assertCapacity(state: LibraryState, patches: readonly RecordPatch[], eventCount: number) {
  const exceedsRecordLimit = RECORD_KINDS.some((kind) => {
    const newRecords = patches.filter((patch) => patch.kind === kind && !state[kind].has(patch.id));
    return newRecords.length > 0 && state[kind].size + newRecords.length > ACCOUNT_ROW_LIMITS[kind];
  });
  if (exceedsRecordLimit || eventCount > ACCOUNT_ROW_LIMITS.events) {
    throw new ImportFileError('account_full');
  }
}

/**
 * The whole import as one action. It plans against the state at the time of the commit, so an edit
 * or a sync since the preview is respected. Throws if the account's row limits would be exceeded.
 */
export function importRows(request: ImportRequest, storedEventCount: number): LibraryAction {
  return (state, context) => {
    const { rows, entries } = planImport(state, request, context.createId);
    const changedEntries = entries.filter(changesEntry);
    const oldestReadTime = entries.reduce(
      (oldest, entry) => Math.min(oldest, getReadTime(entry, context.now)),
      context.now,
    );
    const patches = [
      ...createCustomSeriesPatches(rows),
      ...changedEntries.map((entry) => createEntryPatch(entry, context.now, oldestReadTime)),
      ...changedEntries.flatMap((entry) => createNotePatches(entry, context)),
    ];
    const chapterChanges = changedEntries
      .filter((entry) => entry.raisesChapter)
      .map((entry): ChapterChange => ({
        seriesId: entry.seriesId,
        to: entry.row.chapter,
        source: 'import',
        at: Math.max(getReadTime(entry, context.now), entry.existing?.updatedAt ?? 0),
      }));
    assertCapacity(state, patches, storedEventCount + chapterChanges.length);
    return { patches, chapterChanges };
  };
}
