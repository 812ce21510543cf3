import { getChapter, listEntries } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { roundChapter } from '../sync/values.ts';

export interface ReadingTotals {
  /** The sum of the current chapters, rounded down. */
  chapters: number;
  completed: number;
  /** Entries of any status. */
  series: number;
}

export function computeTotals(state: LibraryState): ReadingTotals {
  const entries = listEntries(state);
  let chapterSum = 0;
  let completed = 0;
  for (const entry of entries) {
    chapterSum += getChapter(state, entry.id);
    if (entry.status === 'completed') completed += 1;
  }
  return { chapters: Math.floor(roundChapter(chapterSum)), completed, series: entries.length };
}
