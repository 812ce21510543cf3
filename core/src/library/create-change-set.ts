import { getLocalDay } from '../profile/activity.ts';
import { addRow, type ChangeSet } from '../sync/change-set.ts';
import { chapterEventSchema, type ChapterEvent } from '../sync/chapter-event.ts';
import {
  createEmptyRecord,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type SyncRecord,
} from '../sync/records.ts';
import { stampFields } from '../sync/stamps.ts';
import type { ChapterChange, EditContext, LibraryEdit } from './edit.ts';
import { getChapter, listHeadEvents } from './selectors.ts';
import type { LibraryState } from './state.ts';

function createEvent(
  state: LibraryState,
  change: ChapterChange,
  context: EditContext,
): ChapterEvent {
  const at = change.at ?? context.now;
  return chapterEventSchema.parse({
    ...change,
    id: context.createId(),
    from: getChapter(state, change.seriesId),
    at,
    localDay: getLocalDay(at),
    replaces: listHeadEvents(state, change.seriesId).map((head) => head.id),
  });
}

/**
 * Turns `edit` into stamped records and events.
 * Throws a ZodError for a row that the server would refuse.
 */
export function createChangeSet(
  state: LibraryState,
  edit: LibraryEdit,
  context: EditContext,
): ChangeSet {
  const changes: ChangeSet = {};
  for (const kind of RECORD_KINDS) {
    const fieldsById = new Map<string, object>();
    for (const patch of edit.patches ?? []) {
      if (patch.kind !== kind) continue;
      fieldsById.set(patch.id, { ...fieldsById.get(patch.id), ...patch.fields });
    }
    for (const [id, fields] of fieldsById) {
      const current: SyncRecord = state[kind].get(id) ?? createEmptyRecord(kind, id);
      addRow(changes, kind, RECORD_SCHEMAS[kind].parse(stampFields(current, fields, context.now)));
    }
  }
  for (const change of edit.chapterChanges ?? []) {
    addRow(changes, 'events', createEvent(state, change, context));
  }
  return changes;
}
