import type { RankingName } from '@tracker/core/api/rankings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { NetworkError } from '../../data/api/errors.ts';
import { describeRequestError } from '../../i18n/describe-request-error.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState.tsx';
import { useColors } from '../../ui/theme.ts';
import { SeriesGrid, SeriesGridSkeleton } from './SeriesGrid.tsx';
import { useRanking } from './use-ranking.ts';

interface RankingListProps {
  name: RankingName;
  genre?: string;
  notice?: ReactNode;
}

export function RankingList({ name, genre, notice }: RankingListProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const ranking = useRanking(name, genre);
  const { seriesList, error, isFilling } = ranking;
  const failure =
    error instanceof NetworkError
      ? { icon: WifiOff, title: t('explore.offline') }
      : { icon: CircleAlert, title: t('explore.unavailable') };
  const filling = {
    icon: Hourglass,
    title: t('explore.filling.title'),
    message: t('explore.filling.message'),
  };

  if (ranking.isLoading) return <SeriesGridSkeleton />;
  if (!seriesList || (error && seriesList.length === 0)) {
    return (
      <ScrollingEmptyState {...failure} message={describeRequestError(error, t)}>
        <Button label={t('common.retry')} onPress={ranking.refetch} />
      </ScrollingEmptyState>
    );
  }
  if (seriesList.length === 0) {
    const isCatalogueEmpty = name === 'most-followed' && !genre;
    if (isFilling || isCatalogueEmpty) return <ScrollingEmptyState {...filling} />;
    return (
      <ScrollingEmptyState
        icon={Compass}
        title={t('explore.empty.title')}
        message={t('explore.empty.message')}
      />
    );
  }

  const nextPageIndicator = ranking.nextPageError ? (
    <Button label={t('explore.loadMore')} variant="secondary" onPress={ranking.loadNextPage} />
  ) : (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.textMuted}
    />
  );
  return (
    <SeriesGrid
      items={seriesList.map((series, index) => ({ series, rank: index + 1 }))}
      figure={name === 'top-rated' ? 'rating' : 'followers'}
      onEndReached={ranking.loadNextPage}
      notice={
        <>
          {error && <Notice {...failure} message={t('explore.cached')} />}
          {!error && isFilling && <Notice {...filling} />}
          {notice}
        </>
      }
      footer={ranking.hasNextPage && nextPageIndicator}
    />
  );
}
