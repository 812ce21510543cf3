import type { Title } from '@tracker/core/cosmetics/titles';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';
import { buildCirclePath, formatPolarPoint, repeatPath } from './art/geometry.ts';
import { GradientPath, Stroke } from './art/Paints.tsx';
import { ON_TIER_COLOR, TIER_COLORS, TITLE_ICONS } from './title-styles.ts';

const SIZE = 56;

/** A medal that gains points with its tier. */
function buildMedalPath(tier: number): string {
  const vertexCount = (6 + tier * 2) * 2;
  const innerRadius = 24 - tier * 0.5;
  return `M${repeatPath(vertexCount, (index) => `${formatPolarPoint(index % 2 === 0 ? SIZE / 2 : innerRadius, (index / vertexCount) * 360)} `)}z`;
}

export function TitleEmblem({ title, isLocked = false }: { title: Title; isLocked?: boolean }) {
  const colors = useColors();
  const Glyph = TITLE_ICONS[title.id];
  const { light, base } = TIER_COLORS[title.tier];
  const glyphColor = isLocked ? colors.textMuted : ON_TIER_COLOR;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <GradientPath
          d={buildMedalPath(title.tier)}
          colors={isLocked ? [colors.surfaceRaised, colors.border] : [light, base]}
        />
        <Stroke d={buildCirclePath(0, 0, 19)} color={glyphColor} width={1} strokeOpacity={0.3} />
      </Svg>
      <View style={styles.glyph}>
        <Glyph size={22} color={glyphColor} strokeWidth={2.25} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
