import { FlashList } from '@shopify/flash-list';
import { getCombinedOrigin, type Figure } from '@tracker/core/explore/figures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../ui/Cover.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { useTabColumnCount } from '../../ui/use-tab-column-count.ts';
import type { ExploreItem } from './explore-item.ts';
import { FeaturedSeriesCard } from './FeaturedSeriesCard.tsx';
import { SeriesTile } from './SeriesTile.tsx';

const GAP = SPACING.md;
const EDGE_PADDING = SPACING.lg - GAP / 2;
/** Including the gap. */
const MIN_COLUMN_WIDTH = { compact: 108, regular: 150, featured: 320 };
const MIN_COLUMN_COUNT = 2;

interface SeriesGridProps {
  items: readonly ExploreItem[];
  figure: Figure;
  onEndReached: () => void;
  notice?: ReactNode;
  footer?: ReactNode;
}

/** One row of featured cards, then a grid of covers. */
export function SeriesGrid({ items, figure, onEndReached, notice, footer }: SeriesGridProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const widthScale = Math.max(useWindowDimensions().fontScale, 1);
  // A suggestion needs the width for its reason.
  const isRanking = items[0]?.rank !== undefined;
  const tileSize = isRanking && !isWide ? 'compact' : 'regular';
  const columnCount = Math.max(
    useTabColumnCount(MIN_COLUMN_WIDTH[tileSize] * widthScale),
    MIN_COLUMN_COUNT,
  );
  const featuredCount = useTabColumnCount(MIN_COLUMN_WIDTH.featured * widthScale);
  const origin = getCombinedOrigin(
    items.map(({ series }) => series),
    figure,
  );

  const header = (
    <View style={styles.header}>
      {notice}
      <Text variant="caption" color="textMuted">
        {t(`series.about.${figure}.${origin}`)}
      </Text>
      <View style={styles.row}>
        {items.slice(0, featuredCount).map((item) => (
          <FeaturedSeriesCard key={item.series.id} item={item} figure={figure} />
        ))}
      </View>
    </View>
  );
  return (
    <FlashList
      data={items.slice(featuredCount)}
      numColumns={columnCount}
      keyExtractor={({ series }) => series.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <SeriesTile item={item} figure={figure} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.cell}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

export function SeriesGridSkeleton() {
  const { t } = useTranslation();
  const tileCount = useIsWideLayout() ? 6 : 3;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton style={styles.captionSkeleton} />
      <Skeleton style={styles.cardSkeleton} />
      <View style={styles.row}>
        {Array.from({ length: tileCount }, (_, index) => (
          <Skeleton key={index} style={styles.tileSkeleton} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE_PADDING },
  header: {
    gap: GAP,
    paddingHorizontal: GAP / 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  row: { flexDirection: 'row', gap: GAP },
  cell: { paddingHorizontal: GAP / 2, paddingBottom: SPACING.lg },
  skeleton: { flex: 1, gap: GAP, padding: SPACING.lg, paddingTop: SPACING.sm, overflow: 'hidden' },
  captionSkeleton: { width: 160, height: 18 },
  cardSkeleton: { height: 228, borderRadius: RADIUS.xl },
  tileSkeleton: { flex: 1, aspectRatio: COVER_ASPECT_RATIO, borderRadius: RADIUS.md },
});
