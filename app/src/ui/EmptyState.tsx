import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconComponent } from './Icon.tsx';
import { Seal } from './Seal.tsx';
import { Text } from './Text.tsx';
import { SPACING, useColors } from './theme.ts';

const RAY_COUNT = 36;

/** Radial comic-panel lines: thin triangles that point at the centre. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (index / RAY_COUNT) * 2 * Math.PI;
  const formatPoint = (radius: number, offset: number) =>
    `${(1.4 * radius * Math.cos(angle + offset)).toFixed(1)} ${(radius * Math.sin(angle + offset)).toFixed(1)}`;
  const innerRadius = 50 + ((index * 7) % 5) * 3;
  const outerRadius = 80 - ((index * 5) % 3) * 3;
  return `M${formatPoint(innerRadius, 0)}L${formatPoint(outerRadius, -0.02)}L${formatPoint(outerRadius, 0.02)}Z`;
}).join('');

interface EmptyStateProps {
  /** Defaults to the "+1" mark. */
  icon?: IconComponent;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, error or offline state that says what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={224} height={160} viewBox="-112 -80 224 160" style={StyleSheet.absoluteFill}>
          <Path d={RAYS_PATH} fill={colors.border} />
        </Svg>
        <View style={styles.seal}>
          <Seal size={72} icon={icon} />
        </View>
      </View>
      <Text variant="heading" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: {
    width: 224,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  seal: { transform: [{ rotate: '-6deg' }] },
  message: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 300, gap: SPACING.sm, marginTop: SPACING.lg },
});
