import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { AddSeriesButton } from '../search/AddSeriesButton.tsx';
import { useSeriesActions } from '../search/use-series-actions.ts';
import type { ExploreItemProps } from './explore-item.ts';
import { FigureLabel } from './FigureLabel.tsx';
import { useItemTexts } from './use-item-texts.ts';

const MAX_GENRE_COUNT = 3;

/** A large card for the head of a list: the cover over its blurred copy, behind a slanted panel. */
export function FeaturedSeriesCard({ item, figure }: ExploreItemProps) {
  const styles = useStyles();
  const colors = useColors();
  const { formatGenre } = useFormatters();
  const { series, rank, reason } = item;
  const { openSeries } = useSeriesActions(series);
  const caption = reason ?? series.genres.slice(0, MAX_GENRE_COUNT).map(formatGenre).join(' · ');
  const { title, figureText, accessibleLabel } = useItemTexts({ item, figure }, caption);
  const cover = { ...series, title };
  return (
    <View style={styles.container}>
      <Touchable label={accessibleLabel} onPress={openSeries} style={styles.card}>
        <View aria-hidden style={styles.backdrop}>
          <Cover series={cover} size="small" blurRadius={16} style={styles.blurredCover} />
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Polygon points="70,0 73.5,0 59.5,100 56,100" fill={colors.accent} />
            <Polygon points="-1,-1 72,-1 58,101 -1,101" fill={colors.surface} />
          </Svg>
        </View>
        <View style={styles.details}>
          {rank !== undefined && (
            <Text variant="hero" color="accent" style={styles.rank}>
              {rank}
            </Text>
          )}
          <Text variant="heading" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {figureText && <FigureLabel figure={figure} text={figureText} />}
        </View>
        <View style={styles.coverFrame}>
          <Cover series={cover} style={styles.cover} />
        </View>
      </Touchable>
      <AddSeriesButton series={series} style={styles.addButton} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  blurredCover: { width: '60%', transform: [{ scale: 1.3 }] },
  details: { flex: 1, gap: SPACING.xs },
  rank: { fontSize: 56, lineHeight: 68 },
  coverFrame: {
    width: '40%',
    maxWidth: 160,
    marginRight: SPACING.xs,
    borderRadius: RADIUS.md,
    boxShadow: `0 8px 20px ${colors.scrim}`,
    transform: [{ rotate: '4deg' }],
  },
  cover: { backgroundColor: colors.scrim },
  addButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
