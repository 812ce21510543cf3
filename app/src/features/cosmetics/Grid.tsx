import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme.ts';

/** Lays out a short, fixed list of children in equal columns. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        // Rounded down, so that a rounding error cannot wrap the last column.
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
