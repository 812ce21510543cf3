import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

interface StatisticsProps {
  items: { label: string; value: number; unit?: string }[];
  style?: StyleProp<ViewStyle>;
}

/** A row of large figures. A screen reader reads each as one phrase. */
export function Statistics({ items, style }: StatisticsProps) {
  const { formatNumber } = useFormatters();
  return (
    <View style={[styles.row, style]}>
      {items.map(({ label, value, unit = '' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${formatNumber(value)} ${unit}`.trim()}
          style={styles.item}
        >
          <View style={styles.figure}>
            <Text variant="title">{formatNumber(value)}</Text>
            {unit ? <Text variant="label">{unit}</Text> : null}
          </View>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexGrow: 1, alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
