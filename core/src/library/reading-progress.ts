import type { ReadingStatus } from '../sync/values.ts';
import type { SeriesDisplay } from './series-display.ts';

/** Never negative. A partly read or fractional chapter counts as one. */
export function countUnreadChapters(chapter: number, latestChapter: number | null): number {
  return Math.max(0, Math.ceil((latestChapter ?? 0) - chapter));
}

/** The total to show beside `chapter`; null if it is unknown or the reader is past it. */
export function getChapterTotal(chapter: number, latestChapter: number | null): number | null {
  return latestChapter && chapter <= latestChapter ? latestChapter : null;
}

export function isCaughtUp(chapter: number, latestChapter: number | null): boolean {
  return latestChapter !== null && latestChapter > 0 && chapter >= latestChapter;
}

export function shouldSuggestCompletion(
  series: Pick<SeriesDisplay, 'pubStatus' | 'latestChapter'>,
  chapter: number,
  status: ReadingStatus,
): boolean {
  return (
    series.pubStatus === 'finished' &&
    status !== 'completed' &&
    isCaughtUp(chapter, series.latestChapter)
  );
}
