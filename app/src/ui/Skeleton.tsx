import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './create-styles.ts';
import { RADIUS, SPACING } from './theme.ts';

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

/** The loading state of a list of series. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton style={styles.cover} />
          <View style={styles.lines}>
            <Skeleton style={styles.titleLine} />
            <Skeleton style={styles.detailLine} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.surfaceRaised },
  rows: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { width: 56, height: 84 },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '70%', height: 16 },
  detailLine: { width: '40%', height: 12 },
}));
