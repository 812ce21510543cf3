import { logChapter } from '@tracker/core/library/actions/chapters';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

/** The "Caught up" action; null unless `series` has chapters after `chapter`. */
export function useCatchUp({ id, latestChapter }: SeriesDisplay, chapter: number) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const runAction = useLibraryAction();
  if (latestChapter === null || latestChapter <= chapter) return null;
  return () => {
    const undoMessage = t('series.chapter.changed', { chapter: formatChapter(latestChapter) });
    void runAction(logChapter(id, latestChapter), { undoMessage });
  };
}
