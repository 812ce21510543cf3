import type { AnimationId } from '@tracker/core/cosmetics/appearance';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { buildSparklePath, type Bounds } from './geometry.ts';
import { PETAL_PATH } from './Motifs.tsx';
import { Glow, GradientPath } from './Paints.tsx';

export const PARTICLE_VIEW_BOX = '-10 -10 20 20';

interface ParticleEffect {
  shape: ReactNode;
  particleCount: number;
  /** Where the particles are, in percent of the banner. */
  bounds: Bounds;
  /** Of the largest particle; smaller ones are slower, which suggests distance. */
  size: number;
  durationMs: number;
  keyframes: CSSAnimationKeyframes<ViewStyle>;
}

// Every keyframe lists the same operations in the same order, so that each interpolates alone.
function createKeyframe({ x = 0, y = 0, angle = 0, scale = 1, widthScale = 1, opacity = 1 }) {
  return {
    opacity,
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate: `${angle}deg` },
      { scaleX: scale * widthScale },
      { scaleY: scale },
    ],
  };
}

export const PARTICLE_EFFECTS: Record<AnimationId, ParticleEffect> = {
  petals: {
    shape: (
      <GradientPath
        d={PETAL_PATH}
        transform="rotate(35)"
        colors={['#FFEFF3', '#FFB0C6', '#F0577A']}
      />
    ),
    particleCount: 20,
    bounds: [0, 5, 100, 90],
    size: 20,
    durationMs: 5_000,
    keyframes: {
      '0%': createKeyframe({ x: -64, y: -60, opacity: 0 }),
      '20%': createKeyframe({ x: -46, y: -32, angle: 70, widthScale: 0.45 }),
      '40%': createKeyframe({ x: -16, y: -10, angle: 130 }),
      '60%': createKeyframe({ x: 16, y: 8, angle: 210, widthScale: 0.35 }),
      '80%': createKeyframe({ x: 44, y: 32, angle: 280 }),
      '100%': createKeyframe({ x: 64, y: 60, angle: 340, widthScale: 0.6, opacity: 0 }),
    },
  },
  embers: {
    shape: (
      <>
        <Glow x={0} y={0} radius={10} color="#FF6A1E" />
        <GradientPath d="M1-6C3-1 3 3 0 3-3 3-3-1 1-6z" colors={['#FFB347', '#FFF8D8']} />
      </>
    ),
    particleCount: 26,
    bounds: [0, 30, 100, 65],
    size: 26,
    durationMs: 2_600,
    keyframes: {
      '0%': createKeyframe({ x: -10, y: 56, scale: 0.6, opacity: 0 }),
      '20%': createKeyframe({ x: -2, y: 34, angle: 14 }),
      '45%': createKeyframe({ x: 2, y: 6, angle: -10, scale: 0.85, opacity: 0.75 }),
      '70%': createKeyframe({ x: 0, y: -24, angle: 8, scale: 0.8 }),
      '100%': createKeyframe({ x: 14, y: -64, angle: 26, scale: 0.2, opacity: 0 }),
    },
  },
  meteors: {
    shape: (
      <>
        <GradientPath
          d="M10-7L-6.8 5.2-7.2 4.7z"
          colors={['#8A7CFF', '#8FE0FF', '#FFFFFF']}
          opacities={[0, 0.7, 1]}
        />
        <Glow x={-7} y={5} radius={3} color="#8FE0FF" />
        <Path d={buildSparklePath(-7, 5, 1.6)} fill="#FFFFFF" />
      </>
    ),
    particleCount: 11,
    bounds: [5, 10, 95, 45],
    size: 104,
    durationMs: 2_600,
    keyframes: {
      '0%': createKeyframe({ x: 100, y: -70, opacity: 0 }),
      '15%': createKeyframe({ x: 50, y: -35 }),
      '45%': createKeyframe({ x: -50, y: 35 }),
      '60%': createKeyframe({ x: -100, y: 70, opacity: 0 }),
      '100%': createKeyframe({ x: -100, y: 70, opacity: 0 }),
    },
  },
  sparkles: {
    shape: (
      <>
        <Glow x={0} y={0} radius={10} color="#FFC24A" />
        <Path d={buildSparklePath(0, 0, 4.5)} transform="rotate(45)" fill="#FFE08A" />
        <Path d={buildSparklePath(0, 0, 8.5)} fill="#FFFDF0" />
      </>
    ),
    particleCount: 18,
    bounds: [0, 8, 100, 80],
    size: 36,
    durationMs: 2_400,
    keyframes: {
      '0%': createKeyframe({ y: 8, angle: -40, scale: 0.1, opacity: 0 }),
      '35%': createKeyframe({ angle: -5 }),
      '45%': createKeyframe({ y: -2, angle: 5 }),
      '80%': createKeyframe({ y: -10, angle: 40, scale: 0.1, opacity: 0 }),
      '100%': createKeyframe({ y: -10, angle: 40, scale: 0.1, opacity: 0 }),
    },
  },
};
