import type { ImportPreview } from '@tracker/core/import/preview-import';
import type { ReadingStatus } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors, type ColorName } from '../../ui/theme.ts';

const STATUS_COLORS: Record<ReadingStatus, ColorName> = {
  reading: 'accent',
  on_hold: 'warning',
  plan: 'text',
  completed: 'success',
  dropped: 'textMuted',
};

/** A bar cut like comic panels, one panel per status, with its legend. */
export function StatusBreakdown({ statusCounts }: Pick<ImportPreview, 'statusCounts'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const getFill = (status: ReadingStatus) => ({ backgroundColor: colors[STATUS_COLORS[status]] });
  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {statusCounts.map(({ status, count }) => (
          <View key={status} style={[styles.segment, getFill(status), { flexGrow: count }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {statusCounts.map(({ status, count }) => (
          <View key={status} style={styles.legendItem}>
            <View style={[styles.dot, getFill(status)]} />
            <Text variant="caption" color="textMuted">
              {t(`common.status.${status}`)} <Text variant="badge">{formatNumber(count)}</Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.md },
  bar: { height: 10, flexDirection: 'row', gap: 3, paddingHorizontal: 2 },
  segment: { minWidth: 6, borderRadius: 2, transform: [{ skewX: '-20deg' }] },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
