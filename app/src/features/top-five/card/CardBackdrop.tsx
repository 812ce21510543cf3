import type { BannerId } from '@tracker/core/cosmetics/appearance';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_COLORS } from '../../../ui/theme.ts';
import { buildFocusLinesPath, formatTransform } from '../../cosmetics/art/geometry.ts';
import { Clip, Glow, Stroke } from '../../cosmetics/art/Paints.tsx';
import { Banner, getBannerPalette } from '../../cosmetics/Banner.tsx';
import { BANNER_BOX, CARD_SIZE, FOOTER_BOX, getBoxStyle } from './layout.ts';

const { width, height } = CARD_SIZE;
const PANEL_EDGE_PATH = `M0 ${BANNER_BOX.height}l${width}-38`;
const PANEL_PATH = `${PANEL_EDGE_PATH}V${height}H0z`;
const FOOTER_EDGE_PATH = `M0 ${FOOTER_BOX.top - 12}H${width}`;
const FOOTER_PATH = `${FOOTER_EDGE_PATH}V${height}H0z`;

/** The reader's banner above a slanted comic panel in its colours. */
export function CardBackdrop({ bannerId, scale }: { bannerId: BannerId; scale: number }) {
  const { bright, dark } = getBannerPalette(bannerId);
  return (
    <>
      <View style={getBoxStyle(BANNER_BOX, scale)}>
        <Banner id={bannerId} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          <Path d={PANEL_PATH} fill={dark} />
          <Clip d={PANEL_PATH}>
            <Glow x={300} y={760} radius={820} color={bright} opacity={0.42} />
            <Path
              d={buildFocusLinesPath(72, 200, 1_100)}
              transform={formatTransform(300, 800)}
              fill={bright}
              fillOpacity={0.07}
            />
          </Clip>
          <Path d={FOOTER_PATH} fill={dark} />
          <Stroke d={FOOTER_EDGE_PATH} color={bright} width={2} strokeOpacity={0.35} />
          <Stroke d={PANEL_EDGE_PATH} color={DARK_COLORS.text} width={8} />
        </Svg>
      </View>
    </>
  );
}
