import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, at least 44 points, with pressed and disabled states. */
export function Touchable({ label, style, disabled, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
