import { getChapterTotal } from '@tracker/core/library/reading-progress';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

/** Formats "Ch. 12 / 65", or "Ch. 99" when there is no total to show. */
export function useFormatProgress() {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  return (chapter: number, latestChapter: number | null) => {
    const total = getChapterTotal(chapter, latestChapter);
    return total === null
      ? t('series.chapter.short', { chapter: formatChapter(chapter) })
      : t('series.chapter.shortWithTotal', {
          chapter: formatChapter(chapter),
          total: formatChapter(total),
        });
  };
}
