import type { Note } from '@tracker/core/sync/records';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

/** Formats the chapter and the date of a note. */
export function useDescribeNote() {
  const { t } = useTranslation();
  const { formatChapter, formatDate } = useFormatters();
  return ({ chapter, createdAt }: Note) =>
    chapter === null
      ? formatDate(createdAt)
      : t('series.pause.stoppedAt', {
          chapter: formatChapter(chapter),
          date: formatDate(createdAt),
        });
}
