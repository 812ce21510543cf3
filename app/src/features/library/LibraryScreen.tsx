import { useNavigation } from '@react-navigation/native';
import {
  filterRowsByGenres,
  filterRowsByStatus,
  LIBRARY_SORTS,
  type LibrarySort,
} from '@tracker/core/library/library-rows';
import type { ReadingStatus } from '@tracker/core/sync/values';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../data/hooks/use-preference.ts';
import type { Preference } from '../../data/preferences.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { SPACING } from '../../ui/theme.ts';
import { HeldEntriesNotice } from '../import/HeldEntriesNotice.tsx';
import { STATUS_ICONS } from '../series/status-icons.ts';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { GenreFilterButton } from './GenreFilterButton.tsx';
import { LibraryList } from './LibraryList.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { SortButton } from './SortButton.tsx';
import { StatusTabs } from './StatusTabs.tsx';
import { ToolbarButton } from './ToolbarButton.tsx';
import { useLibraryRows } from './use-library-rows.ts';
import { useSelection } from './use-selection.ts';

const SORT_PREFERENCE: Preference<LibrarySort> = { key: 'library.sort', defaultValue: 'updated' };

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sort, setSort] = usePreference(SORT_PREFERENCE);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ReadingStatus | null>(null);
  const [genres, setGenres] = useState<string[]>([]);
  const { selectedIds, selectIds, toggleId, endSelection } = useSelection();
  const { isLoading, allRows, matchingRows } = useLibraryRows(sort, query);

  const genreRows = filterRowsByGenres(matchingRows, genres);
  const visibleRows = filterRowsByStatus(genreRows, status);
  const isFiltered = genreRows.length < allRows.length;
  const selectedRows = selectedIds && allRows.filter(({ entry }) => selectedIds.has(entry.id));
  const areAllSelected = visibleRows.every(({ entry }) => selectedIds?.has(entry.id));

  const clearFilters = () => {
    setQuery('');
    setGenres([]);
    setStatus(null);
  };

  const headerActions = selectedIds ? (
    <IconButton icon={X} label={t('library.selection.end')} onPress={endSelection} />
  ) : (
    <View style={styles.headerActions}>
      {allRows.length > 0 && (
        <IconButton
          icon={ListChecks}
          label={t('library.selection.start')}
          onPress={() => selectIds([])}
        />
      )}
      <IconButton
        icon={Plus}
        label={t('library.addSeries')}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );

  const emptyState =
    status && !isFiltered ? (
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t('library.emptyStatus.title')}
        message={t('library.emptyStatus.message', { status: t(`common.status.${status}`) })}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('library.noMatch.title')}
        message={t('library.noMatch.message')}
      >
        {matchingRows.length === 0 && (
          <Button
            label={t('search.searchCatalogue')}
            onPress={() => navigation.navigate('Search', { query })}
          />
        )}
        <Button label={t('library.noMatch.clear')} variant="secondary" onPress={clearFilters} />
      </EmptyState>
    );

  return (
    <Screen
      title={
        selectedRows
          ? t('library.selection.count', { count: selectedRows.length })
          : t('common.tabs.Library')
      }
      isTab
      headerActions={headerActions}
    >
      {isLoading && <SkeletonRows />}
      {!isLoading && allRows.length === 0 && <EmptyLibrary />}
      {allRows.length > 0 && (
        <>
          <SearchField
            label={t('library.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <StatusTabs rows={genreRows} selectedStatus={status} onSelect={setStatus} />
          <View style={styles.toolbar}>
            {selectedIds ? (
              <ToolbarButton
                icon={ListChecks}
                label={areAllSelected ? t('library.selection.none') : t('library.selection.all')}
                onPress={() =>
                  selectIds(
                    areAllSelected
                      ? []
                      : [...selectedIds, ...visibleRows.map(({ entry }) => entry.id)],
                  )
                }
              />
            ) : (
              <SortButton
                sorts={LIBRARY_SORTS}
                selectedSort={sort}
                getTitle={(value) => t(`library.sort.${value}`)}
                onSelect={setSort}
              />
            )}
            <GenreFilterButton
              rows={filterRowsByStatus(matchingRows, status)}
              selectedGenres={genres}
              onChange={setGenres}
            />
          </View>
          <LibraryList
            rows={visibleRows}
            viewKey={JSON.stringify([sort, query, status, genres])}
            selectedIds={selectedIds}
            onToggle={toggleId}
            header={isFiltered || selectedIds ? null : <HeldEntriesNotice />}
            emptyState={emptyState}
          />
        </>
      )}
      {selectedRows && <SelectionBar selectedRows={selectedRows} onCommit={endSelection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row' },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
});
