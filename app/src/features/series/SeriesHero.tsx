import type { PubStatus } from '@tracker/core/catalogue/series';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { LinearGradient } from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSeries } from '../../data/hooks/use-series.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Cover } from '../../ui/Cover.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useColors, useIsWideLayout } from '../../ui/theme.ts';

export const DETAIL_MAX_WIDTH = 1040;
const LONG_TITLE_LENGTH = 44;

const PUB_STATUS_TONES = {
  ongoing: 'success',
  hiatus: 'warning',
  finished: 'neutral',
  cancelled: 'neutral',
} as const satisfies Partial<Record<PubStatus, string>>;

/** The cover over a blurred copy of itself, with the title and the main facts. */
export function SeriesHero({ series }: { series: SeriesDisplay }) {
  const { t } = useTranslation();
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const details = useSeries(series.id);
  const credits = [details?.authors.slice(0, 3).join(', '), details?.year].filter(Boolean);
  const align = isWide ? undefined : 'center';
  const [shortVariant, longVariant] = isWide
    ? (['hero', 'title'] as const)
    : (['title', 'heading'] as const);

  return (
    <View style={{ paddingTop: insets.top + (isWide ? 64 : SPACING.xl) }}>
      <View style={styles.backdrop}>
        <Cover
          series={series}
          size="small"
          blurRadius={isWide ? 56 : 24}
          style={styles.blurredCover}
        />
        <LinearGradient
          colors={[`${background}40`, `${background}B3`, background]}
          locations={[0, 0.55, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.content, isWide && styles.wideContent]}>
        <Cover series={series} size="large" width={isWide ? 200 : 152} style={styles.cover} />
        <View style={isWide ? styles.wideText : styles.text}>
          <Text
            variant={series.title.length > LONG_TITLE_LENGTH ? longVariant : shortVariant}
            role="heading"
            align={align}
            selectable
          >
            {series.title}
          </Text>
          {credits.length > 0 && (
            <Text variant="caption" color="textMuted" align={align}>
              {credits.join(' · ')}
            </Text>
          )}
          <View style={[styles.badges, !isWide && styles.centeredBadges]}>
            {series.isCustom && <Badge icon={Lock} label={t('customSeries.badge')} />}
            {series.type && <Badge label={t(`common.seriesType.${series.type}`)} />}
            {series.pubStatus !== 'unknown' && (
              <Badge
                label={t(`common.pubStatus.${series.pubStatus}`)}
                tone={PUB_STATUS_TONES[series.pubStatus]}
              />
            )}
            {series.latestChapter ? (
              <Badge label={t('common.chapterCount', { count: series.latestChapter })} />
            ) : null}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, justifyContent: 'center', overflow: 'hidden' },
  // The scale moves the transparent edge of the blur out of view.
  blurredCover: { borderRadius: 0, transform: [{ scale: 1.3 }] },
  content: {
    width: '100%',
    maxWidth: DETAIL_MAX_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  wideContent: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xxl,
    paddingBottom: SPACING.xxl,
  },
  cover: { boxShadow: '0 12px 32px rgba(0, 0, 0, 0.4)' },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
  wideText: { flex: 1, gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  centeredBadges: { justifyContent: 'center' },
});
