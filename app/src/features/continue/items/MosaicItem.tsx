import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../../ui/Cover.tsx';
import { Text } from '../../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING } from '../../../ui/theme.ts';
import { DecrementButton, IncrementButton } from '../../series/ChapterButtons.tsx';
import { CoverOverlay } from './CoverOverlay.tsx';
import type { ItemProps } from './item-props.ts';
import { OpenSeriesButton } from './OpenSeriesButton.tsx';
import { useItemProgress } from './use-item-progress.ts';

// The cover fades into the tile, which is therefore dark in both colour schemes.
const TILE_COLOR = DARK_COLORS.surface;

export function MosaicItem({ seriesId, handlers, isDraggable }: ItemProps) {
  const { series, progressLabel, unreadCount, suggestsCompletion } = useItemProgress(seriesId);
  return (
    <View role="group" aria-label={series.title} style={styles.tile}>
      <OpenSeriesButton
        series={series}
        handlers={handlers}
        isDraggable={isDraggable}
        details={[progressLabel]}
      >
        <Cover series={series} style={styles.cover} />
        <LinearGradient
          colors={[`${TILE_COLOR}00`, `${TILE_COLOR}F2`, TILE_COLOR]}
          locations={[0, 0.5, 0.62]}
          style={styles.caption}
        >
          <Text variant="badge" numberOfLines={1} style={styles.title}>
            {series.title}
          </Text>
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit style={styles.progress}>
            {progressLabel}
          </Text>
        </LinearGradient>
      </OpenSeriesButton>
      <View style={styles.controls}>
        <DecrementButton series={series} size={30} onStep={handlers.onStep} />
        <IncrementButton series={series} size={44} onStep={handlers.onStep} />
      </View>
      <CoverOverlay
        seriesId={seriesId}
        unreadCount={unreadCount}
        suggestsCompletion={suggestsCompletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.md, overflow: 'hidden', backgroundColor: TILE_COLOR },
  cover: { borderRadius: 0 },
  caption: { marginTop: -56, paddingTop: SPACING.xxl, paddingHorizontal: SPACING.sm },
  title: { color: DARK_COLORS.text },
  progress: { color: DARK_COLORS.textMuted },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingLeft: 0,
  },
});
