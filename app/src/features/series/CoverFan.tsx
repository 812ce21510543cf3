import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { Cover } from '../../ui/Cover.tsx';

/** Steps from the centre for the first five series; the first is in front. */
const FAN_OFFSETS = [0, 1, -1, 2, -2];
const COVER_WIDTH = 84;
const STEP_WIDTH = 46;

function getFanStyle(offset: number, index: number): ViewStyle {
  const depth = Math.abs(offset);
  return {
    zIndex: FAN_OFFSETS.length - index,
    transform: [
      { translateX: offset * STEP_WIDTH },
      { translateY: depth * 4 },
      { rotate: `${offset * 6}deg` },
      { scale: 1 - depth * 0.1 },
    ],
  };
}

interface FanCoverProps {
  seriesId: string;
  fallbackTitle?: string;
  style: ViewStyle;
}

function FanCover({ seriesId, fallbackTitle = '', style }: FanCoverProps) {
  const series = useSeriesDisplay(seriesId);
  return (
    <Cover
      series={{ ...series, title: series.title || fallbackTitle }}
      width={COVER_WIDTH}
      style={[styles.cover, style]}
    />
  );
}

export interface CoverFanProps {
  seriesIds: readonly string[];
  /** The title for the placeholder of a series that is not on the device. */
  getTitle?: (seriesId: string) => string | undefined;
}

/** The covers of the first five of `seriesIds`, overlapping. */
export function CoverFan({ seriesIds, getTitle }: CoverFanProps) {
  const shownIds = seriesIds.slice(0, FAN_OFFSETS.length);
  const centeringOffset = shownIds.length % 2 === 0 ? -0.5 : 0;
  return (
    <View style={styles.fan}>
      {shownIds.map((seriesId, index) => (
        <FanCover
          key={seriesId}
          seriesId={seriesId}
          fallbackTitle={getTitle?.(seriesId)}
          style={getFanStyle((FAN_OFFSETS[index] ?? 0) + centeringOffset, index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: 160, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute', boxShadow: '0 6px 16px rgba(0, 0, 0, 0.4)' },
});
