import { countRowsByStatus, type LibraryRow } from '@tracker/core/library/library-rows';
import { READING_STATUSES, type ReadingStatus } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';

interface StatusTabsProps {
  rows: readonly LibraryRow[];
  /** Null stands for every status. */
  selectedStatus: ReadingStatus | null;
  onSelect: (status: ReadingStatus | null) => void;
}

export function StatusTabs({ rows, selectedStatus, onSelect }: StatusTabsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = countRowsByStatus(rows);
  return (
    <ChipRow role="tablist" label={t('series.status.label')}>
      {[null, ...READING_STATUSES].map((status) => (
        <Chip
          key={status ?? 'all'}
          role="tab"
          label={status ? t(`common.status.${status}`) : t('library.allStatuses')}
          count={formatNumber(status ? counts[status] : rows.length)}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipRow>
  );
}
