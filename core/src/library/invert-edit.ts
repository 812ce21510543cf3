import { createEmptyRecord, type SyncRecord } from '../sync/records.ts';
import type { LibraryEdit, RecordPatch } from './edit.ts';
import { getChapter } from './selectors.ts';
import type { LibraryState } from './state.ts';

interface EditHistory {
  before: LibraryState;
  after: LibraryState;
  current: LibraryState;
}

function invertPatch({ kind, id, fields }: RecordPatch, history: EditHistory): RecordPatch[] {
  const after: SyncRecord | undefined = history.after[kind].get(id);
  const current: SyncRecord | undefined = history.current[kind].get(id);
  if (!after || !current) return [];
  const isUnchanged = (field: string) =>
    field === 'stamps' || JSON.stringify(current[field]) === JSON.stringify(after[field]);

  const before: SyncRecord | undefined = history.before[kind].get(id);
  const wasAdded = after.removed === false && (!before || before.removed === true);
  if (wasAdded && !Object.keys(after).every(isUnchanged)) return [];

  const previous: SyncRecord = before ?? createEmptyRecord(kind, id);
  const restoredFields = Object.keys(fields).filter(isUnchanged);
  const restored = Object.fromEntries(restoredFields.map((field) => [field, previous[field]]));
  if (wasAdded) restored.removed = true;
  // Another device may already refer to a new custom series, which must keep its title.
  if (kind === 'customSeries' && !before) {
    return after.redirectTo ? [{ kind, id, fields: { redirectTo: null } }] : [];
  }
  return [{ kind, id, fields: restored }];
}

/** The edit that undoes `edit`. Values that changed again since `edit` are left as they are. */
export function invertEdit(edit: LibraryEdit, history: EditHistory): LibraryEdit {
  return {
    patches: (edit.patches ?? []).flatMap((patch) => invertPatch(patch, history)),
    chapterChanges: (edit.chapterChanges ?? [])
      .filter(({ seriesId, to }) => getChapter(history.current, seriesId) === to)
      .map(({ seriesId, source }) => ({
        seriesId,
        source,
        to: getChapter(history.before, seriesId),
      })),
  };
}
