import { countMissingRatings, type TasteEntry } from '@tracker/core/explore/for-you';
import { listEntries } from '@tracker/core/library/selectors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import type { Suggestion } from '../../data/search/suggestions.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState.tsx';
import { useCatalogueStatus } from '../catalogue/use-catalogue-status.ts';
import { RankingList } from './RankingList.tsx';
import { SeriesGrid, SeriesGridSkeleton } from './SeriesGrid.tsx';
import { useSuggestions } from './use-suggestions.ts';

function TopRatedFallback({ title }: { title: string }) {
  const { t } = useTranslation();
  const notice = (
    <Notice icon={Sparkles} tone="accent" title={title} message={t('explore.forYou.fallback')} />
  );
  return <RankingList name="top-rated" notice={notice} />;
}

function SuggestionList({ entries }: { entries: readonly TasteEntry[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isComplete } = useCatalogueStatus();
  const { items, hasFailed, loadNextPage, recomputeSuggestions } = useSuggestions(entries);

  function describeReason({ reason }: Suggestion): string | undefined {
    if (!reason) return undefined;
    const { title, rating } = reason;
    return rating === null
      ? t('explore.forYou.becauseOwned', { title })
      : t('explore.forYou.becauseRated', { title, rating: formatNumber(rating) });
  }

  if (hasFailed) {
    return (
      <ScrollingEmptyState icon={CircleAlert} title={t('explore.forYou.failed')}>
        <Button label={t('common.retry')} onPress={recomputeSuggestions} />
      </ScrollingEmptyState>
    );
  }
  if (!items) return <SeriesGridSkeleton />;
  if (items.length === 0) {
    return (
      <TopRatedFallback
        title={t(isComplete ? 'explore.forYou.noMatch' : 'explore.forYou.downloading')}
      />
    );
  }
  return (
    <SeriesGrid
      items={items.map((item) => ({ series: item.series, reason: describeReason(item) }))}
      figure="rating"
      onEndReached={loadNextPage}
    />
  );
}

export function ForYouList() {
  const { t } = useTranslation();
  const entries = listEntries(useFocusedLibraryState());
  const missingRatingCount = countMissingRatings(entries);
  if (missingRatingCount === 0) return <SuggestionList entries={entries} />;
  return <TopRatedFallback title={t('explore.forYou.rateMore', { count: missingRatingCount })} />;
}
