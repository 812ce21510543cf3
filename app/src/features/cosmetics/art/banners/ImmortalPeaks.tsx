import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { buildCloudBankPath, buildRidgePath, formatTransform } from '../geometry.ts';
import { Pagoda, Stars, type Placement } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#0E3A44';

function FloatingIsland({ x, y, scale, children }: Placement & { children?: ReactNode }) {
  return (
    <G transform={formatTransform(x, y, scale)}>
      <GradientPath
        d="M-82 0l12 24 12 4 12 30 12-10 16 40 10-6L2 112l16-42 12 6 12-36 14 4 10-24L82 0z"
        colors={[INK, '#1D7480', '#6CC2B4']}
      />
      <Path
        d="M-58 8l12 50 4-44zM-22 10l4 78 10-60zM14 12L2 112l24-84zM50 8l-8 32 18-22z"
        fill="#9BE3C8"
        fillOpacity={0.25}
      />
      <GradientPath
        d="M-86 2Q-70-12-30-12H36Q72-12 86 2 70 10 56 5 40 14 22 7 0 15-20 7-40 14-56 6-72 10-86 2z"
        colors={['#8ADB9E', '#23906F']}
      />
      <GradientPath
        d="M38 0q10-4 13 4l3 126H38z"
        colors={['#FFFFFF', '#DFFAF4', '#FFFFFF']}
        opacities={[0.95, 0.75, 0]}
      />
      <Stroke d="M-54-8q4-14-6-22t-2-18M-57-26l14-8" color={INK} width={3.5} />
      <Path
        d="M-86-44q8-12 18-9 10-9 20 0 10 1 12 9zM-56-31q6-10 14-7 10-3 14 7zM-88-26q8-10 16-7 8-1 12 7z"
        fill="#14664F"
      />
      {children}
    </G>
  );
}

function Crane({ x, y, scale, angle }: Placement) {
  return (
    <G transform={formatTransform(x, y, scale, angle)}>
      <Stroke d="M-14 3l-24 7M-14 4l-22 10" color={INK} width={0.9} />
      <Path d="M-2 2l-14 12 4 1-5 6 5 0-3 7 10-4zM-4-2l-18-14 5-1-8-8 6 0-6-9 14 6z" fill={INK} />
      <Path d="M-20 3Q-10-4-4-3L-20-38Q6-26 8-3l4 2Q10 5 6 5 4 20-12 32L-6 6z" fill="#FFFFFF" />
      <Stroke d="M10 0q10-1 19-6" color={INK} width={2.4} />
      <Stroke d="M30-6l10-2" color="#D69A2B" width={1.2} />
      <Circle cx={29.5} cy={-7} r={1.9} fill="#E8392B" />
    </G>
  );
}

function ScrollCloud({ x, y, scale }: Placement) {
  return (
    <G transform={formatTransform(x, y, scale)}>
      <Path
        d="M-34 10a12 12 0 0 1-2-23 17 17 0 0 1 31-8 14 14 0 0 1 24 10C34-12 36 2 70 2 44 14 24 6 10 11-4 18-20 16-34 10z"
        fill="#FFFDF2"
        stroke="#DDB25A"
        strokeWidth={1.3}
      />
      <Stroke
        d="M-36-13c12-2 14 13 5 13-5 0-5-6-1-6M-5-21c6 12-4 20-10 15-4-4 1-9 4-6M19-11C20 2 4 6 3-2c0-4 5-5 6-2"
        color="#DDB25A"
        width={1.3}
      />
    </G>
  );
}

export function ImmortalPeaks() {
  return (
    <>
      <Backdrop colors={['#2A9AA0', '#9ADCC6', '#FBF0C6']} />
      <Glow x={460} y={104} radius={220} color="#FFF6C8" />
      <Circle cx={460} cy={104} r={70} fill="#FFE9A0" />
      <Circle cx={460} cy={104} r={80} fill="none" stroke="#FFF8D8" strokeWidth={1.2} />
      <GradientPath
        d={buildRidgePath(4.4, 250, 120)}
        colors={['#4AA8A8', '#D6F0D4', '#FBF0C6']}
        opacity={0.8}
      />
      <GradientPath d={buildCloudBankPath(4, 214, 34)} colors={['#FFFDF0', '#A5DCCB']} />
      <G opacity={0.7}>
        <FloatingIsland x={96} y={120} scale={0.5} />
        <FloatingIsland x={742} y={84} scale={0.36} />
      </G>
      <FloatingIsland x={622} y={168} scale={0.56} />
      <FloatingIsland x={456} y={156} scale={1.12}>
        <Pagoda x={4} y={-10} scale={1.15} color="#A82A22" windowColor="#FFE9A0" />
      </FloatingIsland>
      <GradientPath d={buildCloudBankPath(7, 258, 22)} colors={['#FFFFFF', '#CDEEDD']} />
      <ScrollCloud x={384} y={226} scale={1} />
      <ScrollCloud x={590} y={76} scale={0.75} />
      <ScrollCloud x={690} y={222} scale={0.9} />
      <ScrollCloud x={120} y={190} scale={0.75} />
      <Crane x={288} y={112} scale={1.2} angle={-8} />
      <Crane x={208} y={78} scale={0.75} angle={-2} />
      <Crane x={224} y={160} scale={0.6} angle={-14} />
      <Stars seed={19} count={30} color="#FFFFFF" bounds={[200, 10, 520, 180]} />
    </>
  );
}
