import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge.tsx';
import { SPACING } from '../../../ui/theme.ts';
import { CompletionButton } from './CompletionButton.tsx';

interface CoverOverlayProps {
  seriesId: string;
  unreadCount: number;
  suggestsCompletion: boolean;
}

/** The unread badge, or "Mark completed?", over the top of a cover. */
export function CoverOverlay({ seriesId, unreadCount, suggestsCompletion }: CoverOverlayProps) {
  const { t } = useTranslation();
  if (suggestsCompletion) return <CompletionButton seriesId={seriesId} style={styles.overlay} />;
  if (unreadCount === 0) return null;
  return (
    <View style={[styles.overlay, styles.passive]}>
      <Badge label={t('series.chapter.unread', { count: unreadCount })} tone="inverse" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, right: SPACING.xs },
  passive: { pointerEvents: 'none' },
});
