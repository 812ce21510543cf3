import { Circle, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildCloudBankPath,
  buildRidgePath,
  buildSparklePath,
  createRange,
  formatTransform,
  getNoise,
  repeatPath,
  scatterPoints,
} from '../geometry.ts';
import { Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath } from '../Paints.tsx';

const INK = '#04141C';
const BAMBOO_LEAF_PATH = 'M0 0q16-7 38 0Q16 4 0 0z';

function Bamboo({
  x,
  angle,
  scale,
  color,
}: {
  x: number;
  angle: number;
  scale: number;
  color: string;
}) {
  const stalk = repeatPath(10, (index) => `M-5 ${-index * 48}q2-23 0-46h10q-2 23 0 46z`);
  const leaves = repeatPath(7, (index) => {
    const side = getNoise(x + index) > 0.5 ? 1 : -1;
    const start = `M${side * 4} ${-95 - index * 48}`;
    return `${start}q${side * 22}-16 ${side * 52}-12q${side * -24} 12 ${side * -52} 12z${start}q${side * 28} 0 ${side * 48} 18q${side * -28}-3 ${side * -48}-18z${start}q${side * 18} 12 ${side * 24} 36q${side * -18}-14 ${side * -24}-36z`;
  });
  return (
    <Path
      d={stalk + leaves}
      transform={formatTransform(x, 310 + getNoise(x) * 30, scale, angle)}
      fill={color}
    />
  );
}

/** Leaps to the right. The origin is the waist. */
function Duelist({ transform, hasHat = false }: { transform: string; hasHat?: boolean }) {
  return (
    <G transform={transform} fill={INK}>
      <Circle cx={12} cy={-32} r={5.5} />
      <Path
        d={
          hasHat
            ? 'M-4-35L13-45 29-32z'
            : 'M10-36C2-48-10-36-26-44-16-32-8-36-2-36-8-32-12-30-20-31-8-25 2-34 8-32z'
        }
      />
      <Path d="M9-27l6 1 5 4 17-3 1 4-9 5-7 8-7-4-8 12 17 4q5 2 3 7l-9 18 4 5-8-1 3-19-15 1-16 9-18 12-8 7 1-7 20-19C-28 22-38 16-48 19-38 8-18 10-6-3l4-11-10 8-6-6-9-2 1-4 14-1L2-26z" />
      <Path d="M-4-3C-18-4-28 6-52-4-32 10-18 0-4 0z" />
      <Path d="M32-20l-1-2 8-5-2-3 2-1 2 3 36-21-34 24 2 3-2 1-2-3z" />
    </G>
  );
}

export function MoonDuel() {
  return (
    <>
      <Backdrop colors={['#05202E', '#0C4A58', '#2A8A86']} />
      <Stars seed={9} count={60} color="#D5FFF4" bounds={[0, 0, 800, 190]} />
      <Glow x={420} y={142} radius={260} color="#A8F5DE" opacity={0.85} />
      <GradientPath d={buildCirclePath(420, 142, 106)} colors={['#FFFFF0', '#F1FADF', '#B5EBD6']} />
      <Path
        d={
          buildCirclePath(372, 84, 17) +
          buildCirclePath(402, 66, 7) +
          buildCirclePath(478, 96, 11) +
          buildCirclePath(424, 200, 22) +
          buildCirclePath(462, 214, 8)
        }
        fill="#8CCDBB"
        fillOpacity={0.25}
      />
      <GradientPath d={buildRidgePath(1.2, 272, 66)} colors={['#11535E', '#3A9C94']} />
      <GradientPath
        d={buildCloudBankPath(12, 236, 30)}
        colors={['#9BE5D2', '#1B6A70']}
        opacity={0.75}
      />
      <Path d={buildRidgePath(6, 308, 34)} fill="#07252F" />
      <Duelist transform="translate(352 158) scale(1.2)" />
      <Duelist transform="translate(490 150) rotate(-8) scale(-1.2 1.2)" hasHat />
      <Path d={buildSparklePath(421, 115, 17)} fill="#FF5A3C" />
      {createRange(4).map((index) => (
        <G key={index}>
          <Bamboo x={40 + index * 56} angle={index * 2 - 3} scale={0.7} color="#0B3F4B" />
          <Bamboo x={770 - index * 50} angle={3 - index * 2} scale={0.7} color="#0B3F4B" />
        </G>
      ))}
      {[18, 92, 150].map((x, index) => (
        <G key={x}>
          <Bamboo x={x} angle={index * 3} scale={1.15 - index * 0.1} color={INK} />
          <Bamboo x={820 - x} angle={-index * 3} scale={1.15 - index * 0.1} color={INK} />
        </G>
      ))}
      {scatterPoints(5, 10, [230, 190, 400, 70]).map(({ x, y, weight, angle }) => (
        <Path
          key={x}
          d={BAMBOO_LEAF_PATH}
          transform={formatTransform(x, y, 0.3 + weight * 0.25, angle / 4)}
          fill={INK}
        />
      ))}
    </>
  );
}
