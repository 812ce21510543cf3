import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useColors } from './theme.ts';

const TONES = {
  accent: { background: 'accent', content: 'onAccent' },
  tinted: { background: 'accentSoft', content: 'accent' },
  inverse: { background: 'text', content: 'background' },
  neutral: { background: 'surfaceRaised', content: 'textMuted' },
  success: { background: 'surfaceRaised', content: 'success' },
  warning: { background: 'surfaceRaised', content: 'warning' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const colors = useColors();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={12} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
