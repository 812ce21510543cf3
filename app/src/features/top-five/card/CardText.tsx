import { hasCjkCharacter } from '@tracker/core/search/fold';
import { useState } from 'react';
import { Text, type TextStyle } from 'react-native';
import { FONTS } from '../../../ui/theme.ts';

const LINE_HEIGHT_RATIO = 1.25;
const SHRINK_RATIO = 0.92;
const MIN_FIT_RATIO = 0.4;

interface CardTextProps {
  text: string;
  font: keyof typeof FONTS;
  size: number;
  color: string;
  /** The text shrinks until its lines fit in this height. */
  maxHeight?: number;
}

// adjustsFontSizeToFit does not exist in a browser and does not scale lineHeight on a phone.
function ShrinkingText({ text, font, size, color, maxHeight = Infinity }: CardTextProps) {
  const [fitRatio, setFitRatio] = useState(1);
  const fontSize = size * fitRatio;
  // The app's fonts lack Hangul and many ideographs, and would fall back to a thin weight.
  const typeface: TextStyle = hasCjkCharacter(text)
    ? { fontWeight: '900' }
    : { fontFamily: FONTS[font] };
  return (
    <Text
      allowFontScaling={false}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > maxHeight && fitRatio > MIN_FIT_RATIO)
          setFitRatio(fitRatio * SHRINK_RATIO);
      }}
      style={[{ color, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, typeface]}
    >
      {text}
    </Text>
  );
}

/** Text of the image, which ignores the system's text size. New text starts again from `size`. */
export function CardText(props: CardTextProps) {
  return <ShrinkingText key={props.text} {...props} />;
}
