import { G, Path } from 'react-native-svg';
import { formatTransform, repeatPath, scatterPoints } from '../geometry.ts';
import { Rose, Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const GOLD = '#F6C877';
const INK = '#22061C';

function ArchedWindow({ x, scale, colors }: { x: number; scale: number; colors: string[] }) {
  return (
    <G transform={formatTransform(x, 236, scale)}>
      <GradientPath d="M-50 0v-110a50 50 0 0 1 100 0V0z" colors={colors} />
      <Stars seed={x} count={12} color="#FFFFFF" bounds={[-40, -136, 80, 90]} />
      <Stroke
        d="M-50 0v-110a50 50 0 0 1 100 0V0M-56 0v-110a56 56 0 0 1 112 0V0"
        color={GOLD}
        width={1.6}
      />
      <Stroke
        d="M-25 0v-110a25 25 0 0 1 50 0V0M-50-110h25m50 0h25M-50-56h25m50 0h25M0-135v-25M-18-128l-17-17M18-128l17-17"
        color={GOLD}
        width={0.8}
      />
      <GradientPath d="M-50 2H50L70 60H-70z" colors={['#FFB6C4', '#FFB6C4']} opacities={[0.4, 0]} />
    </G>
  );
}

function Chandelier({ x }: { x: number }) {
  const arms = repeatPath(7, (index) => `M0 22Q${(index - 3) * 13} 30 ${(index - 3) * 13} 4v-6`);
  const flames = repeatPath(7, (index) => `M${(index - 3) * 13}-13q5 8 0 9-5-1 0-9z`);
  const crystals = repeatPath(
    7,
    (index) => `M${(index - 3) * 11} ${36 - Math.abs(index - 3) * 5}l2.5 6-2.5 5-2.5-5z`,
  );
  return (
    <G transform={formatTransform(x, 68)}>
      <Glow x={0} y={6} radius={92} color="#FFC777" opacity={0.75} />
      <Stroke d={`M0-70V30${arms}M0-40Q-8-4-39 6M0-40Q8-4 39 6`} color={GOLD} width={1.4} />
      <Path d={flames + crystals} fill="#FFF8E4" />
    </G>
  );
}

function Villainess() {
  return (
    <G transform={formatTransform(420, 270, 1.12)}>
      <Glow x={6} y={0} radius={110} verticalRadius={14} color={INK} />
      <Path
        d="M-2-146c12-4 15 6 15 14 1 10 12 12 11 22 0 6 8 8 6 16-2-4-6-2-8-6 0 6-6 8-4 14-10-6-10-20-16-30z"
        fill={INK}
      />
      <Path
        d="M-2-146q-8 2-7 10l-2 4 2 1q0 6 6 5v5l-9 4-8 15-8-14-4 2 9 20q2 3 5 0l8-12h20l9 14-11 8 2 3 15-9q2-2 0-5l-11-18-10-4 2-20z"
        fill={INK}
      />
      <Path d="M-30-114l-22-10q8-17 27-15z" fill="#C51A4A" stroke={INK} strokeWidth={1} />
      <Stroke d="M-30-114l-16-18m16 18l-9-23m9 23l-2-25" color={GOLD} width={0.7} />
      <GradientPath
        d="M-11-111q5-3 10 1 6-4 12-1L6-87C34-82 42-40 62-18 72-8 84-4 92-2 60 8-30 8-58-2-48-30-40-80-6-87z"
        colors={['#D81E52', '#A0103E', '#4A0726']}
      />
      <Path d="M-3-86C-22-60-28-24-30 3q20 3 42 2C10-24 8-60-3-86z" fill={INK} />
      <Stroke
        d="M-6-87H6M-3-86C-22-60-28-24-30 3M-3-86C8-60 10-24 12 5M-37-56q9 9 19 4M6-52q18 8 30-8M-49-26q10 9 22 5M10-21q26 8 41-12"
        color={GOLD}
        width={1.1}
      />
      <Path d="M-7-145l-2-8 5 3 3-7 3 6 6-3-1 8z" fill="#B9791F" />
    </G>
  );
}

export function VillainessBall() {
  const roses = [
    ...scatterPoints(4, 7, [-10, 262, 270, 36]),
    ...scatterPoints(6, 7, [570, 258, 250, 40]),
  ];
  return (
    <>
      <Backdrop colors={['#2A0826', '#5C1240', '#7A1A48']} />
      <GradientPath d="M0 236H800v64H0z" colors={['#6A1642', '#22061C']} />
      {[100, 250, 590, 740].map((x) => (
        <ArchedWindow key={x} x={x} scale={0.82} colors={['#2A1A66', '#7A3A94', '#E9789E']} />
      ))}
      <Glow x={420} y={150} radius={240} color="#FF8FA8" opacity={0.7} />
      <ArchedWindow x={420} scale={1.32} colors={['#C77BD0', '#FFD0D2', '#FFF3D6']} />
      <Stroke d="M0 236H800" color={GOLD} width={1} />
      <GradientPath
        d={repeatPath(8, (index) => `M${index * 120 - 60}-2q60 52 120 0z`)}
        colors={['#4A0726', '#B01646']}
        stroke={GOLD}
        strokeWidth={1.5}
      />
      <Chandelier x={285} />
      <Chandelier x={555} />
      <Villainess />
      <Stars seed={14} count={50} color="#FFE2A8" />
      {roses.map(({ x, y, weight, angle }) => (
        <Rose key={x} x={x} y={y} scale={1 + weight * 0.9} angle={angle} />
      ))}
    </>
  );
}
