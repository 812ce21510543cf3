import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  isActive,
  onPress,
}: ToolbarButtonProps) {
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Touchable label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
