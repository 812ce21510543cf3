import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState.tsx';

/** An empty state that scrolls when a keyboard or large text leaves it too little height. */
export function ScrollingEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
