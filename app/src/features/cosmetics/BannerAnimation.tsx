import { useIsFocused } from '@react-navigation/native';
import type { AnimationId } from '@tracker/core/cosmetics/appearance';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { getNoise, scatterPoints } from './art/geometry.ts';
import { PARTICLE_EFFECTS, PARTICLE_VIEW_BOX } from './art/particle-effects.tsx';

const MIN_PARTICLE_SCALE = 0.4;

/** Decorative particles over a banner. They stand still under reduced motion or on a hidden screen. */
export function BannerAnimation({ id }: { id: AnimationId }) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isMoving = isFocused && !isMotionReduced;
  const { shape, particleCount, bounds, size, durationMs, keyframes } = PARTICLE_EFFECTS[id];
  return (
    <View key={id} aria-hidden testID={`animation-${id}`} style={styles.layer}>
      {scatterPoints(1, particleCount, bounds).map(({ x, y, weight }, index) => {
        const particleSize = size * (MIN_PARTICLE_SCALE + weight * (1 - MIN_PARTICLE_SCALE));
        const particleDurationMs = Math.round(durationMs * (2 - weight));
        return (
          <Animated.View
            key={index}
            style={[
              styles.particle,
              { left: `${x}%`, top: `${y}%`, margin: -particleSize / 2 },
              isMoving && {
                animationName: keyframes,
                animationDuration: particleDurationMs,
                // A negative delay starts each particle part of the way through its cycle.
                animationDelay: -Math.round(getNoise(index) * particleDurationMs),
                animationIterationCount: 'infinite',
                animationTimingFunction: 'linear',
              },
            ]}
          >
            <Svg width={particleSize} height={particleSize} viewBox={PARTICLE_VIEW_BOX}>
              {shape}
            </Svg>
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute' },
});
