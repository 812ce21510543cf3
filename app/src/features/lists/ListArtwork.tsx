import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { StyleSheet, View } from 'react-native';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { CoverFan } from '../series/CoverFan.tsx';

function BlurredCover({ seriesId }: { seriesId: string }) {
  const styles = useStyles();
  return <Cover series={useSeriesDisplay(seriesId)} blurRadius={32} style={styles.blurredCover} />;
}

/** The first covers of a list, fanned over a blurred copy of the first. */
export function ListArtwork({ seriesIds }: { seriesIds: readonly string[] }) {
  const styles = useStyles();
  const [firstId] = seriesIds;
  return (
    <View aria-hidden>
      <View style={styles.backdrop}>
        {firstId ? (
          <BlurredCover seriesId={firstId} />
        ) : (
          <Icon icon={ListOrdered} size={40} color="textMuted" />
        )}
      </View>
      <CoverFan seriesIds={seriesIds} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  blurredCover: { position: 'absolute', width: '130%', opacity: 0.6 },
}));
