import { countUnreadChapters } from './reading-progress.ts';

export const CONTINUE_SORTS = ['updated', 'unread'] as const;
export type ContinueSort = (typeof CONTINUE_SORTS)[number];

export interface ContinueSortKey {
  seriesId: string;
  updatedAt: number;
  chapter: number;
}

/** Series ids by last update. `unread` moves those with unread chapters to the front. */
export function sortContinueIds(
  keys: readonly ContinueSortKey[],
  sort: ContinueSort,
  getLatestChapter: (seriesId: string) => number | null,
): string[] {
  const sortedKeys = [...keys].sort(
    (first, second) =>
      second.updatedAt - first.updatedAt || (first.seriesId < second.seriesId ? -1 : 1),
  );
  const leadingIds: string[] = [];
  const otherIds: string[] = [];
  for (const { seriesId, chapter } of sortedKeys) {
    const isLeading =
      sort === 'unread' && countUnreadChapters(chapter, getLatestChapter(seriesId)) > 0;
    (isLeading ? leadingIds : otherIds).push(seriesId);
  }
  return [...leadingIds, ...otherIds];
}
