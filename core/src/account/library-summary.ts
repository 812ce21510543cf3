import type { LibrarySummary } from '../api/account.ts';
import { getChapter, listActiveLists, listEntries } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';

const RECENT_ENTRY_COUNT = 3;

export const EMPTY_SUMMARY: LibrarySummary = {
  seriesCount: 0,
  chapterCount: 0,
  listCount: 0,
  recentEntries: [],
};

/** Adds `state` to `subtotal`, so that a large library can be summarized in batches. */
export function summarizeLibrary(state: LibraryState, subtotal = EMPTY_SUMMARY): LibrarySummary {
  const entries = listEntries(state);
  return {
    seriesCount: subtotal.seriesCount + entries.length,
    chapterCount: entries.reduce(
      (sum, { id }) => sum + getChapter(state, id),
      subtotal.chapterCount,
    ),
    listCount: subtotal.listCount + listActiveLists(state).length,
    recentEntries: [...subtotal.recentEntries, ...entries]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, RECENT_ENTRY_COUNT)
      .map(({ id, updatedAt }) => ({ id, updatedAt })),
  };
}

export function isLibraryEmpty({ seriesCount, listCount }: LibrarySummary): boolean {
  return seriesCount + listCount === 0;
}
