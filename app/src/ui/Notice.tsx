import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './create-styles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

interface NoticeProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An inline banner. */
export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  onDismiss,
  style,
  children,
}: NoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, tone === 'accent' && styles.accent, style]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  accent: { backgroundColor: colors.accentSoft },
  content: { flex: 1, gap: SPACING.xs },
  dismiss: { margin: -SPACING.md },
}));
