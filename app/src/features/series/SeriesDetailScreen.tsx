import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { resolveSeriesId } from '@tracker/core/library/selectors';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useSeries } from '../../data/hooks/use-series.ts';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { BackButton, Screen } from '../../ui/Screen.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useSeriesRefresh } from '../catalogue/use-series-refresh.ts';
import { MissingSeries } from './MissingSeries.tsx';
import { SeriesDetail } from './SeriesDetail.tsx';
import { SeriesSkeleton } from './SeriesSkeleton.tsx';

function SeriesContent({ seriesId, showNote = false }: RootStackParamList['SeriesDetail']) {
  const isOnDevice = useSeries(seriesId) !== undefined;
  // An entry can be edited even when its series cannot be loaded.
  const hasEntry = useLibrary(
    (state) => state.entries.has(seriesId) || state.customSeries.has(seriesId),
  );
  const { isLoading, error, refetch } = useSeriesRefresh(seriesId);
  const isPending = isLoading && !error;
  const missingSeries = <MissingSeries error={error} onRetry={() => void refetch()} />;

  if (!isOnDevice && !hasEntry) return isPending ? <SeriesSkeleton /> : missingSeries;
  return (
    <SeriesDetail
      seriesId={seriesId}
      showsNoteOnHold={showNote}
      fallback={error && missingSeries}
    />
  );
}

export function SeriesDetailScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'SeriesDetail'>) {
  const insets = useSafeAreaInsets();
  const seriesId = useLibrary((state) => resolveSeriesId(state, params.seriesId));
  return (
    <Screen maxWidth="full">
      <View style={[styles.backButton, { top: insets.top + SPACING.sm }]}>
        <BackButton variant="secondary" />
      </View>
      <SeriesContent key={seriesId} seriesId={seriesId} showNote={params.showNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: SPACING.lg, zIndex: 1 },
});
