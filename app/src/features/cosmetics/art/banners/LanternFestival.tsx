import { Ellipse, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildRidgePath,
  buildRipplesPath,
  formatTransform,
  repeatPath,
  scatterPoints,
} from '../geometry.ts';
import { Pagoda, Stars, type Placement } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#140A26';
const BRIDGE_PATH =
  'M-150 0Q0-96 150 0H104a17 17 0 0 0-34 0H46a46 38 0 0 0-92 0H-70a17 17 0 0 0-34 0z';

function Lantern({ x, y, scale, angle }: Placement) {
  return (
    <G transform={formatTransform(x, y, scale, angle)}>
      <Glow x={0} y={2} radius={32} color="#FF9A3C" opacity={0.7} />
      <GradientPath
        d="M-6 12C-13-4-12-13 0-13S13-4 6 12z"
        colors={['#F2602C', '#FFB04A', '#FFF0B0']}
      />
      <Ellipse cy={12} rx={6} ry={2} fill="#FFFDF0" />
    </G>
  );
}

export function LanternFestival() {
  const distantLanterns = scatterPoints(3, 90, [60, 10, 700, 190]).map(
    ({ x, y, weight }) => `M${x} ${y}h${2 + weight * 2}l-.6 ${3 + weight * 2}h${-1 - weight * 2}z`,
  );
  const railingPosts = repeatPath(15, (index) => {
    const x = (index - 7) * 19;
    return `M${x} ${-48 * (1 - (x / 150) ** 2)}v-12`;
  });
  return (
    <>
      <Backdrop colors={['#0F0F3A', '#35195C', '#8E3060', '#F58A54', '#F58A54']} />
      <Stars seed={6} count={40} color="#FFD9B0" bounds={[0, 0, 800, 120]} />
      <Glow x={420} y={180} radius={260} verticalRadius={140} color="#FFB866" opacity={0.9} />
      <Path d={distantLanterns.join('')} fill="#FFC873" fillOpacity={0.8} />
      <GradientPath d={buildRidgePath(0.7, 242, 56)} colors={['#4A1E5A', '#B04A5C']} />
      <GradientPath d="M0 240H800v60H0z" colors={['#9A3C58', '#1A0F38']} />
      <Glow x={420} y={246} radius={200} verticalRadius={50} color="#FFB866" />
      <Path
        d={BRIDGE_PATH}
        transform="translate(420 246) scale(1 -0.8)"
        fill={INK}
        fillOpacity={0.4}
      />
      <Stroke
        d={buildRipplesPath(2, 44, [40, 250, 720, 48])}
        color="#FFC06A"
        width={1.3}
        strokeOpacity={0.65}
      />
      <G transform={formatTransform(420, 246)} fill={INK}>
        <Path d={BRIDGE_PATH} />
        <Stroke d={`M-150-9Q0-105 150-9${railingPosts}`} color={INK} width={2} />
        <Path
          d={
            buildCirclePath(-13, -92, 5) +
            buildCirclePath(-15, -99, 2.4) +
            buildCirclePath(14, -86, 4.6) +
            buildCirclePath(19, -88, 3.2)
          }
        />
        <Path d="M-26-46l5-34q1-7 9-7l5 3 3-10 2 1-2 15-4 2 2 30zM4-46l6-25-5-4-3-17 2-1 4 12 7-1q5 1 5 10l11 26z" />
      </G>
      <Path
        d="M0 254v-30q60-12 130 2l150 16 8 8zM800 256v-38q-110-8-170 10l-70 14-8 8z"
        fill={INK}
      />
      <Pagoda x={640} y={230} scale={1.4} color={INK} windowColor="#FFC06A" />
      <Pagoda x={716} y={222} scale={0.85} color={INK} windowColor="#FFC06A" />
      <Pagoda x={120} y={228} scale={0.9} color={INK} windowColor="#FFC06A" />
      {scatterPoints(12, 17, [20, 20, 760, 112]).map(({ x, y, weight, angle }) => (
        <Lantern key={x} x={x} y={y} scale={0.4 + weight ** 2 * 1.1} angle={angle / 18 - 10} />
      ))}
      <Lantern x={420} y={139} scale={0.9} />
    </>
  );
}
