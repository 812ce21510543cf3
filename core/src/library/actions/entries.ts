import type { FieldsOf } from '../../sync/records.ts';
import type { ReadingStatus } from '../../sync/values.ts';
import type { LibraryAction } from '../edit.ts';
import { findEntry } from '../selectors.ts';

/**
 * Sets `fields` on the entry, adding it if needed.
 * Every edit stamps `removed`, so that the later of a removal and an edit stands.
 */
export function updateEntry(seriesId: string, fields: Partial<FieldsOf<'entries'>>): LibraryAction {
  return (state, { now }) => {
    const addition = findEntry(state, seriesId) ? {} : { addedAt: now };
    const allFields = { ...addition, updatedAt: now, removed: false, ...fields };
    return { patches: [{ kind: 'entries', id: seriesId, fields: allFields }] };
  };
}

export function setStatus(seriesId: string, status: ReadingStatus): LibraryAction {
  const reminder = status === 'on_hold' ? {} : { notifyAtChapter: null };
  return updateEntry(seriesId, { status, heldByLimit: false, ...reminder });
}

export function removeEntry(seriesId: string): LibraryAction {
  return () => ({ patches: [{ kind: 'entries', id: seriesId, fields: { removed: true } }] });
}
