import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, TYPOGRAPHY, useColors, type ColorName } from './theme.ts';

export const MAX_FONT_SCALE = { display: 1.4, body: 2 };
const variantStyles = StyleSheet.create(TYPOGRAPHY);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const isDisplayFace = TYPOGRAPHY[variant].fontFamily === FONTS.display;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayFace ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
