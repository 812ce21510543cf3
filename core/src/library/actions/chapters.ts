import { MAX_CHAPTER } from '../../limits.ts';
import type { ChapterChange, LibraryAction } from '../edit.ts';
import { findEntry, getChapter, listHeadEvents } from '../selectors.ts';
import { setStatus, updateEntry } from './entries.ts';

function changeChapter(change: ChapterChange, entryAction: LibraryAction): LibraryAction {
  return (state, context) => ({ ...entryAction(state, context), chapterChanges: [change] });
}

/** Moves a planned or absent series to reading; any other entry keeps its status. */
function startReading(seriesId: string): LibraryAction {
  return (state, context) => {
    const isStarting = (findEntry(state, seriesId)?.status ?? 'plan') === 'plan';
    const action = isStarting ? setStatus(seriesId, 'reading') : updateEntry(seriesId, {});
    return action(state, context);
  };
}

/** +1. It also moves a planned or absent series to reading. */
export function incrementChapter(seriesId: string): LibraryAction {
  return (state, context) => {
    const to = Math.floor(getChapter(state, seriesId)) + 1;
    if (to > MAX_CHAPTER) return {};
    return changeChapter({ seriesId, to, source: 'tap' }, startReading(seriesId))(state, context);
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

/** A typed number or "Caught up". Like +1, an advance starts a planned or absent series. */
export function logChapter(seriesId: string, to: number): LibraryAction {
  return (state, context) => {
    if (to <= getChapter(state, seriesId)) return setChapter(seriesId, to)(state, context);
    return changeChapter({ seriesId, to, source: 'set' }, startReading(seriesId))(state, context);
  };
}
