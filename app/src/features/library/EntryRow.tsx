import type { LibraryRow } from '@tracker/core/library/library-rows';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../ui/Touchable.tsx';
import { STATUS_ICONS } from '../series/status-icons.ts';
import { useFormatProgress } from '../series/use-format-progress.ts';

const STATUS_COLORS = {
  reading: 'accent',
  on_hold: 'warning',
  plan: 'textMuted',
  completed: 'success',
  dropped: 'textMuted',
} as const;

interface EntryRowProps extends Omit<TouchableProps, 'label' | 'children' | 'style'> {
  row: LibraryRow;
  /** Makes the row a checkbox; without it the row is a button that opens the series. */
  isChecked?: boolean;
}

export function EntryRow({ row, isChecked, ...props }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const formatProgress = useFormatProgress();
  const styles = useStyles();
  const { entry, series, chapter } = row;
  const title = series.title || t('common.unknownSeries');
  const statusLabel = t(`common.status.${entry.status}`);
  const progressLabel = formatProgress(chapter, series.latestChapter);
  const ratingLabel = entry.rating && t('library.rating', { rating: formatRating(entry.rating) });
  const isCheckbox = isChecked !== undefined;
  const name = isCheckbox ? title : t('series.open', { title });
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      label={[name, progressLabel, statusLabel, ratingLabel].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      style={styles.row}
      {...props}
    >
      {isCheckbox && (
        <View style={[styles.checkbox, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} size={16} color="background" />}
        </View>
      )}
      <Cover series={series} size="small" width={56} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {progressLabel}
        </Text>
        <View style={styles.facts}>
          <View style={styles.fact}>
            <Icon icon={STATUS_ICONS[entry.status]} size={14} color={STATUS_COLORS[entry.status]} />
            <Text variant="badge" color="textMuted">
              {statusLabel}
            </Text>
          </View>
          {entry.rating !== null && (
            <View style={styles.fact}>
              <Icon icon={Star} size={12} color="warning" isFilled />
              <Text variant="badge" color="textMuted">
                {formatRating(entry.rating)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: SPACING.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
}));
