import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING } from '../../../ui/theme.ts';
import { CompletionButton } from './CompletionButton.tsx';

interface CoverOverlayProps {
  seriesId: string;
  unreadCount: number;
  suggestsCompletion: boolean;
}

/** The unread badge, or "Mark completed?", over the top of a cover. */
export function CoverOverlay({ seriesId, unreadCount, suggestsCompletion }: CoverOverlayProps) {
  const { t } = useTranslation();
  if (suggestsCompletion) {
    return <CompletionButton seriesId={seriesId} style={[styles.overlay, styles.completion]} />;
  }
  if (unreadCount === 0) return null;
  return (
    <View style={[styles.overlay, styles.badge]}>
      <Text variant="badge" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
        {t('series.chapter.unread', { count: unreadCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  completion: { right: SPACING.xs },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: DARK_COLORS.scrim,
    pointerEvents: 'none',
  },
  badgeText: { color: DARK_COLORS.text },
});
