import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';

/** Steps from the centre for the first five series; the first is in front. */
const FAN_OFFSETS = [0, 1, -1, 2, -2];
const COVER_WIDTH = 84;
const STEP_WIDTH = 48;

interface SeriesCoverProps {
  seriesId: string;
  blurRadius?: number;
  style: StyleProp<ViewStyle>;
}

function SeriesCover({ seriesId, ...props }: SeriesCoverProps) {
  return <Cover series={useSeriesDisplay(seriesId)} {...props} />;
}

function getFanStyle(offset: number): ViewStyle {
  const depth = Math.abs(offset);
  return {
    zIndex: FAN_OFFSETS.length - depth,
    transform: [
      { translateX: offset * STEP_WIDTH },
      { translateY: depth * 4 },
      { rotate: `${offset * 6}deg` },
      { scale: 1 - depth * 0.1 },
    ],
  };
}

/** The first covers of a list, fanned over a blurred copy of the first. */
export function CoverFan({ seriesIds }: { seriesIds: readonly string[] }) {
  const styles = useStyles();
  const [firstId] = seriesIds;
  return (
    <View aria-hidden style={styles.stage}>
      {firstId ? (
        <SeriesCover seriesId={firstId} blurRadius={32} style={styles.backdrop} />
      ) : (
        <Icon icon={ListOrdered} size={40} color="textMuted" />
      )}
      {FAN_OFFSETS.map((offset, index) => {
        const seriesId = seriesIds[index];
        const style = [styles.cover, getFanStyle(offset)];
        return seriesId && <SeriesCover key={offset} seriesId={seriesId} style={style} />;
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: {
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  backdrop: { position: 'absolute', width: '130%', opacity: 0.6 },
  cover: { position: 'absolute', width: COVER_WIDTH, boxShadow: `0 6px 16px ${colors.scrim}` },
}));
