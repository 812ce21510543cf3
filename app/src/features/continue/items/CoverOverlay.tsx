import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Text } from '../../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useChangeStatus } from '../../series/use-change-status.ts';

const MAX_FONT_SCALE = 1.2;

function CompletionButton({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus();
  const label = t('series.status.markCompleted');
  return (
    <Touchable
      label={label}
      onPress={() => void changeStatus([seriesId], 'completed')}
      style={[styles.overlay, styles.completionTarget]}
    >
      <View style={styles.completion}>
        <Text
          variant="badge"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.completionText}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface CoverOverlayProps {
  seriesId: string;
  unreadCount: number;
  suggestsCompletion: boolean;
  /** The badge shows only the number. */
  isCompact?: boolean;
}

/** The unread badge, or "Mark completed?", over the top of a cover and so away from +1. */
export function CoverOverlay({
  seriesId,
  unreadCount,
  suggestsCompletion,
  isCompact = false,
}: CoverOverlayProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (suggestsCompletion) return <CompletionButton seriesId={seriesId} />;
  if (unreadCount === 0) return null;
  const label = t('series.chapter.unread', { count: unreadCount });
  return (
    <View accessible role="img" aria-label={label} style={[styles.overlay, styles.badge]}>
      <Text variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.badgeText}>
        {isCompact ? formatNumber(unreadCount) : label}
      </Text>
    </View>
  );
}

// These are drawn over artwork, so they are the same in both colour schemes.
const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  completionTarget: { right: SPACING.xs },
  completion: { paddingVertical: 2, borderRadius: RADIUS.sm, backgroundColor: DARK_COLORS.text },
  completionText: { fontSize: 11, color: DARK_COLORS.background },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: DARK_COLORS.scrim,
    pointerEvents: 'none',
  },
  badgeText: { color: DARK_COLORS.text },
});
