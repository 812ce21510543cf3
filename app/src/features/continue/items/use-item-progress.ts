import {
  countUnreadChapters,
  shouldSuggestCompletion,
} from '@tracker/core/library/reading-progress';
import { useChapter } from '../../../data/hooks/use-library.ts';
import { useFormatProgress } from '../../series/use-format-progress.ts';
import { useTitledSeries } from '../../series/use-titled-series.ts';

/** What every layout shows of an entry. Each item subscribes by itself, so a tap renders one. */
export function useItemProgress(seriesId: string) {
  const formatProgress = useFormatProgress();
  const series = useTitledSeries(seriesId);
  const chapter = useChapter(seriesId);
  return {
    series,
    chapter,
    progressLabel: formatProgress(chapter, series.latestChapter),
    unreadCount: countUnreadChapters(chapter, series.latestChapter),
    suggestsCompletion: shouldSuggestCompletion(series, chapter, 'reading'),
  };
}
