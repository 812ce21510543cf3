import type { ChapterChange, LibraryAction } from '../edit.ts';
import { findEntry, getChapter, listHeadEvents } from '../selectors.ts';
import { setStatus, updateEntry } from './entries.ts';

function changeChapter(change: ChapterChange, entryAction: LibraryAction): LibraryAction {
  return (state, context) => ({ ...entryAction(state, context), chapterChanges: [change] });
}

/** +1. It also moves a planned or absent series to reading. */
export function incrementChapter(seriesId: string): LibraryAction {
  return (state, context) => {
    const to = Math.floor(getChapter(state, seriesId)) + 1;
    const isStarting = (findEntry(state, seriesId)?.status ?? 'plan') === 'plan';
    const entryAction = isStarting ? setStatus(seriesId, 'reading') : updateEntry(seriesId, {});
    return changeChapter({ seriesId, to, source: 'tap' }, entryAction)(state, context);
  };
}

/** −1. Directly after a +1 it returns to the previous value, which may be a decimal. */
export function decrementChapter(seriesId: string): LibraryAction {
  return (state, context) => {
    const chapter = getChapter(state, seriesId);
    if (chapter === 0) return {};
    const lastIncrement = listHeadEvents(state, seriesId).find(
      (head) => head.source === 'tap' && head.to === chapter && head.from < chapter,
    );
    const to = lastIncrement?.from ?? Math.ceil(chapter) - 1;
    return changeChapter({ seriesId, to, source: 'tap' }, updateEntry(seriesId, {}))(
      state,
      context,
    );
  };
}

export function setChapter(seriesId: string, to: number): LibraryAction {
  return (state, context) => {
    if (findEntry(state, seriesId) && getChapter(state, seriesId) === to) return {};
    return changeChapter({ seriesId, to, source: 'set' }, updateEntry(seriesId, {}))(
      state,
      context,
    );
  };
}
