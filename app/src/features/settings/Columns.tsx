import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';

/** Two columns in a wide window; otherwise `second` follows `first`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
