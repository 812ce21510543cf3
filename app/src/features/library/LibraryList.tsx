import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { LibraryRow } from '@tracker/core/library/library-rows';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../ui/theme.ts';
import { useTabColumnCount } from '../../ui/use-tab-column-count.ts';
import { RemoveEntriesSheet } from './RemoveEntriesSheet.tsx';
import { SwipeableEntryRow } from './SwipeableEntryRow.tsx';

const COLUMN_WIDTH = 320;

interface LibraryListProps {
  rows: readonly LibraryRow[];
  /** Identifies the sort and the filters; the list scrolls to the top when it changes. */
  viewKey: string;
  selectedIds: ReadonlySet<string> | null;
  onToggle: (seriesId: string) => void;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function LibraryList({
  rows,
  viewKey,
  selectedIds,
  onToggle,
  header,
  emptyState,
}: LibraryListProps) {
  const columnCount = useTabColumnCount(COLUMN_WIDTH);
  const [rowToRemove, setRowToRemove] = useState<LibraryRow | null>(null);
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [viewKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        numColumns={columnCount}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <SwipeableEntryRow
            row={item}
            isChecked={selectedIds?.has(item.entry.id)}
            onToggle={onToggle}
            onRequestRemoval={setRowToRemove}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {rowToRemove && (
        <RemoveEntriesSheet
          seriesList={[rowToRemove.series]}
          onClose={() => setRowToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.xl } });
