import { createSeriesDisplay } from '@tracker/core/library/series-display';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSeries } from '../../data/hooks/use-series.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

const COVER_WIDTH = 88;
/** Each cover's distance from the centre of the fan, front cover first. */
const FAN_POSITIONS = [0, -1, 1, -2, 2];

interface FanCoverProps {
  seriesId: string;
  title: string;
  position: number;
  zIndex: number;
}

function FanCover({ seriesId, title, position, zIndex }: FanCoverProps) {
  const styles = useStyles();
  const display = createSeriesDisplay(seriesId, { series: useSeries(seriesId) });
  const distance = Math.abs(position);
  const transform = [
    { translateX: position * 46 },
    { translateY: distance * distance * 3 },
    { rotate: `${position * 7}deg` },
    { scale: 1 - distance * 0.1 },
  ];
  return (
    <Cover
      series={{ ...display, title: display.title || title }}
      width={COVER_WIDTH}
      style={[styles.cover, { transform, zIndex }]}
    />
  );
}

interface ImportHeroProps {
  seriesIds: readonly string[];
  /** For the placeholder of a series that is not in the catalogue. */
  getTitle: (seriesId: string) => string | undefined;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** A fan of covers over a headline. Catalogue series come first, because they have artwork. */
export function ImportHero({ seriesIds, getTitle, title, subtitle, children }: ImportHeroProps) {
  const styles = useStyles();
  const fanIds = [
    ...seriesIds.filter((id) => !isCustomSeriesId(id)),
    ...seriesIds.filter(isCustomSeriesId),
  ].slice(0, FAN_POSITIONS.length);
  const centeringOffset = fanIds.length % 2 === 0 ? 0.5 : 0;
  return (
    <View style={styles.hero}>
      {fanIds.length > 0 && (
        <View style={styles.fan}>
          {fanIds.map((id, index) => (
            <FanCover
              key={id}
              seriesId={id}
              title={getTitle(id) ?? ''}
              position={(FAN_POSITIONS[index] ?? 0) + centeringOffset}
              zIndex={fanIds.length - index}
            />
          ))}
        </View>
      )}
      <Text variant="title" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {subtitle}
      </Text>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    marginVertical: 'auto',
    gap: SPACING.xs,
  },
  fan: { height: 148, alignItems: 'center' },
  cover: { position: 'absolute', borderWidth: 2, borderColor: colors.background },
  content: { gap: SPACING.md, marginTop: SPACING.lg },
}));
