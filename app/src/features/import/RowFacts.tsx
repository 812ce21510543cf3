import { getRowStatus, type ImportRow } from '@tracker/core/import/rows';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/Text.tsx';

/** What the file says about a series: `Reading · Ch. 120 / 201 · 4.5 stars`. */
export function RowFacts({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const progress = [row.chapter, row.chapterCount].flatMap((chapter) =>
    chapter === null ? [] : formatChapter(chapter),
  );
  const facts = [
    t(`common.status.${getRowStatus(row)}`),
    (row.chapter > 0 || row.chapterCount) &&
      t('importExport.row.chapter', { progress: progress.join(' / ') }),
    row.rating && t('importExport.row.rating', { count: row.rating }),
  ];
  return (
    <Text variant="caption" color="textMuted">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}
