import { updateEntry } from '@tracker/core/library/actions/entries';
import { findEntry } from '@tracker/core/library/selectors';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const STAR_VALUES = [1, 2, 3, 4, 5];
const STAR_SIZE = 28;

function StarIcon({ filledFraction }: { filledFraction: number }) {
  return (
    <View>
      <Icon icon={Star} size={STAR_SIZE} color={filledFraction > 0 ? 'accent' : 'textMuted'} />
      <View style={[styles.fill, { width: STAR_SIZE * filledFraction }]}>
        <View style={styles.fullStar}>
          <Icon icon={Star} size={STAR_SIZE} color="accent" isFilled />
        </View>
      </View>
    </View>
  );
}

/** A half star is narrower than a thumb, so a second tap on a star selects its half. */
export function RatingCard({ seriesId, isInLibrary }: { seriesId: string; isInLibrary: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const runAction = useLibraryAction();
  const rating = useLibrary((state) => findEntry(state, seriesId)?.rating ?? null);

  const saveRating = (nextRating: number | null) => {
    playTapHaptic();
    void runAction(updateEntry(seriesId, { rating: nextRating }), {
      undoMessage: isInLibrary ? undefined : t('series.rating.addedToLibrary'),
    });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" aria-live="polite">
          {rating === null
            ? t('series.rating.title')
            : t('series.rating.titleWithValue', { rating: formatNumber(rating) })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('series.rating.hint')}
        </Text>
      </View>
      <View style={styles.stars}>
        {STAR_VALUES.map((value) => {
          const nextRating = rating === value && value > 1 ? value - 0.5 : value;
          return (
            <Touchable
              key={value}
              label={t('series.rating.rate', { rating: formatNumber(nextRating) })}
              onPress={() => saveRating(nextRating)}
              style={styles.star}
            >
              <StarIcon filledFraction={Math.min(Math.max((rating ?? 0) - value + 1, 0), 1)} />
            </Touchable>
          );
        })}
        {rating !== null && (
          <IconButton
            icon={X}
            label={t('series.rating.clear')}
            onPress={() => saveRating(null)}
            style={styles.clearButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: { gap: 2 },
  stars: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  star: { alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute', overflow: 'hidden' },
  fullStar: { width: STAR_SIZE },
  clearButton: { marginLeft: 'auto' },
});
