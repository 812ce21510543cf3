import { listTopGenres } from '@tracker/core/profile/genres';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSeriesMap } from '../../data/hooks/use-series.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Card } from '../../ui/Card.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

const BAR_COLORS = ['#FF5A3C', '#F58A3C', '#E8B23A', '#4CC793', '#58AEF5', '#B085F7'];
const EMPTY_BAR_WIDTHS = ['90%', '65%', '40%'] as const;

export function GenreChart({ seriesIds }: { seriesIds: readonly string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatGenre } = useFormatters();
  const seriesById = useSeriesMap(seriesIds);
  const genres = listTopGenres(seriesIds.flatMap((id) => seriesById.get(id) ?? []));
  const highestCount = genres[0]?.seriesCount;

  if (highestCount === undefined) {
    return (
      <Card>
        {EMPTY_BAR_WIDTHS.map((width) => (
          <View key={width} style={[styles.bar, { width }]} />
        ))}
        <Text variant="caption" color="textMuted">
          {t('profile.genres.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Card role="list">
      {genres.map(({ genre, seriesCount }, index) => (
        <View key={genre} accessible role="listitem" style={styles.genre}>
          <View style={styles.labels}>
            <Text variant="label" style={styles.name}>
              {formatGenre(genre)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('common.seriesCount', { count: seriesCount })}
            </Text>
          </View>
          <View style={styles.bar}>
            <View
              style={[
                styles.fill,
                {
                  width: `${(seriesCount / highestCount) * 100}%`,
                  backgroundColor: BAR_COLORS[index],
                },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  genre: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.surfaceRaised },
  fill: { height: '100%', borderRadius: 4 },
}));
