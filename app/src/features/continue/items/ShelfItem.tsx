import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/Cover.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING, TYPOGRAPHY } from '../../../ui/theme.ts';
import { DecrementButton, IncrementButton } from '../../series/ChapterButtons.tsx';
import { CoverOverlay } from './CoverOverlay.tsx';
import type { ItemProps } from './item-props.ts';
import { OpenSeriesButton } from './OpenSeriesButton.tsx';
import { useItemProgress } from './use-item-progress.ts';

export const SHELF_ITEM_WIDTH = 124;
export const SHELF_COVER_HEIGHT = SHELF_ITEM_WIDTH / COVER_ASPECT_RATIO;
const CAPTION_MARGIN = 20;
const INCREMENT_SIZE = 48;

/** A horizontal sortable grid needs this height before it lays out. */
export function useShelfItemHeight(): number {
  const { fontScale } = useWindowDimensions();
  const textHeight = (TYPOGRAPHY.label.lineHeight + TYPOGRAPHY.caption.lineHeight) * fontScale;
  return SHELF_COVER_HEIGHT + CAPTION_MARGIN + Math.ceil(textHeight) + SPACING.xs + INCREMENT_SIZE;
}

export function ShelfItem({ seriesId, handlers, isDraggable }: ItemProps) {
  const { series, progressLabel, unreadCount, suggestsCompletion } = useItemProgress(seriesId);
  return (
    <View role="group" aria-label={series.title} style={styles.item}>
      <OpenSeriesButton series={series} handlers={handlers} isDraggable={isDraggable}>
        <Cover series={series} style={styles.cover} />
        <View style={styles.spine} />
      </OpenSeriesButton>
      <View style={styles.caption}>
        <Text variant="label" align="center" numberOfLines={1}>
          {series.title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {progressLabel}
        </Text>
      </View>
      <View style={styles.controls}>
        <DecrementButton series={series} size={34} onStep={handlers.onStep} />
        <IncrementButton series={series} size={INCREMENT_SIZE} onStep={handlers.onStep} />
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

const styles = StyleSheet.create({
  item: { width: SHELF_ITEM_WIDTH },
  cover: {
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    boxShadow: '6px 0 8px -2px rgba(0, 0, 0, 0.35)',
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 5,
    width: 3,
    borderRightWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.25)',
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
  caption: { marginTop: CAPTION_MARGIN, marginBottom: SPACING.xs },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});
