import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import { useId } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { Defs, Path, Rect, Text, Use } from 'react-native-svg';
import { DARK_COLORS, FONTS } from './theme.ts';

function Initial({ letter }: { letter: string }) {
  const id = useId();
  const glyph = (
    <Text
      id={id}
      x={50}
      y={89}
      fontSize={44}
      fontFamily={FONTS.display}
      textAnchor="middle"
      fill={DARK_COLORS.text}
    >
      {letter}
    </Text>
  );
  if (Platform.OS !== 'web') return glyph;
  // Drawn by reference, the letter is artwork and not part of the enclosing control's text.
  return (
    <>
      <Defs>{glyph}</Defs>
      <Use href={`#${id}`} />
    </>
  );
}

/** Fills its parent. */
export function CoverPlaceholder({
  title,
  hasLetter = true,
}: {
  title: string;
  hasLetter?: boolean;
}) {
  const { color, letter } = getPlaceholderStyle(title);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 150"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={100} height={150} fill={color} />
      <Path d="M0 0h100v18L0 40zM0 128l100-22v44H0z" fill={DARK_COLORS.background} opacity={0.35} />
      {hasLetter && <Initial letter={letter} />}
    </Svg>
  );
}
