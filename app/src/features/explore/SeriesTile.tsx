import { View } from 'react-native';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { AddSeriesButton } from '../search/AddSeriesButton.tsx';
import { useSeriesActions } from '../search/use-series-actions.ts';
import type { ExploreItemProps } from './explore-item.ts';
import { FigureLabel } from './FigureLabel.tsx';
import { useItemTexts } from './use-item-texts.ts';

export function SeriesTile({ item, figure }: ExploreItemProps) {
  const styles = useStyles();
  const { series, rank, reason } = item;
  const { openSeries } = useSeriesActions(series);
  const { title, figureText, accessibleLabel } = useItemTexts({ item, figure }, reason);
  return (
    <View>
      <Touchable label={accessibleLabel} onPress={openSeries} style={styles.tile}>
        <View>
          <Cover series={{ ...series, title }} />
          {rank !== undefined && (
            <View style={styles.rank}>
              <Text variant="title">{rank}</Text>
            </View>
          )}
        </View>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {reason && (
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        )}
        {figureText && <FigureLabel figure={figure} text={figureText} />}
      </Touchable>
      <AddSeriesButton series={series} style={styles.addButton} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { gap: SPACING.xs },
  // Overlaps the cover's edge by a point, so that rounding leaves no hairline of it.
  rank: {
    position: 'absolute',
    left: -1,
    top: -1,
    paddingLeft: 1,
    paddingRight: SPACING.sm,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  addButton: { position: 'absolute', top: 0, right: 0 },
}));
