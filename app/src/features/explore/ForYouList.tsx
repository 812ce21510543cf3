import { getSeriesTitle } from '@tracker/core/catalogue/series';
import { countMissingRatings, type TasteEntry } from '@tracker/core/explore/for-you';
import { listEntries } from '@tracker/core/library/selectors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import { useSeriesMap } from '../../data/hooks/use-series.ts';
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
  const seriesById = useSeriesMap(items?.flatMap(({ reason }) => reason?.id ?? []) ?? []);

  function describeReason(entry: TasteEntry | undefined): string | undefined {
    const series = entry && seriesById.get(entry.id);
    if (!series) return undefined;
    const title = getSeriesTitle(series);
    return entry.rating === null
      ? t('explore.forYou.becauseOwned', { title })
      : t('explore.forYou.becauseRated', { title, rating: formatNumber(entry.rating) });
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
      items={items.map(({ series, reason }) => ({ series, reason: describeReason(reason) }))}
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
