import type { Title } from '@tracker/core/cosmetics/titles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { playSuccessHaptic } from '../../platform/haptics.ts';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SPACING } from '../../ui/theme.ts';
import { buildFocusLinesPath } from './art/geometry.ts';
import { Glow } from './art/Paints.tsx';
import { TIER_COLORS } from './title-styles.ts';
import { TitleEmblem } from './TitleEmblem.tsx';

export const CELEBRATION_DURATION_MS = 4_000;

const CARD_ANIMATION = {
  animationName: {
    '0%': { opacity: 0, transform: [{ translateY: -32 }] },
    '6%': { opacity: 1, transform: [{ translateY: 0 }] },
    '94%': { opacity: 1, transform: [{ translateY: 0 }] },
    '100%': { opacity: 0, transform: [{ translateY: -16 }] },
  },
  animationDuration: CELEBRATION_DURATION_MS,
  animationFillMode: 'both',
} as const;

const EMBLEM_ANIMATION = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 2.4 }, { rotate: '-30deg' }] },
    '70%': { opacity: 1, transform: [{ scale: 0.9 }, { rotate: '4deg' }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: 520,
  animationTimingFunction: 'ease-in',
} as const;

interface UnlockCelebrationProps {
  /** The one that is named, of `titleCount` unlocked together. */
  title: Title;
  titleCount: number;
}

/** A card over the top of the screen. Touches pass through it. */
export function UnlockCelebration({ title, titleCount }: UnlockCelebrationProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { light, base } = TIER_COLORS[title.tier];
  const heading = t('cosmetics.unlocked', { count: titleCount });
  const name = t(`cosmetics.titleNames.${title.id}`);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${heading}. ${name}`);
  }, [heading, name]);

  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
      <Animated.View
        role="status"
        style={[styles.card, { borderColor: base }, !isMotionReduced && CARD_ANIMATION]}
      >
        <View aria-hidden style={styles.backdrop}>
          <Svg width={400} height={240} viewBox="-44 -120 400 240">
            <Glow x={0} y={0} radius={130} color={base} opacity={0.45} />
            <Path d={buildFocusLinesPath(48, 30, 380)} fill={base} fillOpacity={0.16} />
          </Svg>
        </View>
        <Animated.View style={!isMotionReduced && EMBLEM_ANIMATION}>
          <TitleEmblem title={title} />
        </Animated.View>
        <View style={styles.text}>
          <Text variant="label" style={{ color: light }}>
            {heading}
          </Text>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    backgroundColor: DARK_COLORS.surface,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', left: 0, top: '50%', marginTop: -120 },
  text: { flex: 1 },
  name: { color: DARK_COLORS.text },
});
