import type { ChapterEvent } from '../sync/chapter-event.ts';
import type { FieldsOf, RecordKind } from '../sync/records.ts';
import type { LibraryState } from './state.ts';

export type RecordPatch = {
  [Kind in RecordKind]: { kind: Kind; id: string; fields: Partial<FieldsOf<Kind>> };
}[RecordKind];

export interface ChapterChange extends Pick<ChapterEvent, 'seriesId' | 'to' | 'source'> {
  /** When the chapter was read; defaults to the time of the edit. */
  at?: number;
}

/** What an action changes, before stamps and event ids are assigned. */
export interface LibraryEdit {
  patches?: RecordPatch[];
  /** At most one change per series. */
  chapterChanges?: ChapterChange[];
}

export interface EditContext {
  /** The device time corrected by the server clock, in milliseconds. */
  now: number;
  createId: () => string;
}

/** An action. It runs inside the write queue, so `state` includes every earlier action. */
export type LibraryAction = (state: LibraryState, context: EditContext) => LibraryEdit;

/** Runs `actions` against the same state and commits their edits together. */
export function combineActions(actions: readonly LibraryAction[]): LibraryAction {
  return (state, context) => {
    const edits = actions.map((action) => action(state, context));
    return {
      patches: edits.flatMap((edit) => edit.patches ?? []),
      chapterChanges: edits.flatMap((edit) => edit.chapterChanges ?? []),
    };
  };
}
