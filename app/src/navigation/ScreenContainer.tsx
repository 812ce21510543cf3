import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

// In a browser an inactive screen stays in the document; this takes it out of the tab order.
const INACTIVE_STYLE = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

export function ScreenContainer({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={[styles.container, !isFocused && INACTIVE_STYLE]}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
