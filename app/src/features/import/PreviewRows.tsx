import type { AssignedRow } from '@tracker/core/import/assign-rows';
import type { RowProblem } from '@tracker/core/import/problems';
import type { ListFormat } from '@tracker/core/import/rows';
import { createNameKey } from '@tracker/core/search/fold';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Cover } from '../../ui/Cover.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { describeRowProblem } from './describe-problem.ts';
import { RowFacts } from './RowFacts.tsx';

export interface AssignedRowProps {
  assigned: AssignedRow;
  /** Null keeps the row as a custom series. */
  onChoose: (seriesId: string | null) => void;
  onSearch: () => void;
}

export function SeriesRow({ assigned, onChoose, onSearch }: AssignedRowProps) {
  const { t } = useTranslation();
  const { row, seriesId, customTarget } = assigned;
  const display = useSeriesDisplay(seriesId);
  const title = display.title || row.title;
  return (
    <View style={styles.row}>
      <Cover series={{ ...display, title }} size="small" width={44} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {createNameKey(title) !== createNameKey(row.title) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t('importExport.row.nameInFile', { title: row.title })}
          </Text>
        )}
        <RowFacts row={row} />
      </View>
      {!display.isCustom && (
        <IconButton
          icon={Unlink}
          label={t('importExport.row.unlink', { title })}
          onPress={() => onChoose(null)}
        />
      )}
      {/* A custom series that is already in the library is linked from Series Detail. */}
      {display.isCustom && !customTarget?.isActive && (
        <IconButton
          icon={Search}
          label={t('importExport.row.search', { title })}
          onPress={onSearch}
        />
      )}
    </View>
  );
}

export function ProblemRow({ problem, format }: { problem: RowProblem; format: ListFormat }) {
  const { t } = useTranslation();
  const unit = format === 'anilist' || format === 'mihon' ? 'entry' : 'line';
  return (
    <View style={[styles.row, styles.problemRow]}>
      <Badge label={t(`importExport.row.${unit}`, { line: problem.line })} tone="warning" />
      <View style={styles.text}>
        {problem.title ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {problem.title}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {describeRowProblem(t, problem)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  problemRow: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
