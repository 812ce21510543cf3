import { View } from 'react-native';
import { Cover } from '../../../ui/Cover.tsx';
import { createStyles } from '../../../ui/create-styles.ts';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme.ts';
import { DecrementButton, IncrementButton } from '../../series/ChapterButtons.tsx';
import { CoverOverlay } from './CoverOverlay.tsx';
import type { ItemProps } from './item-props.ts';
import { OpenSeriesButton } from './OpenSeriesButton.tsx';
import { useItemProgress } from './use-item-progress.ts';

const DECREMENT_SIZE = 22;
const INCREMENT_SIZE = 32;

export function MosaicItem({ seriesId, handlers, isDraggable }: ItemProps) {
  const styles = useStyles();
  const { series, progressLabel, unreadCount, suggestsCompletion } = useItemProgress(seriesId);
  return (
    <View role="group" aria-label={series.title}>
      <OpenSeriesButton series={series} handlers={handlers} isDraggable={isDraggable}>
        <Cover series={series} />
      </OpenSeriesButton>
      <Text variant="badge" align="center" numberOfLines={1} style={styles.title}>
        {series.title}
      </Text>
      <View style={styles.stepper}>
        <View style={styles.track} />
        <Text variant="badge" color="textMuted" align="center" style={styles.progress}>
          {progressLabel.replace(' /', '\n/')}
        </Text>
        <DecrementButton
          series={series}
          size={DECREMENT_SIZE}
          onStep={handlers.onStep}
          style={styles.decrement}
        />
        <IncrementButton
          series={series}
          size={INCREMENT_SIZE}
          onStep={handlers.onStep}
          style={styles.increment}
        />
      </View>
      <CoverOverlay
        seriesId={seriesId}
        unreadCount={unreadCount}
        suggestsCompletion={suggestsCompletion}
        isCompact
      />
    </View>
  );
}

// The buttons are drawn small, and their touch targets extend over the progress label.
const useStyles = createStyles((colors) => ({
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  stepper: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    position: 'absolute',
    insetInline: 0,
    insetBlock: (MIN_TOUCH_SIZE - INCREMENT_SIZE) / 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  progress: {
    marginLeft: DECREMENT_SIZE,
    marginRight: INCREMENT_SIZE,
    fontSize: 11,
    lineHeight: 14,
  },
  decrement: { position: 'absolute', top: 0, left: 0, alignItems: 'flex-start' },
  increment: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'flex-end',
  },
}));
