import type { LibrarySummary } from '@tracker/core/api/account';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';

const COVER_WIDTH = 48;
const COVER_ROTATION_DEGREES = 8;

/** `offset` is the distance from the middle cover, in covers. */
function TiltedCover({ seriesId, offset }: { seriesId: string; offset: number }) {
  const styles = useStyles();
  const series = useSeriesDisplay(seriesId);
  const transform = [
    { translateY: Math.abs(offset) * SPACING.xs },
    { rotate: `${offset * COVER_ROTATION_DEGREES}deg` },
  ];
  return (
    <Cover series={series} size="small" width={COVER_WIDTH} style={[styles.cover, { transform }]} />
  );
}

interface LibrarySummaryCardProps {
  title: string;
  summary: LibrarySummary;
  isKept: boolean;
}

export function LibrarySummaryCard({ title, summary, isKept }: LibrarySummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { seriesCount, chapterCount, listCount, recentEntries } = summary;
  const [latestEntry] = recentEntries;
  const details = [
    t('common.chapterCount', { count: Math.floor(chapterCount) }),
    t('account.choice.listCount', { count: listCount }),
    latestEntry && t('account.choice.updated', { date: formatDate(latestEntry.updatedAt) }),
  ];
  return (
    <View role="group" aria-label={title} style={[styles.card, isKept && styles.keptCard]}>
      <Text variant="label" align="center">
        {title}
      </Text>
      <View style={[styles.covers, !isKept && styles.discardedCovers]}>
        {recentEntries.map(({ id }, index) => (
          <TiltedCover key={id} seriesId={id} offset={index - (recentEntries.length - 1) / 2} />
        ))}
      </View>
      <View style={styles.counts}>
        <Text variant="heading" align="center">
          {t('common.seriesCount', { count: seriesCount })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
      <Badge
        label={isKept ? t('account.choice.kept') : t('account.choice.discarded')}
        icon={isKept ? Check : X}
        tone={isKept ? 'success' : 'neutral'}
        style={styles.badge}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  keptCard: { borderStyle: 'solid', backgroundColor: colors.background },
  covers: { height: 80, flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  discardedCovers: { opacity: 0.3 },
  cover: { marginHorizontal: -SPACING.sm, borderWidth: 2, borderColor: colors.background },
  counts: { flexGrow: 1 },
  badge: { alignSelf: 'center' },
}));
