import { FlashList } from '@shopify/flash-list';
import type { SearchResult } from '@tracker/core/api/search';
import { isQueryLongEnough } from '@tracker/core/search/search-text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useCatalogueSearch } from './use-catalogue-search.ts';

interface SearchResultsProps {
  queryText: string;
  renderResult: (result: SearchResult) => ReactElement;
  columnCount?: number;
  /** For a series that the catalogue lacks. Also under results, which may all be other series. */
  fallbackAction?: ReactNode;
}

function ResultList({ queryText, renderResult, columnCount, fallbackAction }: SearchResultsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { outcome, isPending, hasFailed, retrySearch } = useCatalogueSearch(queryText.trim());

  if (hasFailed) {
    return (
      <ScrollingEmptyState icon={CircleAlert} title={t('search.failed')}>
        <Button label={t('common.retry')} onPress={retrySearch} />
      </ScrollingEmptyState>
    );
  }
  if (!outcome || (isPending && outcome.results.length === 0)) return <SkeletonRows />;
  return (
    <>
      {outcome.isLimited && (
        <Notice
          icon={WifiOff}
          title={t('search.limited.title')}
          message={t('search.limited.message')}
          style={styles.notice}
        />
      )}
      {outcome.results.length === 0 ? (
        <ScrollingEmptyState
          icon={SearchX}
          title={t('search.empty.title')}
          message={t('search.empty.message')}
        >
          {fallbackAction}
        </ScrollingEmptyState>
      ) : (
        <FlashList
          // The results of a new query start at the top.
          key={outcome.queryText}
          data={outcome.results}
          numColumns={columnCount}
          keyExtractor={({ series }) => series.id}
          renderItem={({ item }) => renderResult(item)}
          ListFooterComponent={<View style={styles.footer}>{fallbackAction}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        />
      )}
    </>
  );
}

/** Every state of a catalogue search for `queryText`. */
export function SearchResults(props: SearchResultsProps) {
  const { t } = useTranslation();
  if (isQueryLongEnough(props.queryText)) return <ResultList {...props} />;
  return (
    <ScrollingEmptyState
      icon={Search}
      title={t('search.prompt.title')}
      message={t('search.prompt.message')}
    >
      {props.fallbackAction}
    </ScrollingEmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  footer: { alignItems: 'center', padding: SPACING.lg },
});
