import { Circle, G, Path } from 'react-native-svg';
import {
  buildFocusLinesPath,
  buildRidgePath,
  formatPolarPoint,
  formatTransform,
  getNoise,
  repeatPath,
  scatterPoints,
} from '../geometry.ts';
import { Hero, Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#050718';
const LIGHTNING_PATH =
  'M-104-40l-28-4-10-18-30 4-18-22-34-4M-142-62l-4-24-16-12M106-30l26-16 18 10 22-26 32 2 20-20M150-36l20 16 26-2M-108 30l-26 14-20-8-26 18M104 44l30 4 12 16 30-2';

/** Crescents that spiral inwards from `radius`. */
function buildVortexPath(count: number, radius: number): string {
  return repeatPath(count, (index) => {
    const angle = ((index + getNoise(index + radius)) / count) * 360;
    const start = formatPolarPoint(radius, angle);
    return `M${start}Q${formatPolarPoint(radius * 1.2, angle + 46)} ${formatPolarPoint(radius * 0.6, angle + 100)}Q${formatPolarPoint(radius * 1.04, angle + 46)} ${start}z`;
  });
}

export function DungeonGate() {
  return (
    <>
      <Backdrop colors={['#060822', '#101858', '#1B1668']} />
      <G transform={formatTransform(430, 150)}>
        <Glow x={0} y={0} radius={360} verticalRadius={260} color="#3D5BFF" />
        <Path d={buildFocusLinesPath(60, 130, 480)} fill="#7FA8FF" fillOpacity={0.14} />
        <Circle r={110} fill="#1730B8" />
        <Path d={buildVortexPath(16, 132)} fill="#7B5CFF" fillOpacity={0.8} />
        <Path d={buildVortexPath(14, 112)} fill="#4FC3FF" />
        <Glow x={0} y={0} radius={150} color="#5FE3FF" />
        <Path d={buildVortexPath(10, 80)} fill="#B5F3FF" fillOpacity={0.9} />
        <Path d={buildVortexPath(8, 50)} fill="#FFFFFF" />
        <Glow x={0} y={0} radius={84} color="#FFFFFF" />
        <Stroke d={LIGHTNING_PATH} color="#6FB8FF" width={6} strokeOpacity={0.3} />
        <Stroke d={LIGHTNING_PATH} color="#E4FAFF" width={1.5} />
      </G>
      <Stars seed={11} count={70} color="#A5E6FF" />
      <GradientPath
        d="M0 300V70l30 8 8 22 20-6v70h14v-44l26-14 8 20 20 6v70h16v-50l22 6 10 18 18-4v50l40 8v70zM620 300v-86l24-6v-52l20-14 10 18 16-4v44h12v-96l22 10 8-20 22-8v80h12V60l34-12v252z"
        colors={['#080B2C', '#1A2380']}
      />
      {scatterPoints(21, 12, [190, 40, 480, 190]).map(({ x, y, weight, angle }) =>
        Math.abs(x - 430) > 70 ? (
          <Path
            key={x}
            d="M-9-6L2-11 10-2 5 10-6 7z"
            transform={formatTransform(x, y, 0.4 + weight, angle)}
            fill="#0A0F38"
            stroke="#6FB8FF"
            strokeWidth={0.7}
          />
        ) : null,
      )}
      <Glow x={430} y={262} radius={300} verticalRadius={40} color="#6FE0FF" />
      <Path d={buildRidgePath(3, 292, 26)} fill={INK} />
      <Path d="M310 300l44-30 28-4 18-12h62l20 12 32 6 40 28z" fill={INK} />
      <Hero x={430} y={255} scale={1.35} color={INK} />
    </>
  );
}
