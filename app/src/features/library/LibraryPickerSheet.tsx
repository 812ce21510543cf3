import { FlashList } from '@shopify/flash-list';
import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { SPACING } from '../../ui/theme.ts';
import { EntryRow } from './EntryRow.tsx';
import { useLibraryRows } from './use-library-rows.ts';

interface LibraryPickerSheetProps {
  title: string;
  /** These rows are checked. */
  selectedIds: readonly string[];
  /** Called for checked rows too. The sheet stays open until its parent unmounts it. */
  onSelect: (seriesId: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A searchable picker over the library, best rated first. */
export function LibraryPickerSheet({
  title,
  selectedIds,
  onSelect,
  onClose,
  footer,
}: LibraryPickerSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { isLoading, allRows, matchingRows } = useLibraryRows('rating', query);
  const emptyState =
    allRows.length === 0 ? (
      <EmptyState
        icon={LibraryBig}
        title={t('library.empty.title')}
        message={t('library.empty.pickerMessage')}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('library.noMatch.title')}
        message={t('library.noMatch.pickerMessage')}
      />
    );
  return (
    <Sheet title={title} layout="fill" onClose={onClose} footer={footer}>
      <SearchField
        label={t('library.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={matchingRows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <EntryRow
            row={item}
            isChecked={selectedIds.includes(item.entry.id)}
            onPress={() => onSelect(item.entry.id)}
          />
        )}
        ListEmptyComponent={isLoading ? <SkeletonRows /> : emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
