import { StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './Button.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { RADIUS, useColors } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  variant?: ButtonVariant;
}

export function IconButton({ icon, variant = 'plain', style, ...props }: IconButtonProps) {
  const colors = useColors();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon icon={icon} color={content} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
