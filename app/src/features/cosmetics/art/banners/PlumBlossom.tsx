import { Circle, Path } from 'react-native-svg';
import { buildRidgePath, formatTransform, getNoise, scatterPoints } from '../geometry.ts';
import { Birds, Blossom, Pagoda, PETAL_PATH } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#2A1F2B';
const BLOSSOM_COLORS = ['#D81E4B', '#F0577A', '#FF8FA6'];
// prettier-ignore
const BLOSSOM_POSITIONS = [
  [46, 62], [84, 118], [110, 140], [128, 76], [150, 52], [176, 32], [205, 36], [170, 104],
  [196, 124], [222, 146], [250, 150], [214, 84], [240, 96], [262, 68], [286, 48], [312, 50],
  [292, 104], [318, 118], [338, 92], [366, 84], [98, 84], [186, 88],
] as const;

export function PlumBlossom() {
  return (
    <>
      <Backdrop colors={['#F7DCCB', '#FCEFDD', '#F4E6DA']} />
      <Glow x={500} y={112} radius={170} color="#FFB992" opacity={0.7} />
      <Circle cx={500} cy={112} r={68} fill="#FFFAEE" />
      <GradientPath d={buildRidgePath(2, 235, 110)} colors={['#B4A3B5', '#F4E6DA', '#F4E6DA']} />
      <GradientPath
        d="M250 300l34-62 14-8 14-48 12-14 12 6 10 34 12 6 14-26 12 4 18 56 26 52zM590 300l26-92 12-10 12-70 14-22 16 4 12 50 12 10 10 30 16-52 16-12 14 16 16 60 34 30v58z"
        colors={['#6F6485', '#A99BB0', '#F4E6DA']}
        opacities={[1, 0.85, 0]}
      />
      <GradientPath
        d="M410 300l30-46 6-34 14-12 8-40 10-14h50l10 16 4 32 16 12 8 40 34 46z"
        colors={[INK, '#4F4664', '#C9BAC3']}
        opacities={[1, 1, 0.2]}
      />
      <Stroke
        d="M482 166l-6 36-12 18-4 28M500 176l4 26-8 24M526 172l2 36 14 14 4 26"
        color="#D9C8CF"
        width={1.2}
        strokeOpacity={0.45}
      />
      <Pagoda x={502} y={155} scale={1.05} color={INK} windowColor="#FFC98A" />
      <Glow x={420} y={252} radius={190} verticalRadius={24} color="#FFFAF0" />
      <Glow x={640} y={228} radius={150} verticalRadius={18} color="#FFFAF0" />
      <GradientPath d={buildRidgePath(5.4, 312, 62)} colors={['#3B3249', '#7C7090']} />
      <Birds seed={4} count={5} color={INK} bounds={[560, 56, 80, 46]} />

      <Path
        d="M0 44l52 22 48 10 56 12 58-6 52 10 64-4 44-6-42 10-66 7-52-7-58 9-62-11-48-8L0 70z"
        fill={INK}
      />
      <Stroke
        d="M58 76l22 38 34 28M122 84l26-32 30-20 32 4M164 96l30 26 28 24 34 4M244 90l20-24 24-18 30 2M274 96l22 12 28 12"
        color={INK}
        width={3}
      />
      {BLOSSOM_POSITIONS.map(([x, y], index) => (
        <Blossom
          key={index}
          x={x}
          y={y}
          scale={0.7 + getNoise(index + 1) * 0.65}
          angle={index * 23}
          color={BLOSSOM_COLORS[index % BLOSSOM_COLORS.length] as string}
        />
      ))}
      {scatterPoints(7, 18, [180, 120, 560, 150]).map(({ x, y, weight, angle }) => (
        <Path
          key={x}
          d={PETAL_PATH}
          transform={formatTransform(x, y, 0.25 + weight * 0.3, angle)}
          fill="#F0577A"
        />
      ))}
    </>
  );
}
