import { useId, type ReactNode } from 'react';
import {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  type PathProps,
} from 'react-native-svg';
import { BANNER_HEIGHT, BANNER_WIDTH } from './geometry.ts';

// In a browser all pictures share one id namespace, and a hidden screen's definitions do not draw.
function useDefinitionId(): string {
  return `paint${useId().replace(/\W/g, '')}`;
}

interface GradientPathProps extends PathProps {
  /** Evenly spaced from top to bottom. */
  colors: readonly string[];
  /** One per colour; defaults to opaque. */
  opacities?: readonly number[];
  isHorizontal?: boolean;
}

export function GradientPath({
  colors,
  opacities,
  isHorizontal = false,
  ...props
}: GradientPathProps) {
  const id = useDefinitionId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          x1="0%"
          y1="0%"
          x2={isHorizontal ? '100%' : '0%'}
          y2={isHorizontal ? '0%' : '100%'}
        >
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path fill={`url(#${id})`} {...props} />
    </>
  );
}

/** Fills a banner. */
export function Backdrop({ colors }: { colors: readonly string[] }) {
  return <GradientPath d={`M0 0H${BANNER_WIDTH}V${BANNER_HEIGHT}H0z`} colors={colors} />;
}

interface GlowProps {
  x: number;
  y: number;
  radius: number;
  verticalRadius?: number;
  color: string;
  opacity?: number;
}

export function Glow({ x, y, radius, verticalRadius, color, opacity = 1 }: GlowProps) {
  const id = useDefinitionId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.4} stopColor={color} stopOpacity={opacity * 0.45} />
          <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.13} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radius} ry={verticalRadius ?? radius} fill={`url(#${id})`} />
    </>
  );
}

export function Stroke({ color, width, ...props }: PathProps & { color: string; width: number }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}

export function Clip({ d, children }: { d: string; children: ReactNode }) {
  const id = useDefinitionId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}
