import { Circle, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildSparklePath,
  formatPolarPoint,
  formatTransform,
  repeatPath,
  scatterPoints,
  type Bounds,
} from './geometry.ts';
import { Stroke } from './Paints.tsx';

export const PETAL_PATH = 'M0 9C-8 4-8-5-3-9L0-6 3-9C8-5 8 4 0 9z';
/** Grows upwards from the origin. */
export const LEAF_PATH = 'M0 0C-7-6-6-16 0-24 6-16 7-6 0 0z';

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  angle?: number;
}

type MotifProps = Placement & { color: string };

function buildFlowerPath(radius: number, startAngle: number): string {
  const petals = repeatPath(5, (index) => {
    const angle = startAngle + index * 72;
    return `C${formatPolarPoint(radius * 1.3, angle + 4)} ${formatPolarPoint(radius * 1.3, angle + 68)} ${formatPolarPoint(radius * 0.6, angle + 72)}`;
  });
  return `M${formatPolarPoint(radius * 0.6, startAngle)}${petals}z`;
}

interface StarsProps {
  seed: number;
  count: number;
  color: string;
  bounds?: Bounds;
}

export function Stars({ seed, count, color, bounds }: StarsProps) {
  const shapes = scatterPoints(seed, count, bounds).map(({ x, y, weight }) =>
    weight > 0.88 ? buildSparklePath(x, y, weight * 6) : buildCirclePath(x, y, 0.35 + weight),
  );
  return <Path d={shapes.join('')} fill={color} fillOpacity={0.85} />;
}

export function Blossom({ x, y, scale, angle, color }: MotifProps) {
  return (
    <G transform={formatTransform(x, y, scale, angle)}>
      <Path d={buildFlowerPath(9, 0)} fill={color} />
      <Stroke
        d={repeatPath(5, (index) => `M0 0L${formatPolarPoint(3.4, 36 + index * 72)}`)}
        color="#FFF0C2"
        width={1}
      />
    </G>
  );
}

export function Rose({ x, y, scale, angle }: Placement) {
  return (
    <G transform={formatTransform(x, y, scale, angle)} stroke="#5E0A26" strokeWidth={0.6}>
      <Path
        d={LEAF_PATH}
        transform={formatTransform(7, 3, 0.85, 105)}
        fill="#2B7A5B"
        stroke="#123F31"
      />
      <Path
        d={LEAF_PATH}
        transform={formatTransform(-7, 3, 0.8, -95)}
        fill="#1E5F48"
        stroke="#123F31"
      />
      <Path d={buildFlowerPath(15, 0)} fill="#A9153F" />
      <Path d={buildFlowerPath(12.5, 36)} fill="#D42453" />
      <Path d={buildFlowerPath(8.5, 8)} fill="#F04A72" />
      <Circle r={4.6} fill="#FF7F9C" />
      <Stroke
        d="M0 0a1 1 0 0 1 2 .5 2.4 2.4 0 0 1-4.6 0 3.4 3.4 0 0 1 5.4-3.2"
        color="#8E1035"
        width={0.8}
      />
    </G>
  );
}

/** The origin is the middle of its base. */
export function Pagoda({ x, y, scale, color, windowColor }: MotifProps & { windowColor: string }) {
  const walls = repeatPath(
    3,
    (floor) => `M${floor * 3 - 14} ${-floor * 17}v-12h${28 - floor * 6}v12z`,
  );
  const roofs = repeatPath(3, (floor) => {
    const [halfWidth, eaveY] = [28 - floor * 4, -10 - floor * 17];
    return `M${-halfWidth} ${eaveY - 5}Q-10 ${eaveY - 1} 0 ${eaveY - 14}Q10 ${eaveY - 1} ${halfWidth} ${eaveY - 5}q-3 5-10 5H${10 - halfWidth}q-7 0-10-5z`;
  });
  const windows = repeatPath(3, (floor) => `M-5.5 ${-3 - floor * 17}v-5h4v5zm7 0v-5h4v5z`);
  return (
    <G transform={formatTransform(x, y, scale)}>
      <Path d={`${walls}${roofs}M-1.2-55L0-70 1.2-55z`} fill={color} />
      <Path d={windows} fill={windowColor} />
    </G>
  );
}

/** A cloaked figure seen from behind, sword drawn. The origin is between the feet. */
export function Hero({ x, y, scale, color }: MotifProps) {
  return (
    <G transform={formatTransform(x, y, scale)} fill={color}>
      <Path d="M-3-72l-2-5Q-8-86-1-88q5-1 9 1l-2 1q3 2 5 2l-4 1 3 3-4 0-3 8z" />
      <Path d="M-9-38l-2 19-3 16-3 3h8l4-18 5-15 4 15 3 18h8l-3-3-1-17-2-18z" />
      <Path d="M-5-75l-1 4-7 3-4 15-4 12 4 2 5-12 2-6 1 11-4 22 9-3 8 5 7-6 12 4 1-6 17-1-7-5 14-7C32-42 20-50 13-68l-7-3-1-4z" />
      <Path d="M-16-46l2 1-4 7 3 2-1 2-3-2-20 29-5 3 1-6 21-28-3-2 1-2 4 2z" />
    </G>
  );
}

export function Birds({ seed, count, color, bounds }: StarsProps) {
  return scatterPoints(seed, count, bounds).map(({ x, y, weight, angle }) => (
    <Path
      key={x}
      d="M-10-3Q-4-6 0 0 4-7 11-5 4-4 0 3-4-3-10-3z"
      transform={formatTransform(x, y, 0.45 + weight * 0.5, angle / 12 - 15)}
      fill={color}
    />
  ));
}
