import { TEXT_LIMITS } from '../../limits.ts';
import type { FieldsOf } from '../../sync/records.ts';
import type { ReadingStatus } from '../../sync/values.ts';
import { truncateText } from '../../text.ts';
import { combineActions, type LibraryAction } from '../edit.ts';
import { findEntry } from '../selectors.ts';
import type { SeriesDisplay } from '../series-display.ts';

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

/** Entries that already have `status` are left untouched. */
export function setStatuses(seriesIds: readonly string[], status: ReadingStatus): LibraryAction {
  return (state, context) => {
    const changedIds = seriesIds.filter((id) => findEntry(state, id)?.status !== status);
    return combineActions(changedIds.map((id) => setStatus(id, status)))(state, context);
  };
}

/** The main title is stored as null, so that the entry follows a rename in the catalogue. */
export function chooseDisplayTitle(
  series: Pick<SeriesDisplay, 'id' | 'names'>,
  name: string,
): LibraryAction {
  const displayTitle = name === series.names[0] ? null : truncateText(name, TEXT_LIMITS.title);
  return updateEntry(series.id, { displayTitle });
}

export function removeEntry(seriesId: string): LibraryAction {
  return () => ({ patches: [{ kind: 'entries', id: seriesId, fields: { removed: true } }] });
}
