import { useNavigation } from '@react-navigation/native';
import type { Series } from '@tracker/core/catalogue/series';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useChapter } from '../../data/hooks/use-library.ts';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useReturnedSeries } from './use-returned-series.ts';

const COVER_WIDTH = 52;
// The row mounts all its cards. Dismissing one reveals the next.
const MAX_CARD_COUNT = 20;

function ReturnCard({ series, onDismiss }: { series: Series; onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatChapter, formatDate } = useFormatters();
  const display = useSeriesDisplay(series.id);
  const chapter = useChapter(series.id);
  const { title } = display;
  const returnText =
    series.returnedAt &&
    t('hiatus.returns.since', { date: formatDate(new Date(series.returnedAt)) });
  const chapterText =
    chapter > 0 && t('hiatus.returns.stoppedAt', { chapter: formatChapter(chapter) });
  return (
    <View style={styles.card}>
      <Touchable
        label={[returnText, title, chapterText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id, showNote: true })}
        style={styles.link}
      >
        <Cover series={display} size="small" width={COVER_WIDTH} />
        <View style={styles.text}>
          <Text variant="badge" color="accent">
            {returnText}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {chapterText ? (
            <Text variant="caption" color="textMuted">
              {chapterText}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton icon={X} label={t('hiatus.returns.dismiss', { title })} onPress={onDismiss} />
    </View>
  );
}

export function BackFromHiatusRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { returnedSeries, dismissReturn } = useReturnedSeries();
  if (returnedSeries.length === 0) return null;
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Icon icon={Sparkles} color="accent" size={18} />
        <Text variant="heading" role="heading" aria-level={2} style={styles.text}>
          {t('hiatus.returns.title')}
        </Text>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {returnedSeries.slice(0, MAX_CARD_COUNT).map((series) => (
          <ReturnCard key={series.id} series={series} onDismiss={() => dismissReturn(series)} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  cards: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    width: 284,
    maxWidth: 420,
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accentSoft,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
}));
