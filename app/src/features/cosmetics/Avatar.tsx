import type { BannerId, FrameId } from '@tracker/core/cosmetics/appearance';
import { truncateText } from '@tracker/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { FONTS } from '../../ui/theme.ts';
import { FRAME_ART, FRAME_INNER_SIZE, FRAME_OUTER_SIZE } from './art/Frames.tsx';
import { buildCirclePath, buildHalftonePath, formatTransform } from './art/geometry.ts';
import { Clip, GradientPath } from './art/Paints.tsx';
import { getBannerPalette } from './Banner.tsx';

const RADIUS = FRAME_INNER_SIZE / 2;
const GLYPH_SIZE_RATIO = 0.27;

interface AvatarProps {
  /** Includes the room for a frame. */
  size: number;
  /** Gives the colours. */
  bannerId: BannerId;
  frameId: FrameId | null;
  /** Its initial is drawn; without one, an open book. */
  displayName?: string | null;
}

export function Avatar({ size, bannerId, frameId, displayName }: AvatarProps) {
  const { bright, dark } = getBannerPalette(bannerId);
  const FrameArt = frameId && FRAME_ART[frameId];
  const glyphSize = size * GLYPH_SIZE_RATIO;
  return (
    <View aria-hidden testID={`frame-${frameId ?? 'none'}`} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${FRAME_OUTER_SIZE} ${FRAME_OUTER_SIZE}`}>
        <G transform={formatTransform(FRAME_OUTER_SIZE / 2, FRAME_OUTER_SIZE / 2)}>
          <Circle r={RADIUS + 3} fill={dark} />
          <Circle r={RADIUS} fill={bright} />
          <Clip d={buildCirclePath(0, 0, RADIUS)}>
            <GradientPath
              d={buildHalftonePath([-RADIUS, 0, FRAME_INNER_SIZE, RADIUS], 10)}
              colors={[dark, dark]}
              opacities={[0.05, 0.25]}
            />
          </Clip>
          {FrameArt && <FrameArt />}
        </G>
      </Svg>
      <View style={styles.glyph}>
        {displayName ? (
          <Text
            allowFontScaling={false}
            style={[
              styles.initial,
              { color: dark, fontSize: glyphSize, marginBottom: glyphSize * 0.12 },
            ]}
          >
            {truncateText(displayName.toUpperCase(), 1)}
          </Text>
        ) : (
          <BookOpen size={glyphSize} color={dark} strokeWidth={2.5} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONTS.display },
});
