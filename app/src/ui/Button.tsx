import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';

export const BUTTON_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> =
  {
    primary: { background: 'accent', content: 'onAccent' },
    secondary: { background: 'surfaceRaised', content: 'text' },
    tinted: { background: 'accentSoft', content: 'accent' },
    plain: { content: 'text' },
    danger: { background: 'danger', content: 'onAccent' },
  };

interface ButtonProps {
  label: string;
  /** The accessible name, when `label` needs context. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon icon={icon} color={content} size={18} />}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
