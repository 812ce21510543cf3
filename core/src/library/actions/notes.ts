import type { FieldsOf } from '../../sync/records.ts';
import { combineActions, type LibraryAction } from '../edit.ts';
import { findCurrentNote, type PauseDetails } from '../pause-note.ts';
import { listNotes } from '../selectors.ts';
import { setStatus, updateEntry } from './entries.ts';

function updateNote(noteId: string, fields: Partial<FieldsOf<'notes'>>): LibraryAction {
  return () => ({ patches: [{ kind: 'notes', id: noteId, fields }] });
}

export function dismissNote(noteId: string): LibraryAction {
  return updateNote(noteId, { dismissed: true });
}

export function removeNote(noteId: string): LibraryAction {
  return updateNote(noteId, { removed: true });
}

function addPauseDetails(seriesId: string, details: PauseDetails): LibraryAction {
  return (state, context) => {
    const { text, chapter, notifyAtChapter } = details;
    const actions = [updateEntry(seriesId, { notifyAtChapter })];
    if (text !== '' || chapter !== null) {
      // The new note must sort first even if an earlier one was dated by a clock that ran ahead.
      const [newestNote] = listNotes(state, seriesId);
      const createdAt = Math.max(context.now, (newestNote?.createdAt ?? 0) + 1);
      actions.push(updateNote(context.createId(), { seriesId, text, chapter, createdAt }));
    }
    return combineActions(actions)(state, context);
  };
}

/** Sets the status to on_hold. The note of an earlier pause becomes a past note. */
export function pauseSeries(seriesId: string, details?: PauseDetails): LibraryAction {
  return (state, context) => {
    const previousNote = findCurrentNote(state, seriesId);
    const actions = [setStatus(seriesId, 'on_hold')];
    if (previousNote) actions.push(dismissNote(previousNote.id));
    if (details) actions.push(addPauseDetails(seriesId, details));
    return combineActions(actions)(state, context);
  };
}

/** The edited note is a new record, so that concurrent edits on two devices both survive. */
export function editPauseDetails(seriesId: string, details: PauseDetails): LibraryAction {
  return (state, context) => {
    const currentNote = findCurrentNote(state, seriesId);
    const actions = [addPauseDetails(seriesId, details)];
    if (currentNote) actions.push(removeNote(currentNote.id));
    return combineActions(actions)(state, context);
  };
}
