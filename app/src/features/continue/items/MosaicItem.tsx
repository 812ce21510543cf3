import { View } from 'react-native';
import { Cover } from '../../../ui/Cover.tsx';
import { createStyles } from '../../../ui/create-styles.ts';
import { Text } from '../../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../../ui/theme.ts';
import { DecrementButton, IncrementButton } from '../../series/ChapterButtons.tsx';
import { CoverOverlay } from './CoverOverlay.tsx';
import type { ItemProps } from './item-props.ts';
import { OpenSeriesButton } from './OpenSeriesButton.tsx';
import { useItemProgress } from './use-item-progress.ts';

export function MosaicItem({ seriesId, handlers, isDraggable }: ItemProps) {
  const styles = useStyles();
  const { series, progressLabel, unreadCount, suggestsCompletion } = useItemProgress(seriesId);
  return (
    <View role="group" aria-label={series.title} style={styles.tile}>
      <View>
        <OpenSeriesButton series={series} handlers={handlers} isDraggable={isDraggable}>
          <Cover series={series} style={styles.cover} />
        </OpenSeriesButton>
        <View style={styles.controls}>
          <DecrementButton series={series} size={30} onStep={handlers.onStep} />
          <IncrementButton series={series} size={44} onStep={handlers.onStep} />
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="badge" numberOfLines={1}>
          {series.title}
        </Text>
        <Text variant="badge" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {progressLabel}
        </Text>
      </View>
      <CoverOverlay
        seriesId={seriesId}
        unreadCount={unreadCount}
        suggestsCompletion={suggestsCompletion}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { borderRadius: RADIUS.md, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  cover: { borderRadius: 0 },
  controls: {
    position: 'absolute',
    left: 0,
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  caption: { padding: 6 },
}));
