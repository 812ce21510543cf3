import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { resolveSeriesId } from '@tracker/core/library/selectors';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLibrary } from '../../data/hooks/use-library.ts';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { BackButton, Screen } from '../../ui/Screen.tsx';
import { SPACING } from '../../ui/theme.ts';
import { SeriesDetail } from './SeriesDetail.tsx';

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
      <SeriesDetail key={seriesId} seriesId={seriesId} showsNoteOnHold={params.showNote ?? false} fallback={null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: SPACING.lg, zIndex: 1 },
});
