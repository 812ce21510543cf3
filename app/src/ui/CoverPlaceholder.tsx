import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { DARK_COLORS, FONTS } from './theme.ts';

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
      {hasLetter && (
        <Text
          x={50}
          y={89}
          fontSize={44}
          fontFamily={FONTS.display}
          textAnchor="middle"
          fill={DARK_COLORS.text}
        >
          {letter}
        </Text>
      )}
    </Svg>
  );
}
